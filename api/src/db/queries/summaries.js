import { and, eq, gt, inArray, isNull, notInArray, sql } from "drizzle-orm";
import { WITHDRAWN_STATUSES } from "#core";
import { events, eventSummaries } from "../schema/index.js";

/** Keeps one insert within the limit on parameters. The rest of a longer series is found again, with its summaries. */
const EVENTS_AT_ONCE = 1000;

/** Events that say the same share this, and it changes when their description does. */
const descriptionKey = sql`md5(${events.description}) || md5(coalesce(${events.description_en}, ''))`;

/**
 * The descriptions of listed events that no model has summarised, soonest first, less the keys in `except`. Each has its `key`, the
 * `ids` of the events that wait for it, and the `summaries` that another event with the same words already has, or null.
 */
export async function findUnsummarised(tx, { now, except, limit }) {
  const listed = and(gt(events.listed_until, now), isNull(events.merged_into), notInArray(events.status, WITHDRAWN_STATUSES));
  const { rows } = await tx.execute(sql`
    with described as (
      select id, starts_at, ${descriptionKey} as key, ${listed} as listed, id in (select event_id from event_summaries where kind = 'model') as done
      from events where description <> '' or description_en <> ''
    ), waiting as (
      select key, (array_agg(id order by starts_at) filter (where listed and not done))[1:${EVENTS_AT_ONCE}] as ids, (array_agg(id) filter (where done))[1] as done_id,
        min(starts_at) filter (where listed and not done) as soonest
      from described where key not in (select jsonb_array_elements_text(${JSON.stringify(except)}::text::jsonb))
      group by key having bool_or(listed and not done) order by soonest, key limit ${limit}
    )
    select key, to_jsonb(ids) as ids, description, description_en,
      (select jsonb_agg(jsonb_build_object('language', language, 'text', text, 'kind', kind)) from event_summaries where event_id = done_id) as summaries
    from waiting join events on events.id = ids[1] order by soonest, key`);
  return rows;
}

/** Gives the summaries to those of the events whose description is still `key`, and says how many they were. */
export async function storeSummaries(tx, { key, ids }, summaries) {
  // Rows that an import is writing are passed over, so that neither can deadlock the other.
  const unchanged = await tx
    .select({ event_id: events.id })
    .from(events)
    .where(and(inArray(events.id, ids), eq(descriptionKey, key)))
    .for("share", { skipLocked: true });
  if (unchanged.length === 0) return 0;
  await tx
    .insert(eventSummaries)
    .values(unchanged.flatMap((event) => summaries.map((summary) => ({ ...event, ...summary }))))
    .onConflictDoUpdate({ target: [eventSummaries.event_id, eventSummaries.language], set: { text: sql`excluded.text`, kind: sql`excluded.kind` } });
  return unchanged.length;
}
