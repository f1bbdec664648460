import { screen } from "@testing-library/react-native";

import { mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderScreen } from "../../testing/renderScreen";
import { buildDeviceServices, InMemoryTokenStorage } from "../../testing/testDeviceServices";

const EMAIL = "ren@shop.example";

beforeEach(async () => {
  const device = buildDeviceServices({ tokenStorage: new InMemoryTokenStorage(null) });
  await renderScreen("Code", { email: EMAIL, inviteCode: "" }, device);
});

it("is disabled right after a code is sent", () => {
  expect(screen.getByRole("button", { name: "Send a new code in 0:30" })).toBeDisabled();
});

it("sends a new code after 30 seconds during which no timer ran", async () => {
  const requests = mockEndpoint("post", "/auth/code");
  jest.setSystemTime(Date.now() + 30_000);

  await pressButton("Send a new code");

  await screen.findByText("A new code is on its way.");
  expect(requests).toMatchObject([{ body: { email: EMAIL } }]);
});
