import { DAY_MS } from "#core";
import { beginImport, findListings } from "../../db/queries/listings.js";
import { deleteForgotten, followCards } from "../../db/queries/merges.js";
import { findSourceStates, recordSource } from "../../db/queries/sources.js";
import { applyRead } from "./apply.js";
import { dealCards } from "./cards.js";
import { writeListings } from "./write.js";

const DAYS_REMEMBERED = 90;
const ROWS_WORTH_A_VACUUM = 1000;

/**
 * Applies one complete read of a source, all or nothing, and gives its counts by outcome (see report.js).
 * A read that is offered again under the same `readId` is not applied twice, which would count one absence as two.
 */
export async function storeRead(db, { city, source, licence = null, url = null, sample = false, read, readId = null, now }) {
  const counts = await db.asOwner(async (tx) => {
    await beginImport(tx, city);
    const states = (await findSourceStates(tx)).filter((state) => state.city_id === city);
    const last = states.find(({ name }) => name === source)?.report;
    if (readId && last?.readId === readId) return last.counts;

    await deleteForgotten(tx, city, now - DAYS_REMEMBERED * DAY_MS);
    const stored = await findListings(tx, city);
    const { listings, counts } = await applyRead(tx, stored, { source, sample, read, now });
    await dealCards(listings, new Map(states.map((state) => [state.name, state.licence])).set(source, licence));
    await writeListings(tx, { city, listings, stored, now });
    await followCards(tx, city);

    const hiddenBefore = stored.filter((row) => row.merged_into).length;
    counts.merged = Math.max(0, listings.filter((listing) => listing.merged_into).length - hiddenBefore);
    counts.skipped = read.skipped.length;
    await recordSource(
      tx,
      { city, source },
      { url, licence, tried_at: now, read_at: now, report: { readId, counts }, error: null, fetch_state: null },
    );
    return counts;
  });
  if (read.events.length >= ROWS_WORTH_A_VACUUM) await db.vacuum();
  return counts;
}
