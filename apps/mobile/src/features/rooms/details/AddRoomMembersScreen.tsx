import type { StaticScreenProps } from "@react-navigation/native";
import EyeOffIcon from "lucide-react-native/icons/eye-off";

import { IconText } from "../../../components/IconText";
import { AddPeopleForm } from "../../people/AddPeopleForm";
import { useAddRoomMembersMutation, useGetRoomQuery } from "../roomsApi";
import { getRoomTitle } from "../roomTexts";
import { usePeopleScope } from "../usePeopleScope";

export function AddRoomMembersScreen({ route }: StaticScreenProps<{ roomId: string }>) {
  const { roomId } = route.params;
  const scope = usePeopleScope();
  const { data: room } = useGetRoomQuery(roomId);
  const [addMembers] = useAddRoomMembersMutation();

  return (
    <AddPeopleForm
      targetName={room && getRoomTitle(room)}
      scope={scope}
      memberIds={room?.memberIds}
      note={<IconText icon={EyeOffIcon} text="New members can't read earlier messages." />}
      sendMutation={(memberIds) => addMembers({ roomId, memberIds })}
    />
  );
}
