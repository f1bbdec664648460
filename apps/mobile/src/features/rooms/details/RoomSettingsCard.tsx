import { useNavigation } from "@react-navigation/native";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import ImagesIcon from "lucide-react-native/icons/images";
import PencilIcon from "lucide-react-native/icons/pencil";
import { useSelector } from "react-redux";

import type { RoomResponse } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { MenuRow } from "../../../components/MenuRow";
import { SwitchRow } from "../../../components/SwitchRow";
import { useAppDispatch } from "../../../device/appServices";
import { selectCurrentUserId } from "../../auth/authSlice";
import { updateRoom } from "../roomCache";
import { useMuteRoomMutation } from "../roomsApi";

export function RoomSettingsCard({ room }: { room: RoomResponse }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isCreator = useSelector(selectCurrentUserId) === room.createdBy;
  const [muteRoom] = useMuteRoomMutation();
  const roomId = room.id;

  function setCachedMuted(muted: boolean): void {
    dispatch(updateRoom(roomId, (cachedRoom) => Object.assign(cachedRoom, { muted })));
  }

  async function setMuted(muted: boolean): Promise<void> {
    setCachedMuted(muted);
    const { error } = await muteRoom({ roomId, muted });
    if (error) setCachedMuted(!muted);
  }

  return (
    <Card>
      <MenuRow
        icon={ImagesIcon}
        title="Photos and files"
        onPress={() => navigation.navigate("RoomFiles", { roomId })}
      />
      {isCreator && (
        <MenuRow
          icon={PencilIcon}
          title="Rename room"
          onPress={() => navigation.navigate("RenameRoom", { roomId, name: room.name ?? "" })}
        />
      )}
      <SwitchRow
        title="Mute"
        titleWeight="medium"
        subtitle="Only mentions will notify you."
        leading={<Icon icon={BellOffIcon} />}
        value={room.muted}
        onValueChange={setMuted}
      />
    </Card>
  );
}
