import { boolean, doublePrecision, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { EVENT_STATUSES, LANGUAGES, SUMMARY_KINDS } from "#core";
import { instant, partOf, randomId } from "./columns.js";

export const language = pgEnum("language", LANGUAGES);
export const eventStatus = pgEnum("event_status", EVENT_STATUSES);
export const summaryKind = pgEnum("summary_kind", SUMMARY_KINDS);

export const cities = pgTable("cities", {
  id: text().primaryKey(),
  name_it: text().notNull(),
  name_en: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
}).enableRLS();

export const moods = pgTable("moods", {
  id: text().primaryKey(),
  label_it: text().notNull(),
  label_en: text().notNull(),
  description: text().notNull(),
  tag_weights: jsonb().notNull(),
}).enableRLS();

const inCity = () =>
  text()
    .notNull()
    .references(() => cities.id);

/** Where events come from, and how the last read of each source went. */
export const sources = pgTable(
  "sources",
  {
    city_id: inCity(),
    name: text().notNull(),
    url: text(),
    licence: text(),
    tried_at: instant(),
    read_at: instant(),
    report: jsonb(),
    error: text(),
    fetch_state: jsonb(),
  },
  (table) => [primaryKey({ columns: [table.city_id, table.name] })],
).enableRLS();

/** One date of one source's listing. A duplicate stays as a row of its own, and points at the row whose card stands for both. */
export const events = pgTable(
  "events",
  {
    id: randomId(),
    city_id: inCity(),
    source_name: text().notNull(),
    source_id: text().notNull(),
    occurrence: text().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    description_en: text(),
    category: text().notNull(),
    tags: text().array().notNull(),
    venue_name: text(),
    address: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    starts_at: instant().notNull(),
    ends_at: instant(),
    listed_until: instant().notNull(),
    time_known: boolean().notNull(),
    status: eventStatus().notNull(),
    changed_at: instant(),
    source_url: text(),
    source_checked_at: instant().notNull(),
    sources: jsonb().notNull(),
    merged_into: uuid(),
    missed_reads: integer().notNull().default(0),
    fingerprint: text().notNull(),
    mood_evidence: jsonb().notNull(),
    search_terms: text().notNull(),
    sample: boolean().notNull().default(false),
  },
  (table) => [
    unique("events_source_key").on(table.city_id, table.source_name, table.source_id, table.occurrence),
    index("events_by_city_and_time").on(table.city_id, table.listed_until, table.starts_at),
  ],
).enableRLS();

export const eventMoods = pgTable(
  "event_moods",
  {
    event_id: partOf(events),
    mood_id: text()
      .notNull()
      .references(() => moods.id),
    score: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.event_id, table.mood_id] })],
).enableRLS();

export const eventSummaries = pgTable(
  "event_summaries",
  { event_id: partOf(events), language: language().notNull(), text: text().notNull(), kind: summaryKind().notNull() },
  (table) => [primaryKey({ columns: [table.event_id, table.language] })],
).enableRLS();
