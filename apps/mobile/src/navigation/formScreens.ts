import { NewStoreScreen } from "../features/admin/groups/NewStoreScreen";
import { RenameGroupScreen } from "../features/admin/groups/RenameGroupScreen";
import { NewInviteScreen } from "../features/admin/invites/NewInviteScreen";
import { EditTagScreen } from "../features/admin/tags/EditTagScreen";
import { LinkSettingsScreen } from "../features/companion/LinkSettingsScreen";
import { NewApiKeyScreen } from "../features/companion/NewApiKeyScreen";
import { EditPostScreen } from "../features/editor/EditPostScreen";
import { EditQueuedPostScreen } from "../features/editor/EditQueuedPostScreen";
import { NewPostScreen } from "../features/editor/NewPostScreen";
import { AddGroupMembersScreen } from "../features/freeGroups/AddGroupMembersScreen";
import { NewFreeGroupScreen } from "../features/freeGroups/NewFreeGroupScreen";
import { JoinHelpStoreScreen } from "../features/helpStores/JoinHelpStoreScreen";
import { EditQueuedTextScreen } from "../features/outbox/EditQueuedTextScreen";
import { EditProfileScreen } from "../features/profile/EditProfileScreen";
import { AddRoomMembersScreen } from "../features/rooms/details/AddRoomMembersScreen";
import { RenameRoomScreen } from "../features/rooms/details/RenameRoomScreen";
import { NewRoomScreen } from "../features/rooms/list/NewRoomScreen";

/** The screens that slide in from the bottom. */
export const FORM_SCREENS = {
  AddGroupMembers: AddGroupMembersScreen,
  AddRoomMembers: AddRoomMembersScreen,
  EditPost: EditPostScreen,
  EditProfile: EditProfileScreen,
  EditQueuedPost: EditQueuedPostScreen,
  EditQueuedText: EditQueuedTextScreen,
  EditTag: EditTagScreen,
  JoinHelpStore: JoinHelpStoreScreen,
  LinkSettings: LinkSettingsScreen,
  NewApiKey: NewApiKeyScreen,
  NewFreeGroup: NewFreeGroupScreen,
  NewInvite: NewInviteScreen,
  NewPost: NewPostScreen,
  NewRoom: NewRoomScreen,
  NewStore: NewStoreScreen,
  RenameGroup: RenameGroupScreen,
  RenameRoom: RenameRoomScreen,
};
