const [esmAllowList, ...otherIgnores] = require("jest-expo/jest-preset").transformIgnorePatterns;

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/client/$1",
  "^@shared/(.*)$": "<rootDir>/shared/$1",
};

const node = {
  testEnvironment: "node",
  moduleNameMapper,
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: ["/node_modules/(?!(@noble|@scure)/)"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupNode.ts"],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/**/*.test.ts?(x)"],
  moduleNameMapper,
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/setupPhone.ts"],
  transformIgnorePatterns: [esmAllowList.replace("(?!(", "(?!(@noble|@scure|"), ...otherIgnores],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(4, require("node:os").availableParallelism()),
  // Child processes cannot report a failed comparison of bigints; threads can.
  workerThreads: true,
  projects: [
    {
      ...node,
      displayName: "node",
      testMatch: ["<rootDir>/test/{client,server,shared,simulation}/**/*.test.ts"],
    },
    { ...node, displayName: "conformance", testMatch: ["<rootDir>/test/conformance/*.test.ts"] },
    phone("ios"),
    phone("android"),
  ],
};
