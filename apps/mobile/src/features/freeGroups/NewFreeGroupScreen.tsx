import UsersRoundIcon from "lucide-react-native/icons/users-round";
import { useForm } from "react-hook-form";

import { FormField } from "../../components/FormField";
import { IconText } from "../../components/IconText";
import { useServerError } from "../../components/useServerError";
import { GROUP_NAME_FIELD } from "../groups/groupNameField";
import { useListGroupsQuery } from "../groups/groupsApi";
import { useCreateGroupMutation } from "../groups/groupSettingsApi";
import { useOpenGroup } from "../groups/useOpenGroup";
import { EMPTY_NAME_AND_PEOPLE, NameAndPeopleForm } from "../people/NameAndPeopleForm";

export function NewFreeGroupScreen() {
  const openGroup = useOpenGroup();
  const groupsQuery = useListGroupsQuery();
  const [createGroup] = useCreateGroupMutation();
  const form = useForm({ defaultValues: EMPTY_NAME_AND_PEOPLE });
  const showServerError = useServerError(form);

  const submitForm = form.handleSubmit(async ({ name, people }) => {
    const memberIds = people.map((person) => person.id);
    const { data: group, error } = await createGroup({ type: "free", name, memberIds });
    if (!group) return showServerError(error);
    // Home falls back to the home store while the list lacks the chosen group.
    await groupsQuery.refetch();
    openGroup(group.id);
  });

  return (
    <NameAndPeopleForm
      title="New free group"
      form={form}
      scope="organization"
      note={<IconText icon={UsersRoundIcon} text="A feed of its own, for people from any store." />}
      onSubmit={submitForm}
    >
      <FormField
        {...GROUP_NAME_FIELD}
        control={form.control}
        label="Group name"
        placeholder="Such as Running club"
      />
    </NameAndPeopleForm>
  );
}
