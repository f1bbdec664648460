import type { Mention } from "../../api/schema";
import { foldText } from "../../lib/text";
import {
  findMentionRanges,
  type MentionRange,
  type TextWithMentions,
  WORD_CHARACTER,
} from "./mentionRanges";

/** An unfinished mention, from its `@` at `start` to the cursor at `end`. */
export interface MentionQuery {
  start: number;
  end: number;
  searchText: string;
}

// A Japanese keyboard types the full-width sign.
const QUERY_PATTERN = /[@＠](?!\s)[^@＠\n]*$/;
const ACCENTS_AND_SPACES = /[\u0300-\u036f]|\s/g;

export function findMentionQuery(
  value: TextWithMentions,
  cursorIndex: number,
): MentionQuery | null {
  const match = QUERY_PATTERN.exec(value.text.slice(0, cursorIndex));
  if (!match || WORD_CHARACTER.test(value.text.charAt(match.index - 1))) return null;
  if (findMentionRanges(value).some((range) => range.start === match.index)) return null;
  return { start: match.index, end: cursorIndex, searchText: match[0].slice(1) };
}

/** Returns the people whose name contains `searchText`, earliest match first. */
export function filterByName<Person extends Mention>(
  people: readonly Person[],
  searchText: string,
): Person[] {
  const getMatchIndex = (person: Person) =>
    foldName(person.displayName).indexOf(foldName(searchText));
  return people
    .filter((person) => getMatchIndex(person) >= 0)
    .sort((first, second) => getMatchIndex(first) - getMatchIndex(second));
}

function foldName(name: string): string {
  return foldText(name).normalize("NFD").replace(ACCENTS_AND_SPACES, "");
}

/** Replaces `query` with a mention and a space. */
export function insertMention(
  value: TextWithMentions,
  query: MentionQuery,
  { id, displayName }: Mention,
): { value: TextWithMentions; cursorIndex: number } {
  const ranges = findMentionRanges(value);
  const mentions = getMentions(ranges);
  const mentionIndex = ranges.filter((range) => range.start < query.start).length;
  mentions.splice(mentionIndex, 0, { id, displayName });

  const prefix = `${value.text.slice(0, query.start)}@${displayName} `;
  const suffix = value.text.slice(query.end).replace(/^ /, "");
  return { value: { text: prefix + suffix, mentions }, cursorIndex: prefix.length };
}

/** Applies an edit of the text, and drops each mention whose token it removed. */
export function replaceText(value: TextWithMentions, text: string): TextWithMentions {
  const ranges = findMentionRanges(value);
  const isOutsideEdit = ({ start, end }: MentionRange) =>
    text.startsWith(value.text.slice(0, end)) || text.endsWith(value.text.slice(start));
  // Edited tokens go last, so that of two people with one name, the edited one is dropped.
  const mentions = getMentions([
    ...ranges.filter(isOutsideEdit),
    ...ranges.filter((range) => !isOutsideEdit(range)),
  ]);
  return { text, mentions: getMentions(findMentionRanges({ text, mentions })) };
}

function getMentions(ranges: MentionRange[]): Mention[] {
  return ranges.map((range) => range.mention);
}
