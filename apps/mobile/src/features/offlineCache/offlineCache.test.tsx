import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { buildGroup, buildPage, buildPost } from "../../testing/builders";
import { mockFeed } from "../../testing/mockFeed";
import {
  buildErrorResponse,
  buildNetworkError,
  buildPendingResponse,
  mockEndpoint,
} from "../../testing/mockServer";
import { advanceTime, renderApp, renderScreen } from "../../testing/renderScreen";
import { buildDeviceServices } from "../../testing/testDeviceServices";
import { writePost } from "../../testing/writePost";
import { postsApi } from "../posts/postsApi";

const post = buildPost({ groupId: "group-help" });
const helpStore = buildGroup({ id: "group-help", name: "Old Town", membershipKind: "help" });
let device;

const readStoredText = () => [...device.stateStorage.values.values()].join();

async function openFeed(group = helpStore) {
  mockEndpoint("get", "/groups", buildPage([group, buildGroup()]));
  mockFeed({ groupId: helpStore.id, posts: [post] });
  const app = await renderApp(device);
  await screen.findByText(post.title);
  return app;
}

beforeEach(() => {
  device = buildDeviceServices();
});

it("renders Home from the cache before any response", async () => {
  await (await openFeed()).closeApp();
  mockEndpoint("get", "/*", buildPendingResponse);

  await renderApp(device);

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

it("replaces a cached feed with the response", async () => {
  await (await openFeed()).closeApp();
  mockEndpoint("get", "/groups/group-help/posts", buildPage([]));

  await renderApp(device);

  expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
});

it("opens offline a post that was only seen in a feed", async () => {
  await (await openFeed()).closeApp();
  mockEndpoint("get", "/*", buildNetworkError);
  const { setOnline } = await renderApp(device);
  await setOnline(false);

  await userEvent.press(await screen.findByText(post.title));

  expect(await screen.findByRole("heading", { name: post.title })).toBeOnTheScreen();
  expect(screen.getByText("Offline – showing saved posts")).toBeOnTheScreen();
});

it("keeps a sent post in a cached feed whose refetch fails", async () => {
  await (await openFeed()).closeApp();
  mockEndpoint("get", "/*", buildNetworkError);
  mockEndpoint("post", "/posts", ({ body }) => buildPost(body));
  await renderApp(device);

  await writePost("Low on lids");

  await screen.findByRole("button", { name: "Outbox, All sent" });
  await advanceTime(1_000);
  expect(screen.getByText("Low on lids")).toBeOnTheScreen();
});

it("keeps the later pages of a feed that is updated before its response", async () => {
  const olderPost = buildPost({ title: "Fire drill" });
  mockEndpoint("get", "/groups/:groupId/posts", ({ query }) => {
    if (query.needsConfirmation) return buildPage([]);
    return query.cursor ? buildPage([olderPost]) : buildPage([post], "next");
  });
  const firstApp = await renderApp(device);
  await screen.findByText(post.title);
  const { listPosts } = postsApi.endpoints;
  const fetchNextPage = listPosts.initiate(
    { groupId: olderPost.groupId },
    { direction: "forward" },
  );
  await act(() => firstApp.store.dispatch(fetchNextPage));
  await firstApp.closeApp();
  mockEndpoint("get", "/*", buildPendingResponse);
  const { emitServerEvent, closeApp } = await renderApp(device);
  await screen.findByText(post.title);

  await emitServerEvent("user:changed", { user: { ...post.author, status: "private" } });

  await closeApp();
  expect(readStoredText()).toContain(olderPost.title);
});

it("erases the posts of a group that the user has left", async () => {
  const { emitServerEvent, closeApp } = await openFeed();
  mockEndpoint("get", "/groups", buildPage([buildGroup()]));

  await emitServerEvent("group:changed", { groupId: helpStore.id });

  await screen.findByText(/^No posts yet/);
  await closeApp();
  expect(readStoredText()).not.toContain(post.title);
});

it("erases the posts of an expired help membership without the server", async () => {
  const membershipExpiresAt = addDays(new Date(), 1).toISOString();
  await (await openFeed({ ...helpStore, membershipExpiresAt })).closeApp();
  jest.setSystemTime(addDays(new Date(), 2));
  mockEndpoint("get", "/*", buildNetworkError);

  await (await renderApp(device)).closeApp();

  expect(readStoredText()).not.toContain(post.title);
});

it("erases a post that the server no longer shows", async () => {
  mockEndpoint("get", `/posts/${post.id}`, post);
  const { emitServerEvent } = await renderScreen("PostDetail", { postId: post.id }, device);
  await waitFor(() => expect(readStoredText()).toContain(post.title));
  mockEndpoint("get", `/posts/${post.id}`, buildErrorResponse(404, "not_found"));

  await emitServerEvent("post:changed", { postId: post.id, groupId: post.groupId });

  await waitFor(() => expect(readStoredText()).not.toContain(post.title));
});
