import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";

import { roomsApi, useOpenRoomMutation } from "./roomsApi";
import { getDirectPartner } from "./roomTexts";

/** Opens the room of the current user and one other person. An existing one opens offline too. */
export function useDirectRoom() {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const [openRoom, { isLoading }] = useOpenRoomMutation();

  async function openDirectRoom(userId: string): Promise<void> {
    const rooms = roomsApi.endpoints.listRooms.select()(store.getState()).data;
    const room =
      rooms?.find((listedRoom) => getDirectPartner(listedRoom)?.id === userId) ??
      (await openRoom({ memberIds: [userId] })).data;
    if (room) navigation.navigate("Room", { roomId: room.id }, { pop: true });
  }

  return { openDirectRoom, isOpening: isLoading };
}
