import { RoomScreen } from "../features/rooms/conversation/RoomScreen";
import { AddRoomMembersScreen } from "../features/rooms/details/AddRoomMembersScreen";
import { RenameRoomScreen } from "../features/rooms/details/RenameRoomScreen";
import { RoomDetailsScreen } from "../features/rooms/details/RoomDetailsScreen";
import { RoomFilesScreen } from "../features/rooms/details/RoomFilesScreen";
import { NewRoomScreen } from "../features/rooms/list/NewRoomScreen";
import { FORM_OPTIONS } from "./formOptions";

export const ROOM_SCREENS = {
  AddRoomMembers: { screen: AddRoomMembersScreen, options: FORM_OPTIONS },
  NewRoom: { screen: NewRoomScreen, options: FORM_OPTIONS },
  RenameRoom: { screen: RenameRoomScreen, options: FORM_OPTIONS },
  Room: { screen: RoomScreen, linking: "rooms/:roomId([0-9a-f-]{36})" },
  RoomDetails: RoomDetailsScreen,
  RoomFiles: RoomFilesScreen,
};
