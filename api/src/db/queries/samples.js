import { and, eq, gte, lt } from "drizzle-orm";
import { sources } from "../schema/index.js";

/** The ids of the cities where the source was last read between two instants. */
export async function citiesReadBetween(tx, source, from, to) {
  const rows = await tx
    .select({ city: sources.city_id })
    .from(sources)
    .where(and(eq(sources.name, source), gte(sources.read_at, from), lt(sources.read_at, to)));
  return rows.map(({ city }) => city);
}
