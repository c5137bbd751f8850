// What one read does to a listing's status. Each rule gives the columns to set, and the outcome to count.
import { isWithdrawn, italianDay } from "#core";
import { sameDetails } from "./fingerprint.js";

const READS_TO_EXPIRE = 2;

/** The read has the listing as `next`. `before` is how it was stored, if it was. */
export function whenPresent(before, next, now) {
  if (!before) return ["added", { status: next.status, changed_at: null }];
  const changed = !sameDetails(before, next);
  const changed_at = changed ? now : before.changed_at;
  if (next.status === "cancelled") {
    const outcome = before.status !== "cancelled" ? "cancelled" : changed ? "changed" : "unchanged";
    return [outcome, { status: "cancelled", changed_at }];
  }
  if (changed) return ["changed", { status: "changed", changed_at }];
  if (isWithdrawn(before)) return ["returned", { status: "active", changed_at: null }];
  return ["unchanged", { status: before.status, changed_at }];
}

/** The read lacks the listing. `lastDay` is the last day that it can speak for, and `broken` has the ids of its faulty rows. */
export function whenAbsent(before, { lastDay, broken }, now) {
  if (isWithdrawn(before) || before.starts_at <= now) return [null, {}];
  if (broken.has(before.source_id)) return [null, { missed_reads: 0 }];
  if (lastDay && italianDay(before.starts_at) > lastDay) return [null, {}];
  const missed_reads = before.missed_reads + 1;
  return missed_reads < READS_TO_EXPIRE ? ["missing", { missed_reads }] : ["expired", { missed_reads, status: "expired" }];
}
