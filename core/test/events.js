import { italianInstant, italianIso, listedUntil } from "../src/index.js";

/** "2027-05-14 21:00" or "2027-05-14", in Italian time. */
export const at = (text) => italianInstant(...text.split(" "));

/** An Event with the fields that `core` reads. A start with no time makes it untimed. */
export function event(id, start, end = null, fields = {}) {
  const times = { startsAt: at(start), endsAt: end && at(end), timeKnown: start.includes(" ") };
  const schedule = { starts_at: italianIso(times.startsAt), listed_until: italianIso(listedUntil(times)), time_known: times.timeKnown };
  return { id, category: "music", moods: {}, status: "active", ...schedule, ...fields };
}

export const choices = (overrides) => ({ day: "2027-05-14", now: at("2027-05-14 18:00"), mood: null, tastes: {}, savesByCategory: {}, ...overrides });
