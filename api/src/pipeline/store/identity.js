// Which stored listing each Draft of a read is, so that it keeps its id.
import { randomUUID } from "node:crypto";
import { italianDay } from "#core";
import { forEachInTurns } from "../turns.js";

/** A version 7 UUID, with `index` as its counter. Ids sort by age, which is how duplicates know whose id their card keeps. */
export function newId(madeAt, index) {
  const digits = `${madeAt.toString(16).padStart(12, "0")}${index.toString(16).padStart(6, "0")}`;
  return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-7${digits.slice(12, 15)}-8${digits.slice(15)}-${randomUUID().slice(-12)}`;
}

export const keyOf = ({ source_id, occurrence }) => `${source_id}\n${occurrence}`;

const byStart = ({ source_id, starts_at }) => `${source_id}\n${starts_at}`;
const byDay = ({ source_id, starts_at }) => `${source_id}\n${italianDay(starts_at)}`;
const eitherIsSingle = (draft, listing) => !draft.occurrence !== !listing.occurrence;

/** Surest first. A single event has no `occurrence`, so its key changes when it gains or loses sibling dates. */
const RULES = [[keyOf, (draft, listing) => draft.starts_at === listing.starts_at], [byStart, eitherIsSingle], [keyOf], [byStart], [byDay]];

/** A Map from Draft to stored listing, for the Drafts that have one. */
export async function matchDrafts(drafts, stored) {
  const matches = new Map();
  const free = new Set(stored);
  for (const [keyFor, fits = () => true] of RULES) {
    if (free.size === 0 || matches.size === drafts.length) break;
    const candidates = new Map();
    await forEachInTurns(free, (listing) => candidates.set(keyFor(listing), listing));
    await forEachInTurns(drafts, (draft) => {
      const listing = !matches.has(draft) && candidates.get(keyFor(draft));
      if (listing && fits(draft, listing) && free.delete(listing)) matches.set(draft, listing);
    });
  }
  return matches;
}
