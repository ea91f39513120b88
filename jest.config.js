// A zone with daylight saving, so that local and UTC dates differ in tests.
process.env.TZ = "Europe/Paris";

/** The prefixes of the packages that publish ES modules or TypeScript. */
const UNCOMPILED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "gifted-charts-core",
  "p-timeout",
  "rn-swipe-button",
  "standard-navigation",
  "toastify-react-native",
];

const sharedConfig = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // Metro resolves this subpath to the source. Its build would load a second gesture registry.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join("|")}))`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
};

/** `.test.tsx` files run under both phone presets, and `.test.ts` files in plain Node. */
module.exports = {
  // The first test of a run with a cold cache also compiles the modules that load lazily.
  testTimeout: 60_000,
  maxWorkers: "100%",
  projects: [
    { ...sharedConfig, displayName: "node", testMatch: ["**/*.test.ts"] },
    ...["ios", "android"].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ["**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver.js",
      setupFilesAfterEnv: ["<rootDir>/test/setup/index.ts"],
    })),
  ],
};
