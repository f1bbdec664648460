import "@testing-library/react-native/dont-cleanup-after-each";

import { setTimeout as delay } from "node:timers/promises";

import { cleanupAsync, configure } from "@testing-library/react-native";

import { mockServer } from "./mockServer";
import { runningStores, stopStore } from "./runningStores";

const RESPONSE_DRAIN_MS = 100;

// The drawer and toast libraries each import a deprecated React Native module.
const LIBRARY_WARNING_PATTERN = /^(InteractionManager|SafeAreaView) has been deprecated/;

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) printWarning(message, ...details);
};

// React captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: "error" }));
// The library's own cleanup yields first, which lets a late response render outside `act`.
afterEach(async () => {
  await cleanupAsync();
  runningStores.forEach(stopStore);
  mockServer.resetHandlers();
});
afterAll(async () => {
  // A response that arrives after the environment is torn down fails the worker's next test file.
  await delay(RESPONSE_DRAIN_MS);
  mockServer.close();
});
