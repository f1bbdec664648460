import { createAppStore } from "../../redux/createAppStore";
import { API_URL } from "../../testing/mockServer";
import { buildDeviceServices } from "../../testing/testDeviceServices";
import { endSession } from "./sessionThunks";

let device, store;

beforeEach(async () => {
  device = buildDeviceServices();
  const app = createAppStore(API_URL, device);
  await app.restoreState();
  store = app.store;
});

it.each(["revoked", "expired"])("clears downloads when the session is %s", async (reason) => {
  await store.dispatch(endSession(reason));

  expect(device.downloadCache.clearFiles).toHaveBeenCalled();
});

it.each([
  ["deletes", "revoked", []],
  ["keeps", "expired", ["picked"]],
])("%s picked files when the session is %s", async (_verb, reason, expectedLocalIds) => {
  await device.localFileStorage.saveFile("picked", "file:///cache/picked");

  await store.dispatch(endSession(reason));

  expect(await device.localFileStorage.listLocalIds()).toEqual(expectedLocalIds);
});
