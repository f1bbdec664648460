import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import type { AttachmentResponse } from "../../api/schema";
import { buildAttachment, buildCurrentUser, buildPost, buildTokens } from "../../testing/builders";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderScreen } from "../../testing/renderScreen";
import { saveTokens } from "../auth/sessionThunks";

const NEW_TOKENS = buildTokens({ accessToken: "access-2", refreshToken: "refresh-2" });

function buildImage(fileName = "shelf.jpg") {
  return buildAttachment({ kind: "image", mime: "image/jpeg", fileName, width: 400, height: 300 });
}

async function renderPost(attachments: AttachmentResponse[]) {
  const post = buildPost({ attachments });
  mockEndpoint("get", `/posts/${post.id}`, post);
  const { store, services } = await renderScreen("PostDetail", { postId: post.id });
  await screen.findByText(post.body);
  return { store, device: services.device };
}

function expireAccessToken() {
  mockEndpoint("post", "/auth/refresh", NEW_TOKENS);
  mockEndpoint("get", "/me", ({ authorization }) =>
    authorization === "Bearer access-2"
      ? buildCurrentUser()
      : buildErrorResponse(401, "invalid_token"),
  );
}

const getImage = () =>
  within(screen.getByRole("button", { name: "Photo" })).UNSAFE_getByType(Image);

it("opens a document in the system viewer", async () => {
  const document = buildAttachment();
  const { device } = await renderPost([document]);

  await pressButton(/PDF · 286 KB/);

  expect(device.fileViewer.openFile).toHaveBeenCalledWith({
    uri: `file:///downloads/${document.id}`,
    fileName: document.fileName,
    mime: document.mime,
  });
});

it("repeats a download after refreshing an expired token", async () => {
  const { device } = await renderPost([buildAttachment()]);
  expireAccessToken();
  jest.mocked(device.downloadCache.downloadFile).mockRejectedValueOnce(new Error("401"));

  await pressButton(/Allergen sheet/);

  await waitFor(() => expect(device.fileViewer.openFile).toHaveBeenCalled());
  expect(device.downloadCache.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ headers: { Authorization: "Bearer access-2" } }),
  );
});

it("reports a failed download", async () => {
  const { device } = await renderPost([buildAttachment()]);
  jest.mocked(device.downloadCache.downloadFile).mockRejectedValue(new Error("Offline"));

  await pressButton(/Allergen sheet/);

  expect(await screen.findByText(/^We couldn't get this file/)).toBeOnTheScreen();
});

it("reloads a failed image after refreshing an expired token", async () => {
  await renderPost([buildImage()]);
  expireAccessToken();

  fireEvent(getImage(), "error");

  await waitFor(() =>
    expect(getImage().props.source.headers.Authorization).toBe("Bearer access-2"),
  );
});

it("keeps the source of a loaded image when the token changes", async () => {
  const { store } = await renderPost([buildImage()]);
  const { source } = getImage().props;

  await act(() => store.dispatch(saveTokens(NEW_TOKENS)));

  expect(getImage().props.source).toBe(source);
});

it("counts the photos that do not fit the grid", async () => {
  await renderPost(Array.from({ length: 7 }, () => buildImage()));

  expect(screen.getByRole("button", { name: "Photo 4 of 7" })).toHaveTextContent("+3");
});

it("shares the photo that opened the gallery", async () => {
  const { device } = await renderPost([buildImage("left.jpg"), buildImage("right.jpg")]);

  await pressButton("Photo 2 of 2");
  await pressButton("Share photo");

  expect(device.fileViewer.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: "right.jpg" }),
  );
});
