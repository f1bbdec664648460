// These packages ship only ES modules or untranspiled source to React Native.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "@reduxjs",
  "react-redux",
  "react-error-boundary",
  "react-hook-form",
  "immer",
  "lucide-react-native",
  "msw",
  "@mswjs",
  "@open-draft",
  "rettime",
  "until-async",
];

const SCRIPT_PATTERN = "\\.[jt]sx?$";

// A test that renders nothing and calls no native module needs only one preset.
const PLATFORM_INDEPENDENT_TEST_PATTERN = "<rootDir>/src/(?!device/).*\\.test\\.ts$";

// Not UTC, so that a test fails if the code confuses local time with UTC.
process.env.TZ = "Asia/Tokyo";

const FAKE_TIMERS = {
  enableGlobally: true,
  now: new Date("2027-01-09T12:00").getTime(),
  // These schedule work without a delay, and React and the mock server depend on them.
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
};

function buildProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform[SCRIPT_PATTERN];
  // Metro names the engine too. Without it, Babel compiles to slower ES5.
  const hermesTransform = [transformer, { caller: { ...caller, engine: "hermes" } }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src"],
    transform: { [SCRIPT_PATTERN]: hermesTransform, "\\.mjs$": hermesTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      // Large bundles that are already compiled.
      "/node_modules/(react-native/Libraries/Renderer/implementations/|expo/virtual/streams)",
    ],
    // Reading a global through Jest's sandbox is slow, and React reads these for every element.
    sandboxInjectedGlobals: ["Array", "Math", "Object"],
    fakeTimers: FAKE_TIMERS,
    setupFiles: ["react-native-gesture-handler/jestSetup", "./src/testing/mockNativeModules.ts"],
    setupFilesAfterEnv: ["./src/testing/setUpTests.ts", "./src/testing/failOnConsoleOutput.ts"],
  };
}

module.exports = {
  projects: [
    buildProject("ios"),
    { ...buildProject("android"), testPathIgnorePatterns: [PLATFORM_INDEPENDENT_TEST_PATTERN] },
  ],
  // With a cold cache, the first test of a worker includes compiling the app.
  testTimeout: 300_000,
  // The default leaves one core idle.
  maxWorkers: "100%",
};
