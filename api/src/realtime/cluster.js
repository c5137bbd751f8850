import { setImmediate } from "node:timers/promises";
import { createAdapter } from "@socket.io/postgres-adapter";
import { reconnectAll } from "./rooms.js";

/** Carries messages between the processes that share a PostgreSQL server. Resolves once this one is listening. */
export function joinCluster(io, { db: { pool }, log }) {
  return new Promise((listening) => {
    async function connect() {
      const client = await pool.connect();
      // The adapter takes a new connection when its own breaks, and never gives the broken one back.
      client.once("end", () => client.release(true));
      // A connection runs its queries in order, so this one ends after the adapter's LISTEN. Whatever was sent before that is lost.
      setImmediate()
        .then(() => client.query(";"))
        .then(() => listening(reconnectAll(io)), report);
      return client;
    }
    const report = (error) => log.error("Chat between processes", error);
    io.adapter(createAdapter({ connect, query: (...query) => pool.query(...query) }, { errorHandler: report }));
  });
}
