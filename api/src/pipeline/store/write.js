// Writes the difference between a city's rows and what its listings have become.
import { isDeepStrictEqual } from "node:util";
import { findContents, insertListings, markChecked, releaseKeys, rewriteListings, STATE_COLUMNS, updateStates } from "../../db/queries/listings.js";
import { sameDescription } from "./fingerprint.js";
import { forEachInTurns } from "./turns.js";

const byModel = (summaries) => summaries.some(({ kind }) => kind === "model");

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
  function rowOf(listing) {
    const kept = contents.get(listing.before?.id);
    const row = { ...(listing.draft ?? kept), ...listing, city_id: city };
    if (kept && byModel(kept.summaries) && !byModel(row.summaries)) row.summaries = kept.summaries;
    return row;
  }

  await releaseKeys(tx, released);
  await updateStates(tx, updated);
  await markChecked(tx, checked, now);
  await rewriteListings(tx, rewritten, rowOf);
  await insertListings(tx, inserted, rowOf);
}
