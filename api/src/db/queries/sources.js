import { sources } from "../schema/index.js";

/** Sets these columns of a source's row, and makes the row if there is none. */
export const recordSource = (tx, { city, source }, columns) =>
  tx
    .insert(sources)
    .values({ city_id: city, name: source, ...columns })
    .onConflictDoUpdate({ target: [sources.city_id, sources.name], set: columns });

export const findSourceStates = (tx) => tx.select().from(sources).orderBy(sources.city_id, sources.name);
