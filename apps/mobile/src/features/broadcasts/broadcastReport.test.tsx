import { screen } from "@testing-library/react-native";

import { buildGroupDetails } from "../../testing/adminBuilders";
import { buildBroadcastCopy, buildBroadcastReport } from "../../testing/broadcastBuilders";
import { buildCurrentUser, buildMember } from "../../testing/builders";
import { mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderScreen } from "../../testing/renderScreen";

function mockReport(report) {
  mockEndpoint("get", `/broadcasts/${report.id}`, report);
}

function renderReport(report) {
  mockReport(report);
  return renderScreen("BroadcastReport", { broadcastId: report.id });
}

function renderCopy(post, role) {
  mockEndpoint("get", "/me", buildCurrentUser({ role }));
  mockEndpoint("get", `/groups/${post.groupId}`, buildGroupDetails());
  mockEndpoint("get", `/posts/${post.id}`, post);
  return renderScreen("PostDetail", { postId: post.id });
}

it("leads from a store to its pending people", async () => {
  const report = buildBroadcastReport();
  mockEndpoint("get", `/posts/${report.post.id}`, report.post);
  mockEndpoint("get", `/posts/${report.post.id}/confirmations`, {
    ...report.progress,
    confirmedMembers: [],
    pendingMembers: [buildMember({ displayName: "Hana Mori" })],
  });
  await renderReport(report);

  await pressButton(/Harbor Street/);

  expect(await screen.findByText("Hana Mori")).toBeOnTheScreen();
});

it("reminds the pending people who are not on private time", async () => {
  const reminders = { eligibleCount: 11, privateCount: 2, nextReminderAt: null };
  const requests = mockEndpoint("post", "/broadcasts/:id/reminders", { remindedCount: 9 });
  await renderReport(buildBroadcastReport({ reminders }));

  await pressButton("Remind 9 people");

  expect(await screen.findByText("Reminder sent to 9 people")).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ skipPrivateTime: true });
});

it("offers no reminder or export when nobody was asked to confirm", async () => {
  await renderReport(
    buildBroadcastReport({ post: buildBroadcastCopy({ requiresConfirm: false }) }),
  );

  await screen.findByText("Sent to 1 store");
  expect(screen.queryAllByRole("button", { name: /Remind|Export/ })).toEqual([]);
});

it("closes once the user has deleted the broadcast", async () => {
  const report = buildBroadcastReport();
  mockEndpoint("delete", `/posts/${report.post.id}`);
  await renderReport(report);

  await pressButton("Broadcast options");
  await pressButton("Delete broadcast");
  await pressButton("Delete for everyone");

  expect(await screen.findByText("Broadcast deleted")).toBeOnTheScreen();
  expect(screen.queryByText(report.post.title)).not.toBeOnTheScreen();
});

it("says so when another HQ admin has deleted the broadcast", async () => {
  const post = buildBroadcastCopy({ deleted: true, requiresConfirm: false });

  await renderReport(buildBroadcastReport({ post }));

  expect(await screen.findByText("This post was removed")).toBeOnTheScreen();
});

it("does not let a store's manager edit or delete their copy", async () => {
  await renderCopy(buildBroadcastCopy({ canManage: true }), "manager");

  await pressButton("Post options");

  await screen.findByText("Export confirmations");
  expect(screen.queryAllByText(/^(Edit|Delete) post$/)).toEqual([]);
});

it("does not ask another HQ admin to confirm a store's copy", async () => {
  await renderCopy(buildBroadcastCopy({ isRecipient: false }), "hq_admin");

  await screen.findByText(/^To all stores · today/);
  expect(screen.queryAllByText(/^(Please confirm|I confirmed)$/)).toEqual([]);
});
