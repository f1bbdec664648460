import { screen, userEvent } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";

import {
  buildCurrentUser,
  buildMember,
  buildPage,
  buildPost,
  buildUser,
  CURRENT_USER_ID,
} from "../../testing/builders";
import { mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderApp, renderScreen } from "../../testing/renderScreen";
import { buildDeviceServices } from "../../testing/testDeviceServices";

const post = buildPost({
  author: buildUser({ id: CURRENT_USER_ID }),
  requiresConfirm: true,
  canManage: true,
  confirmedAt: "2027-01-09T08:00:00Z",
  progress: { confirmedCount: 1, memberCount: 3 },
});
const ren = buildMember({ displayName: "Ren Sato" });
const lucia = buildMember({ displayName: "Lucía Vega", status: "private" });

/** Opens the post, and returns a list that collects its reminder requests. */
async function renderPost(pendingMembers, postFields, device) {
  mockEndpoint("get", `/posts/${post.id}`, { ...post, ...postFields });
  mockEndpoint("get", `/posts/${post.id}/confirmations`, {
    ...post.progress,
    confirmedMembers: [],
    pendingMembers,
  });
  await renderScreen("PostDetail", { postId: post.id }, device);
  return mockEndpoint("post", `/posts/${post.id}/reminders`, { remindedCount: 1 });
}

it("skips members on private time by default", async () => {
  const requests = await renderPost([ren, lucia]);

  await pressButton("Remind 1 person");

  await screen.findByText("Reminder sent to 1 person");
  expect(requests[0].body).toEqual({ skipPrivateTime: true });
});

it("includes members on private time when the switch is off", async () => {
  const requests = await renderPost([ren, lucia]);
  await userEvent.press(
    await screen.findByRole("switch", { name: "Skip 1 person on private time" }),
  );

  await pressButton("Remind 2 people");

  await screen.findByText(/^Reminder sent/);
  expect(requests[0].body).toEqual({ skipPrivateTime: false });
});

it("reminds one member", async () => {
  const requests = await renderPost([ren, lucia]);

  await pressButton("Remind Ren Sato");

  await screen.findByText(/^Reminder sent/);
  expect(requests[0].body).toEqual({ userId: ren.id });
});

it("asks before reminding a member on private time", async () => {
  const requests = await renderPost([lucia]);

  await pressButton("Remind Lucía Vega");
  await pressButton("Remind anyway");

  await screen.findByText(/^Reminder sent/);
  expect(requests.map((request) => request.body)).toEqual([{ userId: lucia.id }]);
});

it("says when the next reminder is allowed", async () => {
  await renderPost([{ ...ren, nextReminderAt: new Date(2099, 0, 1, 9, 30).toISOString() }]);

  expect(await screen.findByRole("button", { name: "Remind again at 9:30" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Remind Ren Sato" })).toBeDisabled();
});

it("says so when the server reminded nobody", async () => {
  await renderPost([ren]);
  mockEndpoint("post", `/posts/${post.id}/reminders`, { remindedCount: 0 });

  await pressButton("Remind 1 person");

  expect(await screen.findByText(/^No reminder sent/)).toBeOnTheScreen();
});

it("lets a manager both confirm and remind on another's post", async () => {
  await renderPost([ren], { authorId: "other-manager", confirmedAt: null });

  expect(await screen.findByRole("button", { name: "Remind 1 person" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "I confirmed" })).toBeEnabled();
});

it("does not offer a pending manager to remind themselves", async () => {
  await renderPost([buildMember({ id: CURRENT_USER_ID, displayName: "Sam Reed" })]);
  await screen.findByText("Sam Reed");

  expect(screen.queryByRole("button", { name: "Remind Sam Reed" })).not.toBeOnTheScreen();
});

it("offers no reminder to an author who is not a manager", async () => {
  await renderPost([ren], { canManage: false });
  await screen.findByText("Ren Sato");

  expect(screen.queryByRole("button", { name: /^Remind/ })).not.toBeOnTheScreen();
});

it("shares the export in the phone's time zone", async () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: "Asia/Tokyo" }]);
  const device = buildDeviceServices();
  await renderPost([ren], {}, device);
  await pressButton("Post options");

  await pressButton(/^Export confirmations/);

  expect(device.downloadCache.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining("export?timeZone=Asia%2FTokyo") }),
  );
  expect(device.fileViewer.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: "Confirmations - New allergen sheet.csv" }),
  );
});

it("opens Follow up from a manager's Home", async () => {
  mockEndpoint("get", "/me", buildCurrentUser({ role: "manager" }));
  mockEndpoint("get", "/me/follow-up-count", { postCount: 1 });
  mockEndpoint("get", "/me/follow-up-posts", buildPage([post]));
  await renderApp();

  await pressButton("Follow up, 1 post");

  expect(await screen.findByText("Waiting on 2 people")).toBeOnTheScreen();
});
