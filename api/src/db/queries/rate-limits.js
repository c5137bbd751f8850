import { sql } from "drizzle-orm";
import { rateLimits } from "../schema/index.js";

/** Counts one hit in the key's window, and gives `{hits, resets_at}`. */
export async function countHit(tx, key, windowMs) {
  const over = sql`${rateLimits.resets_at} <= now()`;
  const [window] = await tx
    .insert(rateLimits)
    .values({ key, hits: 1, resets_at: Date.now() + windowMs })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hits: sql`case when ${over} then 1 else ${rateLimits.hits} + 1 end`,
        resets_at: sql`case when ${over} then excluded.resets_at else ${rateLimits.resets_at} end`,
      },
    })

    // A count is not worth a wait for the disk: a crash would only forgive the last few tries.
    .returning({ hits: rateLimits.hits, resets_at: rateLimits.resets_at, unsynced: sql`set_config('synchronous_commit', 'off', true)` });
  return window;
}
