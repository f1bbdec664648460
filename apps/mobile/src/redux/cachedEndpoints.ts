import type { CachePolicies } from "../features/offlineCache/cachePolicy";
import type { FeedFilter } from "../features/posts/postsApi";

/** The queries that are available offline and rendered before their response, by endpoint name. */
export const CACHED_ENDPOINTS: CachePolicies = {
  getCurrentUser: { priority: "account" },
  getUnreadNoticeCount: { priority: "account" },
  listGroupCounts: { priority: "account" },
  listGroups: { priority: "account", definesAccess: true },
  listRooms: { priority: "account", definesAccess: true },

  listUnconfirmedPosts: { priority: "unconfirmed" },
  listPosts: { priority: getFeedPriority },

  getExternalLinks: { priority: "list" },
  getFollowUpCount: { priority: "list" },
  getOpenBroadcastCount: { priority: "list" },
  listBroadcasts: { priority: "list" },
  getMessageHistory: { priority: "list" },
  listFollowUpPosts: { priority: "list" },
  listMembers: { priority: "list" },
  listNotices: { priority: "list" },
  listTags: { priority: "list" },

  getColleagueProfile: { priority: "detail" },
  getBroadcastAudience: { priority: "detail" },
  getBroadcastReport: { priority: "detail" },
  getConfirmations: { priority: "detail" },
  getPost: {
    priority: "detail",
    listedBy: ["listPosts", "listUnconfirmedPosts", "listFollowUpPosts", "searchPosts"],
  },
  getRoom: { priority: "detail", listedBy: ["listRooms"] },
  listComments: { priority: "detail" },
  listRoomMembers: { priority: "detail" },
};

function getFeedPriority(filter: FeedFilter) {
  if (filter.tagId) return "detail";
  return filter.needsConfirmation ? "unconfirmed" : "list";
}
