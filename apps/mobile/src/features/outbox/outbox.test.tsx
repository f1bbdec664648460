import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildAttachment, buildPost, buildTokens } from "../../testing/builders";
import { buildQueueItem } from "../../testing/createQueueStore";
import { mockFeed } from "../../testing/mockFeed";
import { buildErrorResponse, buildNetworkError, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderApp, renderScreen } from "../../testing/renderScreen";
import { buildPickedFile } from "../../testing/testFileServices";
import { writePost } from "../../testing/writePost";
import { saveLocalFile } from "../attachments/localFiles";
import { saveTokens } from "../auth/sessionThunks";
import { itemQueued, selectQueueItem } from "../sendQueue/sendQueueSlice";

let app, requests;

beforeEach(async () => {
  requests = mockEndpoint("post", "/posts", ({ body }) => buildPost(body));
  app = await renderApp();
  await screen.findByText(/^No posts yet/);
});

it("sends one request after a double tap on Post", async () => {
  await pressButton("Write a post");
  await fillField("Title", "Low on lids");
  await fillField("Post text", "Two sleeves left.");
  const postButton = screen.getByRole("button", { name: "Post" });

  await act(async () => {
    fireEvent.press(postButton);
    fireEvent.press(postButton);
  });

  await screen.findByRole("button", { name: "Outbox, All sent" });
  expect(requests).toHaveLength(1);
});

describe("a post written offline", () => {
  beforeEach(async () => {
    await app.setOnline(false);
    await writePost("Low on lids");
  });

  it("is listed in the feed", async () => {
    expect(await screen.findByText("Will post when you're back online")).toBeOnTheScreen();
  });

  it("is counted on the Outbox card", async () => {
    expect(await screen.findByRole("button", { name: "Outbox, 1 waiting" })).toBeOnTheScreen();
  });

  it("is sent after a restart", async () => {
    await app.closeApp();

    await renderApp(app.services.device);

    await waitFor(() => expect(requests).toMatchObject([{ body: { title: "Low on lids" } }]));
  });

  it("can be discarded", async () => {
    await pressButton(/^Outbox/);

    await pressButton("Discard");
    await pressButton("Discard post");

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  });

  it("is named in a warning before sign-out", async () => {
    fireEvent.press(await screen.findByText("Me"));

    await pressButton("Sign out");

    expect(await screen.findByText(/has 1 unsent item,/)).toBeOnTheScreen();
  });

  it("is neither shown nor sent for the next user of the phone", async () => {
    mockEndpoint("post", "/auth/sign-out");
    fireEvent.press(await screen.findByText("Me"));
    await pressButton("Sign out");
    await pressButton("Sign out of this phone");
    await screen.findByRole("button", { name: "Send me a code" });

    await app.setOnline(true);
    await act(() => app.store.dispatch(saveTokens(buildTokens({ userId: "user-tom" }))));

    expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });
});

describe("a refused post", () => {
  beforeEach(async () => {
    mockEndpoint("post", "/posts", buildErrorResponse(409, "archived", "This group is archived."));
    await writePost("Low on lids");
    await pressButton("Outbox, 1 not sent");
    requests = mockEndpoint("post", "/posts", buildPost());
  });

  it("shows the server's message", async () => {
    expect(await screen.findByText("Not sent. This group is archived.")).toBeOnTheScreen();
  });

  it("can be retried", async () => {
    await pressButton("Retry");

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  });

  it("is sent again after an edit", async () => {
    await pressButton("Edit");
    await fillField("Title", "Out of lids");

    await pressButton("Post");

    await screen.findByText("Everything is sent");
    expect(requests[0].body).toMatchObject({ title: "Out of lids", body: "Two sleeves left." });
  });
});

describe("a post whose response was lost", () => {
  beforeEach(async () => {
    requests = mockEndpoint("post", "/posts", buildNetworkError);
    await writePost("Low on lids");
    await screen.findByText(/Trying again soon/);
    await app.setOnline(false);
  });

  it("cannot be edited", async () => {
    await pressButton(/^Outbox/);

    await screen.findByRole("button", { name: "Discard" });
    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  });

  it("is shown once when the feed lists it", async () => {
    const post = buildPost(requests[0].body);
    mockFeed({ posts: [post] });

    await app.emitServerEvent("post:changed", { postId: post.id, groupId: post.groupId });

    await waitFor(() => expect(screen.queryByText(/^Will post/)).not.toBeOnTheScreen());
    expect(screen.getAllByText("Low on lids")).toHaveLength(1);
  });
});

it("edits the text of an unsent comment", async () => {
  await app.setOnline(false);
  await act(async () => app.store.dispatch(itemQueued(buildQueueItem("1", { kind: "comment" }))));
  await pressButton(/^Outbox/);
  await pressButton("Edit");
  await fillField("Comment text", "See you at seven");

  await pressButton("Send");

  await screen.findByRole("heading", { name: "Outbox" });
  expect(screen.getByText("See you at seven")).toBeOnTheScreen();
});

it("keeps only the files of queued items after a restart", async () => {
  const { device } = app.services;
  const saveFile = () => app.store.dispatch(saveLocalFile(buildPickedFile()));
  const [queuedFile] = [await saveFile(), await saveFile()];
  mockEndpoint("post", "/attachments", buildNetworkError);
  await app.setOnline(false);
  await act(async () =>
    app.store.dispatch(itemQueued(buildQueueItem("1", { files: [queuedFile] }))),
  );
  await app.closeApp();

  await renderApp(device);

  await screen.findByRole("button", { name: "Outbox, 1 waiting" });
  expect(await device.localFileStorage.listLocalIds()).toEqual([queuedFile.localId]);
});

it("removes the text of an unsent message that has a file", async () => {
  const item = buildQueueItem("1", { kind: "message", files: [buildAttachment()] });
  await app.setOnline(false);
  await act(async () => app.store.dispatch(itemQueued(item)));
  await pressButton(/^Outbox/);
  await pressButton("Edit");

  await fillField("Message text", "");
  await pressButton("Send");

  expect(selectQueueItem(app.store.getState(), item.id).text).toBe("");
});

it.each(["EditQueuedPost", "EditQueuedText"])(
  "shows no form on %s for a sent item",
  async (name) => {
    await app.closeApp();

    await renderScreen(name, { itemId: "sent" });

    expect(screen.getByText("Already on its way")).toBeOnTheScreen();
  },
);
