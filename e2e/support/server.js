// The real server, as a child process on a data folder of its own.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const CLI = fileURLToPath(new URL("../../api/src/cli.js", import.meta.url));

async function freePort() {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

export async function startServer({ env: settings, args = [] }) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), "mood-events-e2e-"));
  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  const { DATABASE_URL: _theirs, ...inherited } = process.env;
  const env = { ...inherited, PORT: port, DATA_DIR: dataDir, RATE_LIMITS: "off", ...settings };
  const child = spawn(process.execPath, [CLI, "serve", ...args], { env });
  const exited = once(child, "exit");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));

  while (!(await fetch(`${origin}/healthz`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${output}`);
    await sleep(100);
  }
  return {
    origin,
    dataDir,
    output: () => output,
    run: (...command) => promisify(execFile)(process.execPath, [CLI, ...command], { env }),
    async stop() {
      child.kill("SIGTERM");
      await exited;
      await fs.rm(dataDir, { recursive: true, force: true });
    },
  };
}
