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

function buildProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFiles: ["react-native-gesture-handler/jestSetup", "./src/testing/mockNativeModules.ts"],
    setupFilesAfterEnv: ["./src/testing/setUpTests.ts"],
  };
}

module.exports = { projects: ["ios", "android"].map(buildProject), testTimeout: 60_000 };
