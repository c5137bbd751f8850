import { spawn } from "node:child_process";
import os from "node:os";
import path from "node:path";
import { EXPO_CLI, EXPO_SETTINGS, root } from "./run.js";

/** Starts Expo with the app pointed at this machine, and gives the settings with which the server can be reached from a phone. */
export function startExpo() {
  const local = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  const url = process.env.EXPO_PUBLIC_API_URL || (local && `http://${local.address}:${process.env.PORT || 3000}`);
  if (!url) {
    console.error("This machine is on no network that a phone could join. Connect it, or set EXPO_PUBLIC_API_URL.");
    process.exit(1);
  }
  console.log(`The phone app will talk to ${url}. If that is the wrong network, set EXPO_PUBLIC_API_URL.`);
  const env = { ...process.env, ...EXPO_SETTINGS, EXPO_PUBLIC_API_URL: url };
  const expo = spawn(process.execPath, [EXPO_CLI, "start", "--go"], { cwd: path.join(root, "app"), env, stdio: "inherit" });
  // Expo reads the keyboard, so Ctrl-C reaches it alone.
  expo.on("exit", () => process.kill(process.pid, "SIGTERM"));
  process.on("SIGTERM", () => expo.kill()).on("exit", () => expo.kill());
  return { HOST: "0.0.0.0", PUBLIC_URL: process.env.PUBLIC_URL || url };
}
