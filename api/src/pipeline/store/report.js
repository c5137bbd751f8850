// The words in which an import says what it did.
import { NOTE_KINDS, SKIP_REASONS } from "../normalise/reasons.js";

const ROWS_NAMED = 10;

const OUTCOMES = {
  added: "added",
  changed: "changed",
  unchanged: "unchanged",
  cancelled: "newly cancelled",
  returned: "back again",
  missing: "missing for the first time",
  expired: "expired",
  merged: "merged with a duplicate",
  skipped: "skipped",
};
const ALWAYS_SAID = ["added", "changed", "skipped"];

/** Such as "12 added, 0 changed, 3 skipped". */
export const countsLine = (counts) =>
  Object.entries(OUTCOMES)
    .filter(([outcome]) => counts[outcome] || ALWAYS_SAID.includes(outcome))
    .map(([outcome, words]) => `${counts[outcome] ?? 0} ${words}`)
    .join(", ");

/** Each kind of skipped row and of note, counted, with the first rows of each kind by number. */
export function readLines({ skipped, notes }) {
  const skips = Object.entries(SKIP_REASONS).flatMap(([reason, words]) => {
    const rows = skipped.filter((skip) => skip.reason === reason);
    if (rows.length === 0) return [];
    const named = rows.slice(0, ROWS_NAMED).map(({ row, detail }) => `    row ${row}${detail ? `: ${detail}` : ""}`);
    return [`  ${rows.length} skipped: ${words}`, ...named, ...(rows.length > ROWS_NAMED ? [`    and ${rows.length - ROWS_NAMED} more`] : [])];
  });
  return [...skips, ...Object.entries(notes).map(([kind, count]) => `  ${count} ${NOTE_KINDS[kind]}`)];
}
