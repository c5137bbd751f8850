export default { dialect: "postgresql", schema: "./src/db/schema/index.js", out: "./migrations" };
