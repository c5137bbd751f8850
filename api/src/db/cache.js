import { LRUCache } from "lru-cache";

/**
 * Remembers what `load(key)` gives until the database announces a change on `channel`. Read it after `db.caughtUp()`.
 * It holds the promise, so a load that a change overtakes is forgotten with it. A failed or empty load is not remembered.
 */
export async function announcedCache(db, { channel, max, load }) {
  const entries = new LRUCache({ max });
  await db.listen(channel, (key) => (key ? entries.delete(key) : entries.clear()));

  function get(key) {
    let entry = entries.get(key);
    if (entry) return entry;
    entry = load(key);
    entries.set(key, entry);
    const forget = () => entries.peek(key) === entry && entries.delete(key);
    entry.then((value) => value ?? forget(), forget);
    return entry;
  }
  return { get, clear: () => entries.clear() };
}
