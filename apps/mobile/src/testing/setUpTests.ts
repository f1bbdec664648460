import { configure } from "@testing-library/react-native";

import { mockServer } from "./mockServer";

// The drawer and toast libraries each import a deprecated React Native module.
const LIBRARY_WARNING_PATTERN = /^(InteractionManager|SafeAreaView) has been deprecated/;

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) printWarning(message, ...details);
};

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: "error" }));
afterEach(() => mockServer.resetHandlers());
afterAll(() => mockServer.close());
