import { Text as NativeText } from "react-native";

import { GrowingTextInput, type GrowingTextInputProps } from "../../components/GrowingTextInput";
import { createStyles } from "../../theme/createStyles";
import { radius } from "../../theme/tokens";
import { splitAtMentions } from "./mentionRanges";
import type { MentionController } from "./useMentionInput";

interface MentionInputProps extends Omit<GrowingTextInputProps, "value" | "onChangeText" | "ref"> {
  controller: MentionController;
}

/** Tints mentions from behind, because restyling an input's own text interrupts IME composition. */
export function MentionInput({ controller, ...props }: MentionInputProps) {
  const styles = useStyles();
  const { value, inputRef, inputProps } = controller;

  return (
    <GrowingTextInput
      {...props}
      {...inputProps}
      ref={inputRef}
      value={value.text}
      highlightedValue={splitAtMentions(value).map(({ text, mention }, index) => (
        <NativeText key={index} style={mention && styles.mention}>
          {text}
        </NativeText>
      ))}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  mention: { borderRadius: radius.chip, backgroundColor: colors.primaryContainer },
}));
