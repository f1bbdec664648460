import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { delay } from "msw";

import { buildGroup, buildPage, buildPost, HOME_STORE_ID } from "../../testing/builders";
import { buildNetworkError, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../testing/renderScreen";

const renderEditor = () => renderScreen("NewPost", { groupId: HOME_STORE_ID });

async function fillPost() {
  await fillField("Title", "Low on lids");
  await fillField("Post text", "Two sleeves left.");
}

async function createTag(name: string) {
  await pressButton("Add tag");
  await fillField("Find or create a tag", name);
  await pressButton(/^Create/);
}

it("publishes a manager's post with its tags, confirmation and due time", async () => {
  mockEndpoint("get", "/groups", buildPage([buildGroup({ isManager: true })]));
  const requests = mockEndpoint("post", "/posts", buildPost());
  await renderEditor();
  await fillPost();
  await createTag("Deliveries");
  await userEvent.press(screen.getByRole("switch", { name: "Require confirmation" }));
  await pressButton(/Confirm by/);
  await fillField("Date and time", "2099-01-01T17:00:00Z");
  await pressButton("Done");

  await pressButton("Post");

  await waitFor(() => expect(screen.queryByText("New post")).toBeNull());
  expect(requests[0].body).toMatchObject({
    groupId: HOME_STORE_ID,
    title: "Low on lids",
    tagNames: ["Deliveries"],
    requiresConfirm: true,
    confirmDueAt: "2099-01-01T17:00:00.000Z",
  });
});

it("does not offer confirmation to an employee", async () => {
  await renderEditor();
  await screen.findByRole("button", { name: "Post to: Harbor Street" });

  expect(screen.queryByRole("switch")).toBeNull();
});

it("refuses a title of spaces beside the field", async () => {
  await renderEditor();
  await fillField("Title", "   ");

  await pressButton("Post");

  expect(await screen.findByText("Give your post a title.")).toBeOnTheScreen();
});

it.each([
  ["Title", 101, "Use at most 100 characters."],
  ["Post text", 5_001, "Use at most 5,000 characters."],
])("refuses a %s of %i characters", async (label, length, expectedMessage) => {
  await renderEditor();
  await fillField(label, "a".repeat(length));

  await pressButton("Post");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("posts to the group that the author chooses", async () => {
  const club = buildGroup({ id: "group-club", type: "free", name: "Running club" });
  mockEndpoint("get", "/groups", buildPage([buildGroup(), club]));
  const requests = mockEndpoint("post", "/posts", buildPost());
  await renderEditor();
  await fillPost();
  await pressButton("Post to: Harbor Street");
  await pressButton(/^Running club/);

  await pressButton("Post");

  await waitFor(() => expect(requests).toMatchObject([{ body: { groupId: club.id } }]));
});

it("posts a tag that was typed and not picked", async () => {
  const requests = mockEndpoint("post", "/posts", buildPost());
  await renderEditor();
  await fillPost();
  await pressButton("Add tag");
  await fillField("Find or create a tag", "Deliveries ");

  await pressButton("Post");

  await waitFor(() => expect(requests).toMatchObject([{ body: { tagNames: ["Deliveries"] } }]));
});

it("asks for another group when the user has left the selected one", async () => {
  await renderScreen("NewPost", { groupId: "group-old-town" });
  await fillPost();

  await pressButton("Post");

  expect(await screen.findByText("Choose a group to post to.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Low on lids");
});

it("offers no sixth tag", async () => {
  await renderEditor();

  for (const name of ["Menu", "Rota", "Safety", "Stock", "Till"]) await createTag(name);

  await screen.findByText("5 of 5");
  expect(screen.queryByRole("button", { name: "Add tag" })).not.toBeOnTheScreen();
});

it("accepts a tag of 20 emoji", async () => {
  await renderEditor();

  await createTag("🍙".repeat(20));

  expect(await screen.findByText("1 of 5")).toBeOnTheScreen();
});

it("refuses a tag of 21 emoji", async () => {
  await renderEditor();

  await createTag("🍙".repeat(21));

  expect(await screen.findByText("Use at most 20 characters.")).toBeOnTheScreen();
});

it("starts an edit from the server's text instead of an older cached copy", async () => {
  const post = buildPost({ title: "Delivery at 7" });
  mockEndpoint("get", `/posts/${post.id}`, post);
  const { services, closeApp } = await renderScreen("PostDetail", { postId: post.id });
  await screen.findByText(post.title);
  await closeApp();
  mockEndpoint("get", `/posts/${post.id}`, async () => {
    await delay(500);
    return { ...post, title: "Delivery at 9", version: 2 };
  });

  await renderScreen("EditPost", { postId: post.id }, services.device);

  expect(await screen.findByDisplayValue("Delivery at 9")).toBeOnTheScreen();
});

describe("editing", () => {
  const post = buildPost();

  beforeEach(async () => {
    mockEndpoint("get", `/posts/${post.id}`, post);
    await renderScreen("EditPost", { postId: post.id });
    await fillPost();
  });

  it("keeps the text and shows a toast when saving fails", async () => {
    mockEndpoint("patch", `/posts/${post.id}`, buildNetworkError);

    await pressButton("Save");

    expect(await screen.findByText(/can't reach Kairan/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Low on lids");
  });

  it("asks before discarding changes", async () => {
    await pressButton("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
