export default {
  transform: {},
  testTimeout: 60_000,
  globalSetup: "./test/support/global-setup.js",
  globalTeardown: "./test/support/global-teardown.js",
  workerIdleMemoryLimit: "1500MB",
};
