import { AdminScreen } from "../features/admin/AdminScreen";
import { FreeGroupsScreen } from "../features/admin/groups/FreeGroupsScreen";
import { GroupSettingsScreen } from "../features/admin/groups/GroupSettingsScreen";
import { NewStoreScreen } from "../features/admin/groups/NewStoreScreen";
import { RenameGroupScreen } from "../features/admin/groups/RenameGroupScreen";
import { StoresScreen } from "../features/admin/groups/StoresScreen";
import { InviteDetailScreen } from "../features/admin/invites/InviteDetailScreen";
import { InvitesScreen } from "../features/admin/invites/InvitesScreen";
import { InviteStoreScreen } from "../features/admin/invites/InviteStoreScreen";
import { NewInviteScreen } from "../features/admin/invites/NewInviteScreen";
import { MemberAccountScreen } from "../features/admin/members/MemberAccountScreen";
import { MembersScreen } from "../features/admin/members/MembersScreen";
import { TransferMemberScreen } from "../features/admin/members/TransferMemberScreen";
import { EditTagScreen } from "../features/admin/tags/EditTagScreen";
import { ManageTagsScreen } from "../features/admin/tags/ManageTagsScreen";
import { TagGroupsScreen } from "../features/admin/tags/TagGroupsScreen";
import { AddGroupMembersScreen } from "../features/freeGroups/AddGroupMembersScreen";
import { NewFreeGroupScreen } from "../features/freeGroups/NewFreeGroupScreen";
import { HelpApprovalsScreen } from "../features/helpStores/HelpApprovalsScreen";
import { HelpMembershipScreen } from "../features/helpStores/HelpMembershipScreen";
import { JoinHelpStoreScreen } from "../features/helpStores/JoinHelpStoreScreen";
import { FORM_OPTIONS } from "./formOptions";

/** The screens of Admin, help stores and free groups. */
export const ADMIN_SCREENS = {
  AddGroupMembers: { screen: AddGroupMembersScreen, options: FORM_OPTIONS },
  Admin: AdminScreen,
  EditTag: { screen: EditTagScreen, options: FORM_OPTIONS },
  FreeGroups: FreeGroupsScreen,
  GroupSettings: GroupSettingsScreen,
  HelpApprovals: HelpApprovalsScreen,
  HelpMembership: HelpMembershipScreen,
  InviteDetail: InviteDetailScreen,
  Invites: InvitesScreen,
  InviteStore: InviteStoreScreen,
  JoinHelpStore: { screen: JoinHelpStoreScreen, options: FORM_OPTIONS },
  ManageTags: ManageTagsScreen,
  MemberAccount: MemberAccountScreen,
  Members: MembersScreen,
  NewFreeGroup: { screen: NewFreeGroupScreen, options: FORM_OPTIONS },
  NewInvite: { screen: NewInviteScreen, options: FORM_OPTIONS },
  NewStore: { screen: NewStoreScreen, options: FORM_OPTIONS },
  RenameGroup: { screen: RenameGroupScreen, options: FORM_OPTIONS },
  Stores: StoresScreen,
  TagGroups: TagGroupsScreen,
  TransferMember: TransferMemberScreen,
};
