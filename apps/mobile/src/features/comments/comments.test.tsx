import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";

import {
  buildMember,
  buildPage,
  buildPost,
  buildUser,
  CURRENT_USER_ID,
} from "../../testing/builders";
import { mockFeed } from "../../testing/mockFeed";
import { buildErrorResponse, buildPendingResponse, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderApp, renderScreen } from "../../testing/renderScreen";
import { buildDeviceServices } from "../../testing/testDeviceServices";

const POST_ID = "post-allergens";
const COMMENTS_PATH = `/posts/${POST_ID}/comments`;

function buildComment(fields) {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    postId: POST_ID,
    author: buildUser(),
    text: "From Monday?",
    mentions: [],
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

function renderPost(fields, device) {
  mockEndpoint("get", `/posts/${POST_ID}`, buildPost({ id: POST_ID, ...fields }));
  return renderScreen("PostDetail", { postId: POST_ID }, device);
}

it("shows a comment at once and clears the composer", async () => {
  mockEndpoint("post", COMMENTS_PATH, buildPendingResponse);
  await renderPost();
  await fillField("Your comment", "From Monday?");

  await pressButton("Send comment");

  expect(await screen.findByText("From Monday?")).toBeOnTheScreen();
  expect(screen.getByText("Sending…")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your comment")).toHaveDisplayValue("");
});

it("sends the id of a mentioned member", async () => {
  const member = buildMember({ displayName: "Lucía Vega" });
  mockEndpoint("get", "/groups/:groupId/members", buildPage([member]));
  const requests = mockEndpoint("post", COMMENTS_PATH, buildPendingResponse);
  await renderPost();
  await userEvent.type(await screen.findByLabelText("Your comment"), "@lu");
  await pressButton("Mention Lucía Vega");

  await pressButton("Send comment");

  await waitFor(() =>
    expect(requests[0].body).toMatchObject({ text: "@Lucía Vega", mentionedUserIds: [member.id] }),
  );
});

it("keeps a refused comment with the server's reason", async () => {
  mockEndpoint("post", COMMENTS_PATH, buildErrorResponse(410, "post_removed", "It was removed"));
  await renderPost();
  await fillField("Your comment", "From Monday?");

  await pressButton("Send comment");

  expect(await screen.findByRole("button", { name: /It was removed/ })).toBeOnTheScreen();
  expect(screen.getByText("From Monday?")).toBeOnTheScreen();
});

it("restores a half-typed comment after a restart", async () => {
  const device = buildDeviceServices();
  const { closeApp } = await renderPost({}, device);
  await fillField("Your comment", "Does this aff");
  await closeApp();

  await renderPost({}, device);

  expect(await screen.findByLabelText("Your comment")).toHaveDisplayValue("Does this aff");
});

it("accepts a comment of 5,000 emoji", async () => {
  await renderPost();

  await fillField("Your comment", "🍙".repeat(5000));

  expect(screen.getByRole("button", { name: "Send comment" })).toBeEnabled();
});

it("names the limit for a comment of 5,001 emoji", async () => {
  await renderPost();

  await fillField("Your comment", "🍙".repeat(5001));

  expect(screen.getByText("Use at most 5,000 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send comment" })).toBeDisabled();
});

it("shows another member's comment when its event arrives", async () => {
  mockEndpoint("get", COMMENTS_PATH, buildPage([buildComment()]));
  const { emitServerEvent } = await renderPost();
  await screen.findByText("From Monday?");
  mockEndpoint("get", COMMENTS_PATH, buildPage([buildComment({ text: "Yes." })]));

  await emitServerEvent("comment:changed", { postId: POST_ID });

  expect(await screen.findByText("Yes.")).toBeOnTheScreen();
});

it("puts earlier comments above the latest ones", async () => {
  mockEndpoint("get", COMMENTS_PATH, ({ query }) =>
    query.cursor
      ? buildPage([buildComment({ text: "Comment 1" })])
      : buildPage([buildComment({ text: "Comment 2" })], "next"),
  );
  await renderPost();

  await pressButton("Show earlier comments");

  await screen.findByText("Comment 1");
  expect(screen.getAllByText(/^Comment \d$/)[0]).toHaveTextContent("Comment 1");
});

it("loads the comments on Retry", async () => {
  mockEndpoint("get", COMMENTS_PATH, buildErrorResponse(500, "internal_error"));
  await renderPost({ commentCount: 1 });
  await screen.findByText("The comments didn't load.");
  mockEndpoint("get", COMMENTS_PATH, buildPage([buildComment()]));

  await pressButton("Retry");

  expect(await screen.findByText("From Monday?")).toBeOnTheScreen();
});

it.each([
  ["its author", buildUser({ id: CURRENT_USER_ID }), false],
  ["a manager", buildUser(), true],
])("lets %s delete a comment", async (_, author, canManage) => {
  const comment = buildComment({ author });
  mockEndpoint("get", COMMENTS_PATH, buildPage([comment]));
  mockEndpoint("delete", `/comments/${comment.id}`);
  await renderPost({ canManage });
  await pressButton(/^Options for/);
  await pressButton("Delete comment");
  mockEndpoint("get", COMMENTS_PATH, buildPage([]));

  await pressButton("Delete for everyone");

  await waitFor(() => expect(screen.queryByText("From Monday?")).not.toBeOnTheScreen());
});

it("does not offer an employee to delete another's comment", async () => {
  mockEndpoint("get", COMMENTS_PATH, buildPage([buildComment()]));
  await renderPost();

  await userEvent.longPress(await screen.findByText("From Monday?"));

  expect(screen.getByRole("button", { name: "Copy text" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete comment" })).not.toBeOnTheScreen();
});

it("counts the comments in the feed", async () => {
  mockFeed({ posts: [buildPost({ commentCount: 4 })] });

  await renderApp();

  expect(await screen.findByLabelText("4 comments")).toBeOnTheScreen();
});
