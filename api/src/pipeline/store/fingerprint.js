// A listing's fingerprint has three parts: its title, time and place; its description; and all else, which is mostly what we derive from those.
import { hash } from "node:crypto";

const PART_LENGTH = 12;
const digest = (values) => hash("md5", JSON.stringify(values), "base64url").slice(0, PART_LENGTH);

// About 100 metres: a source's geocoder may move a door by less than that.
const roughly = (value) => (typeof value === "number" ? value.toFixed(3) : value);

export function fingerprintOf(draft) {
  const { title, starts_at, ends_at, time_known, address, given_place, description, description_en } = draft;
  const { venue_name, lat, lon, listed_until, category, tags, moods, mood_evidence, search_terms, summaries, source_url } = draft;
  return [
    digest([title, starts_at, ends_at, time_known, address, given_place.map(roughly)]),
    digest([description, description_en]),
    digest([venue_name, lat, lon, listed_until, category, tags, moods, mood_evidence, search_terms, summaries, source_url]),
  ].join("");
}

/** The source gave both the same title, time, place and description. */
export const sameDetails = (a, b) => a.fingerprint.slice(0, 2 * PART_LENGTH) === b.fingerprint.slice(0, 2 * PART_LENGTH);

export const sameDescription = (a, b) => a.fingerprint.slice(PART_LENGTH, 2 * PART_LENGTH) === b.fingerprint.slice(PART_LENGTH, 2 * PART_LENGTH);
