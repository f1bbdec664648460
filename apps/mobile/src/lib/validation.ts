import { countCharacters, formatNumber } from "./text";

interface TextLimit {
  maxLength: number;
}

/** Returns the message to show when `text` is longer than its limit in `fieldLimits`. */
export function validateTextLength(text: string, { maxLength }: TextLimit): string | undefined {
  if (countCharacters(text.trim()) <= maxLength) return undefined;
  return `Use at most ${formatNumber(maxLength)} characters.`;
}

/** The `rules` of a form field whose text may be neither blank nor longer than `limit`. */
export function buildRequiredTextRules(limit: TextLimit, emptyMessage: string) {
  return {
    validate: (text: string) =>
      text.trim() === "" ? emptyMessage : validateTextLength(text, limit),
  };
}
