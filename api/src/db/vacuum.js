import { setImmediate as nextTurn } from "node:timers/promises";

/** The embedded database has neither autovacuum nor a checkpointer. Each step blocks the event loop, so requests get a turn between them. */
export async function vacuum(query) {
  const { rows } = await query("select quote_ident(tablename) as name from pg_tables where schemaname = 'public'");
  // A sample of 3,000 rows, where the usual 30,000 would take half a second.
  const steps = ["SET default_statistics_target = 10", ...rows.flatMap(({ name }) => [`VACUUM ${name}`, `ANALYZE ${name}`]), "CHECKPOINT"];
  for (const step of steps) {
    await query(step);
    await nextTurn();
  }
}
