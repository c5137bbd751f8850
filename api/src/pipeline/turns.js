import { setImmediate as nextTurn } from "node:timers/promises";

const LONGEST_TURN_MS = 20;

/** A loop that lets a server in the same process answer meanwhile. */
export async function forEachInTurns(items, work) {
  let turnEnds = performance.now() + LONGEST_TURN_MS;
  for (const item of items) {
    work(item);
    if (performance.now() < turnEnds) continue;
    await nextTurn();
    turnEnds = performance.now() + LONGEST_TURN_MS;
  }
}
