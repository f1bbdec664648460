import { screen } from "@testing-library/react-native";

import { buildAdminOverview, buildGroupDetails } from "../../testing/adminBuilders";
import { mockRole } from "../../testing/adminEndpoints";
import { buildPage } from "../../testing/builders";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderScreen } from "../../testing/renderScreen";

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
