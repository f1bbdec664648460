import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildMember, buildPage, buildPost, HOME_STORE_ID } from "../../testing/builders";
import { mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../testing/renderScreen";

const tom = buildMember({ displayName: "Tom Becker" });

it("sends the id of the chosen one of two members with one name", async () => {
  const secondTom = buildMember({ displayName: "Tom Becker", homeStoreName: "Old Town" });
  mockEndpoint("get", "/groups/:groupId/members", buildPage([tom, secondTom]));
  const requests = mockEndpoint("post", "/posts", buildPost());
  await renderScreen("NewPost", { groupId: HOME_STORE_ID });
  await fillField("Title", "Counter cards");
  await userEvent.type(screen.getByLabelText("Post text"), "@to");
  await userEvent.press(await screen.findByText("Employee · Old Town"));

  await pressButton("Post");

  await waitFor(() =>
    expect(requests[0].body).toMatchObject({
      body: "@Tom Becker ",
      mentionedUserIds: [secondTom.id],
    }),
  );
});

it("starts a mention from the toolbar, after a space", async () => {
  mockEndpoint("get", "/groups/:groupId/members", buildPage([tom]));
  await renderScreen("NewPost", { groupId: HOME_STORE_ID });
  await fillField("Post text", "Ask");

  await pressButton("Mention someone");
  await pressButton("Mention Tom Becker");

  expect(screen.getByLabelText("Post text")).toHaveDisplayValue("Ask @Tom Becker ");
});

it.each([
  ["Ask @Tom Becker today", [tom.id]],
  ["Ask anyone", []],
])("edits a mention to %j", async (body, expectedIds) => {
  const post = buildPost({ body: "Ask @Tom Becker", mentions: [tom] });
  mockEndpoint("get", `/posts/${post.id}`, post);
  const requests = mockEndpoint("patch", `/posts/${post.id}`, post);
  await renderScreen("EditPost", { postId: post.id });
  await fillField("Post text", body);

  await pressButton("Save");

  await waitFor(() => expect(requests[0].body).toMatchObject({ mentionedUserIds: expectedIds }));
});
