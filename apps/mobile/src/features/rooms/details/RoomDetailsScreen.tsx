import type { StaticScreenProps } from "@react-navigation/native";
import LockIcon from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";

import { getReadableData } from "../../../api/getReadableData";
import type { RoomResponse } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { IconText } from "../../../components/IconText";
import { QueryFallback } from "../../../components/QueryFallback";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/tokens";
import { ReadOnlyBanner } from "../../connectivity/OfflineBanner";
import { useGetRoomQuery } from "../roomsApi";
import { getRoomTitle } from "../roomTexts";
import { RoomTile } from "../RoomTile";
import { LeaveRoomRow } from "./LeaveRoomRow";
import { RoomMembersCard } from "./RoomMembersCard";
import { RoomSettingsCard } from "./RoomSettingsCard";

export function RoomDetailsScreen({ route }: StaticScreenProps<{ roomId: string }>) {
  const roomQuery = useGetRoomQuery(route.params.roomId);
  const room = getReadableData(roomQuery);

  return (
    <Screen background="background" header={<ScreenHeader title="Room details" />}>
      <ReadOnlyBanner />
      {room ? <RoomDetails room={room} /> : <QueryFallback query={roomQuery} />}
    </Screen>
  );
}

function RoomDetails({ room }: { room: RoomResponse }) {
  return (
    <ScrollContent>
      <View style={styles.identity}>
        <RoomTile room={room} size={64} />
        <Text role="heading" variant="headline" align="center" style={styles.title}>
          {getRoomTitle(room)}
        </Text>
        <IconText icon={LockIcon} text="Only its members can see this room." />
      </View>
      <RoomSettingsCard room={room} />
      <RoomMembersCard room={room} />
      <Card>
        <LeaveRoomRow room={room} />
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm, maxWidth: "100%" },
});
