// From the text of a file or a feed to Draft events, with a report of what was left out or mended.
import { cityById, DAY_MS } from "#core";
import { UserError } from "../errors.js";
import { FORMATS } from "./formats/index.js";
import { storableId } from "./normalise/ids.js";
import { draftsOf } from "./normalise/index.js";
import { READ_LIMITS } from "./normalise/limits.js";
import { Skip, SKIP_REASONS, SOUND_SKIPS } from "./normalise/reasons.js";
import { forEachInTurns } from "./turns.js";

async function openFile(text, format, context) {
  if (!/\S/.test(text)) throw new UserError("The file is empty.");
  if (/^\s*<(?:!doctype|html|\?xml)/i.test(text)) throw new UserError(`The file is a web page or XML, not the ${format} format.`);
  const file = (await FORMATS[format]())(text, context);
  if (file.rows.length === 0) throw new UserError("The file is empty: it lists no events.");
  return file;
}

/** A row's Drafts. It may hold several listings, one for each place or edited date, and one that is left out does not cost the others. */
function readRow(row, file, context) {
  const skips = [];
  const attempt = (work) => {
    try {
      return work();
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      skips.push(error);
      return [];
    }
  };
  if (row.fault) return { drafts: [], skips: [new Skip("broken_row", row.fault)] };
  const listings = attempt(() => file.listingsOf(row));
  const drafts = listings.flatMap((listing) => attempt(() => draftsOf(listing, context)));
  if (drafts.length === 0 && skips.length === 0) context.note(listings.length > 0 ? "ended" : "no_dates");
  return { drafts, skips, isPartlySound: skips.length < listings.length };
}

/**
 * `{events, skipped, notes, lastDay, brokenIds}`. `city` is a city's id and `now` an instant. `baseUrl` is the site that a Gancio file came from.
 * `lastDay` is the last day that the file can speak for, or null when it is complete. `brokenIds` has the ids of the faulty rows.
 * `onProgress(done, total)` counts rows. Throws a UserError when the file as a whole cannot be read.
 */
export async function readSource({ text, format, city, now, baseUrl, onProgress }) {
  const notes = {};
  const note = (kind) => void (notes[kind] = (notes[kind] ?? 0) + 1);
  const context = { city: cityById(city), now, horizon: now + READ_LIMITS.recurrenceDays * DAY_MS, baseUrl, note };
  const file = await openFile(text, format, context);

  const events = new Map();
  const skipped = [];
  const brokenIds = new Set();
  let faultyRows = 0;
  await forEachInTurns(file.rows.entries(), ([index, row]) => {
    onProgress?.(index, file.rows.length);
    const { drafts, skips, isPartlySound } = readRow(row, file, context);
    const countBefore = events.size;
    for (const draft of drafts) {
      const key = `${draft.occurrence} ${draft.source_id}`;
      if (!events.has(key)) events.set(key, draft);
    }
    if (events.size > READ_LIMITS.events) throw new UserError(`The file has more than ${READ_LIMITS.events} dates.`);
    if (drafts.length > 0 && events.size === countBefore) skips.push(new Skip("repeated", drafts[0].title));
    const isFaulty = skips.some(({ reason }) => !SOUND_SKIPS.includes(reason));
    if (isFaulty && row.id) brokenIds.add(storableId(row.id));
    if (isFaulty && !isPartlySound) faultyRows++;
    skipped.push(...skips.map(({ reason, detail }) => ({ row: row.row, reason, detail })));
  });
  if (faultyRows === file.rows.length) {
    const { row, reason, detail } = skipped[0];
    throw new UserError(`No row can be read as the ${format} format. Row ${row}: ${SKIP_REASONS[reason]}${detail && ` (${detail})`}.`);
  }
  return { events: [...events.values()], skipped, notes, lastDay: file.lastDay?.() ?? null, brokenIds: [...brokenIds] };
}
