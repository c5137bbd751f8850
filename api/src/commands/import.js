import fs from "node:fs/promises";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createClock } from "../clock.js";
import { readConfig } from "../config.js";
import { toEvent } from "../db/queries/events.js";
import { UserError } from "../errors.js";
import { decode, readSource } from "../pipeline/read.js";
import { storeRead } from "../pipeline/store/index.js";
import { countsLine, readLines } from "../pipeline/store/report.js";
import { openStorage } from "../storage.js";

function* eventLines({ read, source, licence, now }) {
  for (const { occurrence, ...draft } of read.events) {
    const sources = [{ name: source, url: draft.source_url, licence }];
    const row = { ...draft, source_name: source, source_checked_at: now, sources, changed_at: null, sample: false };
    yield `${JSON.stringify(toEvent(row, "it", { whole: true }))}\n`;
  }
}

export async function importFile(file, { city, source, format, licence = null, site, dryRun }) {
  const config = readConfig(process.env);
  const now = createClock(config).now();
  const bytes = await fs.readFile(file).catch((error) => {
    throw new UserError(`Cannot read ${file}: ${error.message}.`);
  });
  const read = await readSource({ text: decode(bytes), format, city, now, baseUrl: site });
  const job = { city, source, licence, url: site, read, now };
  if (dryRun) {
    await pipeline(Readable.from(eventLines(job)), process.stdout, { end: false }).catch((error) => {
      if (error.code !== "EPIPE") throw error;
    });
    return console.error([`${read.events.length} events read, ${read.skipped.length} skipped. Nothing was stored.`, ...readLines(read)].join("\n"));
  }
  const db = await openStorage(config);
  const counts = await storeRead(db, job).finally(db.close);
  console.error([`${source}: ${countsLine({ ...counts, skipped: read.skipped.length })}.`, ...readLines(read)].join("\n"));
}
