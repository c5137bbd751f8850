import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { pastDeadlocks } from "./failures.js";

export const MIGRATIONS = fileURLToPath(new URL("../../migrations", import.meta.url));

/**
 * Opens and migrates the database. Each `as…` function runs `work(tx)` in one transaction, under one role. They must not be nested,
 * since the embedded database has one connection.
 *
 * - `listen(channel, listener)` hears the triggers' announcements. An empty payload means that anything may have changed.
 * - `caughtUp()` waits until every earlier change has been announced, after which what is cached is current.
 * - `ifFree(name, work)` runs `work` unless some process is already doing so, and says whether it did.
 * - `pool` is the PostgreSQL server's pool, and null on the embedded database.
 */
export async function openDatabase({ databaseUrl, databaseDir }, migrations = MIGRATIONS) {
  const { transaction, ...engine } = databaseUrl
    ? await (await import("./postgres.js")).openPostgres(databaseUrl, migrations)
    : await (await import("./embedded.js")).openEmbedded(databaseDir, migrations);

  const asRole = (role, userId, work) =>
    pastDeadlocks(() =>
      transaction(async (tx) => {
        await tx.execute(sql`select set_config('role', ${role}, true), set_config('mood.user_id', ${userId ?? ""}, true)`);
        return work(tx);
      }),
    );

  return {
    ...engine,
    asOwner: transaction,
    asAccounts: (work) => asRole("mood_accounts", null, work),
    asDiscovery: (userId, work) => asRole("mood_discovery", userId, work),
    asMember: (userId, work) => asRole("mood_member", userId, work),
  };
}
