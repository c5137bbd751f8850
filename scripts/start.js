// npm start [-- --live] [-- --phone]
import { buildWeb } from "./build-web.js";
import { install } from "./install.js";
import { startExpo } from "./phone.js";

const flags = process.argv.slice(2);
const unknown = flags.find((flag) => !["--live", "--phone"].includes(flag));
if (unknown) {
  console.error(`Unknown option ${unknown}. npm start takes --live and --phone.`);
  process.exit(1);
}
const live = flags.includes("--live");

install();
if (live) await (await import("../api/src/map/bologna.js")).ensureBolognaPack();
buildWeb();
if (flags.includes("--phone")) Object.assign(process.env, startExpo());

const samples = !live && process.env.NODE_ENV !== "production";
const { runCommand } = await import("../api/src/commands/index.js");
await runCommand(["serve", ...(live ? ["--live"] : []), ...(samples ? ["--samples"] : [])]);
// Expo, where it runs, would otherwise outlive a server that could not start.
process.exit();
