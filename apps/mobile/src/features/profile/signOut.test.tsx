import { screen } from "@testing-library/react-native";

import { buildNetworkError, mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderTab } from "../../testing/renderScreen";

async function signOutFromMeTab() {
  const app = await renderTab("Me");
  await pressButton("Sign out");
  await pressButton("Sign out of this phone");
  await screen.findByRole("button", { name: "Send me a code" });
  return app;
}

it("revokes the session on the server", async () => {
  const requests = mockEndpoint("post", "/auth/sign-out");

  await signOutFromMeTab();

  expect(requests[0].body).toEqual({ refreshToken: "refresh-1" });
});

it("deletes the stored tokens even when the server is unreachable", async () => {
  mockEndpoint("post", "/auth/sign-out", buildNetworkError);

  const { services } = await signOutFromMeTab();

  expect(await services.device.tokenStorage.loadTokens()).toBeNull();
});
