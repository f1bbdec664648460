import PlusIcon from "lucide-react-native/icons/plus";
import TagIcon from "lucide-react-native/icons/tag";
import { useForm, useWatch } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import type { TagSummary } from "../../api/schema";
import { Chip, ChipRow } from "../../components/Chip";
import { FormField } from "../../components/FormField";
import { containsText, isSameText } from "../../lib/text";
import { validateRequiredText } from "../../lib/validation";

const MAX_SUGGESTION_COUNT = 8;

interface TagPickerProps {
  tags: TagSummary[];
  onPick: (name: string) => void;
}

/** Finds one of `tags` by name, or takes the typed name for a new tag. */
export function TagPicker({ tags, onPick }: TagPickerProps) {
  const form = useForm({ defaultValues: { name: "" } });
  const typedName = useWatch({ control: form.control, name: "name" }).trim();
  const suggestions = tags
    .filter((tag) => containsText(tag.name, typedName))
    .slice(0, MAX_SUGGESTION_COUNT);
  const existingTag = tags.find((tag) => isSameText(tag.name, typedName));
  const submitName = form.handleSubmit(() => onPick(existingTag?.name ?? typedName));

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        rules={{
          validate: (name) =>
            validateRequiredText(
              name,
              fieldLimits.CreatePostRequest.tagNames,
              "Type a name for the tag.",
            ),
        }}
        label="Find or create a tag"
        icon={TagIcon}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      <ChipRow>
        {suggestions.map((tag) => (
          <Chip key={tag.id} text={tag.name} tone={tag.color} onPress={() => onPick(tag.name)} />
        ))}
        {typedName !== "" && !existingTag && (
          <Chip
            text={`Create “${typedName}”`}
            leadingIcon={PlusIcon}
            onPress={() => submitName()}
          />
        )}
      </ChipRow>
    </>
  );
}
