import { useRef, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { Mention } from "../../api/schema";
import { findMentionQuery, insertMention, replaceText } from "./mentionEditing";
import { type TextWithMentions, WORD_CHARACTER } from "./mentionRanges";

export type MentionController = ReturnType<typeof useMentionInput>;

/** Connects a `MentionInput` to a `MentionPicker`. The caller owns `value`. */
export function useMentionInput(
  value: TextWithMentions,
  onChange: (value: TextWithMentions) => void,
) {
  const inputRef = useRef<TextInput>(null);
  // Null until the input is used, so that a restored draft does not open the picker.
  const [reportedIndex, setReportedIndex] = useState<number | null>(null);
  // Set only to move the cursor: a selection that is always controlled disrupts an IME.
  const [selection, setSelection] = useState<TextInputProps["selection"]>();
  const cursorIndex = Math.min(reportedIndex ?? Infinity, value.text.length);
  const query = reportedIndex === null ? null : findMentionQuery(value, cursorIndex);

  function moveCursor(index: number): void {
    inputRef.current?.focus();
    setReportedIndex(index);
    setSelection({ start: index, end: index });
  }

  /** Types an `@` at the cursor, for a toolbar button. */
  function startMention(): void {
    if (query?.searchText === "") return moveCursor(cursorIndex);
    const triggerText = WORD_CHARACTER.test(value.text.charAt(cursorIndex - 1)) ? " @" : "@";
    const prefix = value.text.slice(0, cursorIndex) + triggerText;
    onChange(replaceText(value, prefix + value.text.slice(cursorIndex)));
    moveCursor(prefix.length);
  }

  function completeMention(person: Mention): void {
    if (!query) return;
    const result = insertMention(value, query, person);
    onChange(result.value);
    moveCursor(result.cursorIndex);
  }

  const inputProps = {
    selection,
    onChangeText(text) {
      setSelection(undefined);
      onChange(replaceText(value, text));
    },
    onSelectionChange({ nativeEvent }) {
      setSelection(undefined);
      setReportedIndex(nativeEvent.selection.end);
    },
  } satisfies TextInputProps;

  return { value, query, inputRef, inputProps, startMention, completeMention };
}
