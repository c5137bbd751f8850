// The embedded database admits one process, so a command that finds it in use hands its task to the running server.
//
// It does so through a folder of its own in DATA_DIR/tasks, which only the data's owner can enter: the command writes `request` and the
// server writes `reply`. Each side knows that the other is alive by its file lock, which the system drops however a process ends.
import fs from "node:fs";
import path from "node:path";
import readline from "node:readline";
import { pipeline } from "node:stream/promises";

export const POLL_MS = 100;

export const tasksFolder = (config) => path.join(config.databaseDir, "tasks");
export const remove = (folder) => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 3 });

/** The file appears whole or not at all. */
export async function writeLines(file, values) {
  function* lines() {
    // readline also ends a line at these two, which JSON leaves as they are.
    for (const value of values) yield `${JSON.stringify(value).replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029")}\n`;
  }
  await pipeline(lines(), fs.createWriteStream(`${file}.part`, { mode: 0o600, highWaterMark: 2 ** 20 }));
  fs.renameSync(`${file}.part`, file);
}

export async function readLines(file) {
  const values = [];
  for await (const line of readline.createInterface(fs.createReadStream(file))) values.push(JSON.parse(line));
  return values;
}
