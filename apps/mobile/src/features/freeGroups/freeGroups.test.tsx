import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { GroupPermissions } from "../../api/schema";
import { buildGroupDetails } from "../../testing/adminBuilders";
import {
  CURRENT_USER_ID,
  buildGroup,
  buildMember,
  buildPage,
  buildUser,
} from "../../testing/builders";
import { mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../testing/renderScreen";

describe("a new free group", () => {
  const people = ["Jonas Lind", "Sofia Rossi"].map((displayName) => ({
    ...buildUser({ id: displayName, displayName }),
    homeStoreName: "Old Town",
    sharesHomeStore: false,
  }));

  beforeEach(() => {
    mockEndpoint("get", "/people", buildPage(people));
  });

  it("has the people whose chips remain", async () => {
    const requests = mockEndpoint("post", "/groups", buildGroup());
    await renderScreen("NewFreeGroup");

    await fillField("Group name", "Running club");
    await userEvent.press(await screen.findByRole("checkbox", { name: /Jonas Lind/ }));
    await userEvent.press(screen.getByRole("checkbox", { name: /Sofia Rossi/ }));
    await pressButton("Remove Jonas Lind");
    await pressButton("Create");

    await screen.findByRole("button", { name: /switch group/ });
    expect(requests[0]?.body).toEqual({
      type: "free",
      name: "Running club",
      memberIds: ["Sofia Rossi"],
    });
  });

  it("needs a name", async () => {
    await renderScreen("NewFreeGroup");

    await fillField("Group name", "  ");
    await pressButton("Create");

    expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  });
});

describe("a free group's settings", () => {
  const members = [
    buildMember({ id: CURRENT_USER_ID, displayName: "Ren Sato" }),
    buildMember({ id: "user-tom" }),
  ];

  function renderSettings(permissions?: Partial<GroupPermissions>) {
    mockEndpoint(
      "get",
      "/groups/group-club",
      buildGroupDetails({ id: "group-club", type: "free", members }, permissions),
    );
    return renderScreen("GroupSettings", { groupId: "group-club" });
  }

  it("let a plain member only leave", async () => {
    await renderSettings();

    expect(await screen.findByRole("button", { name: "Leave group" })).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: /Rename|Archive|Add people|Remove/ })).toEqual(
      [],
    );
  });

  it("let the owner add people", async () => {
    const person = buildUser({ displayName: "Jonas Lind" });
    mockEndpoint("get", "/people", buildPage([person]));
    const requests = mockEndpoint("post", "/groups/group-club/members");
    await renderSettings({ canAddMembers: true });

    await pressButton("Add people");
    await userEvent.press(await screen.findByRole("checkbox", { name: /Jonas Lind/ }));
    await pressButton("Add 1");

    await screen.findByRole("button", { name: "Leave group" });
    expect(requests).toMatchObject([{ body: { memberIds: [person.id] } }]);
  });

  it("let the owner remove a member", async () => {
    const requests = mockEndpoint("delete", "/groups/group-club/members/user-tom");
    await renderSettings({ canRemoveMembers: true });

    await pressButton("Remove Tom Becker");
    await pressButton("Remove");

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});
