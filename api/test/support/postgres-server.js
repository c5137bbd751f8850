// A throwaway PostgreSQL server on loopback, from the programs that `pg_config` points at.
import { execFileSync } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";

/** Below the range from which the system hands out ports, so that no other test is given it while it lies unused. */
export async function freePort() {
  const port = randomInt(20_000, 32_000);
  const probe = net.createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return freePort();
    throw error;
  }
  await once(probe.close(), "close");
  return port;
}

// PostgreSQL refuses to run as root.
function account() {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ["-u", "-g"].map((flag) => Number(execFileSync("id", [flag, "postgres"])));
  return { uid, gid };
}

/** Its `url` is that of an ordinary user, who may make databases and roles and cannot bypass a policy. */
export async function startPostgres() {
  const programs = execFileSync("pg_config", ["--bindir"], { encoding: "utf8" }).trim();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "mood-postgres-"));
  const user = account();
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), args, { ...user, cwd: folder, stdio: ["ignore", "ignore", "inherit"] });
  const port = String(await freePort());
  const start = () => run("pg_ctl", "start", "-w", "-D", "data", "-l", "log", "-o", `-p ${port} -h 127.0.0.1 -k '' -N 300 -c deadlock_timeout=50ms`);
  const stop = () => run("pg_ctl", "stop", "-w", "-D", "data", "-m", "immediate");

  run("initdb", "-D", "data", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "--no-sync");
  start();
  run(
    "psql",
    "-h",
    "127.0.0.1",
    "-p",
    port,
    "-U",
    "postgres",
    "-c",
    "CREATE ROLE mood LOGIN CREATEDB CREATEROLE",
    "-c",
    "CREATE DATABASE mood OWNER mood",
  );

  return {
    url: `postgres://mood@127.0.0.1:${port}/mood`,
    start,
    stop,
    remove() {
      stop();
      fs.rmSync(folder, { recursive: true });
    },
  };
}
