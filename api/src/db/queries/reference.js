import { getTableColumns, sql } from "drizzle-orm";
import { CITIES, MOODS } from "#core";
import { cities, moods } from "../schema/index.js";

function upsert(tx, table, rows) {
  const set = Object.fromEntries(Object.keys(getTableColumns(table)).map((name) => [name, sql`excluded.${sql.identifier(name)}`]));
  return tx.insert(table).values(rows).onConflictDoUpdate({ target: table.id, set });
}

/** Cities and Moods are defined in code. Their tables follow it, so that other rows can refer to them. */
export async function storeReferenceData(tx, tagWeights) {
  await upsert(tx, cities, CITIES);
  await upsert(
    tx,
    moods,
    MOODS.map(({ id, label_it, label_en, description_en }) => ({ id, label_it, label_en, description: description_en, tag_weights: tagWeights[id] })),
  );
}
