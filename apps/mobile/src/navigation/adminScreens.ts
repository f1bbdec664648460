import { AdminScreen } from "../features/admin/AdminScreen";
import { FreeGroupsScreen } from "../features/admin/groups/FreeGroupsScreen";
import { GroupSettingsScreen } from "../features/admin/groups/GroupSettingsScreen";
import { StoresScreen } from "../features/admin/groups/StoresScreen";
import { InviteDetailScreen } from "../features/admin/invites/InviteDetailScreen";
import { InvitesScreen } from "../features/admin/invites/InvitesScreen";
import { InviteStoreScreen } from "../features/admin/invites/InviteStoreScreen";
import { MemberAccountScreen } from "../features/admin/members/MemberAccountScreen";
import { MembersScreen } from "../features/admin/members/MembersScreen";
import { TransferMemberScreen } from "../features/admin/members/TransferMemberScreen";
import { ManageTagsScreen } from "../features/admin/tags/ManageTagsScreen";
import { TagGroupsScreen } from "../features/admin/tags/TagGroupsScreen";
import { HelpApprovalsScreen } from "../features/helpStores/HelpApprovalsScreen";
import { HelpMembershipScreen } from "../features/helpStores/HelpMembershipScreen";

/** The screens of Admin, help stores and free groups. */
export const ADMIN_SCREENS = {
  Admin: AdminScreen,
  FreeGroups: FreeGroupsScreen,
  GroupSettings: GroupSettingsScreen,
  HelpApprovals: HelpApprovalsScreen,
  HelpMembership: HelpMembershipScreen,
  InviteDetail: InviteDetailScreen,
  Invites: InvitesScreen,
  InviteStore: InviteStoreScreen,
  ManageTags: ManageTagsScreen,
  MemberAccount: MemberAccountScreen,
  Members: MembersScreen,
  Stores: StoresScreen,
  TagGroups: TagGroupsScreen,
  TransferMember: TransferMemberScreen,
};
