const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer imports only from the layers after it. */
const LAYERS = ["app", "components", "hooks", "context", "services", "database", "domain"];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

const devPattern = {
  regex: "^(@|\\.)/dev/",
  message: "Only tests, benchmarks and dev/ import from dev/.",
};
const relativePattern = { regex: "^\\.", message: "Import through the @/ alias." };
const platformPattern = {
  regex: "^(react|expo|@expo|@react-|@shopify|node:)",
  allowTypeImports: true,
  message: "This layer also runs in Node. Reach the platform through services/device/.",
};

function createImportRule(layer, additionalPatterns) {
  const upperLayerPatterns = LAYERS.slice(0, LAYERS.indexOf(layer)).map((upperLayer) => ({
    regex: `^@/${upperLayer}/`,
    message: `${layer}/ must not import from ${upperLayer}/.`,
  }));
  const patterns = [devPattern, relativePattern, ...upperLayerPatterns, ...additionalPatterns];
  return { "no-restricted-imports": ["error", { patterns }] };
}

module.exports = defineConfig([
  expoConfig,
  {
    ignores: ["dist/", "dev/public/", "**/.expo/", "server/", "ios/", "android/", "test-results/"],
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    // TypeScript reports the same faults without parsing every dependency again.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.config.ts"],
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "no-restricted-imports": ["error", { patterns: [relativePattern] }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal"],
          alphabetize: { order: "asc" },
          "newlines-between": "never",
        },
      ],
    },
  },
  // The peer libraries are installed by `npm run benchmark`, not by `npm ci`.
  { files: ["benchmarks/**"], rules: { "import/no-unresolved": "off" } },
  {
    files: ["index.ts", "{config,constants,locales,modules}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [devPattern, relativePattern] }] },
  },
  ...LAYERS.map((layer, layerIndex) => ({
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: createImportRule(
      layer,
      layerIndex >= LAYERS.indexOf("services") ? [platformPattern] : [],
    ),
  })),
  {
    files: ["services/device/native/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: createImportRule("services", []),
  },
]);
