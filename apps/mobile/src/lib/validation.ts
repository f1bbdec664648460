import { countCharacters, formatNumber } from "./text";

/** Returns the message to show when `text` is blank or longer than its limit in `fieldLimits`. */
export function validateRequiredText(
  text: string,
  { maxLength }: { maxLength: number },
  emptyMessage: string,
): string | undefined {
  const length = countCharacters(text.trim());
  if (length === 0) return emptyMessage;
  if (length > maxLength) return `Use at most ${formatNumber(maxLength)} characters.`;
  return undefined;
}
