// Whole days of events on the device, one value each, keyed by user, city, day and language.
import { CityId, Day, Event, Language } from "@mood-events/core";
import { z } from "zod";
import { readStored, removeStored, storedKeys, writeStored } from "@/services/storage";

/** Browsers hold about 5 million characters in all, and Android reads at most 2 MB a value. The rest is left for the save queue. */
export const CACHE_LIMITS = { days: 28, characters: 2_500_000, charactersPerDay: 1_000_000 };

const StoredDay = z.object({ city: CityId, day: Day, language: Language, fetchedAt: z.number(), size: z.number(), events: z.array(Event) });

const prefixOf = (userId) => `day:${userId}:`;

export const dayKey = ({ city, day, language }) => `${city}:${day}:${language}`;

/** The days worth keeping, best first: from today on, those of the city and language in `focus` before others, and the sooner first. */
export function daysToKeep(entries, focus, today) {
  const elsewhere = ({ city, language }) => Number(city !== focus.city || language !== focus.language);
  return entries
    .filter(({ day }) => day >= today)
    .sort((a, b) => elsewhere(a) - elsewhere(b) || a.day.localeCompare(b.day) || b.fetchedAt - a.fetchedAt)
    .slice(0, CACHE_LIMITS.days);
}

function fitting(entries) {
  let total = 0;
  return entries.filter(({ size }) => size <= CACHE_LIMITS.charactersPerDay && (total += size) <= CACHE_LIMITS.characters);
}

/** Writes `entry` if it fits among `kept`, and removes every day that does not. */
export async function storeDay(userId, entry, kept) {
  const keyOf = (each) => prefixOf(userId) + dayKey(each);
  const wanted = new Set(fitting(kept).map(keyOf));
  await removeStored((await storedKeys("day:")).filter((key) => !wanted.has(key)));
  if (wanted.has(keyOf(entry))) await writeStored(keyOf(entry), entry);
}

/** Calls `onDay` for each stored day. One that is damaged, or is not the day that its key names, is dropped. */
export async function readDays(userId, onDay) {
  for (const key of (await storedKeys(prefixOf(userId))).sort()) {
    const entry = await readStored(
      key,
      StoredDay.refine((stored) => key === prefixOf(userId) + dayKey(stored)),
    );
    if (entry) onDay(entry);
  }
}

export const clearDays = async () => removeStored(await storedKeys("day:"));
