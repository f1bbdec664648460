import { screen, waitFor } from "@testing-library/react-native";

import { buildTokens } from "../../testing/builders";
import { buildErrorResponse, buildNetworkError, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderApp } from "../../testing/renderScreen";
import { buildDeviceServices, InMemoryTokenStorage } from "../../testing/testDeviceServices";

const EMAIL = "ren@shop.example";
const EMPTY_FEED_TEXT = "No posts yet – share the first update";

async function requestCode() {
  const tokenStorage = new InMemoryTokenStorage(null);
  await renderApp(buildDeviceServices({ tokenStorage }));
  await fillField("E-mail address", EMAIL);
  await pressButton("Send me a code");
  return { tokenStorage };
}

async function openJoinScreen() {
  mockEndpoint("post", "/auth/verify", buildErrorResponse(403, "invite_required"));
  await requestCode();
  await fillField("6-digit code", "048217");
  await fillField("Invite code", "K7QM4XPD");
  await fillField("Your name", "Ren Sato");
}

beforeEach(() => {
  mockEndpoint("post", "/auth/code");
});

describe("a correct code", () => {
  let tokenStorage;

  beforeEach(async () => {
    mockEndpoint("post", "/auth/verify", buildTokens());
    ({ tokenStorage } = await requestCode());
    await fillField("6-digit code", "048217");
  });

  it("opens Home", async () => {
    expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
  });

  it("stores the tokens", async () => {
    await waitFor(() => expect(tokenStorage.tokens).toEqual(buildTokens()));
  });
});

it("normalizes a pasted full-width code", async () => {
  const requests = mockEndpoint("post", "/auth/verify", buildTokens());
  await requestCode();

  await fillField("6-digit code", "０４８２１７\n");
  await screen.findByText(EMPTY_FEED_TEXT);

  expect(requests[0].body).toEqual({ email: EMAIL, code: "048217" });
});

it("shows the server's message for a wrong code", async () => {
  mockEndpoint(
    "post",
    "/auth/verify",
    buildErrorResponse(401, "invalid_code", "That code is wrong."),
  );
  await requestCode();

  await fillField("6-digit code", "111111");

  expect(await screen.findByText("That code is wrong.")).toBeOnTheScreen();
});

it("keeps the address and asks to retry when the server is unreachable", async () => {
  mockEndpoint("post", "/auth/code", buildNetworkError);

  await requestCode();

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

it("offers no new code right after one is sent", async () => {
  await requestCode();

  expect(await screen.findByRole("button", { name: "Send a new code in 0:30" })).toBeDisabled();
});

it("sends a new code after 30 seconds during which no timer ran", async () => {
  await requestCode();
  await screen.findByText(/^Send a new code in/);
  const requests = mockEndpoint("post", "/auth/code");
  jest.setSystemTime(Date.now() + 30_000);

  await pressButton("Send a new code");

  expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { email: EMAIL } }]);
});

it("signs a new user up with an invite code and a name", async () => {
  await openJoinScreen();
  const requests = mockEndpoint("post", "/auth/verify", buildTokens());

  await pressButton("Join");
  await screen.findByText(EMPTY_FEED_TEXT);

  expect(requests[0].body).toMatchObject({
    code: "048217",
    inviteCode: "K7QM4XPD",
    displayName: "Ren Sato",
  });
});

it("keeps an invite code that was typed before the e-mail address", async () => {
  const requests = mockEndpoint("post", "/auth/verify", buildErrorResponse(403, "invite_required"));
  await renderApp(buildDeviceServices({ tokenStorage: new InMemoryTokenStorage(null) }));
  await pressButton("I have an invite code");
  await fillField("Invite code", "K7QM4XPD");
  await fillField("E-mail address", EMAIL);
  await pressButton("Send me a code");
  await fillField("6-digit code", "048217");
  await fillField("Your name", "Ren Sato");

  await pressButton("Join");

  await waitFor(() =>
    expect(requests.at(-1).body).toMatchObject({ inviteCode: "K7QM4XPD", displayName: "Ren Sato" }),
  );
});

it("shows why an invite code is refused", async () => {
  await openJoinScreen();
  mockEndpoint(
    "post",
    "/auth/verify",
    buildErrorResponse(410, "invite_expired", "It has expired.", "inviteCode"),
  );

  await pressButton("Join");

  expect(await screen.findByText("It has expired.")).toBeOnTheScreen();
});

it("returns to sign-in when the server revokes the session", async () => {
  const { emitServerEvent } = await renderApp();
  await screen.findByText(EMPTY_FEED_TEXT);

  await emitServerEvent("session:revoked", {});

  expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
});
