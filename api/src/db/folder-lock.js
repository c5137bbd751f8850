import fs from "node:fs";
import path from "node:path";
import locks from "fs-native-extensions";
import { UserError } from "../errors.js";

export class FolderInUse extends UserError {}

/**
 * Two processes on one embedded database lose rows without a word. The system drops this lock when its holder dies, however it dies,
 * so it is never stale. Returns the function that releases it.
 */
export function lockFolder(folder) {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = fs.openSync(path.join(folder, "lock"), "a+");
  if (locks.tryLock(file)) return () => fs.closeSync(file);
  fs.closeSync(file);
  throw new FolderInUse(`Another mood-events process is using the data in ${folder}. Stop it, or set DATA_DIR to another folder.`);
}
