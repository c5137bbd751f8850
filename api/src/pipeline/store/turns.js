import { setImmediate as nextTurn } from "node:timers/promises";

const ITEMS_A_TURN = 1000;

/** A loop that lets a server in the same process answer meanwhile. */
export async function forEachInTurns(items, work) {
  let done = 0;
  for (const item of items) {
    work(item);
    if (++done % ITEMS_A_TURN === 0) await nextTurn();
  }
}

/** Adds to the list that a Map holds under `key`. */
export function addTo(lists, key, item) {
  if (lists.has(key)) lists.get(key).push(item);
  else lists.set(key, [item]);
}
