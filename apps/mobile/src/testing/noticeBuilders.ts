import { randomUUID } from "node:crypto";

import type { NoticeResponse, PostResponse } from "../api/schema";
import { buildUser, CURRENT_USER_ID } from "./builders";

export function buildNotice(fields?: Partial<NoticeResponse>): NoticeResponse {
  return {
    id: randomUUID(),
    userId: CURRENT_USER_ID,
    type: "reminder",
    refId: randomUUID(),
    read: true,
    createdAt: new Date().toISOString(),
    actor: buildUser({ displayName: "Maya Okafor", role: "manager" }),
    source: null,
    ...fields,
  };
}

export function buildPostNotice(post: PostResponse, fields?: Partial<NoticeResponse>) {
  const { id: postId, title, deleted } = post;
  return buildNotice({
    refId: postId,
    source: { kind: "post", postId, title, toAllStores: false, deleted },
    ...fields,
  });
}
