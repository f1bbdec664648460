import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildGroup, buildPage, buildPost } from "../../testing/builders";
import { mockFeed } from "../../testing/mockFeed";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderApp } from "../../testing/renderScreen";

it("pins an unconfirmed post above newer posts", async () => {
  mockFeed({
    posts: [buildPost({ title: "Post from today" })],
    pinnedPosts: [buildPost({ title: "Post from May", requiresConfirm: true })],
  });

  await renderApp();

  const [firstTitle] = await screen.findAllByText(/^Post from/);
  expect(firstTitle).toHaveTextContent("Post from May");
  expect(screen.getByText("Please confirm")).toBeOnTheScreen();
});

it("shows three pinned posts until the rest are expanded", async () => {
  mockFeed({ pinnedPosts: Array.from({ length: 5 }, () => buildPost({ requiresConfirm: true })) });
  await renderApp();
  expect(await screen.findAllByText("Please confirm")).toHaveLength(3);

  await pressButton("2 more to confirm");

  expect(screen.getAllByText("Please confirm")).toHaveLength(5);
});

it("shows two tags of a post and counts the rest", async () => {
  const names = ["Menu", "Safety", "Training", "Handover"];
  const tags = names.map((name) => ({ id: name, name, color: "green" as const }));
  mockFeed({ posts: [buildPost({ tags })] });

  await renderApp();

  expect(await screen.findByLabelText("2 more tags")).toHaveTextContent("+2");
  expect(screen.getAllByRole("button", { name: /^Posts tagged/ })).toHaveLength(2);
});

it("shows a new post when the server announces it", async () => {
  const { emitServerEvent } = await renderApp();
  await screen.findByText("No posts yet – share the first update");
  const post = buildPost();
  mockFeed({ posts: [post] });

  await emitServerEvent("post:changed", { postId: post.id, groupId: post.groupId });

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

it("shows a placeholder for a deleted post", async () => {
  mockFeed({ posts: [buildPost({ deleted: true })] });

  await renderApp();

  expect(await screen.findByText("This post was removed")).toBeOnTheScreen();
});

it("loads the feed on Retry after an error", async () => {
  mockEndpoint("get", "/groups/:groupId/posts", buildErrorResponse(500, "internal_error"));
  await renderApp();
  await screen.findByText("This didn't load");
  mockFeed({ posts: [buildPost({ title: "Back online" })] });

  await pressButton("Retry");

  expect(await screen.findByText("Back online")).toBeOnTheScreen();
});

it("says why a pull to refresh failed", async () => {
  await renderApp();
  await screen.findByText("No posts yet – share the first update");
  mockEndpoint("get", "/groups/:groupId/posts", buildErrorResponse(503, "busy", "Try again soon."));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("Try again soon.")).toBeOnTheScreen();
});

it("keeps the Outbox reachable when the feed fails to load", async () => {
  mockEndpoint("get", "/groups/:groupId/posts", buildErrorResponse(500, "internal_error"));

  await renderApp();

  await screen.findByText("This didn't load");
  expect(screen.getByRole("button", { name: /^Outbox/ })).toBeOnTheScreen();
});

it("shows the feed of the group chosen in the switcher", async () => {
  const club = buildGroup({
    id: "group-club",
    name: "Running club",
    type: "free",
    membershipKind: "free",
  });
  mockEndpoint("get", "/groups", buildPage([buildGroup(), club]));
  mockFeed({ groupId: club.id, posts: [buildPost({ title: "Sunday run" })] });
  await renderApp();

  await pressButton("Harbor Street, switch group");
  await pressButton(/Running club/);

  expect(await screen.findByText("Sunday run")).toBeOnTheScreen();
});
