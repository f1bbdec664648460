import XIcon from "lucide-react-native/icons/x";
import { useRef } from "react";
import { ScrollView } from "react-native";

import type { Person } from "../../api/schema";
import { Chip } from "../../components/Chip";
import { TextInput, type TextInputProps } from "../../components/TextInput";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";
import { useHasLargeText } from "../../theme/useHasLargeText";

interface SelectedPeopleFieldProps extends TextInputProps {
  people: Person[];
  isInvalid: boolean;
  onRemove: (person: Person) => void;
}

/** A search box that holds a chip for each selected person. Beyond a few lines, it scrolls. */
export function SelectedPeopleField({
  people,
  isInvalid,
  onRemove,
  ...inputProps
}: SelectedPeopleFieldProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={[styles.box, isInvalid && styles.invalidBox]}
      contentContainerStyle={styles.content}
    >
      {people.map((person) => (
        <Chip
          key={person.id}
          text={person.displayName}
          aria-label={`Remove ${person.displayName}`}
          tone="primary"
          trailingIcon={XIcon}
          onPress={() => onRemove(person)}
        />
      ))}
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label="Search people"
        placeholder={people.length > 0 || hasLargeText ? "Search" : "Search by name or store"}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexGrow: 0,
    maxHeight: 112,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  invalidBox: { borderColor: colors.error },
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs + 2,
    padding: spacing.sm - 1,
  },
  input: { flexGrow: 1, width: 80, minHeight: 34, paddingHorizontal: spacing.sm - 1 },
}));
