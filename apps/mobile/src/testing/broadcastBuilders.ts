import type { BroadcastReport, PostResponse } from "../api/schema";
import { buildPost, buildUser, HOME_STORE_ID } from "./builders";

export function buildBroadcastCopy(fields?: Partial<PostResponse>): PostResponse {
  return buildPost({
    title: "Winter drinks",
    author: buildUser({ displayName: "Grace Kim", role: "hq_admin" }),
    broadcastId: "broadcast-winter",
    toAllStores: true,
    requiresConfirm: true,
    ...fields,
  });
}

export function buildBroadcastReport(fields?: Partial<BroadcastReport>): BroadcastReport {
  const progress = { confirmedCount: 5, memberCount: 16 };
  const post = buildBroadcastCopy({ isRecipient: false, canManage: true, progress });
  return {
    id: "broadcast-winter",
    post,
    storeCount: 1,
    progress,
    stores: [
      { id: HOME_STORE_ID, name: post.groupName, postId: post.id, commentCount: 0, ...progress },
    ],
    reminders: { eligibleCount: 11, privateCount: 0, nextReminderAt: null },
    ...fields,
  };
}
