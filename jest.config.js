const preset = require("@react-native/jest-preset");

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { ...preset.haste, defaultPlatform: platform },
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupJest.js"],
    fakeTimers: { enableGlobally: true },
    testMatch,
    transform: {
      "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
    },
    transformIgnorePatterns: [
      "node_modules/(?!(@?react-native|@react-navigation|@sayem314))",
    ],
  };
}

module.exports = {
  projects: [
    createProject("android", ["<rootDir>/__tests__/**/*.test.js"]),
    // Only the suites whose behavior depends on the platform run a second time.
    createProject("ios", [
      "<rootDir>/__tests__/acceptance/**/*.test.js",
      "<rootDir>/__tests__/core/platform/**/*.test.js",
    ]),
  ],
  testTimeout: 60_000,
  collectCoverageFrom: ["src/**/*.{ts,tsx}", "!src/**/*.d.ts"],
  coverageDirectory: "build/coverage",
  coverageThreshold: {
    global: { branches: 90, functions: 95, lines: 95, statements: 95 },
    "src/core/clock/": { branches: 100 },
    "src/core/cues/": { branches: 100 },
  },
  coverageReporters: ["text-summary", "html"],
};
