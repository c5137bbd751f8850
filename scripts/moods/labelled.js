// Reads labelled listings, and passes them through the same import as any other.
import fs from "node:fs/promises";
import { z } from "zod";
import { MOOD_IDS } from "#core";
import { UserError } from "../../api/src/errors.js";
import { readSource } from "../../api/src/pipeline/read.js";
import { placeOf } from "../../api/src/pipeline/venues/index.js";

const LABELLED = z.array(
  z.object({
    grades: z.partialRecord(z.enum(MOOD_IDS), z.literal([0, 1, 2])),
    listing: z.looseObject({ title: z.string() }),
  }),
);

async function readFile(path) {
  try {
    return LABELLED.parse(JSON.parse(await fs.readFile(path, "utf8")));
  } catch (error) {
    throw new UserError(`${path} is no list of { grades, listing }: ${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`);
  }
}

const textOnly = ({ title, description, start, starts_at }) => ({ title, description, start, starts_at });

async function eventsOf(rows, wordsOnly) {
  const listings = rows.map(({ listing }, index) => ({ ...(wordsOnly ? textOnly(listing) : listing), id: String(index) }));
  const format = listings.some(({ starts_at }) => starts_at) ? "table" : "bologna";
  const { events } = await readSource({ text: JSON.stringify(listings), format, city: "bologna", now: 0 });
  const firstDates = new Map(events.toReversed().map((event) => [Number(event.source_id), event]));
  return [...firstDates].map(([index, event]) => {
    const { category, categories_1, categories_2, categories_3, bolognaestate, venue_name } = listings[index];
    const categories = [category, categories_1, categories_2, categories_3].filter(Boolean);
    const { venue } = placeOf({ ...event, venue_name });
    return { grades: rows[index].grades, event: { ...event, categories, venue, hints: { summer_programme: bolognaestate === "SI" } } };
  });
}

/**
 * `{ grades, event }` for each listing in the files that the import keeps, where `event` is what `tagEvent` is given. A file's listings are rows
 * of the `bologna` or the `table` format. With `wordsOnly` they lose their categories and their place, as in a town with neither.
 */
export async function readLabelled(paths, { wordsOnly }) {
  return (await Promise.all(paths.map(async (path) => eventsOf(await readFile(path), wordsOnly)))).flat();
}
