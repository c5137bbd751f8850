// The product as an operator runs it: the command line, in processes of its own.
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { clientFor, newMember } from "./client.js";
import { newDatabase, scratchFolder } from "./databases.js";
import { TEST_SETTINGS } from "./settings.js";

const CLI = fileURLToPath(new URL("../../src/cli.js", import.meta.url));

/** `settings` are environment variables. The second argument goes to `newDatabase`. */
export async function newProduct(settings = {}, database = {}) {
  const env = { ...process.env, TZ: "America/New_York", ...TEST_SETTINGS, ...(await newDatabase(database)), ...settings };
  const running = new Set();

  function start(args, overrides) {
    const child = spawn(process.execPath, [CLI, ...args], { env: { ...env, ...overrides }, stdio: ["ignore", "pipe", "pipe"] });
    const command = { child, stdout: "", stderr: "" };
    for (const name of ["stdout", "stderr"]) child[name].setEncoding("utf8").on("data", (text) => (command[name] += text));
    command.finished = once(child, "close").then(([code]) => {
      running.delete(command);
      return { code, stdout: command.stdout, stderr: command.stderr };
    });
    command.stop = (signal = "SIGTERM") => {
      child.kill(signal);
      return command.finished;
    };
    running.add(command);
    return command;
  }

  const product = {
    env,
    start,
    /** Runs a command to its end, and gives `{code, stdout, stderr}`. */
    run: (args, overrides) => start(args, overrides).finished,

    /** Imports `table` rows, or the file at a path. */
    async import(content, { city = "bologna", source = "Agenda di prova", format = "table" } = {}) {
      const file = typeof content === "string" ? content : path.join(scratchFolder(), `${randomUUID()}.json`);
      if (file !== content) fs.writeFileSync(file, JSON.stringify(content));
      const result = await product.run(["import", file, "--city", city, "--source", source, "--format", format]);
      if (result.code !== 0) throw new Error(`The import failed: ${result.stderr}`);
      return result;
    },

    /** Starts a server, and gives it once it is ready: `{url, visitor, member, stop, stdout, stderr}`. */
    async serve(args = [], overrides = {}) {
      const server = start(["serve", ...args], overrides);
      const url = await new Promise((ready, failed) => {
        server.child.stdout.on("data", () => {
          const printed = /ready at (http:[^\s,]+)/.exec(server.stdout);
          if (printed) ready(printed[1]);
        });
        server.finished.then(({ stderr }) => failed(new Error(`The server stopped: ${stderr}`)));
      });
      return Object.assign(server, { url, visitor: clientFor(url), member: (nickname, profile) => newMember(url, nickname, profile) });
    },

    close: () => Promise.all([...running].map((command) => command.stop("SIGKILL"))),
  };
  return product;
}
