import { existsSync } from "node:fs";

import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 8099;
const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];

function findChromiumPath(): string | undefined {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath && !existsSync(configuredPath)) {
    throw new Error(`No such file: CHROMIUM_PATH=${configuredPath}`);
  }
  const pathMatches = EXECUTABLE_NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  return configuredPath || pathMatches.at(0);
}

const executablePath = findChromiumPath();

export default defineConfig({
  testDir: "test",
  testMatch: "**/*.spec.ts",
  globalSetup: require.resolve("./test/e2e/checkBrowser.ts"),
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    launchOptions: executablePath ? { executablePath } : { channel: "chrome" },
  },
  webServer: {
    command: `expo serve dev/dist --port ${PORT}`,
    cwd: __dirname,
    port: PORT,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
});
