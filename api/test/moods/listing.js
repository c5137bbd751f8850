import { endOfDay, italianInstant, listedMoods } from "#core";
import { tagEvent } from "../../src/pipeline/tag/index.js";
import { placeOf } from "../../src/pipeline/venues/index.js";

export const WINTER = "2026-01-17";
export const SUMMER = "2026-06-20";

/** Tags a one-day listing as the import does. By default it is in winter, with no category and no place. */
export function tagged({ day = WINTER, city_id = "bologna", description = "", ...fields }) {
  const listing = { city_id, description, ...fields };
  return tagEvent({ starts_at: italianInstant(day), listed_until: endOfDay(day), time_known: false, ...listing, ...placeOf(listing) });
}

/** The Moods that a listing is under, strongest first. */
export const moodsOf = (listing) => listedMoods(tagged(listing).moods);
