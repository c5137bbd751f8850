import { EventEmitter } from "node:events";
import pg from "pg";

/** LISTEN on a PostgreSQL server, over one connection that is opened again whenever it is found broken. */
export function createAnnouncements(connection) {
  const channels = new EventEmitter();
  let client = null;
  let listening = new Set();
  let current = null;
  let next = null;

  async function connect() {
    const fresh = new pg.Client({ ...connection, query_timeout: connection.connectionTimeoutMillis });
    fresh.on("notification", ({ channel, payload }) => channels.emit(channel, payload));
    fresh.on("error", () => drop(fresh));
    await fresh.connect();
    [client, listening] = [fresh, new Set()];
  }

  function drop(broken) {
    if (client === broken) client = null;
    broken.end().catch(() => {});
  }

  async function roundTrip() {
    if (!client) await connect();
    const used = client;
    const unheard = channels.eventNames().filter((channel) => !listening.has(channel));
    try {
      await used.query(unheard.map((channel) => `LISTEN ${pg.escapeIdentifier(channel)};`).join("") || ";");
    } catch (error) {
      drop(used);
      throw error;
    }
    for (const channel of unheard) {
      listening.add(channel);
      channels.emit(channel, "");
    }
  }

  /**
   * Resolves once every change that was committed before this call has been announced here: PostgreSQL signals listeners before it
   * acknowledges a commit, and sends what is pending before it answers. Callers who arrive during one round trip share the next.
   */
  function caughtUp() {
    if (!current) return (current = roundTrip().finally(() => (current = null)));
    const again = () => {
      next = null;
      return caughtUp();
    };
    return (next ??= current.then(again, again));
  }

  return {
    caughtUp,
    listen(channel, listener) {
      channels.on(channel, listener);
      return caughtUp();
    },
    close: () => client?.end(),
  };
}
