import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./dev/chromium-path";
import { APP_URL, SERVER_URL } from "./e2e/support/urls";

const SCREENSHOT_SPEC = "screenshots.spec.ts";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "75%",
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    viewport: { width: 390, height: 844 },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: "e2e", testIgnore: SCREENSHOT_SPEC },
    { name: "screens-light", testMatch: SCREENSHOT_SPEC },
    { name: "screens-dark", testMatch: SCREENSHOT_SPEC, use: { colorScheme: "dark" } },
    {
      name: "screens-german",
      testMatch: SCREENSHOT_SPEC,
      use: { locale: "de-DE", viewport: { width: 320, height: 568 } },
    },
    {
      name: "screens-tablet",
      testMatch: SCREENSHOT_SPEC,
      use: { viewport: { width: 820, height: 1180 } },
    },
  ],
  // If `npm run dev` is running, the tests use its servers.
  webServer: [
    { command: "npm run dev:app", url: APP_URL, reuseExistingServer: true, timeout: 180_000 },
    {
      command: "poetry -C server run python -m dev --host 127.0.0.1 --temporary",
      url: `${SERVER_URL}/health`,
      reuseExistingServer: true,
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    },
  ],
});
