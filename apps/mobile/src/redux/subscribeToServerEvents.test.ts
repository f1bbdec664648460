import { EventEmitter } from "node:events";

import { buildTokens, CURRENT_USER_ID } from "../testing/builders";
import { subscribeToServerEvents } from "./subscribeToServerEvents";

let socket, invalidatedTags;

function dispatch(action) {
  if (typeof action === "function") action(dispatch, () => ({ auth: { tokens: buildTokens() } }));
  else invalidatedTags.push(...action.payload);
}

function countInvalidations(expectedType) {
  return invalidatedTags.filter((tag) => (tag.type ?? tag) === expectedType).length;
}

beforeEach(() => {
  invalidatedTags = [];
  socket = new EventEmitter();
  subscribeToServerEvents(socket, dispatch);
});

it.each([
  ["confirmation:new", "Broadcasts", 2],
  ["confirmation:new", "Confirmations", 2],
  ["confirmation:new", "GroupCounts", 0],
  ["group:changed", "Groups", 2],
  ["notice:new", "Notices", 2],
])("turns 30,000 %s events into few refetches of %s", (eventName, tagType, expectedCount) => {
  for (let index = 0; index < 30_000; index++) {
    socket.emit(eventName, { postId: "post-1", userId: `user-${index}` });
  }
  jest.runAllTimers();

  expect(countInvalidations(tagType)).toBe(expectedCount);
});

it("refreshes the counts when the user confirms on another phone", () => {
  socket.emit("confirmation:new", { postId: "post-1", userId: CURRENT_USER_ID });

  expect(countInvalidations("GroupCounts")).toBe(1);
});
