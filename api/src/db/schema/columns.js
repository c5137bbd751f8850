import { sql } from "drizzle-orm";
import { customType, uuid } from "drizzle-orm/pg-core";

/** A timestamptz that JavaScript sees as milliseconds, as `core` does. */
export const instant = customType({
  dataType: () => "timestamp with time zone",
  toDriver: (milliseconds) => new Date(milliseconds).toISOString(),
  fromDriver: (text) => Date.parse(text),
});

export const isInstant = (column) => column.getSQLType?.().startsWith("timestamp");

export const stamp = () =>
  instant()
    .notNull()
    .default(sql`now()`);

export const randomId = () => uuid().primaryKey().defaultRandom();

/** A required link to a row, whose deletion takes this row with it. */
export const partOf = (table) =>
  uuid()
    .notNull()
    .references(() => table.id, { onDelete: "cascade" });
