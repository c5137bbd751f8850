// A PostgreSQL server, which several processes may share.
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { UserError } from "../errors.js";
import { createAnnouncements } from "./announcements.js";
import { withConnection } from "./connections.js";

const ignore = () => {};

export async function openPostgres(url, migrationsFolder) {
  const connection = { connectionString: url, connectionTimeoutMillis: 5000, keepAlive: true };
  const pool = new pg.Pool({ ...connection, max: 12 });
  // A connection that breaks fails the query that is using it. Unheard, the same error would also end the process.
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  const withLock = (take, name, work) =>
    withConnection(pool, async (client) => {
      const { rows } = await client.query(`SELECT ${take}(hashtext($1)) AS taken`, [name]);
      if (rows[0].taken === false) return false;
      try {
        await work(client);
        return true;
      } finally {
        await client.query("SELECT pg_advisory_unlock(hashtext($1))", [name]);
      }
    });

  try {
    await withLock("pg_advisory_lock", "migrations", (client) => migrate(drizzle(client), { migrationsFolder }));
  } catch (error) {
    await pool.end();
    const { message, code } = error.cause ?? error;
    throw new UserError(`The database at DATABASE_URL could not be opened: ${message || code}.`);
  }

  const announcements = createAnnouncements(connection);
  return {
    pool,
    shared: true,
    listen: announcements.listen,
    caughtUp: announcements.caughtUp,
    ifFree: (name, work) => withLock("pg_try_advisory_lock", name, () => work()),
    vacuum: ignore,
    close: () => Promise.all([announcements.close(), pool.end()]),
  };
}
