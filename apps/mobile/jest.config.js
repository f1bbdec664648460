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
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFiles: ["react-native-gesture-handler/jestSetup", "./src/testing/mockNativeModules.ts"],
    setupFilesAfterEnv: ["./src/testing/setUpTests.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(buildProject),
  testTimeout: 60_000,
  // The default leaves one core idle.
  maxWorkers: "100%",
};
