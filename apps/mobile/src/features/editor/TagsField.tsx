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
  const chosenNames = field.value;
  const isChosen = (name: string) => chosenNames.some((chosenName) => isSameText(chosenName, name));

  function addTag(name: string): void {
    if (!isChosen(name)) field.onChange([...chosenNames, name]);
    setValue("typedTagName", "", { shouldDirty: true, shouldValidate: true });
    setIsPicking(false);
  }

  return (
    <View style={styles.field}>
      <SectionTitle title="Tags" detail={`${chosenNames.length} of ${MAX_TAG_COUNT}`} />
      <ChipRow>
        {chosenNames.map((name) => (
          <Chip
            key={name}
            text={name}
            aria-label={`Remove tag ${name}`}
            tone={groupTags.find((tag) => isSameText(tag.name, name))?.color ?? "primary"}
            trailingIcon={XIcon}
            onPress={() => field.onChange(chosenNames.filter((chosenName) => chosenName !== name))}
          />
        ))}
        {!isPicking && chosenNames.length < MAX_TAG_COUNT && (
          <Chip text="Add tag" leadingIcon={PlusIcon} onPress={() => setIsPicking(true)} />
        )}
      </ChipRow>
      {isPicking && (
        <TagPicker tags={groupTags.filter((tag) => !isChosen(tag.name))} onPick={addTag} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
