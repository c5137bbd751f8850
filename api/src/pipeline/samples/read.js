import { addDays, DAYS_OFFERED, italianDay } from "#core";
import { readSource } from "../read.js";
import { programmeOf } from "./programme.js";

/** One read of a city's samples through the real pipeline, with the summaries that a model wrote for them. */
export async function readSamples(city, now) {
  const today = italianDay(now);
  // Last night's events may still be running. The last day offered has its own small hours, and midnight comes before the next top-up.
  const lastDay = addDays(today, DAYS_OFFERED + 1);
  const listings = programmeOf(city, addDays(today, -1), lastDay);
  const summaries = new Map(
    listings.map(({ row, summary }) => [row.id, Object.entries(summary).map(([language, text]) => ({ language, text, kind: "model" }))]),
  );
  const read = await readSource({ text: JSON.stringify(listings.map(({ row }) => row)), format: "table", city, now });
  // With `lastDay`, a clock that is set back withdraws none of the later samples.
  return { ...read, lastDay, events: read.events.map((event) => ({ ...event, summaries: summaries.get(event.source_id) })) };
}
