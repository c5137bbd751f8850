import { and, eq, getTableColumns, gt, inArray, isNotNull, isNull, lt, notInArray, sql } from "drizzle-orm";
import { excerpt, italianIso, WITHDRAWN_STATUSES } from "#core";
import { events, sources } from "../schema/index.js";

const { occurrence, merged_into, missed_reads, fingerprint, ...shown } = getTableColumns(events);

/** Select these from `events`, and pass each row to `toEvent`. */
export const eventColumns = {
  ...shown,
  moods: sql`(select coalesce(jsonb_object_agg(mood_id, score), '{}') from event_moods where event_id = events.id)`,
  summaries: sql`(select coalesce(jsonb_agg(jsonb_build_object('language', language, 'text', text, 'kind', kind)), '[]') from event_summaries where event_id = events.id)`,
};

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

export const findCard = async (tx, id) =>
  (
    await tx
      .select(eventColumns)
      .from(events)
      .where(eq(events.id, cardOf(id)))
  )[0];

/** Rows for `toEvent`, whatever their status. */
export const findEvents = (tx, ids) => tx.select(eventColumns).from(events).where(inArray(events.id, ids));

export const findSources = (tx) =>
  tx
    .selectDistinct({ name: sources.name, url: sources.url, licence: sources.licence })
    .from(sources)
    .where(isNotNull(sources.read_at))
    .orderBy(sources.name);
