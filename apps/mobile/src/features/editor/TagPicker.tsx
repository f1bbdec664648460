import PlusIcon from "lucide-react-native/icons/plus";
import TagIcon from "lucide-react-native/icons/tag";
import { useFormContext, useWatch } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import type { TagSummary } from "../../api/schema";
import { Chip, ChipRow } from "../../components/Chip";
import { FormField } from "../../components/FormField";
import { containsWords, isSameText } from "../../lib/text";
import { validateTextLength } from "../../lib/validation";
import type { PostFormValues } from "./postForm";

const MAX_SUGGESTION_COUNT = 8;

interface TagPickerProps {
  tags: TagSummary[];
  onPick: (name: string) => void;
}

/** Finds one of `tags` by name, or takes the typed name for a new tag. */
export function TagPicker({ tags, onPick }: TagPickerProps) {
  const form = useFormContext<PostFormValues>();
  const typedName = useWatch({ control: form.control, name: "typedTagName" }).trim();
  const suggestions = tags
    .filter((tag) => containsWords(tag.name, typedName))
    .slice(0, MAX_SUGGESTION_COUNT);
  const existingTag = tags.find((tag) => isSameText(tag.name, typedName));

  async function submitName(): Promise<void> {
    if (typedName && (await form.trigger("typedTagName"))) onPick(existingTag?.name ?? typedName);
  }

  return (
    <>
      <FormField
        control={form.control}
        name="typedTagName"
        rules={{
          validate: (name) => validateTextLength(name, fieldLimits.CreatePostRequest.tagNames),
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
