import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { createStyles } from "../theme/createStyles";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

export interface GrowingTextInputProps extends Omit<TextInputProps, "style" | "multiline"> {
  value: string;
  /** `value` as nested texts, whose background colors show behind the input. */
  highlightedValue?: ReactNode;
  /** Sets the bounds, with `minHeight` and `maxHeight`. */
  style?: StyleProp<ViewStyle>;
}

/** A multiline input that takes its height from an invisible copy of its text. */
export function GrowingTextInput({
  variant = "bodyLarge",
  value,
  highlightedValue = value,
  style,
  ...props
}: GrowingTextInputProps) {
  const styles = useStyles();
  // The copy does not scroll with the input, so its highlights would be misplaced.
  const [isScrollable, setIsScrollable] = useState(false);
  const maxHeight = StyleSheet.flatten(style)?.maxHeight;

  return (
    <View
      style={[styles.container, style]}
      onLayout={(event) =>
        setIsScrollable(Math.round(event.nativeEvent.layout.height) === maxHeight)
      }
    >
      <Text aria-hidden variant={variant} textBreakStrategy="simple" style={styles.sizer}>
        {value === "" && props.placeholder}
        {isScrollable ? value : highlightedValue}{" "}
      </Text>
      <TextInput
        {...props}
        multiline
        // On iOS a scrollable input scrolls to each new line before it has grown.
        scrollEnabled={maxHeight !== undefined}
        value={value}
        variant={variant}
        textAlignVertical="top"
        textBreakStrategy="simple"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: "hidden" },
  sizer: { color: `${colors.surface}00` },
}));
