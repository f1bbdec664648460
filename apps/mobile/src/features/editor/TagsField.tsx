import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { fieldLimits } from "../../api/fieldLimits";
import { Chip, ChipRow } from "../../components/Chip";
import { SectionTitle } from "../../components/SectionTitle";
import { isSameText } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import type { PostFormValues } from "./postForm";
import { TagPicker } from "./TagPicker";
import { useTargetTags } from "./useTargetTags";

const MAX_TAG_COUNT = fieldLimits.CreatePostRequest.tagNames.maxItems;

export function TagsField() {
  const { control, getValues, setValue } = useFormContext<PostFormValues>();
  const [groupId, broadcastTarget] = useWatch({ control, name: ["groupId", "broadcastTarget"] });
  const { field } = useController<PostFormValues, "tagNames">({ name: "tagNames" });
  const groupTags = useTargetTags(groupId, broadcastTarget);
  const [isPicking, setIsPicking] = useState(() => getValues("typedTagName") !== "");
  const selectedNames = field.value;
  const isSelected = (name: string) =>
    selectedNames.some((selectedName) => isSameText(selectedName, name));

  function addTag(name: string): void {
    if (!isSelected(name)) field.onChange([...selectedNames, name]);
    setValue("typedTagName", "", { shouldDirty: true, shouldValidate: true });
    setIsPicking(false);
  }

  return (
    <View style={styles.field}>
      <SectionTitle title="Tags" detail={`${selectedNames.length} of ${MAX_TAG_COUNT}`} />
      <ChipRow>
        {selectedNames.map((name) => (
          <Chip
            key={name}
            text={name}
            aria-label={`Remove tag ${name}`}
            tone={groupTags.find((tag) => isSameText(tag.name, name))?.color ?? "primary"}
            trailingIcon={XIcon}
            onPress={() =>
              field.onChange(selectedNames.filter((selectedName) => selectedName !== name))
            }
          />
        ))}
        {!isPicking && selectedNames.length < MAX_TAG_COUNT && (
          <Chip text="Add tag" leadingIcon={PlusIcon} onPress={() => setIsPicking(true)} />
        )}
      </ChipRow>
      {isPicking && (
        <TagPicker tags={groupTags.filter((tag) => !isSelected(tag.name))} onPick={addTag} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
