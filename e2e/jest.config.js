export default { transform: {}, testTimeout: 90_000, maxWorkers: 2 };
