// A backup is gzipped JSON lines: a header, one line for each row, and an end mark with the number of rows.
import fs from "node:fs";
import readline from "node:readline";
import { compose } from "node:stream";
import { pipeline } from "node:stream/promises";
import zlib from "node:zlib";
import { z } from "zod";
import { UserError } from "../errors.js";

const FORMAT = "mood-events-backup";
const Header = z.object({ format: z.literal(FORMAT), migrations: z.int().positive() });
const Line = z.union([z.object({ table: z.string(), row: z.looseObject({}) }), z.object({ end: z.int() })]);

// JSON leaves these two as they are, and readline may take them for the end of a line.
const lineOf = (value) => `${JSON.stringify(value).replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029")}\n`;

/** Returns the number of rows. The file holds password hashes and private chats, so only its owner may read it. */
export async function writeBackup(file, { version, records }) {
  const handle = await fs.promises.open(file, "wx", 0o600).catch(({ code }) => {
    throw new UserError(code === "EEXIST" ? `${file} already exists. Choose another name.` : `${file} cannot be written (${code}).`);
  });
  let count = 0;
  async function* lines() {
    yield lineOf({ format: FORMAT, migrations: version });
    for await (const record of records) {
      count++;
      yield lineOf(record);
    }
    yield lineOf({ end: count });
  }
  try {
    await pipeline(lines, zlib.createGzip(), (chunks) => handle.writeFile(chunks));
    await handle.sync();
    return count;
  } catch (error) {
    fs.rmSync(file);
    throw error;
  } finally {
    await handle.close();
  }
}

/** Yields the file's `{table, row}` records, and returns its `{version, count}` once it has proved whole. */
export async function* readBackup(file) {
  const input = compose(fs.createReadStream(file), zlib.createGunzip());
  // Leaving early aborts the stream, after readline has stopped listening for its errors.
  const lines = readline.createInterface({ input: input.on("error", () => {}) }).on("error", () => {});
  let header, end;
  let count = 0;
  try {
    for await (const text of lines) {
      if (!header) {
        header = Header.parse(JSON.parse(text));
        continue;
      }
      const line = Line.parse(JSON.parse(text));
      end = line.end;
      if (end !== undefined) continue;
      count++;
      yield line;
    }
  } catch (error) {
    if (error.syscall) throw new UserError(`${file} cannot be read (${error.code}).`);
    if (header || error.code === "Z_BUF_ERROR") throw damaged(file);
  } finally {
    input.destroy();
  }
  if (!header) throw new UserError(`${file} is not a mood-events backup.`);
  if (end !== count) throw damaged(file);
  return { version: header.migrations, count };
}

const damaged = (file) => new UserError(`${file} is cut short or damaged.`);

/** Reads the whole file, keeping nothing but its `{version, count}`. */
export async function checkBackup(file) {
  const records = readBackup(file);
  for (;;) {
    const { done, value } = await records.next();
    if (done) return value;
  }
}
