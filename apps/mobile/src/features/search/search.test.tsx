import { screen, userEvent } from "@testing-library/react-native";

import { buildPage, buildPost, buildTag, HOME_STORE_ID } from "../../testing/builders";
import { buildErrorResponse, buildPendingResponse, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderApp, renderScreen } from "../../testing/renderScreen";

const POSTS_PATH = "/groups/:groupId/posts";
const tag = buildTag({ name: "Safety" });

async function searchFor(searchText, results) {
  mockEndpoint("get", "/groups/:groupId/tags", buildPage([tag]));
  const requests = mockEndpoint("get", POSTS_PATH, ({ query }) =>
    buildPage(query.searchText === searchText ? results : []),
  );
  await renderScreen("Search", { groupId: HOME_STORE_ID });
  await fillField("Search posts and files", searchText);
  return requests;
}

it("shows the part of a long body that matched", async () => {
  await searchFor("posレジ", [
    buildPost({ body: `${"Filler. ".repeat(90)}Restart the ＰＯＳレジ` }),
  ]);

  expect(await screen.findByText("ＰＯＳレジ")).toBeOnTheScreen();
  expect(screen.getByText("…Restart the ＰＯＳレジ")).toBeOnTheScreen();
});

it("shows the file name that matched", async () => {
  const attachments = ["Menu.pdf", "勤務表.pdf"].map((fileName) => ({
    id: fileName,
    fileName,
    kind: "document",
  }));

  await searchFor("勤務", [buildPost({ attachments })]);

  expect(await screen.findByText("勤務")).toBeOnTheScreen();
  expect(screen.queryByText("Menu.pdf")).not.toBeOnTheScreen();
});

it("names the text that matched nothing", async () => {
  await searchFor("espresso", []);

  expect(await screen.findByText(/Nothing matches “espresso”/)).toBeOnTheScreen();
});

it("names the filters instead of the spelling when they narrow a search", async () => {
  await searchFor("espresso", []);

  await userEvent.press(screen.getByRole("checkbox", { name: "Files" }));

  expect(await screen.findByText(/“espresso” with these filters/)).toBeOnTheScreen();
});

it("sends the chosen filters", async () => {
  const requests = await searchFor("", []);

  await pressButton("Tag");
  await pressButton(/Safety/);
  await userEvent.press(screen.getByRole("checkbox", { name: "Files" }));
  await userEvent.press(screen.getByRole("checkbox", { name: "Needs confirmation" }));

  await screen.findByText("Nothing matches these filters.");
  expect(requests.at(-1).query).toMatchObject({
    tagId: tag.id,
    hasFiles: "true",
    needsConfirmation: "true",
  });
});

it("keeps the results on screen while the next ones load", async () => {
  await searchFor("oat", [buildPost({ title: "Oat milk" })]);
  await screen.findByText("Oat milk");
  mockEndpoint("get", POSTS_PATH, buildPendingResponse);

  await fillField("Search posts and files", "oat mi");

  expect(await screen.findByText("mi")).toBeOnTheScreen();
});

it("replaces the results with an error when the next search fails", async () => {
  await searchFor("oat", [buildPost({ title: "Oat milk" })]);
  await screen.findByText("Oat milk");
  mockEndpoint("get", POSTS_PATH, buildErrorResponse(500, "internal_error"));

  await fillField("Search posts and files", "soy");

  expect(await screen.findByText("This didn't load")).toBeOnTheScreen();
});

it("opens a tag's feed from its label on a post", async () => {
  mockEndpoint("get", "/groups/:groupId/tags", buildPage([tag]));
  const [feedPost, olderPost] = [buildPost({ tags: [tag] }), buildPost({ title: "Fire drill" })];
  mockEndpoint("get", POSTS_PATH, ({ query }) =>
    buildPage([query.tagId === tag.id ? olderPost : feedPost]),
  );
  await renderApp();

  await pressButton("Posts tagged Safety");

  expect(await screen.findByText("Fire drill")).toBeOnTheScreen();
});

it("closes a tag's feed when the user loses its group", async () => {
  mockEndpoint("get", POSTS_PATH, buildPage([buildPost({ title: "Door code" })]));
  const { emitServerEvent } = await renderScreen("TagFeed", {
    groupId: HOME_STORE_ID,
    tagId: tag.id,
  });
  await screen.findByText("Door code");
  mockEndpoint("get", POSTS_PATH, buildErrorResponse(404, "not_found"));

  await emitServerEvent("group:changed", { groupId: HOME_STORE_ID });

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
});

it("offers to write a post from an empty tag", async () => {
  await renderScreen("TagFeed", { groupId: HOME_STORE_ID, tagId: tag.id });

  await pressButton("Write a post");

  expect(await screen.findByText("New post")).toBeOnTheScreen();
});
