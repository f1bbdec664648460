import { screen } from "@testing-library/react-native";

import { buildPage, buildPost } from "../../testing/builders";
import { mockEndpoint } from "../../testing/mockServer";
import { renderScreen } from "../../testing/renderScreen";

it("names each post's group", async () => {
  const post = buildPost({ requiresConfirm: true, groupName: "Old Town" });
  mockEndpoint("get", "/me/unconfirmed-posts", buildPage([post]));

  await renderScreen("ToConfirm");

  expect(await screen.findByText("Maya Okafor · Old Town")).toBeOnTheScreen();
});
