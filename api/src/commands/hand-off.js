// The embedded database admits one process, so a command that finds it in use hands its task to the running server.
//
// It does so through a folder of its own in DATA_DIR/tasks, which only the data's owner can enter: the command writes `request` and the
// server writes `reply`. Each side knows that the other is alive by its file lock, which the system drops however a process ends.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import readline from "node:readline";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "#core";
import { FolderInUse, lockFolder } from "../db/folder-lock.js";
import { findSourceStates } from "../db/queries/sources.js";
import { UserError } from "../errors.js";
import { openStorage } from "../storage.js";

const POLL_MS = 100;
const PATIENCE_MS = 10 * MINUTE_MS;

/** A task is `{name, input, items}`. The items travel one to a line, so that the server never parses much at once. */
const TASKS = {
  sources: (db) => db.asOwner(findSourceStates),
  import: async (db, input, events) => (await import("../pipeline/store/index.js")).storeRead(db, { ...input, read: { ...input.read, events } }),
};

const perform = (db, { name, input, items }) => TASKS[name](db, input, items);
const tasksFolder = (config) => path.join(config.databaseDir, "tasks");
const remove = (folder) => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 3 });

/** The file appears whole or not at all. */
async function writeLines(file, values) {
  function* lines() {
    // readline also ends a line at these two, which JSON leaves as they are.
    for (const value of values) yield `${JSON.stringify(value).replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029")}\n`;
  }
  await pipeline(lines(), fs.createWriteStream(`${file}.part`, { mode: 0o600, highWaterMark: 2 ** 20 }));
  fs.renameSync(`${file}.part`, file);
}

async function readLines(file) {
  const values = [];
  for await (const line of readline.createInterface(fs.createReadStream(file))) values.push(JSON.parse(line));
  return values;
}

/** Performs the task in this process, and gives `{result}`, or null when another process has the database. */
async function performHere(config, task) {
  const db = await openStorage(config).catch((error) => (error instanceof FolderInUse ? null : Promise.reject(error)));
  return db && { result: await perform(db, task).finally(db.close) };
}

async function handOff(config, task) {
  const folder = path.join(tasksFolder(config), randomUUID());
  const [request, reply] = [path.join(folder, "request"), path.join(folder, "reply")];
  const unlock = lockFolder(folder);
  try {
    const { items = [], ...head } = task;
    await writeLines(request, [head, ...items]);
    for (const started = Date.now(); Date.now() - started < PATIENCE_MS; await sleep(POLL_MS)) {
      if (fs.existsSync(reply)) return (await readLines(reply))[0];
      // The holder may have been another command, or a server that has since stopped.
      const outcome = await performHere(config, task);
      if (outcome) return outcome;
    }
    throw new UserError(`Another process has held the data in ${config.databaseDir} for ${PATIENCE_MS / MINUTE_MS} minutes without answering.`);
  } finally {
    remove(folder);
    unlock();
  }
}

/** Performs a task on the database, whichever process has it, and gives the result. */
export async function runTask(config, task) {
  const { result, failed } = (await performHere(config, task)) ?? (await handOff(config, task));
  if (failed) throw new UserError("The running server could not do this. Its log says why.");
  return result;
}

function isAbandoned(folder) {
  try {
    lockFolder(folder)();
    return true;
  } catch (error) {
    if (error instanceof FolderInUse) return false;
    throw error;
  }
}

/** The server's side. Gives the function that stops it, which waits for the task in hand. */
export function receiveTasks({ config, db, log }) {
  const root = tasksFolder(config);
  fs.mkdirSync(root, { recursive: true, mode: 0o700 });

  async function answer(folder) {
    const files = fs.readdirSync(folder);
    // A command takes its lock before it writes anything else.
    if (!files.some((file) => file.startsWith("request"))) return;
    if (isAbandoned(folder)) return remove(folder);
    if (!files.includes("request") || files.includes("reply")) return;
    const outcome = await readLines(path.join(folder, "request"))
      .then(async ([head, ...items]) => ({ result: await perform(db, { ...head, items }) }))
      .catch((error) => (log.error("A command's task", error), { failed: true }));
    await writeLines(path.join(folder, "reply"), [outcome]);
  }

  // A command removes its folder whenever it is done.
  const unlessGone = (error) => error.code !== "ENOENT" && log.error("Receiving a command's task", error);
  let stopped = false;
  async function receive() {
    for (; !stopped; await sleep(POLL_MS))
      for (const name of (await fs.promises.readdir(root).catch(unlessGone)) || []) await answer(path.join(root, name)).catch(unlessGone);
  }

  const receiving = receive();
  return () => {
    stopped = true;
    return receiving;
  };
}
