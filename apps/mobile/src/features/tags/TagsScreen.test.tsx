import { screen } from "@testing-library/react-native";

import { buildPage, buildTag, HOME_STORE_ID } from "../../testing/builders";
import { mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderTab } from "../../testing/renderScreen";

function mockTags(tags) {
  mockEndpoint("get", "/groups/:groupId/tags", buildPage(tags));
}

it("updates a tag's count and latest title when the server announces a post", async () => {
  mockTags([buildTag({ name: "Safety", postCount: 1 })]);
  const { emitServerEvent } = await renderTab("Tags");
  await screen.findByRole("button", { name: "Safety, 1 post" });
  mockTags([buildTag({ name: "Safety", postCount: 2, latestPostTitle: "Fire drill" })]);

  await emitServerEvent("post:changed", { postId: "post-2", groupId: HOME_STORE_ID });

  const row = await screen.findByRole("button", { name: "Safety, 2 posts" });
  expect(row).toHaveTextContent(/Fire drill/);
});

it("filters the tags by name, in any character width", async () => {
  mockTags([buildTag({ name: "Safety" }), buildTag({ name: "Menu" })]);
  await renderTab("Tags");

  await fillField("Search tags", "ＭＥＮ ");

  expect(await screen.findByText("Menu")).toBeOnTheScreen();
  expect(screen.queryByText("Safety")).not.toBeOnTheScreen();
});

it("offers to write a post in a group without tags", async () => {
  await renderTab("Tags");
  await screen.findByText("No tags yet");

  await pressButton("Write a post");

  expect(await screen.findByText("New post")).toBeOnTheScreen();
});
