export default { transform: {}, testTimeout: 180_000, maxWorkers: 1 };
