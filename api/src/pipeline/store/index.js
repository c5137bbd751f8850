import { randomUUID } from "node:crypto";
import { findListings, insertListings, lockCity, rewriteListings } from "../../db/queries/listings.js";
import { recordSource } from "../../db/queries/sources.js";

/** Applies one complete read of a source, all or nothing, and gives its counts. */
export function storeRead(db, { city, source, licence = null, url = null, sample = false, read, now }) {
  const keyOf = (listing) => `${listing.occurrence} ${listing.source_id}`;
  return db.asOwner(async (tx) => {
    await lockCity(tx, city);
    const stored = new Map((await findListings(tx, city)).filter((row) => row.source_name === source).map((row) => [keyOf(row), row.id]));
    const rows = read.events.map((draft) => ({
      ...draft,
      id: stored.get(keyOf(draft)) ?? randomUUID(),
      source_name: source,
      source_checked_at: now,
      sources: [{ name: source, url: draft.source_url, licence }],
      missed_reads: 0,
      fingerprint: "",
      sample,
    }));
    const added = rows.filter((row) => !stored.has(keyOf(row)));
    await insertListings(tx, added);
    await rewriteListings(
      tx,
      rows.filter((row) => stored.has(keyOf(row))),
    );
    await recordSource(tx, { city, source }, { url, licence, tried_at: now, read_at: now, error: null });
    return { added: added.length, unchanged: rows.length - added.length };
  });
}
