// A command's side: see folder.js.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "#core";
import { FolderInUse, lockFolder } from "../../db/folder-lock.js";
import { UserError } from "../../errors.js";
import { openStorage } from "../../storage.js";
import { POLL_MS, readLines, remove, tasksFolder, writeLines } from "./folder.js";
import { perform } from "./perform.js";

const PATIENCE_MS = 10 * MINUTE_MS;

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
