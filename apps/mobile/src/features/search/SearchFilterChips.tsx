import CheckIcon from "lucide-react-native/icons/check";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import PaperclipIcon from "lucide-react-native/icons/paperclip";
import PinIcon from "lucide-react-native/icons/pin";
import TagIcon from "lucide-react-native/icons/tag";
import XIcon from "lucide-react-native/icons/x";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "../../components/Chip";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { formatCount } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import type { FeedFilter } from "../posts/postsApi";
import { useListTagsQuery } from "../tags/tagsApi";

export type SearchFilters = Pick<FeedFilter, "tagId" | "hasFiles" | "needsConfirmation">;

const TOGGLES = [
  { name: "hasFiles", text: "Files", icon: PaperclipIcon },
  { name: "needsConfirmation", text: "Needs confirmation", icon: PinIcon },
] as const;

interface SearchFilterChipsProps {
  groupId: string;
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterChips(props: SearchFilterChipsProps) {
  const { filters, onChange } = props;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        <TagFilterChip {...props} />
        {TOGGLES.map(({ name, text, icon }) => (
          <Chip
            key={name}
            role="checkbox"
            aria-checked={!!filters[name]}
            text={text}
            tone={filters[name] ? "inverse" : "neutral"}
            leadingIcon={filters[name] ? CheckIcon : icon}
            onPress={() => onChange({ ...filters, [name]: !filters[name] })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function TagFilterChip({ groupId, filters, onChange }: SearchFilterChipsProps) {
  const { data: tags = [] } = useListTagsQuery({ groupId });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedTag = tags.find((tag) => tag.id === filters.tagId);

  if (tags.length === 0) return null;
  function selectTag(tagId: string): void {
    setIsSheetOpen(false);
    onChange({ ...filters, tagId });
  }

  if (selectedTag) {
    return (
      <Chip
        aria-label={`Remove the ${selectedTag.name} filter`}
        text={selectedTag.name}
        tone="inverse"
        trailingIcon={XIcon}
        onPress={() => onChange({ ...filters, tagId: undefined })}
      />
    );
  }
  return (
    <>
      <Chip text="Tag" trailingIcon={ChevronDownIcon} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Only posts tagged" onClose={() => setIsSheetOpen(false)}>
          {tags.map((tag) => (
            <ListRow
              key={tag.id}
              title={tag.name}
              subtitle={formatCount(tag.postCount, "post")}
              leading={<IconTile icon={TagIcon} tone={tag.color} />}
              onPress={() => selectTag(tag.id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + 2 },
});
