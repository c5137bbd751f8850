import fs from "node:fs";
import path from "node:path";
import { root, run } from "./run.js";
import { whenStale } from "./stamp.js";

const PNPM = "pnpm@10.34.11";

/** Installs the workspace with pnpm, which npx fetches, so that npm alone is enough. */
export function install() {
  const modules = path.join(root, "node_modules");
  // `npm install` knows only the server's dependencies, and prunes the app's.
  if (fs.existsSync(path.join(modules, ".package-lock.json"))) fs.rmSync(modules, { recursive: true });
  whenStale({ stamp: "node_modules/.installed", inputs: ["pnpm-lock.yaml", "pnpm-workspace.yaml"] }, () => {
    console.error("Installing…");
    // An outer `npm pack --dry-run` or `npm install --global` hands its own settings down.
    const env = { CI: "true", npm_config_dry_run: "false", npm_config_global: "false" };
    run("npx", ["--yes", PNPM, "install", "--frozen-lockfile", "--prod=false", "--reporter=append-only"], { env });
  });
}
