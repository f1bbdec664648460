import NetInfo from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { signOut } from "../features/auth/sessionThunks";
import { buildPage, buildPost } from "../testing/builders";
import { API_URL, buildNetworkError, mockEndpoint } from "../testing/mockServer";
import { advanceTime, renderApp } from "../testing/renderScreen";
import { keepDataFresh } from "./keepDataFresh";
import { watchConnectivity } from "./watchConnectivity";

const post = buildPost();
const stopFunctions = [];

async function startApp() {
  AppState.currentState = "active";
  const app = await renderApp();
  stopFunctions.push(
    watchConnectivity(app.store, app.services.apiClient),
    keepDataFresh(app.store),
  );
  const [, appStateListener] = AppState.addEventListener.mock.lastCall;
  await screen.findByText(/^No posts yet/);
  return { ...app, enterForeground: () => act(async () => appStateListener("active")) };
}

function reportReachability(isInternetReachable) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener({ isInternetReachable }));
}

function passHealthCheck() {
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;
  return act(() => reachabilityTest({ ok: true }));
}

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

it("checks reachability against our own server", async () => {
  await startApp();

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    useNativeReachability: false,
  });
});

it("keeps the banner while a check is undecided", async () => {
  await startApp();

  await reportReachability(false);
  await reportReachability(null);

  expect(screen.getByText("Offline – showing saved posts")).toBeOnTheScreen();
});

it("stays offline when only Android reports the internet as reachable", async () => {
  await startApp();
  await reportReachability(false);

  await reportReachability(true);

  expect(screen.getByText("Offline – showing saved posts")).toBeOnTheScreen();
});

it("goes online when the server answers on a network that Android has not validated", async () => {
  await startApp();
  await reportReachability(false);

  await passHealthCheck();

  expect(screen.queryByText("Offline – showing saved posts")).not.toBeOnTheScreen();
});

it("refetches the feed after a reconnect", async () => {
  await startApp();
  await reportReachability(false);
  mockEndpoint("get", "/groups/:groupId/posts", buildPage([post]));

  await passHealthCheck();

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

it("refetches the feed on a return to the foreground", async () => {
  const { enterForeground } = await startApp();
  mockEndpoint("get", "/groups/:groupId/posts", buildPage([post]));

  await enterForeground();

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

describe("the poll", () => {
  const POLL_INTERVAL_MS = 60_000;

  it.each([
    ["/me/group-counts", buildPage([])],
    ["/notices/unread-count", { unreadCount: 0 }],
    ["/rooms", buildPage([])],
  ])("requests %s after a minute", async (path, response) => {
    await startApp();
    const requests = mockEndpoint("get", path, response);

    await advanceTime(POLL_INTERVAL_MS);

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("repeats a request that failed while the app stayed online", async () => {
    const { emitServerEvent } = await startApp();
    mockEndpoint("get", "/groups/:groupId/posts", buildNetworkError);
    await emitServerEvent("post:changed", { postId: post.id, groupId: post.groupId });
    await advanceTime(1_000);
    mockEndpoint("get", "/groups/:groupId/posts", buildPage([post]));

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
  });

  it("requests nothing in the background", async () => {
    await startApp();
    const requests = mockEndpoint("get", "/*");
    AppState.currentState = "background";

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(requests).toEqual([]);
  });
});

it("sends a sign-out made offline once the server is reachable", async () => {
  mockEndpoint("post", "/auth/sign-out", buildNetworkError);
  const { store } = await startApp();
  await reportReachability(false);
  await act(() => store.dispatch(signOut()));
  const requests = mockEndpoint("post", "/auth/sign-out");

  await passHealthCheck();

  await waitFor(() => expect(requests[0].body).toEqual({ refreshToken: "refresh-1" }));
});
