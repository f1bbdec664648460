import { screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { buildInvite } from "../../../testing/adminBuilders";
import { mockRole, mockStoreList } from "../../../testing/adminEndpoints";
import { mockEndpoint } from "../../../testing/mockServer";
import { chooseOption, pressButton, renderScreen } from "../../../testing/renderScreen";

// Jest has no embedded manifest, from which expo-linking reads the app's scheme.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "standalone",
    expoConfig: jest.requireActual("../../../../app.json").expo,
  },
}));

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
