export default {
  transform: {},
  testTimeout: 120_000,
  globalSetup: "./test/support/global-setup.js",
  globalTeardown: "./test/support/global-teardown.js",
  workerIdleMemoryLimit: "1500MB",
};
