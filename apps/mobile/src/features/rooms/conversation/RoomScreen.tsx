import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import InfoIcon from "lucide-react-native/icons/info";

import { getReadableData } from "../../../api/getReadableData";
import type { RoomResponse } from "../../../api/schema";
import { HeaderIconButton } from "../../../components/HeaderIconButton";
import { QueryFallback } from "../../../components/QueryFallback";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { formatCount } from "../../../lib/text";
import { OfflineBanner } from "../../connectivity/OfflineBanner";
import { ROLE_NAMES } from "../../users/userTexts";
import { useGetRoomQuery } from "../roomsApi";
import { getDirectPartner, getRoomTitle } from "../roomTexts";
import { Conversation } from "./Conversation";

export function RoomScreen({ route }: StaticScreenProps<{ roomId: string }>) {
  const roomQuery = useGetRoomQuery(route.params.roomId, { refetchOnMountOrArgChange: true });
  const room = getReadableData(roomQuery);

  if (!room) {
    return (
      <Screen header={<ScreenHeader title="Talk" />}>
        <QueryFallback query={roomQuery} />
      </Screen>
    );
  }
  return (
    <Screen header={<RoomHeader room={room} />}>
      <OfflineBanner text="Offline – showing saved messages" />
      <Conversation key={room.id} room={room} />
    </Screen>
  );
}

function RoomHeader({ room }: { room: RoomResponse }) {
  const navigation = useNavigation();
  const partner = getDirectPartner(room);

  return (
    <ScreenHeader
      title={getRoomTitle(room)}
      subtitle={partner ? ROLE_NAMES[partner.role] : formatCount(room.memberIds.length, "member")}
      action={
        <HeaderIconButton
          icon={InfoIcon}
          label="Room details"
          onPress={() => navigation.navigate("RoomDetails", { roomId: room.id })}
        />
      }
    />
  );
}
