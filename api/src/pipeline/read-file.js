import fs from "node:fs/promises";
import { UserError } from "../errors.js";

const CAUSES = { ENOENT: "there is no such file", EISDIR: "it is a folder", EACCES: "permission is denied" };

/** The text of a file's bytes, which must be UTF-8, less its byte-order mark. */
export function decode(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new UserError('The file is not UTF-8 text. Save it again as UTF-8 ("CSV UTF-8" in a spreadsheet).');
  }
}

/** A file's text. Its bytes are counted as they come, since a pipe has no size to ask for. */
export async function readText(file, maxBytes) {
  let bytes;
  try {
    const handle = await fs.open(file);
    bytes = Buffer.concat(await handle.createReadStream({ end: maxBytes, highWaterMark: 2 ** 20 }).toArray());
  } catch (error) {
    throw new UserError(`Cannot read ${file}: ${CAUSES[error.code] ?? error.message}.`);
  }
  if (bytes.length > maxBytes) throw new UserError(`${file} is larger than the limit of ${maxBytes / 2 ** 20} MB.`);
  return decode(bytes);
}
