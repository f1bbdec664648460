import { randomUUID } from "node:crypto";

import type { Page } from "../api/pagination";
import type {
  AttachmentResponse,
  CurrentUser,
  ExternalLinksResponse,
  GroupMember,
  JoinedGroup,
  PostResponse,
  TagResponse,
  TokenResponse,
  UserSummary,
} from "../api/schema";

export const CURRENT_USER_ID = "user-ren";
export const HOME_STORE_ID = "group-harbor";

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildTokens(fields?: Partial<TokenResponse>): TokenResponse {
  return { userId: CURRENT_USER_ID, accessToken: "access-1", refreshToken: "refresh-1", ...fields };
}

export function buildUser(fields?: Partial<UserSummary>): UserSummary {
  return {
    id: randomUUID(),
    displayName: "Tom Becker",
    role: "employee",
    status: "working",
    statusUntil: null,
    avatarKey: null,
    ...fields,
  };
}

export function buildMember(fields?: Partial<GroupMember>): GroupMember {
  return {
    ...buildUser(),
    membershipKind: "home",
    joinedAt: "2020-01-01T00:00:00Z",
    homeStoreName: "Harbor Street",
    isManager: false,
    ...fields,
  };
}

export function buildCurrentUser(fields?: Partial<CurrentUser>): CurrentUser {
  return {
    ...buildUser({ id: CURRENT_USER_ID, displayName: "Ren Sato" }),
    email: "ren@shop.example",
    orgId: "org-juniper",
    orgName: "Juniper Coffee",
    homeStoreId: HOME_STORE_ID,
    homeStoreName: "Harbor Street",
    ...fields,
  };
}

export function buildGroup(fields?: Partial<JoinedGroup>): JoinedGroup {
  return {
    id: HOME_STORE_ID,
    orgId: "org-juniper",
    type: "store",
    name: "Harbor Street",
    archived: false,
    memberCount: 14,
    membershipKind: "home",
    membershipExpiresAt: null,
    isManager: false,
    ...fields,
  };
}

export function buildAttachment(fields?: Partial<AttachmentResponse>): AttachmentResponse {
  return {
    id: randomUUID(),
    ownerId: CURRENT_USER_ID,
    kind: "document",
    mime: "application/pdf",
    sizeBytes: 286 * 1024,
    storageKey: "storage-key",
    fileName: "Allergen sheet.pdf",
    width: null,
    height: null,
    ...fields,
  };
}

export function buildPost(fields?: Partial<PostResponse>): PostResponse {
  const author = fields?.author ?? buildUser({ displayName: "Maya Okafor", role: "manager" });
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    groupId: HOME_STORE_ID,
    groupName: "Harbor Street",
    broadcastId: null,
    toAllStores: false,
    isRecipient: true,
    authorId: author.id,
    author,
    title: "New allergen sheet",
    body: "Read it before your next shift.",
    mentions: [],
    commentCount: 0,
    tags: [],
    tagIds: [],
    attachments: [],
    attachmentIds: [],
    version: 1,
    requiresConfirm: false,
    confirmDueAt: null,
    confirmedAt: null,
    progress: null,
    canManage: false,
    createdAt: new Date().toISOString(),
    editedAt: null,
    deleted: false,
    ...fields,
  };
}

export function buildTag(fields?: Partial<TagResponse>): TagResponse {
  return {
    id: randomUUID(),
    groupId: HOME_STORE_ID,
    name: "Safety",
    color: "red",
    postCount: 1,
    latestPostTitle: "New allergen sheet",
    ...fields,
  };
}

export function buildExternalLinks(fields?: Partial<ExternalLinksResponse>): ExternalLinksResponse {
  return {
    userId: CURRENT_USER_ID,
    mysteryShopperUrl: null,
    surveyResultsUrl: null,
    supervisorUrl: null,
    surveyAnswerUrl: null,
    summary: null,
    ...fields,
  };
}
