import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { NoticeResponse } from "../../api/schema";
import { buildPage, buildPost, CURRENT_USER_ID } from "../../testing/builders";
import { FakePushService } from "../../testing/FakePushService";
import { mockEndpoint } from "../../testing/mockServer";
import { buildNotice, buildPostNotice } from "../../testing/noticeBuilders";
import {
  chooseOption,
  pressButton,
  renderApp,
  renderScreen,
  renderTab,
} from "../../testing/renderScreen";
import { buildDeviceServices } from "../../testing/testDeviceServices";

const post = buildPost();
const payload = { type: "reminder", refId: post.id };

function mockNotices(...notices: NoticeResponse[]) {
  const unreadCount = notices.filter((notice) => !notice.read).length;
  mockEndpoint("get", "/notices/unread-count", { unreadCount });
  return mockEndpoint("get", "/notices", buildPage(notices));
}

function openNotifications(pushService = new FakePushService()) {
  return renderTab("Notifications", buildDeviceServices({ pushService }));
}

beforeEach(() => {
  mockEndpoint("get", `/posts/${post.id}`, post);
  mockEndpoint("post", `/posts/${post.id}/notices/read`);
});

it("marks a post's notices as read when the post is opened from elsewhere", async () => {
  mockNotices(buildPostNotice(post, { read: false }));
  const requests = mockEndpoint("post", `/posts/${post.id}/notices/read`);

  await renderScreen("PostDetail", { postId: post.id });

  await waitFor(() => expect(requests).toHaveLength(1));
});

describe("the list", () => {
  it("opens a notice's post and marks the notice as read", async () => {
    const notice = buildPostNotice(post, { read: false });
    mockNotices(notice);
    const requests = mockEndpoint("post", `/notices/${notice.id}/read`);
    await openNotifications();

    await userEvent.press(await screen.findByText("Maya Okafor sent you a reminder"));

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it.each([
    ["confirm_request", "Maya Okafor asks you to confirm"],
    ["mention", "Maya Okafor mentioned you"],
    ["broadcast", "Headquarters posted an update"],
  ] as const)("opens the post of a %s notice", async (type, headline) => {
    mockNotices(buildPostNotice(post, { type }));
    await openNotifications();

    await userEvent.press(await screen.findByText(headline));

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });

  it("shows a new notice when its event arrives", async () => {
    mockNotices();
    const { emitServerEvent } = await openNotifications();
    await screen.findByText("No notifications yet");

    mockNotices(buildPostNotice(post));
    await emitServerEvent("notice:new", { type: "reminder" });

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
  });

  it.each(["post:changed", "broadcast:changed"])(
    "replaces a removed post's title on %s",
    async (eventName) => {
      mockNotices(buildPostNotice(post));
      const { emitServerEvent } = await openNotifications();
      await screen.findByText(post.title);

      mockNotices(buildPostNotice({ ...post, title: "", deleted: true }));
      await emitServerEvent(eventName, { postId: post.id, groupId: post.groupId });

      expect(await screen.findByText("This post was removed")).toBeOnTheScreen();
    },
  );

  it("says when a source is no longer readable", async () => {
    mockNotices(buildNotice({ source: null }));

    await openNotifications();

    expect(await screen.findByText("This is no longer available to you")).toBeOnTheScreen();
  });

  it("clears the unread mark once the user confirms the post", async () => {
    mockNotices(buildPostNotice(post, { read: false }));
    const { emitServerEvent } = await openNotifications();
    await screen.findByLabelText("Unread");

    mockNotices(buildPostNotice(post));
    await emitServerEvent("confirmation:new", { postId: post.id, userId: CURRENT_USER_ID });

    await waitFor(() => expect(screen.queryByLabelText("Unread")).not.toBeOnTheScreen());
  });

  it("requests the selected filter", async () => {
    const requests = mockNotices();
    await openNotifications();

    await chooseOption("Mentions");

    await screen.findByText("No mentions yet");
    expect(requests.at(-1)?.query).toEqual({ filter: "mentions" });
  });

  it("leads to Home while it is empty", async () => {
    mockNotices();
    await openNotifications();

    await pressButton("Go to Home");

    expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
  });

  it("leads from an empty filter back to all notices", async () => {
    mockNotices();
    await openNotifications();
    await chooseOption("Unread");

    await pressButton("Show all");

    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });

  it("marks all notices as read", async () => {
    mockNotices(buildPostNotice(post, { read: false }));
    mockEndpoint("post", "/notices/read-all", () => void mockNotices(buildPostNotice(post)));
    await openNotifications();
    await screen.findByLabelText("Unread");

    await pressButton("Mark all read");

    await waitFor(() => expect(screen.queryByLabelText("Unread")).not.toBeOnTheScreen());
  });
});

describe("push", () => {
  it("registers the device at start when the permission is granted", async () => {
    const requests = mockEndpoint("put", "/me/push-device");

    await renderApp(buildDeviceServices({ pushService: new FakePushService("granted") }));

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ platform: "ios", token: "device-token" }),
    );
  });

  it("registers the device once the user turns on alerts", async () => {
    mockNotices();
    const requests = mockEndpoint("put", "/me/push-device");
    await openNotifications(new FakePushService("undetermined"));

    await pressButton("Turn on alerts");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("shows no system prompt after Not now", async () => {
    mockNotices();
    const pushService = new FakePushService("undetermined");
    await openNotifications(pushService);

    await pressButton("Not now");

    expect(screen.queryByText("Turn on alerts")).not.toBeOnTheScreen();
    expect(pushService.permission).toBe("undetermined");
  });

  it("opens the system settings from Me when the permission is denied", async () => {
    const device = buildDeviceServices({ pushService: new FakePushService("denied") });
    await renderTab("Me", device);

    await pressButton(/^Alerts/);

    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  it("opens the source of the push that started the app", async () => {
    const requests = mockNotices(buildPostNotice(post));

    await renderApp(buildDeviceServices({ pushService: new FakePushService("denied", payload) }));

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
    expect(requests[0].query.refId).toBe(post.id);
  });

  it("opens Notifications when a tapped push has no notice", async () => {
    mockNotices();
    const pushService = new FakePushService();
    await renderApp(buildDeviceServices({ pushService }));

    await act(async () => pushService.tapPush?.(payload));

    expect(await screen.findByText("No notifications yet")).toBeOnTheScreen();
  });
});
