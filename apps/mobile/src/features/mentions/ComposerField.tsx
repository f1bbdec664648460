import { Touchable } from "../../components/Touchable";
import { createStyles } from "../../theme/createStyles";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../theme/tokens";
import { MentionInput } from "./MentionInput";
import type { MentionController } from "./useMentionInput";

interface ComposerFieldProps {
  controller: MentionController;
  label: string;
  placeholder: string;
}

/** The outlined input of a comment or message. It grows to five lines, then scrolls. */
export function ComposerField({ controller, label, placeholder }: ComposerFieldProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessible={false}
      role="none"
      onPress={() => controller.inputRef.current?.focus()}
      style={styles.field}
    >
      <MentionInput
        controller={controller}
        aria-label={label}
        placeholder={placeholder}
        variant="body"
        style={styles.input}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flex: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  input: { maxHeight: 110 },
}));
