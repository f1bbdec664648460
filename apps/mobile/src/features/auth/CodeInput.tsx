import { StyleSheet, View } from "react-native";

import { FieldError } from "../../components/FieldError";
import { Text } from "../../components/Text";
import { TextInput } from "../../components/TextInput";
import { foldText } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE, radius, spacing } from "../../theme/tokens";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  errorMessage?: string;
  onChange: (code: string) => void;
}

/** One invisible input over six boxes, so that paste and autofill work as in any field. */
export function CodeInput({ code, errorMessage, onChange }: CodeInputProps) {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            aria-hidden
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              !!errorMessage && styles.invalidBox,
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
        <TextInput
          aria-label="6-digit code"
          value={code}
          onChangeText={(text) => onChange(foldText(text).replace(/\D/g, "").slice(0, CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
