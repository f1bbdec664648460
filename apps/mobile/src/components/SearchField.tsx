import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { MIN_TOUCH_SIZE, radius, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";
import { Touchable } from "./Touchable";

interface SearchFieldProps extends Pick<TextInputProps, "autoFocus" | "maxLength"> {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input for the dark header. */
export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.field}>
      <Icon icon={SearchIcon} size={18} color="onHeaderMuted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        variant="body"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.onHeaderMuted}
        cursorColor={colors.onHeader}
        style={styles.input}
      />
      {value !== "" && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        >
          <Icon icon={XIcon} size={18} color="onHeader" />
        </Touchable>
      )}
    </View>
  );
}

/** Looks like an empty `SearchField`, and opens the screen that has the real one. */
export function SearchFieldButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.field}>
      <Icon icon={SearchIcon} size={18} color="onHeaderMuted" />
      <Text color="onHeaderMuted" numberOfLines={1} style={styles.placeholder}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.headerField,
  },
  input: { flex: 1, alignSelf: "stretch", color: colors.onHeader },
  placeholder: { flex: 1 },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
