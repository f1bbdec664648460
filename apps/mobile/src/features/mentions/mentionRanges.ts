import type { Mention } from "../../api/schema";

/** Plain text, and the people whom its `@Name` tokens stand for, in text order. */
export interface TextWithMentions {
  text: string;
  mentions: Mention[];
}

export interface MentionRange {
  start: number;
  end: number;
  mention: Mention;
}

export interface TextSegment {
  text: string;
  mention?: Mention;
}

// Latin only: Japanese has no spaces, so its words touch both ends of a mention.
export const WORD_CHARACTER = /[A-Za-z0-9]/;

/** Locates each mention. Where people share a name, its nth token stands for the nth of them. */
export function findMentionRanges({ text, mentions }: TextWithMentions): MentionRange[] {
  const names = mentions.map((mention) => mention.displayName);
  names.sort((first, second) => second.length - first.length);
  const ranges: MentionRange[] = [];

  for (const { index: start } of text.matchAll(/@/g)) {
    const name = names.find((candidate) => hasTokenAt(text, start, `@${candidate}`));
    if (!name || start < (ranges.at(-1)?.end ?? 0)) continue;

    const candidates = mentions.filter((mention) => mention.displayName === name);
    const tokenIndex = ranges.filter((range) => range.mention.displayName === name).length;
    const mention = candidates[tokenIndex] ?? candidates.at(-1);
    if (mention) ranges.push({ start, end: start + 1 + name.length, mention });
  }
  return ranges;
}

function hasTokenAt(text: string, start: number, token: string): boolean {
  const adjacentCharacters = text.charAt(start - 1) + text.charAt(start + token.length);
  return text.startsWith(token, start) && !WORD_CHARACTER.test(adjacentCharacters);
}

/** Splits the text into alternating plain segments and mentions. */
export function splitAtMentions(value: TextWithMentions): TextSegment[] {
  const segments: TextSegment[] = [];
  let previousEnd = 0;
  for (const { start, end, mention } of findMentionRanges(value)) {
    segments.push({ text: value.text.slice(previousEnd, start) });
    segments.push({ text: value.text.slice(start, end), mention });
    previousEnd = end;
  }
  return [...segments, { text: value.text.slice(previousEnd) }];
}

/** Returns the `mentionedUserIds` of a request. */
export function getMentionedUserIds(value: TextWithMentions): string[] {
  return [...new Set(findMentionRanges(value).map((range) => range.mention.id))];
}
