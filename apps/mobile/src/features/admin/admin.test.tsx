import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import type { AdministeredTag, Role } from "../../api/schema";
import {
  buildAdminOverview,
  buildGroupDetails,
  buildInvite,
  buildMemberAccount,
} from "../../testing/adminBuilders";
import { buildCurrentUser, buildPage } from "../../testing/builders";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import {
  fillField,
  pressButton,
  renderScreen,
  renderScreenOverHome,
} from "../../testing/renderScreen";

// Jest has no embedded manifest, from which expo-linking reads the app's scheme.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "standalone",
    expoConfig: jest.requireActual("../../../app.json").expo,
  },
}));

function mockRole(role: Role) {
  mockEndpoint("get", "/me", buildCurrentUser({ role }));
}

function mockStoreList() {
  mockEndpoint(
    "get",
    "/admin/groups",
    buildPage([buildGroupDetails({ id: "group-airport", name: "Airport" })]),
  );
}

async function chooseOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

describe("the Admin menu", () => {
  it("shows a manager their own store and nothing of headquarters", async () => {
    mockRole("manager");
    await renderScreen("Admin");

    expect(await screen.findByText("Store and help code")).toBeOnTheScreen();
    expect(screen.queryAllByText(/^(Stores|Headquarters)$/)).toEqual([]);
  });

  it("closes for a manager who is demoted while it is open", async () => {
    mockRole("manager");
    const { emitServerEvent } = await renderScreen("Admin");
    await screen.findByText("Store and help code");
    mockEndpoint("get", "/admin/overview", buildErrorResponse(403, "forbidden"));

    await emitServerEvent("group:changed", {});

    expect(await screen.findByText("Not available")).toBeOnTheScreen();
  });

  it("leads an HQ admin to every free group", async () => {
    mockRole("hq_admin");
    const group = buildGroupDetails({ type: "free", name: "Running club" });
    const requests = mockEndpoint("get", "/admin/groups", buildPage([group]));
    await renderScreen("Admin");

    await pressButton(/^Free groups/);

    expect(await screen.findByText("Running club")).toBeOnTheScreen();
    expect(requests[0].query).toMatchObject({ type: "free" });
  });

  it("leads an HQ admin without stores to create one", async () => {
    mockRole("hq_admin");
    mockEndpoint("get", "/admin/overview", buildAdminOverview({ storeCount: 0 }));
    await renderScreen("Admin");

    await pressButton("Create a store");

    expect(await screen.findByLabelText("Store name")).toBeOnTheScreen();
  });
});

it("replaces a store's help code after a confirmation", async () => {
  const store = buildGroupDetails({ helpCode: "H4RB0RST" }, { canAdminister: true });
  mockEndpoint("get", `/groups/${store.id}`, store);
  const requests = mockEndpoint("post", `/groups/${store.id}/help-code`);
  await renderScreen("GroupSettings", { groupId: store.id });

  await pressButton("Replace the code");
  await pressButton("Replace");

  await waitFor(() => expect(requests).toHaveLength(1));
});

describe("a member's account", () => {
  function renderAccount(role: Role) {
    mockEndpoint("get", "/members/user-tom", buildMemberAccount({ id: "user-tom", role }));
    return renderScreen("MemberAccount", { userId: "user-tom" });
  }

  it("offers a manager no action on another manager", async () => {
    mockRole("manager");
    await renderAccount("manager");

    expect(await screen.findByText("tom@shop.example")).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: /Role|Transfer|Deactivate/ })).toEqual([]);
  });

  it("lets an HQ admin promote an employee", async () => {
    mockRole("hq_admin");
    const requests = mockEndpoint("patch", "/members/user-tom", buildMemberAccount());
    await renderAccount("employee");

    await pressButton(/^Role/);
    await chooseOption(/^Manager/);
    await pressButton("Change role");

    await waitFor(() => expect(requests).toMatchObject([{ body: { role: "manager" } }]));
  });

  it("asks for a store when an HQ admin is demoted", async () => {
    mockRole("hq_admin");
    mockStoreList();
    const requests = mockEndpoint("patch", "/members/user-tom", buildMemberAccount());
    await renderAccount("hq_admin");

    await pressButton(/^Role/);
    await chooseOption(/^Manager/);
    await pressButton(/^Airport/);
    await pressButton("Transfer");

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ role: "manager", homeStoreId: "group-airport" }),
    );
  });
});

describe("invites", () => {
  beforeEach(() => {
    mockRole("hq_admin");
    mockEndpoint("get", "/invites/invite-1", buildInvite());
  });

  it("need a store", async () => {
    await renderScreen("NewInvite", {});
    await screen.findByText("Choose a store");

    await pressButton("Create invite");

    expect(await screen.findByText("Choose the store that they join.")).toBeOnTheScreen();
  });

  it("keep the form's choices while the store is chosen", async () => {
    mockStoreList();
    const requests = mockEndpoint("post", "/invites", buildInvite());
    await renderScreen("NewInvite", { role: "manager" });

    await chooseOption("5");
    await pressButton("Choose a store");
    await pressButton(/^Airport/);
    await pressButton("Create invite");

    expect(await screen.findByText("K7QM 4XPD")).toBeOnTheScreen();
    expect(requests[0]?.body).toMatchObject({
      groupId: "group-airport",
      role: "manager",
      usesLeft: 5,
    });
  });

  it("are revoked after a confirmation", async () => {
    mockEndpoint("get", "/invites/invite-1", buildInvite());
    const requests = mockEndpoint("delete", "/invites/invite-1");
    await renderScreen("InviteDetail", { inviteId: "invite-1" });

    await pressButton("Revoke invite");
    await pressButton("Revoke");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("are shared with the link that fills in the code", async () => {
    const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await renderScreen("InviteDetail", { inviteId: "invite-1" });

    await pressButton("Share");

    expect(shareSpy).toHaveBeenCalledWith({
      message: expect.stringContaining("kairan://invite/K7QM4XPD"),
    });
  });
});

describe("a tag", () => {
  const tag: AdministeredTag = { id: "tag-1", name: "Menu", color: "blue", postCount: 3 };

  it("is saved with its new name and color", async () => {
    const requests = mockEndpoint("patch", "/tags/tag-1", tag);
    await renderScreenOverHome("EditTag", { tag });

    await fillField("Tag name", "Drinks");
    await chooseOption("Pink");
    await pressButton("Save");

    await screen.findByRole("button", { name: /switch group/ });
    expect(requests[0]?.body).toEqual({ name: "Drinks", color: "pink" });
  });

  it("is deleted without a question about unsaved changes", async () => {
    mockEndpoint("delete", "/tags/tag-1");
    await renderScreenOverHome("EditTag", { tag });

    await fillField("Tag name", "Drinks");
    await pressButton("Delete tag");
    await pressButton("Delete");

    expect(await screen.findByRole("button", { name: /switch group/ })).toBeOnTheScreen();
  });
});
