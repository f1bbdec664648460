import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./support/environment";

const TEST_PROJECT = { testDir: "tests", use: { timezoneId: "Asia/Tokyo" } };
const ACCEPTANCE_TITLE_PATTERN = /check \d+:/;
// With an empty cache, minifying doubles the build time. By default Metro leaves a core idle.
const EXPORT_OPTIONS = `--platform web --no-minify --max-workers ${availableParallelism()}`;

const chromiumPath = findChromiumPath();

export default defineConfig({
  projects: [
    { ...TEST_PROJECT, name: "acceptance", grep: ACCEPTANCE_TITLE_PATTERN },
    { ...TEST_PROJECT, name: "flows", grepInvert: ACCEPTANCE_TITLE_PATTERN },
    {
      name: "screenshots",
      testDir: "captures",
      testMatch: "*.capture.ts",
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
  ],
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    channel: chromiumPath ? undefined : "chrome",
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: [
    {
      command: `exec .venv/bin/python -m dev.serve_temporary ${API_PORT}`,
      cwd: "../server",
      url: `${API_URL}/health`,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    },
    {
      command: `npx expo export ${EXPORT_OPTIONS} && npx sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: "../../dev/preview",
      env: { EXPO_OFFLINE: "1" },
      url: PREVIEW_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
