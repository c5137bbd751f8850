import { randomUUID } from "node:crypto";
import { pipeline } from "node:stream/promises";
import { z } from "zod";
import { createClock } from "../clock.js";
import { readConfig } from "../config.js";
import { toEvent } from "../db/queries/events.js";
import { UserError } from "../errors.js";
import { READ_LIMITS } from "../pipeline/normalise/limits.js";
import { readText } from "../pipeline/read-file.js";
import { readSource } from "../pipeline/read.js";
import { creditOf } from "../pipeline/store/credits.js";
import { countsLine, readLines } from "../pipeline/store/report.js";
import { SOURCE_FIELDS } from "../pipeline/store/source-fields.js";
import { runTask } from "./tasks/run.js";

const PROGRESS_EVERY_MS = 2000;

const Options = z.object({ source: SOURCE_FIELDS.name, licence: SOURCE_FIELDS.licence, site: SOURCE_FIELDS.site });

function checkOptions(options) {
  const { data, error } = Options.safeParse(options);
  if (error) throw new UserError(error.issues.map(({ path: [name], message }) => `--${name} ${message}.`).join("\n"));
  return { ...options, ...data };
}

/** Runs `work(say)`, and prints the latest thing that it said for as long as it takes. A short import prints none of it. */
async function withProgress(work) {
  const started = Date.now();
  let doing = "Reading the file";
  const timer = setInterval(() => console.error(`${doing} (${Math.round((Date.now() - started) / 1000)} s)`), PROGRESS_EVERY_MS);
  return work((words) => (doing = words)).finally(() => clearInterval(timer));
}

async function printEvents(events, { source, licence, now }) {
  function* lines() {
    for (const { occurrence, given_place, ...draft } of events) {
      const sources = [{ name: source, url: draft.source_url, licence }];
      const row = { ...draft, source_name: source, source_checked_at: now, sources, changed_at: null, sample: false };
      yield `${JSON.stringify(toEvent(row, "it", { whole: true }))}\n`;
    }
  }
  // A reader such as `head` closes the pipe once it has enough.
  await pipeline(lines(), process.stdout, { end: false }).catch((error) => error.code === "EPIPE" || Promise.reject(error));
}

export async function importFile(file, options) {
  const { city, source, format, licence, site, dryRun } = checkOptions(options);
  const config = readConfig(process.env);
  const now = createClock(config).now();
  const about = { city, source, now, ...creditOf({ format, licence, site }) };

  const { events, ...read } = await withProgress(async (say) => {
    const onProgress = (done, total) => say(`Read ${done} of ${total} rows`);
    return readSource({ text: await readText(file, READ_LIMITS.fileBytes), format, city, now, baseUrl: site, onProgress });
  });

  async function store(say) {
    say(`Storing ${events.length} events`);
    return countsLine(await runTask(config, { name: "import", input: { ...about, read, readId: randomUUID() }, items: events }));
  }
  if (dryRun) await printEvents(events, about);
  const outcome = dryRun ? `${events.length} read, ${read.skipped.length} skipped, and nothing stored` : await withProgress(store);
  console.error([`${source}: ${outcome}.`, ...readLines(read)].join("\n"));
}
