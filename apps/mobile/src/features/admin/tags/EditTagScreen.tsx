import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import TagIcon from "lucide-react-native/icons/tag";
import TrashIcon from "lucide-react-native/icons/trash";
import { useController, useForm, useWatch } from "react-hook-form";

import { fieldLimits } from "../../../api/fieldLimits";
import type { AdministeredTag } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { PromptRow } from "../../../components/PromptRow";
import { useServerError } from "../../../components/useServerError";
import { formatCount } from "../../../lib/text";
import { buildRequiredTextRules } from "../../../lib/validation";
import { FormScreen } from "../../connectivity/FormScreen";
import { useDeleteTagMutation, useUpdateTagMutation } from "./tagAdminApi";
import { TagColorPicker } from "./TagColorPicker";

export function EditTagScreen({ route }: StaticScreenProps<{ tag: AdministeredTag }>) {
  const { tag } = route.params;
  const navigation = useNavigation();
  const [updateTag] = useUpdateTagMutation();
  const [deleteTag, deletion] = useDeleteTagMutation();
  const form = useForm({ defaultValues: { name: tag.name, color: tag.color } });
  const showServerError = useServerError(form);
  const name = useWatch({ control: form.control, name: "name" });
  const { field: colorField } = useController({ control: form.control, name: "color" });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    const { error } = await updateTag({ tagId: tag.id, ...values });
    if (error) showServerError(error);
    else navigation.goBack();
  });

  return (
    <FormScreen
      title="Edit tag"
      submitLabel="Save"
      isSubmitting={isSubmitting}
      hasChanges={isDirty && !deletion.isLoading && !deletion.isSuccess}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
    >
      <Card>
        <ListRow
          title={name.trim() || tag.name}
          subtitle={formatCount(tag.postCount, "post")}
          leading={<IconTile icon={TagIcon} tone={colorField.value} size={42} />}
        />
      </Card>
      <FormField
        control={form.control}
        name="name"
        label="Tag name"
        rules={buildRequiredTextRules(fieldLimits.UpdateTagRequest.name, "Enter a name.")}
      />
      <TagColorPicker value={colorField.value} onChange={colorField.onChange} />
      <Card>
        <PromptRow
          icon={TrashIcon}
          title="Delete tag"
          prompt={{
            tone: "error",
            title: `Delete “${tag.name}”?`,
            message: `It comes off ${formatCount(tag.postCount, "post")}. No post is deleted.`,
            acceptLabel: "Delete",
            sendMutation: () => deleteTag({ tagId: tag.id }),
            onSuccess: navigation.goBack,
          }}
        />
      </Card>
    </FormScreen>
  );
}
