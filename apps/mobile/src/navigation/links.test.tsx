import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { DeviceServices } from "../device/DeviceServices";
import { buildPost } from "../testing/builders";
import { mockEndpoint } from "../testing/mockServer";
import { pressButton, renderApp } from "../testing/renderScreen";
import { buildDeviceServices, InMemoryTokenStorage } from "../testing/testDeviceServices";

const SIGNED_OUT = { tokenStorage: new InMemoryTokenStorage(null) };
const INVITE_URL = "kairan://invite/K7QM4XPD";

function startFromLink(url: Promise<string> | string | null, services?: Partial<DeviceServices>) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  const linking = { enabled: true, prefixes: ["kairan://"] };
  return renderApp(buildDeviceServices({ linking, ...services }));
}

it("fills in the invite code of the link that started the app", async () => {
  await startFromLink(INVITE_URL, SIGNED_OUT);

  expect(await screen.findByDisplayValue("K7QM4XPD")).toBeOnTheScreen();
});

it("follows an initial link that the system reports late", async () => {
  const delayedUrl = new Promise<string>((resolve) => setTimeout(resolve, 1_000, INVITE_URL));

  await startFromLink(delayedUrl, SIGNED_OUT);

  expect(await screen.findByDisplayValue("K7QM4XPD")).toBeOnTheScreen();
});

it("fills in the invite code of a link that arrives while the app runs", async () => {
  const addListener = jest.spyOn(Linking, "addEventListener");
  await startFromLink(null, SIGNED_OUT);
  await screen.findByText("Send me a code");

  await act(async () => addListener.mock.lastCall?.[1]({ url: INVITE_URL }));

  expect(await screen.findByDisplayValue("K7QM4XPD")).toBeOnTheScreen();
});

it("opens a linked post over Home", async () => {
  const post = buildPost();
  mockEndpoint("get", `/posts/${post.id}`, post);
  await startFromLink(`kairan://posts/${post.id}`);
  await screen.findByText(post.body);

  await pressButton("Back");

  expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
});

it.each([INVITE_URL, "kairan://posts/..%2Fme", "kairan://unknown"])(
  "starts a signed-in user on Home from %s",
  async (url) => {
    await startFromLink(url);

    expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
  },
);
