import { and, eq, getTableColumns, gt, isNotNull, isNull, lt, notInArray, sql } from "drizzle-orm";
import { excerpt, italianIso, WITHDRAWN_STATUSES } from "#core";
import { isInstant } from "../schema/columns.js";
import { events, sources } from "../schema/index.js";
import { rowsOf } from "./rows.js";

const { occurrence, merged_into, missed_reads, fingerprint, ...shown } = getTableColumns(events);
const SHOWN = Object.entries(shown).map(([name, column]) => (isInstant(column) ? `round(date_part('epoch', ${name}) * 1000) as ${name}` : name));

/**
 * SQL for the row that `toEvent` takes, of the event whose id the SQL expression `id` gives. It is one JSON value, since building and
 * reading a query of thirty columns takes longer than running it.
 */
export const eventJson = (id) => `(
  select to_json(event) from (
    select ${SHOWN.join(", ")},
      (select coalesce(jsonb_object_agg(mood_id, score), '{}') from event_moods where event_id = events.id) as moods,
      (select coalesce(json_agg(summary), '[]') from (select language, text, kind from event_summaries where event_id = events.id) as summary) as summaries
    from events where events.id = ${id}) as event)`;

const WANTED_EVENT = sql.raw(eventJson("wanted.id"));

const isoOrNull = (instant) => (instant === null ? null : italianIso(instant));

/** The API's Event, for a reader of `language`. Lists carry only the start of the description; pass `whole` for all of it. */
export function toEvent({ description_en, summaries, search_terms, ...row }, language, { whole = false } = {}) {
  const description = (language === "en" && description_en) || row.description || description_en || "";
  const summary = summaries.find((each) => each.language === language) ?? summaries[0];
  return {
    ...row,
    description: whole ? description : excerpt(description),
    starts_at: italianIso(row.starts_at),
    ends_at: isoOrNull(row.ends_at),
    listed_until: italianIso(row.listed_until),
    source_checked_at: italianIso(row.source_checked_at),
    changed_at: isoOrNull(row.changed_at),
    ai_summary: summary?.text ?? null,
    ai_summary_lang: summary?.language ?? null,
    summary_kind: summary?.kind ?? null,
  };
}

const listedIn = (city, { from, to }) =>
  and(
    eq(events.city_id, city),
    gt(events.listed_until, from),
    lt(events.starts_at, to),
    isNull(events.merged_into),
    notInArray(events.status, WITHDRAWN_STATUSES),
  );

export const findListedIds = async (tx, city, window) =>
  (await tx.select({ id: events.id }).from(events).where(listedIn(city, window))).map(({ id }) => id);

export const countListedEvents = (tx, city, window) => tx.$count(events, listedIn(city, window));

/** The id of the card that stands for an event, which is its own unless it was merged into a duplicate. */
export const cardOf = (id) => sql`card_of(${id})`;

/** A row for `toEvent`, or null. */
export const findCard = async (tx, id) => (await rowsOf(tx, sql`select ${WANTED_EVENT} as event from ${cardOf(id)} as wanted(id)`))[0].event;

/** Rows for `toEvent`, whatever their status. */
export async function findEvents(tx, ids) {
  const rows = await rowsOf(tx, sql`select ${WANTED_EVENT} as event from unnest(${sql.param(ids)}::uuid[]) as wanted(id)`);
  return rows.flatMap(({ event }) => event ?? []);
}

export const findSources = (tx) =>
  tx
    .selectDistinct({ name: sources.name, url: sources.url, licence: sources.licence })
    .from(sources)
    .where(isNotNull(sources.read_at))
    .orderBy(sources.name);
