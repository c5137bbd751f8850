import { fileURLToPath } from "node:url";
import { asOwner, asRole } from "./connections.js";
import { pastDeadlocks } from "./failures.js";

export const MIGRATIONS = fileURLToPath(new URL("../../migrations", import.meta.url));

/**
 * Opens and migrates the database. Each `as…` function runs `work(tx)` in one transaction, under one role. They must not be nested,
 * since the embedded database has one connection.
 *
 * - `listen(channel, listener)` hears the triggers' announcements. An empty payload means that anything may have changed.
 * - `caughtUp()` waits until every earlier change has been announced, after which what is cached is current.
 * - `ifFree(name, work)` runs `work` unless some process is already doing so, and says whether it did.
 * - `shared` says whether other processes may be using it, and `pool` holds its connections.
 */
export async function openDatabase({ databaseUrl, databaseDir }, migrations = MIGRATIONS) {
  const engine = databaseUrl
    ? await (await import("./postgres.js")).openPostgres(databaseUrl, migrations)
    : await (await import("./embedded.js")).openEmbedded(databaseDir, migrations);

  const as = (role, userId, work) => pastDeadlocks(() => asRole(engine.pool, role, userId, work));

  return {
    ...engine,
    asOwner: (work) => asOwner(engine.pool, work),
    asAccounts: (work) => as("mood_accounts", null, work),
    asDiscovery: (userId, work) => as("mood_discovery", userId, work),
    asMember: (userId, work) => as("mood_member", userId, work),
  };
}
