import { foldText } from "./text";

// A code point with what normalization can merge into it: combining marks, half-width voicing
// marks and Hangul jamo. Hermes has no `Intl.Segmenter`.
const CHARACTER_PATTERN = /.[\p{M}\uff9e\uff9f\u1160-\u11ff]*/gsu;
// Short enough for the match to be within two lines of Japanese text on a narrow phone.
const EXCERPT_CONTEXT_LENGTH = 20;
const EXCERPT_LENGTH = 200;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the parts that match a word of `searchText` and the parts between them. */
export function splitByMatches(text: string, searchText: string): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const character of markCharacters(text, searchText)) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === character.isMatch) {
      lastSegment.text += character.text;
    } else {
      segments.push(character);
    }
  }
  return segments;
}

/** Returns a part of `text`, without line breaks, that starts shortly before its first match. */
export function getMatchExcerpt(text: string, searchText: string): string {
  const characters = markCharacters(text.replace(/\s+/g, " "), searchText);
  const joinCharacters = (startIndex: number, length: number) =>
    characters
      .slice(startIndex, startIndex + length)
      .map((character) => character.text)
      .join("");

  const matchIndex = characters.findIndex((character) => character.isMatch);
  if (matchIndex <= EXCERPT_CONTEXT_LENGTH) return joinCharacters(0, EXCERPT_LENGTH);

  const context = joinCharacters(matchIndex - EXCERPT_CONTEXT_LENGTH, EXCERPT_CONTEXT_LENGTH);
  const wholeWords = context.slice(context.indexOf(" ") + 1);
  return `…${wholeWords}${joinCharacters(matchIndex, EXCERPT_LENGTH)}`;
}

function markCharacters(text: string, searchText: string): TextSegment[] {
  const characters = splitCharacters(text).map((text) => ({ text, isMatch: false }));

  // Folding changes lengths, so each offset of `foldedText` records the character it came from.
  let foldedText = "";
  const charactersByOffset: TextSegment[] = [];
  for (const character of characters) {
    foldedText += foldText(character.text);
    while (charactersByOffset.length < foldedText.length) charactersByOffset.push(character);
  }

  const words = splitCharacters(searchText).map(foldText).join("").match(/\S+/g) ?? [];
  for (const word of words) {
    let offset = foldedText.indexOf(word);
    while (offset !== -1) {
      const endOffset = offset + word.length;
      for (const character of charactersByOffset.slice(offset, endOffset)) character.isMatch = true;
      offset = foldedText.indexOf(word, endOffset);
    }
  }
  return characters;
}

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}
