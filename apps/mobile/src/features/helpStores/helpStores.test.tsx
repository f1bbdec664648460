import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";

import { buildHelpMembership } from "../../testing/adminBuilders";
import { buildPage } from "../../testing/builders";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../testing/renderScreen";

describe("joining a help store", () => {
  it("shows a wrong code's error and keeps the code", async () => {
    mockEndpoint(
      "post",
      "/help-memberships",
      buildErrorResponse(404, "help_code_not_found", "We don't know this help code.", "code"),
    );
    await renderScreen("JoinHelpStore");

    await fillField("Help code", "K7QM4XPD");
    await pressButton("Ask to join");

    expect(await screen.findByText("We don't know this help code.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Help code")).toHaveDisplayValue("K7QM4XPD");
  });

  it("moves from waiting to approved on the server's event", async () => {
    const request = buildHelpMembership();
    mockEndpoint("get", "/me/help-memberships", buildPage([request]));
    const { emitServerEvent } = await renderScreen("HelpMembership", { membershipId: request.id });
    await screen.findByText("Waiting for Old Town");

    mockEndpoint("get", "/me/help-memberships", buildPage([{ ...request, state: "active" }]));
    await emitServerEvent("group:changed", { groupId: request.groupId });

    expect(await screen.findByText("You're helping at Old Town")).toBeOnTheScreen();
  });

  it("lets a helper leave the store early", async () => {
    mockEndpoint(
      "get",
      "/me/help-memberships",
      buildPage([buildHelpMembership({ state: "active" })]),
    );
    const requests = mockEndpoint("post", "/help-memberships/membership-1/end");
    await renderScreen("HelpMembership", { membershipId: "membership-1" });

    await pressButton("Stop helping");
    await screen.findByText("Stop helping here?");
    await pressButton("Stop helping");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("offers to ask again once the request is closed", async () => {
    await renderScreen("HelpMembership", { membershipId: "membership-1" });

    await pressButton("Ask again");

    expect(await screen.findByLabelText("Help code")).toBeOnTheScreen();
  });
});

describe("help approvals", () => {
  beforeEach(() => {
    mockEndpoint("get", "/help-memberships", buildPage([buildHelpMembership()]));
  });

  it("approves until the end of the day that the manager chose", async () => {
    const requests = mockEndpoint("post", "/help-memberships/membership-1/approve");
    const lastDay = addDays(new Date(), 2);
    await renderScreen("HelpApprovals");

    await pressButton(/^Last day/);
    await fillField("Date and time", lastDay.toISOString());
    await pressButton("Done");
    await pressButton("Approve");

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ expiresAt: endOfDay(lastDay).toISOString() }),
    );
  });

  it("keeps the prompt open when declining fails", async () => {
    mockEndpoint(
      "post",
      "/help-memberships/membership-1/decline",
      buildErrorResponse(503, "unavailable", "Kairan is briefly unavailable."),
    );
    await renderScreen("HelpApprovals");

    await pressButton("Decline");
    await pressButton("Decline request");

    expect(await screen.findByText("Kairan is briefly unavailable.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Decline request" })).toBeEnabled();
  });
});
