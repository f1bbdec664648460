import { screen, waitFor } from "@testing-library/react-native";

import type { GroupMember } from "../../api/schema";
import {
  buildMember,
  buildPage,
  buildPost,
  buildUser,
  HOME_STORE_ID,
} from "../../testing/builders";
import { mockFeed } from "../../testing/mockFeed";
import { buildNetworkError, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderApp, renderScreen } from "../../testing/renderScreen";

const MOON_LABEL = "On private time";

function renderTeam(...members: GroupMember[]) {
  mockEndpoint("get", "/groups/:groupId/members", buildPage(members));
  return renderScreen("Team", { groupId: HOME_STORE_ID });
}

it("marks a helper and names their store", async () => {
  await renderTeam(buildMember({ membershipKind: "help", homeStoreName: "Old Town" }));

  expect(await screen.findByText("Helping from Old Town")).toBeOnTheScreen();
  expect(screen.getByText("Helper")).toBeOnTheScreen();
});

it("finds a member by words of any width and order", async () => {
  await renderTeam(buildMember(), buildMember({ displayName: "Priya Nair" }));
  await screen.findByText("Priya Nair");

  await fillField("Search the team", " ｂｅｃｋｅｒ　TOM");

  expect(await screen.findByText("Tom Becker")).toBeOnTheScreen();
  expect(screen.queryByText("Priya Nair")).not.toBeOnTheScreen();
});

it("opens the profile sheet from an avatar in the feed", async () => {
  const author = buildUser();
  const details = { homeStoreName: "Old Town", createdAt: "2026-06-15T12:00Z", isActive: true };
  mockEndpoint("get", `/users/${author.id}`, { ...author, ...details });
  mockFeed({ posts: [buildPost({ author })] });
  await renderApp();

  await pressButton("Profile of Tom Becker");

  expect(await screen.findByText("Employee · Old Town")).toBeOnTheScreen();
});

it("shows the known status in the profile sheet when the server is unreachable", async () => {
  mockEndpoint("get", "/users/:userId", buildNetworkError);
  await renderTeam(buildMember());

  await pressButton(/Tom Becker/);

  expect(await screen.findByText("Working")).toBeOnTheScreen();
});

it("shows a colleague's moon in the feed without refetching it", async () => {
  const author = buildUser();
  const requests = mockFeed({ posts: [buildPost({ author })] });
  const { emitServerEvent } = await renderApp();
  await screen.findByText("Tom Becker");
  const requestCount = requests.length;

  await emitServerEvent("user:changed", { user: { ...author, status: "private" } });

  expect(await screen.findByLabelText(MOON_LABEL)).toBeOnTheScreen();
  expect(requests).toHaveLength(requestCount);
});

it("removes only the moon whose end time has passed, without an event", async () => {
  const member = buildMember();
  const absentMember = buildMember({ status: "private", statusUntil: "2199-01-01T00:00:00Z" });
  const { emitServerEvent } = await renderTeam(member, absentMember);
  await screen.findByLabelText(MOON_LABEL);

  const statusUntil = new Date(Date.now() + 2_000).toISOString();
  await emitServerEvent("user:changed", { user: { ...member, status: "private", statusUntil } });

  await waitFor(() => expect(screen.getAllByLabelText(MOON_LABEL).length).toBe(2));
  await waitFor(() => expect(screen.getAllByLabelText(MOON_LABEL).length).toBe(1));
});
