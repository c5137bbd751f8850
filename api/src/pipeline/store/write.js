// Writes the difference between a city's rows and what its listings have become.
import { isDeepStrictEqual } from "node:util";
import { findContents, insertListings, markChecked, releaseKeys, rewriteListings, STATE_COLUMNS, updateStates } from "../../db/queries/listings.js";
import { forEachInTurns } from "../turns.js";
import { sameDescription } from "./fingerprint.js";

const byModel = (summaries) => summaries.some(({ kind }) => kind === "model");

/** `kept` is the listing's stored row, where its description has not changed. Written out in full: spreading doubles an import's memory. */
function rowFrom(listing, kept, city_id) {
  const { description, description_en, category, tags, ends_at, moods, mood_evidence, search_terms, summaries } = listing.draft ?? kept;
  const { id, home_id, source_name, source_id, occurrence, source_url, source_checked_at, sources, fingerprint, sample } = listing;
  const { title, venue_name, address, lat, lon, starts_at, listed_until, time_known, status, changed_at, merged_into, missed_reads } = listing;
  // prettier-ignore
  const columns = {
    id, city_id, source_name, source_id, occurrence, title, description, description_en, category, tags, venue_name, address, lat, lon,
    starts_at, ends_at, listed_until, time_known, status, changed_at, source_url, source_checked_at, sources, merged_into, missed_reads,
    fingerprint, mood_evidence, search_terms, sample,
  };
  return { id, home_id, columns, moods, summaries: kept && byModel(kept.summaries) && !byModel(summaries) ? kept.summaries : summaries };
}

export async function writeListings(tx, { city, listings, stored, now }) {
  const rows = new Map(stored.map((row) => [row.id, row]));
  const [inserted, rewritten, updated, checked, released] = [[], [], [], [], []];
  await forEachInTurns(listings, (listing) => {
    const row = rows.get(listing.id);
    if (!row) return inserted.push(listing);
    if (row !== listing.before || row.occurrence !== listing.occurrence) released.push(row.id);
    if (row !== listing.before || row.fingerprint !== listing.fingerprint) return rewritten.push(listing);
    if (STATE_COLUMNS.some((name) => !isDeepStrictEqual(row[name], listing[name]))) updated.push(listing);
    if (row.source_checked_at !== listing.source_checked_at) checked.push(row.id);
  });

  const stillDescribed = [...rewritten, ...inserted].filter((listing) => listing.before && sameDescription(listing.before, listing));
  const contents = await findContents(
    tx,
    stillDescribed.map(({ before }) => before.id),
  );
  const rowOf = (listing) => rowFrom(listing, contents.get(listing.before?.id), city);

  await releaseKeys(tx, released);
  await updateStates(tx, updated);
  await markChecked(tx, checked, now);
  await rewriteListings(tx, rewritten, rowOf);
  await insertListings(tx, inserted, rowOf);
}
