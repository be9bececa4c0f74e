import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { browserOptions } from "./dev/browser";

// A zone where it is about noon, so that "Today" does not end in the middle of a run.
const hoursWest = new Date().getUTCHours() - 12;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: "list",
  use: {
    launchOptions: browserOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`,
    colorScheme: "dark",
    actionTimeout: 25_000,
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots" },
  ],
});
