// What merging duplicates has moved, so that parting them can put it back.
import { foreignKey, index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { events } from "./catalogue.js";
import { savedEvents } from "./choices.js";
import { partOf } from "./columns.js";
import { plans } from "./social.js";

/** The row `event_id` holds the listing that was first stored as `home_id`, since a card shows its best listing under its oldest id. */
export const swappedEvents = pgTable("swapped_events", { event_id: partOf(events).primaryKey(), home_id: uuid().notNull() }).enableRLS();

/** The user saved `event_id`, and the save now stands on `card_id`. Unsaving the card deletes the row. */
export const mergedSaves = pgTable("merged_saves", { user_id: uuid().notNull(), event_id: partOf(events), card_id: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.user_id, table.event_id] }),
  index("merged_saves_by_event").on(table.event_id),
  foreignKey({
    name: "merged_saves_card",
    columns: [table.user_id, table.card_id],
    foreignColumns: [savedEvents.user_id, savedEvents.event_id],
  }).onDelete("cascade"),
]).enableRLS();

/** The Plan was made for `event_id`. */
export const mergedPlans = pgTable("merged_plans", { plan_id: partOf(plans).primaryKey(), event_id: partOf(events) }, (table) => [
  index("merged_plans_by_event").on(table.event_id),
]).enableRLS();
