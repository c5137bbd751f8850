import { and, eq, sql } from "drizzle-orm";
import { italianIso } from "#core";
import { savedEvents, tastePreferences } from "../schema/index.js";
import { cardOf, eventJson, toEvent } from "./events.js";
import { rowsOf } from "./rows.js";

export const tastesOf = (userId) => sql`(select coalesce(jsonb_object_agg(key, weight), '{}') from taste_preferences where user_id = ${userId})`;

// V8 keeps an object with no prototype as a hash table. Ordinary ones would have a shape for each user, and be slow to read.
const asTable = (object) => Object.assign(Object.create(null), object);

/** All that discovery learns of a user: their language, their tastes and how many events they saved in each category. */
export async function findChoices(tx, userId) {
  const savesByCategory = sql`(
    select coalesce(jsonb_object_agg(category, saves), '{}')
    from (select category, count(*) as saves from saved_events join events on events.id = event_id where user_id = ${userId} group by category) as counted)`;
  const statement = sql`select language, ${tastesOf(userId)} as tastes, ${savesByCategory} as "savesByCategory" from profiles where id = ${userId}`;
  const [row] = await rowsOf(tx, statement);
  return row && { language: row.language, tastes: asTable(row.tastes), savesByCategory: asTable(row.savesByCategory) };
}

/** One user's changes take turns, so that two devices can neither interleave them nor pass a limit together. */
export const takeTurn = (tx, userId) => tx.execute(sql`select from profiles where id = ${userId} for no key update`);

export async function replaceTastes(tx, userId, tastes) {
  await takeTurn(tx, userId);
  await tx.delete(tastePreferences).where(eq(tastePreferences.user_id, userId));
  const rows = Object.entries(tastes).map(([key, weight]) => ({ user_id: userId, key, weight }));
  if (rows.length) await tx.insert(tastePreferences).values(rows);
}

const SAVED_EVENT = sql.raw(eventJson("saved_events.event_id"));

/** A user's saved Events, the latest save first. */
export async function findSaves(tx, userId, language) {
  const rows = await rowsOf(tx, sql`select ${SAVED_EVENT} as event, saved_at from saved_events where user_id = ${userId} order by saved_at desc`);
  return rows.map(({ event, saved_at }) => ({ ...toEvent(event, language), saved_at: italianIso(Date.parse(saved_at)) }));
}

export const countSaves = (tx, userId) => tx.$count(savedEvents, eq(savedEvents.user_id, userId));

export const addSave = (tx, userId, eventId, now) =>
  tx.insert(savedEvents).values({ user_id: userId, event_id: eventId, saved_at: now }).onConflictDoNothing();

export const removeSave = (tx, userId, eventId) =>
  tx.delete(savedEvents).where(and(eq(savedEvents.user_id, userId), eq(savedEvents.event_id, cardOf(eventId))));
