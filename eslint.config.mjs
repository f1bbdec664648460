import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";
import tseslint from "typescript-eslint";

// A directory may import only from the directories before it, which also rules out cycles.
const LAYERS = ["lib", "theme", "api", "components", "device", "features", "redux", "navigation"];
const FEATURES = [
  "connectivity",
  "storageRecovery",
  "auth",
  "offlineCache",
  "attachments",
  "sendQueue",
  "users",
  "groups",
  "people",
  "mentions",
  "rooms",
  "posts",
  "confirmations",
  "comments",
  "tags",
  "search",
  "broadcasts",
  "team",
  "push",
  "notices",
  "helpStores",
  "freeGroups",
  "companion",
  "admin",
  "editor",
  "outbox",
  "feed",
  "profile",
];

function buildLayerZones(parentDirectory, names) {
  return names.slice(0, -1).map((name, index) => ({
    target: `${parentDirectory}/${name}`,
    from: names.slice(index + 1).map((laterName) => `${parentDirectory}/${laterName}`),
  }));
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "apps/server/", "apps/mobile/src/api/schema.ts"]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { "import-x": importX },
    settings: { "import-x/resolver-next": [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      // RTK Query spells "no argument" and "no result" as `void`.
      "@typescript-eslint/no-invalid-void-type": "off",
      "@typescript-eslint/consistent-type-imports": "error",
      "import-x/no-duplicates": ["error", { "prefer-inline": true }],
      "import-x/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.js", "apps/mobile/src/testing/mockNativeModules.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "dev/preview/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks, "react-native": reactNative },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-native/no-color-literals": "error",
      "react-native/no-inline-styles": "error",
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: ["lucide-react-native", "date-fns", "@expo-google-fonts/inter"].map((name) => ({
            name,
            message: "Import the single module; Metro bundles the whole barrel file.",
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*", "**/testing/**"],
    rules: {
      "import-x/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            { target: "apps/mobile", from: ["dev", "apps/mobile/src/testing"] },
            ...buildLayerZones("apps/mobile/src", LAYERS),
            ...buildLayerZones("apps/mobile/src/features", FEATURES),
          ],
        },
      ],
    },
  },
);
