import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

interface GrowingTextInputProps extends Omit<TextInputProps, "style" | "multiline"> {
  value: string;
  /** Sets the bounds, with `minHeight` and `maxHeight`. */
  style?: StyleProp<ViewStyle>;
}

/** A multiline input that takes its height from an invisible copy of `value`. */
export function GrowingTextInput({
  variant = "bodyLarge",
  style,
  ...props
}: GrowingTextInputProps) {
  return (
    <View style={[styles.container, style]}>
      <Text aria-hidden variant={variant} style={styles.sizer}>
        {`${props.value} `}
      </Text>
      <TextInput
        {...props}
        multiline
        variant={variant}
        textAlignVertical="top"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  sizer: { opacity: 0 },
});
