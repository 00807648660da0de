const { execSync } = require("node:child_process");

const { defineConfig } = require("@playwright/test");

const PORT = 4173;

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser")
    .toString()
    .trim();

module.exports = defineConfig({
  outputDir: "build/playwright",
  reporter: "list",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: "e2e", testDir: "__tests__/e2e" },
    {
      name: "screenshots",
      testDir: "scripts/screenshots",
      use: { deviceScaleFactor: 2 },
    },
    { name: "bench", testDir: "scripts/bench", timeout: 600_000 },
  ],
  webServer: {
    command: `npm run build:preview && vite preview --config dev/vite.config.mts --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 180_000,
  },
});
