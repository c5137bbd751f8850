export * from "./accounts.js";
export * from "./catalogue.js";
export * from "./choices.js";
export * from "./merges.js";
export * from "./social.js";
