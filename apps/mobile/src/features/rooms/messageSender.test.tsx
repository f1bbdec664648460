import { act, render } from "@testing-library/react-native";

import { AppProviders } from "../../AppProviders";
import { createAppStore } from "../../redux/createAppStore";
import { keepSocketConnected } from "../../redux/keepSocketConnected";
import { API_URL } from "../../testing/mockServer";
import { buildRoom, ROOM_ID, spyOnSends } from "../../testing/rooms";
import { buildDeviceServices } from "../../testing/testDeviceServices";
import { sessionEnded } from "../auth/authSlice";
import { composerDraftChanged } from "../mentions/composerDraftsSlice";
import { selectQueueItems } from "../sendQueue/sendQueueSlice";
import { queueMessages } from "./messageSender";

let store, socket, getRequests;

const getItems = () => selectQueueItems(store.getState());
const sendDraft = () => store.dispatch(queueMessages(buildRoom()));

beforeEach(async () => {
  const app = createAppStore(API_URL, buildDeviceServices());
  await app.restoreState();
  store = app.store;
  render(<AppProviders store={store} services={app.services} />);
  socket = app.services.apiClient.socket;
  ({ getRequests } = spyOnSends(socket));
  store.dispatch(composerDraftChanged({ targetId: ROOM_ID, text: "Hello", mentions: [] }));
  sendDraft();
});

it("queues one message for a double tap", () => {
  sendDraft();

  expect(getItems()).toHaveLength(1);
});

it.each([
  [9_999, 0],
  [10_000, 1],
])("counts %i ms without an acknowledgement as %i failures", async (durationMs, expectedCount) => {
  await jest.advanceTimersByTimeAsync(durationMs);

  expect(getItems()[0].failureCount).toBe(expectedCount);
});

it("fails a message after three attempts with one clientId", async () => {
  await act(() => jest.advanceTimersByTimeAsync(120_000));

  const [{ id, status }] = getItems();
  expect(status).toBe("failed");
  expect(getRequests().map((request) => request.clientId)).toEqual([id, id, id]);
});

it("leaves nothing of a signed-out user for the next connection to send", () => {
  jest.spyOn(socket, "connect").mockReturnValue(socket);
  keepSocketConnected(store, socket);
  expect(socket.sendBuffer).toHaveLength(1);

  store.dispatch(sessionEnded("revoked"));

  expect(socket.sendBuffer).toEqual([]);
  expect(getItems()).toEqual([]);
});
