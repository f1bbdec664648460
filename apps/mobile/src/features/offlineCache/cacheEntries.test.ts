import { buildPage, buildPost } from "../../testing/builders";
import { addEntry, MAX_CACHE_BYTES, removeRecords } from "./cacheEntries";

const LARGE_TEXT = "x".repeat(MAX_CACHE_BYTES * 0.4);

function buildEntry(key, data, priority = "list") {
  return { key, endpointName: "listPosts", data, priority, fetchedAt: 1 };
}

const getKeys = (entries) => entries.map((entry) => entry.key);

it("drops the oldest entry when it is full", () => {
  const entries = ["old", "middle", "new"].map((key) => buildEntry(key, LARGE_TEXT));

  expect(getKeys(entries.reduce(addEntry, []))).toEqual(["new", "middle"]);
});

it("keeps unconfirmed posts ahead of newer lists", () => {
  const entries = [
    buildEntry("pinned", LARGE_TEXT, "unconfirmed"),
    buildEntry("old", LARGE_TEXT),
    buildEntry("new", LARGE_TEXT),
  ];

  expect(getKeys(entries.reduce(addEntry, []))).toEqual(["pinned", "new"]);
});

it("keeps the first pages of a list that is too large", () => {
  const pages = ["1", "2", "3"].map((cursor) => buildPage([LARGE_TEXT], cursor));

  const [entry] = addEntry([], buildEntry("feed", { pages, pageParams: [null, "1", "2"] }));

  expect(entry.data.pageParams).toEqual([null, "1"]);
});

it("removes a group's lists, its posts in other lists and the queries about those posts", () => {
  const [removedPost, keptPost] = [buildPost({ groupId: "removed" }), buildPost()];
  const entries = [
    buildEntry('listTags({"groupId":"removed"})', []),
    buildEntry(`listComments({"postId":"${removedPost.id}"})`, []),
    buildEntry("listUnconfirmedPosts(undefined)", [removedPost, keptPost]),
  ];

  expect(removeRecords(entries, ["removed"])).toMatchObject([{ data: [keptPost] }]);
});
