import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { DeviceServices } from "../device/DeviceServices";
import { buildPost, buildTokens } from "../testing/builders";
import { mockEndpoint } from "../testing/mockServer";
import { fillField, pressButton, renderApp } from "../testing/renderScreen";
import { buildMessage, mockRoom } from "../testing/rooms";
import { buildDeviceServices, InMemoryTokenStorage } from "../testing/testDeviceServices";

const INVITE_URL = "kairan://invite/K7QM4XPD";

function startFromLink(url: Promise<string> | string | null, services?: Partial<DeviceServices>) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  const linking = { enabled: true, prefixes: ["kairan://"] };
  return renderApp(buildDeviceServices({ linking, ...services }));
}

function startSignedOut(url: Promise<string> | string | null) {
  return startFromLink(url, { tokenStorage: new InMemoryTokenStorage(null) });
}

function receiveLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(async () => listener({ url }));
}

async function signIn() {
  mockEndpoint("post", "/auth/code");
  mockEndpoint("post", "/auth/verify", buildTokens());
  await fillField("E-mail address", "ren@shop.example");
  await pressButton("Send me a code");
  await fillField("6-digit code", "048217");
}

it("fills in the invite code of the link that started the app", async () => {
  await startSignedOut(INVITE_URL);

  expect(await screen.findByDisplayValue("K7QM4XPD")).toBeOnTheScreen();
});

it("follows an initial link that the system reports late", async () => {
  const delayedUrl = new Promise<string>((resolve) => setTimeout(resolve, 1_000, INVITE_URL));

  await startSignedOut(delayedUrl);

  expect(await screen.findByDisplayValue("K7QM4XPD")).toBeOnTheScreen();
});

it("fills in the invite code of a link that arrives while the app runs", async () => {
  await startSignedOut(null);
  await screen.findByText("Send me a code");

  await receiveLink(INVITE_URL);

  expect(await screen.findByDisplayValue("K7QM4XPD")).toBeOnTheScreen();
});

describe("a link to a post", () => {
  const post = buildPost();
  const postUrl = `kairan://posts/${post.id}`;

  beforeEach(() => {
    mockEndpoint("get", `/posts/${post.id}`, post);
  });

  it("opens over Home", async () => {
    await startFromLink(postUrl);
    await screen.findByText(post.body);

    await pressButton("Back");

    expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
  });

  it("opens after sign-in if it started the app", async () => {
    await startSignedOut(postUrl);

    await signIn();

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });

  it("opens over Home after sign-in if it arrived on the sign-in screen", async () => {
    await startSignedOut(null);
    await screen.findByText("Send me a code");
    // In development, React Navigation logs the action that it defers as unhandled.
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    await receiveLink(postUrl);
    await signIn();
    await screen.findByText(post.body);

    await pressButton("Back");

    expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
  });

  it("closes the sheet of the previous screen", async () => {
    await startFromLink(null);
    await screen.findByText(/^No posts yet/);
    await pressButton("Write a post");
    await pressButton("Add a photo or document");

    await receiveLink(postUrl);

    expect(screen.queryByText("Take a photo")).not.toBeOnTheScreen();
  });
});

it("opens a linked room after sign-in", async () => {
  const roomId = crypto.randomUUID();
  mockRoom([buildMessage(1)], { id: roomId });
  await startSignedOut(`kairan://rooms/${roomId}`);

  await signIn();

  expect(await screen.findByText("Message 1")).toBeOnTheScreen();
});

it.each([INVITE_URL, "kairan://posts/..%2Fme", "kairan://unknown"])(
  "starts a signed-in user on Home from %s",
  async (url) => {
    await startFromLink(url);

    expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
  },
);
