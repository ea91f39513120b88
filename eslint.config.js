const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];
const TOOLING_FILES = ["dev/**", "scripts/**", "*.config.{js,ts}"];

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  ["dev", "test", "scripts"],
  ["app"],
  ["components"],
  ["hooks", "context"],
  ["store", "print"],
  ["services"],
  ["domain", "constants"],
  ["utils"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const entryZones = [
  { target: LAYERS.slice(1, 5).flat(), from: "services/native" },
  { target: "index.ts", from: LAYERS[0] },
];

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "Segmenter" },
].map((builtIn) => ({ ...builtIn, message: "Hermes does not implement it on every platform." }));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results"]),
  expoConfig,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: { "simple-import-sort/imports": "error", "no-nested-ternary": "error" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...entryZones] }],
      "no-console": "error",
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
    },
  },
  {
    // These layers run in a headless task and in plain Node.
    files: ["domain/**", "store/**", "print/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo", "expo-*"] },
      ],
    },
  },
]);
