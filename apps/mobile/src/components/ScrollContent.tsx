import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/tokens";

// From the keyboard to the caret: enough for a `BottomBar` and the field's error, or for a button.
const CARET_CLEARANCE = 116;

/** The scrolling body of a form or of a screen of cards. Keeps the caret above the keyboard. */
export function ScrollContent({
  bottomOffset = CARET_CLEARANCE,
  contentContainerStyle,
  ...props
}: KeyboardAwareScrollViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomOffset}
      // Cancels the inset of one keyboard height, because `Screen` already ends above the keyboard.
      extraKeyboardSpace={-keyboardHeight}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
