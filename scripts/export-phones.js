// Bundles the app for iOS and Android, which catches imports that only the web accepts. It needs neither platform's SDK.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { install } from "./install.js";
import { EXPO_CLI, EXPO_SETTINGS, root, run } from "./run.js";

install();
const output = fs.mkdtempSync(path.join(os.tmpdir(), "mood-bundles-"));
// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
const args = ["export", "--platform", "ios", "--platform", "android", "--output-dir", output, ...bytecode];
run(process.execPath, [EXPO_CLI, ...args], { cwd: path.join(root, "app"), env: EXPO_SETTINGS });
fs.rmSync(output, { recursive: true });
