import { and, desc, eq, sql } from "drizzle-orm";
import { italianIso } from "#core";
import { events, profiles, savedEvents, tastePreferences } from "../schema/index.js";
import { cardOf, eventColumns, toEvent } from "./events.js";

export const tastesOf = (userId) => sql`(select coalesce(jsonb_object_agg(key, weight), '{}') from taste_preferences where user_id = ${userId})`;

/** All that discovery learns of a user: their language, their tastes and how many events they saved in each category. */
export async function findChoices(tx, userId) {
  const savesByCategory = sql`(
    select coalesce(jsonb_object_agg(category, saves), '{}')
    from (select category, count(*) as saves from saved_events join events on events.id = event_id where user_id = ${userId} group by category) as counted)`;
  const [choices] = await tx
    .select({ language: profiles.language, tastes: tastesOf(userId), savesByCategory })
    .from(profiles)
    .where(eq(profiles.id, userId));
  return choices;
}

/** One user's changes take turns, so that two devices can neither interleave them nor pass a limit together. */
export const takeTurn = (tx, userId) => tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, userId)).for("no key update");

export async function replaceTastes(tx, userId, tastes) {
  await takeTurn(tx, userId);
  await tx.delete(tastePreferences).where(eq(tastePreferences.user_id, userId));
  const rows = Object.entries(tastes).map(([key, weight]) => ({ user_id: userId, key, weight }));
  if (rows.length) await tx.insert(tastePreferences).values(rows);
}

/** A user's saved Events, the latest save first. */
export async function findSaves(tx, userId, language) {
  const rows = await tx
    .select({ ...eventColumns, saved_at: savedEvents.saved_at })
    .from(savedEvents)
    .innerJoin(events, eq(events.id, savedEvents.event_id))
    .where(eq(savedEvents.user_id, userId))
    .orderBy(desc(savedEvents.saved_at));
  return rows.map((row) => ({ ...toEvent(row, language), saved_at: italianIso(row.saved_at) }));
}

export const countSaves = (tx, userId) => tx.$count(savedEvents, eq(savedEvents.user_id, userId));

export const addSave = (tx, userId, eventId, now) =>
  tx.insert(savedEvents).values({ user_id: userId, event_id: eventId, saved_at: now }).onConflictDoNothing();

export const removeSave = (tx, userId, eventId) =>
  tx.delete(savedEvents).where(and(eq(savedEvents.user_id, userId), eq(savedEvents.event_id, cardOf(eventId))));
