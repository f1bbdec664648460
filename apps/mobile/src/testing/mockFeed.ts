import type { PostResponse } from "../api/schema";
import { buildPage, HOME_STORE_ID } from "./builders";
import { mockEndpoint } from "./mockServer";

interface MockFeed {
  posts?: PostResponse[];
  pinnedPosts?: PostResponse[];
  groupId?: string;
}

export function mockFeed({ posts = [], pinnedPosts = [], groupId = HOME_STORE_ID }: MockFeed) {
  return mockEndpoint("get", `/groups/${groupId}/posts`, ({ query }) =>
    buildPage(query.needsConfirmation ? pinnedPosts : posts),
  );
}
