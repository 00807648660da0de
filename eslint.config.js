const reactNativeConfig = require("@react-native/eslint-config/flat");
const importPlugin = require("eslint-plugin-import");
const simpleImportSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

/** Directories of src/, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  "app",
  "navigation",
  "features",
  "components",
  "hooks",
  "theme",
  "atoms",
  "core",
  "models",
];
const FEATURES = ["clock", "presets", "settings", "setup"];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];
const SOURCE_EXTENSIONS = [".ts", ".tsx", ".android.ts", ".ios.ts", ".js"];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `src/${layer}`,
    from: `src/${higherLayer}`,
    except:
      layer === "features" && higherLayer === "navigation" ? ["types.ts"] : [],
    message: `src/${layer} must not import from the higher layer src/${higherLayer}.`,
  })),
);

const featureZones = FEATURES.map((feature) => ({
  target: `src/features/${feature}`,
  from: "src/features",
  except: [feature],
  message: "A feature must not import another feature.",
}));

const entryPointZones = [
  {
    target: "src",
    from: ["dev", "test"],
    message: "Stand-ins are passed to App by an entry point.",
  },
  {
    target: ["src/!(core)/**", "src/core/!(platform)/**", "dev/**"],
    from: "src/core/platform/native",
    message: "Only index.js imports the native adapters.",
  },
];

module.exports = [
  { ignores: ["build/", "android/", "ios/", "vendor/"] },
  ...reactNativeConfig,
  {
    languageOptions: { globals: { performance: "readonly" } },
    plugins: { import: importPlugin, "simple-import-sort": simpleImportSort },
    settings: {
      "import/extensions": SOURCE_EXTENSIONS,
      "import/ignore": ["node_modules"],
      "import/resolver": { node: { extensions: SOURCE_EXTENSIONS } },
    },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
      "no-nested-ternary": "error",
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { "@typescript-eslint": typescriptEslint.plugin },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-globals": ["error", ...NETWORK_GLOBALS],
      "no-restricted-properties": [
        "error",
        ...NETWORK_GLOBALS.map((property) => ({ property })),
      ],
    },
  },
  {
    // These files pass functions to the page.
    files: ["test/browser/**", "__tests__/e2e/**", "scripts/bench/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["test/**/*.js"],
    languageOptions: { globals: { expect: "readonly", jest: "readonly" } },
  },
];
