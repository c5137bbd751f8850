export * from "./scene.js";
export * from "./tiles.js";
