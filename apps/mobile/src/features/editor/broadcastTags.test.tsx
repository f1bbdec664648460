import { screen } from "@testing-library/react-native";

import { buildBroadcastCopy } from "../../testing/broadcastBuilders";
import {
  buildCurrentUser,
  buildGroup,
  buildPage,
  buildTag,
  HOME_STORE_ID,
} from "../../testing/builders";
import { mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderScreen } from "../../testing/renderScreen";

const STORE_ID = "store-airport";

beforeEach(() => {
  mockEndpoint("get", "/me", buildCurrentUser({ role: "hq_admin" }));
  mockEndpoint("get", "/groups", buildPage([buildGroup({ type: "hq", name: "Headquarters" })]));
  mockEndpoint(
    "get",
    `/admin/groups/${STORE_ID}/tags`,
    buildPage([buildTag({ name: "Campaign" })]),
  );
});

it("suggests the tags of the store whose copy is edited", async () => {
  const post = buildBroadcastCopy({ groupId: STORE_ID });
  mockEndpoint("get", `/posts/${post.id}`, post);
  await renderScreen("EditPost", { postId: post.id });

  await pressButton("Add tag");

  expect(await screen.findByRole("button", { name: "Campaign" })).toBeOnTheScreen();
});

it("suggests the tags of the first store for a new broadcast", async () => {
  mockEndpoint("get", "/admin/groups", buildPage([buildGroup({ id: STORE_ID })]));
  await renderScreen("NewPost", { groupId: HOME_STORE_ID, broadcastTarget: "allStores" });

  await pressButton("Add tag");

  expect(await screen.findByRole("button", { name: "Campaign" })).toBeOnTheScreen();
});
