// What a city's listings become after one source's read. Each has its columns, `before` (its stored row) and `draft` (where the read has it).
import { findContents } from "../../db/queries/listings.js";
import { forEachInTurns } from "../turns.js";
import { fingerprintOf } from "./fingerprint.js";
import { keyOf, matchDrafts, newId } from "./identity.js";
import { whenAbsent, whenPresent } from "./status.js";

/** Gancio gives no description for an event that began over a day ago, so one that has begun keeps its own, with what came of it. */
async function keptDescriptions(tx, matches, now) {
  const bare = [...matches].filter(([draft]) => draft.starts_at <= now && !draft.description && !draft.description_en);
  const contents = await findContents(
    tx,
    bare.map(([, before]) => before.id),
  );
  const kept = new Map();
  for (const [draft, before] of bare) {
    const { description, description_en, category, tags, moods, mood_evidence, summaries, search_terms } = contents.get(before.id);
    if (description || description_en)
      kept.set(draft, { ...draft, description, description_en, category, tags, moods, mood_evidence, summaries, search_terms });
  }
  return kept;
}

/** Gives `{listings, counts}`. */
export async function applyRead(tx, stored, { source, sample, read, now }) {
  const counts = {};
  const own = stored.filter((row) => row.source_name === source);
  const matches = await matchDrafts(read.events, own);
  const kept = await keptDescriptions(tx, matches, now);
  const listings = [];
  function settle(listing, [outcome, columns]) {
    if (outcome) counts[outcome] = (counts[outcome] ?? 0) + 1;
    listings.push(Object.assign(listing, columns));
  }

  const madeAt = Date.now();
  await forEachInTurns(read.events, (given) => {
    const [before, draft] = [matches.get(given), kept.get(given) ?? given];
    const { source_id, occurrence, source_url, title, venue_name, address, lat, lon, starts_at, listed_until, time_known, status } = draft;
    const [home_id, fingerprint] = [before?.home_id ?? newId(madeAt, listings.length), fingerprintOf(draft)];
    // prettier-ignore
    const listing = {
      before, draft, home_id, fingerprint, sample, source_name: source, source_id, occurrence, source_url, source_checked_at: now, missed_reads: 0,
      title, venue_name, address, lat, lon, starts_at, listed_until, time_known, status,
    };
    settle(listing, whenPresent(before, listing, now));
  });

  const present = new Set(matches.values());
  const takenKeys = new Set([...matches].filter(([draft, before]) => draft.occurrence !== before.occurrence).map(([draft]) => keyOf(draft)));
  const reach = { lastDay: read.lastDay, broken: new Set(read.brokenIds) };
  await forEachInTurns(stored, (before) => {
    if (present.has(before)) return;
    const listing = { ...before, before };
    if (before.source_name !== source) return listings.push(listing);
    // Another date of the same listing has taken over this one's key.
    if (takenKeys.has(keyOf(before))) listing.occurrence = `was ${before.home_id}`;
    settle(listing, whenAbsent(before, reach, now));
  });
  return { listings, counts };
}
