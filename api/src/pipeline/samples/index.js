// Keeps the days that Discover offers filled with sample events.
import { CITY_IDS, endOfDay, italianDay, italianInstant } from "#core";
import { citiesReadBetween } from "../../db/queries/samples.js";

export const SAMPLE_SOURCE = "Mood Events samples";

/** Stores each city's samples, unless that was already done today. */
export async function topUpSamples({ db, now }) {
  const today = italianDay(now);
  const current = await db.asOwner((tx) => citiesReadBetween(tx, SAMPLE_SOURCE, italianInstant(today), endOfDay(today)));
  for (const city of CITY_IDS.filter((id) => !current.includes(id))) {
    // Loading the pipeline takes longer than all the rest of a start that has nothing to add.
    const [{ readSamples }, { storeRead }] = await Promise.all([import("./read.js"), import("../store/index.js")]);
    await storeRead(db, { city, source: SAMPLE_SOURCE, licence: null, sample: true, read: await readSamples(city, now), now });
  }
}
