/** Counts Unicode code points, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Removes differences of character width, composition and letter case. */
export function foldText(text: string): string {
  return text.normalize("NFKC").toUpperCase().toLowerCase();
}

export function isSameText(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}

/** Whether `text` contains each word of `searchText`, in any order. */
export function containsWords(text: string, searchText: string): boolean {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatNumber(value: number): string {
  return value.toLocaleString("en-US");
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPersonCount(count: number): string {
  return formatCount(count, "person", "people");
}

export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/s, "");
}

export function getInitials(displayName: string): string {
  const words = displayName.split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();
}
