import "@testing-library/react-native/dont-cleanup-after-each";

import { cleanupAsync, configure } from "@testing-library/react-native";

import { mockServer, settleRequests } from "./mockServer";
import { runningStores, stopStore } from "./runningStores";

// React captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

// In fake time, so the load of the machine does not matter.
configure({ asyncUtilTimeout: 3_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: "error" }));
afterAll(() => mockServer.close());

// A new clock for each test, so a timer of an earlier test can never fire.
beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  // The library's own cleanup yields first, which lets a late response render outside `act`.
  await cleanupAsync();
  runningStores.forEach(stopStore);
  await settleRequests();
  mockServer.resetHandlers();
});
