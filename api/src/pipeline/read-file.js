import fs from "node:fs/promises";
import { UserError } from "../errors.js";

const CAUSES = { ENOENT: "there is no such file", EISDIR: "it is a folder", EACCES: "permission is denied" };

/** A file's bytes. They are counted as they come, since a pipe has no size to ask for. */
export async function readBytes(file, maxBytes) {
  let bytes;
  try {
    const handle = await fs.open(file);
    bytes = Buffer.concat(await handle.createReadStream({ end: maxBytes, highWaterMark: 2 ** 20 }).toArray());
  } catch (error) {
    throw new UserError(`Cannot read ${file}: ${CAUSES[error.code] ?? error.message}.`);
  }
  if (bytes.length > maxBytes) throw new UserError(`${file} is larger than the limit of ${maxBytes / 2 ** 20} MB.`);
  return bytes;
}
