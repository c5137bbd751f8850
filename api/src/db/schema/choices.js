// All that is stored of a person and also shapes their results.
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { profiles } from "./accounts.js";
import { events } from "./catalogue.js";
import { partOf, stamp } from "./columns.js";

export const savedEvents = pgTable("saved_events", { user_id: partOf(profiles), event_id: partOf(events), saved_at: stamp() }, (table) => [
  primaryKey({ columns: [table.user_id, table.event_id] }),
  index("saves_by_event").on(table.event_id),
]).enableRLS();

export const tastePreferences = pgTable(
  "taste_preferences",
  { user_id: partOf(profiles), key: text().notNull(), weight: integer().notNull() },
  (table) => [primaryKey({ columns: [table.user_id, table.key] }), check("weight_range", sql`${table.weight} between -1 and 1`)],
).enableRLS();
