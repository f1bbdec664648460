import LockIcon from "lucide-react-native/icons/lock";
import { useForm } from "react-hook-form";

import { FormField } from "../../../components/FormField";
import { IconText } from "../../../components/IconText";
import { useStackNavigation } from "../../../components/useStackNavigation";
import { EMPTY_NAME_AND_PEOPLE, NameAndPeopleForm } from "../../people/NameAndPeopleForm";
import { ROOM_NAME_FIELD } from "../roomNameField";
import { useOpenRoomMutation } from "../roomsApi";
import { usePeopleScope } from "../usePeopleScope";

export function NewRoomScreen() {
  const navigation = useStackNavigation();
  const scope = usePeopleScope();
  const [openRoom] = useOpenRoomMutation();
  const form = useForm({ defaultValues: EMPTY_NAME_AND_PEOPLE });

  const submitForm = form.handleSubmit(async ({ name, people }) => {
    const { data: room } = await openRoom({ name, memberIds: people.map((person) => person.id) });
    if (room) navigation.replace("Room", { roomId: room.id });
  });

  return (
    <NameAndPeopleForm
      title="New room"
      form={form}
      scope={scope}
      noPeopleMessage="Choose at least one person."
      note={<IconText icon={LockIcon} text="Only the people you choose can see this room." />}
      onSubmit={submitForm}
    >
      <FormField {...ROOM_NAME_FIELD} control={form.control} />
    </NameAndPeopleForm>
  );
}
