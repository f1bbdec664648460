import { baseApi, type CacheTag } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type {
  CreateBroadcastRequest,
  CreatePostRequest,
  operations,
  PostChangedEvent,
  PostPage,
  PostResponse,
  UpdatePostRequest,
} from "../../api/schema";

export type FeedFilter = { groupId: string } & operations["list_posts"]["parameters"]["query"];

// The lists and counts that cover the posts of several groups.
const POST_LIST_TAGS: CacheTag[] = ["FollowUp", "GroupCounts", "UnconfirmedPosts"];

export function getPostPageTags(pages: PostPage[] = []): CacheTag[] {
  return pages.flatMap((page) => page.items.map((post) => ({ type: "Post", id: post.id })));
}

/** The cache entries that publishing, editing or deleting a post makes stale. */
export function getPostChangeTags({ postId, groupId }: PostChangedEvent): CacheTag[] {
  return [
    { type: "Post", id: postId },
    { type: "Confirmations", id: postId },
    { type: "Feed", id: groupId },
    { type: "Tags", id: groupId },
    ...POST_LIST_TAGS,
  ];
}

/** The same for a broadcast, whose copies can be in any group. */
export const BROADCAST_CHANGE_TAGS: CacheTag[] = [
  "Broadcasts",
  "Post",
  "Confirmations",
  "Feed",
  "Tags",
  ...POST_LIST_TAGS,
];

function getSavedPostTags(post: PostResponse | undefined): CacheTag[] {
  if (post?.broadcastId) return BROADCAST_CHANGE_TAGS;
  return post ? getPostChangeTags({ postId: post.id, groupId: post.groupId }) : [];
}

export const feedEndpoint = {
  infiniteQueryOptions: cursorPagination,
  query({ queryArg, pageParam }: { queryArg: FeedFilter; pageParam: Cursor }) {
    const { groupId, ...filter } = queryArg;
    return { url: `/groups/${groupId}/posts`, params: { ...filter, cursor: pageParam } };
  },
  providesTags(
    data: { pages: PostPage[] } | undefined,
    _: unknown,
    filter: FeedFilter,
  ): CacheTag[] {
    return [{ type: "Feed", id: filter.groupId }, ...getPostPageTags(data?.pages)];
  },
};

export const postsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPosts: build.infiniteQuery<PostPage, FeedFilter, Cursor>(feedEndpoint),
    getPost: build.query<PostResponse, { postId: string }>({
      query: ({ postId }) => ({ url: `/posts/${postId}` }),
      providesTags: (_post, _error, { postId }) => [{ type: "Post", id: postId }],
    }),
    createPost: build.mutation<PostResponse, CreatePostRequest>({
      query: (data) => ({ method: "POST", url: "/posts", data }),
      extraOptions: { suppressErrorToast: true },
      invalidatesTags: getSavedPostTags,
    }),
    createBroadcast: build.mutation<PostResponse, CreateBroadcastRequest>({
      query: (data) => ({ method: "POST", url: "/broadcasts", data }),
      extraOptions: { suppressErrorToast: true },
      invalidatesTags: getSavedPostTags,
    }),
    updatePost: build.mutation<PostResponse, { postId: string } & UpdatePostRequest>({
      query: ({ postId, ...data }) => ({ method: "PATCH", url: `/posts/${postId}`, data }),
      invalidatesTags: getSavedPostTags,
    }),
    deletePost: build.mutation<void, PostResponse>({
      query: (post) => ({ method: "DELETE", url: `/posts/${post.id}` }),
      invalidatesTags: (_, error, post) => (error ? [] : getSavedPostTags(post)),
    }),
  }),
});

export const {
  useListPostsInfiniteQuery,
  useGetPostQuery,
  useUpdatePostMutation,
  useDeletePostMutation,
} = postsApi;
