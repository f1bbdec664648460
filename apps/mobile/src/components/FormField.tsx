import type { LucideIcon } from "lucide-react-native";
import { useState } from "react";
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from "react-hook-form";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { radius, spacing } from "../theme/tokens";
import { useHasLargeText } from "../theme/useHasLargeText";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>>
  extends TextInputProps, Pick<UseControllerProps<Values, Name>, "control" | "name" | "rules"> {
  label: string;
  icon?: LucideIcon;
  /** An example value. It cannot wrap, so it is omitted with large text. */
  placeholder?: string;
}

/** A labelled text field of a react-hook-form form, with its error beneath it. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  icon,
  placeholder,
  ...inputProps
}: FormFieldProps<Values, Name>) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { field, fieldState } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          fieldState.invalid && styles.invalidBox,
        ]}
      >
        {icon && <Icon icon={icon} color="onSurfaceMuted" />}
        <TextInput
          {...inputProps}
          ref={field.ref}
          aria-label={label}
          placeholder={hasLargeText ? undefined : placeholder}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: { flex: 1, minHeight: 48 },
  multilineInput: { height: 168, paddingVertical: spacing.md, textAlignVertical: "top" },
}));
