// These scripts run before anything is installed, so they import only Node's own modules.
import { spawnSync } from "node:child_process";
import path from "node:path";

export const root = path.resolve(import.meta.dirname, "..");

export const EXPO_CLI = path.join(root, "node_modules/expo/bin/cli");
export const EXPO_SETTINGS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command to its end, and ends this process too if it fails. What it prints goes to standard error, which `npm pack` keeps apart. */
export function run(command, args, { cwd = root, env = {} } = {}) {
  const shell = process.platform === "win32" && command !== process.execPath;
  const { status, error } = spawnSync(command, args, { cwd, env: { ...process.env, ...env }, stdio: ["ignore", 2, 2], shell });
  if (status === 0) return;
  console.error(`This failed: ${path.basename(command)} ${args.join(" ")}${error ? `\n${error.message}` : ""}`);
  process.exit(status ?? 1);
}
