import { addDays } from "date-fns/addDays";

import type {
  AdminOverview,
  GroupDetails,
  GroupPermissions,
  HelpMembership,
  InviteResponse,
  MemberAccount,
} from "../api/schema";
import { HOME_STORE_ID, buildGroup, buildUser } from "./builders";

export function buildAdminOverview(fields?: Partial<AdminOverview>): AdminOverview {
  return {
    memberCount: 14,
    inviteCount: 0,
    helpRequestCount: 0,
    storeCount: 1,
    freeGroupCount: 0,
    newestInvite: null,
    unstaffedStore: null,
    ...fields,
  };
}

export function buildGroupDetails(
  fields?: Partial<GroupDetails>,
  permissions?: Partial<GroupPermissions>,
): GroupDetails {
  return {
    ...buildGroup(),
    hasManager: true,
    members: [],
    ownerId: null,
    helpCode: null,
    permissions: {
      canAdminister: false,
      canRename: false,
      canArchive: false,
      canAddMembers: false,
      canRemoveMembers: false,
      ...permissions,
    },
    ...fields,
  };
}

export function buildMemberAccount(fields?: Partial<MemberAccount>): MemberAccount {
  return {
    ...buildUser(),
    email: "tom@shop.example",
    homeStoreId: HOME_STORE_ID,
    homeStoreName: "Harbor Street",
    joinedAt: "2020-01-01T00:00:00Z",
    deactivatedAt: null,
    ...fields,
  };
}

export function buildInvite(fields?: Partial<InviteResponse>): InviteResponse {
  return {
    id: "invite-1",
    code: "K7QM4XPD",
    orgId: "org-juniper",
    groupId: HOME_STORE_ID,
    groupName: "Harbor Street",
    role: "employee",
    usesLeft: 1,
    expiresAt: addDays(new Date(), 7).toISOString(),
    isActive: true,
    ...fields,
  };
}

export function buildHelpMembership(fields?: Partial<HelpMembership>): HelpMembership {
  const user = fields?.user ?? buildUser();
  return {
    id: "membership-1",
    groupId: "group-old-town",
    groupName: "Old Town",
    userId: user.id,
    user,
    homeStoreName: "Harbor Street",
    kind: "help",
    state: "pending",
    expiresAt: addDays(new Date(), 7).toISOString(),
    ...fields,
  };
}
