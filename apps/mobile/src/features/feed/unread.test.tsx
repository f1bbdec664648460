import { screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";

import {
  buildCurrentUser,
  buildGroup,
  buildPage,
  buildPost,
  HOME_STORE_ID,
} from "../../testing/builders";
import { mockFeed } from "../../testing/mockFeed";
import { mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderApp, renderScreenOverHome } from "../../testing/renderScreen";

const YESTERDAY = subDays(new Date(), 1).toISOString();

function mockCounts(fields) {
  const counts = {
    groupId: HOME_STORE_ID,
    unconfirmedCount: 0,
    duplicateCount: 0,
    unreadCount: 0,
    ...fields,
  };
  mockEndpoint("get", "/me/group-counts", buildPage([{ readUntil: YESTERDAY, ...counts }]));
}

/** Returns the list that collects the requests to mark `newPost` as read. */
function mockFeedWith(newPost) {
  const posts = [newPost, buildPost({ title: "Seen post", createdAt: YESTERDAY })];
  mockFeed({ posts });
  mockCounts({ unreadCount: 1 });
  return mockEndpoint("post", `/posts/${newPost.id}/read`, () => {
    mockCounts({ readUntil: newPost.createdAt });
    return null;
  });
}

it("keeps the dividers around new posts after their badge is cleared", async () => {
  const requests = mockFeedWith(buildPost({ title: "Unseen post" }));

  await renderApp();

  await waitFor(() => expect(requests).toHaveLength(1));
  await waitFor(() => expect(screen.queryAllByLabelText("1 new post")).toEqual([]));
  const rows = screen.getAllByText(/^(New since.*|Unseen post|Earlier|Seen post)$/);
  ["New since yesterday", "Unseen post", "Earlier", "Seen post"].forEach((text, index) =>
    expect(rows[index]).toHaveTextContent(text),
  );
});

it("shows no divider for the user's own post", async () => {
  const requests = mockFeedWith(buildPost({ author: buildCurrentUser() }));

  await renderApp();

  await waitFor(() => expect(requests).toHaveLength(1));
  await screen.findByText("Seen post");
  expect(screen.queryByText(/^New since/)).not.toBeOnTheScreen();
});

it("marks the feed as read only once it is on screen", async () => {
  const requests = mockFeedWith(buildPost());
  await renderScreenOverHome("Search", { groupId: HOME_STORE_ID });
  await screen.findByText("New since yesterday", { includeHiddenElements: true });
  expect(requests).toEqual([]);

  await pressButton("Back");

  await waitFor(() => expect(requests).toHaveLength(1));
});

it("shows another group's unread count in the switcher", async () => {
  const helpStore = buildGroup({ id: "group-old-town", name: "Old Town", membershipKind: "help" });
  mockEndpoint("get", "/groups", buildPage([buildGroup(), helpStore]));
  mockCounts({ groupId: helpStore.id, unreadCount: 100 });
  await renderApp();

  await pressButton("Harbor Street, switch group");

  expect(await screen.findByRole("button", { name: /Old Town/ })).toHaveTextContent(/99\+/);
});

it("omits the duplicate of a broadcast from the number of posts to confirm", async () => {
  mockCounts({ unconfirmedCount: 3, duplicateCount: 1 });

  await renderApp();

  expect(await screen.findByRole("button", { name: "To confirm, 2 posts" })).toBeOnTheScreen();
});
