const commonOptions = {
  modulePathIgnorePatterns: ["<rootDir>/(server|benchmarks|dist)/"],
  transformIgnorePatterns: [
    // Each name is a prefix of packages that ship ES modules, JSX or TypeScript.
    "/node_modules/(?!(react-native|@react-native|@react-navigation|expo|@expo|@shopify|@gorhom|nativewind|clipper2-ts|earcut|polylabel|tinyqueue))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const NATIVE_ADAPTER_DIRECTORY = "<rootDir>/services/device/native/";

module.exports = {
  // With a cold transform cache, the first route test compiles the whole app.
  testTimeout: 180000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...commonOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", NATIVE_ADAPTER_DIRECTORY],
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    },
    {
      ...commonOptions,
      displayName: "react-native",
      preset: "jest-expo",
      testEnvironment: "./jest.environment.js",
      testMatch: ["<rootDir>/**/*.test.tsx", `${NATIVE_ADAPTER_DIRECTORY}*.test.ts`],
      setupFilesAfterEnv: ["./jest.setup.js"],
      transform: { "\\.css$": "jest-expo/src/preset/assetFileTransformer.js" },
    },
  ],
};
