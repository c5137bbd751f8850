// The server's side: see folder.js.
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { FolderInUse, lockFolder } from "../../db/folder-lock.js";
import { POLL_MS, readLines, remove, tasksFolder, writeLines } from "./folder.js";
import { perform } from "./perform.js";

function isAbandoned(folder) {
  try {
    lockFolder(folder)();
    return true;
  } catch (error) {
    if (error instanceof FolderInUse) return false;
    throw error;
  }
}

/** Gives the function that stops it, which waits for the task in hand. */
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
