// Whole days of events, never asked for with a Mood. Each reply lands under its own key, so a late one cannot replace a newer choice.
import { italianDay, LIMITS, MINUTE_MS, offeredDays } from "@mood-events/core";
import { create } from "zustand";
import { api } from "@/services/api";
import { serverNow, useClock } from "@/services/clock";
import { createTurns } from "@/services/turns";
import { refreshCities } from "./cities";
import { clearDays, dayKey, daysToKeep, readDays, storeDay } from "./dayCache";
import { onSessionEnd, onSessionStart } from "./session";

const FRESH_MS = MINUTE_MS;
const FRESH_AHEAD_MS = 15 * MINUTE_MS;
/** With the day in view this makes a week, so a weekend is always in reach. */
export const DAYS_AHEAD = 6;

const EMPTY = { entries: {}, errors: {}, restored: false };

/** `entries` and `errors` are by `dayKey`. `restored` turns true once the device's days have been read. */
export const useDays = create(() => EMPTY);

// What belongs to one sign-in. A reply that comes back to another is thrown away.
let visit = null;

const deviceTurn = createTurns();
const onDevice = (work) => deviceTurn(work).catch(() => {});

const setError = (key, error) => useDays.setState(({ errors }) => ({ errors: { ...errors, [key]: error } }));

async function fetchWholeDay({ city, day }) {
  const events = new Map();
  let cursor;
  do {
    const page = await api.listEvents({ city, day, limit: LIMITS.pageMax, cursor });
    for (const { rank: _rank, ...event } of [...page.events, ...page.after_midnight]) events.set(event.id, event);
    cursor = page.next_cursor;
  } while (cursor);
  return [...events.values()];
}

async function fetchAndKeep(mine, place) {
  const key = dayKey(place);
  try {
    const events = await fetchWholeDay(place);
    if (visit !== mine) return false;
    const entry = { ...place, events, fetchedAt: serverNow(), size: JSON.stringify(events).length };
    const keep = (entries) => daysToKeep(Object.values(entries), mine.focus ?? place, italianDay(serverNow()));
    mine.fetchedAt.set(key, Date.now());
    useDays.setState(({ entries, errors }) => ({
      entries: Object.fromEntries(keep({ ...entries, [key]: entry }).map((each) => [dayKey(each), each])),
      errors: { ...errors, [key]: null },
    }));
    onDevice(() => storeDay(mine.userId, entry, keep(useDays.getState().entries)));
    return true;
  } catch (error) {
    // The phone's idea of today was wrong, and setting the clock moves the screen to the right day.
    if (error.code === "day_out_of_range") await refreshCities().catch(() => {});
    if (visit === mine) setError(key, error);
    return false;
  } finally {
    mine.requests.delete(key);
  }
}

function fetchUnlessFresh(mine, place, freshMs) {
  const key = dayKey(place);
  const { entries, errors } = useDays.getState();
  if (entries[key] && !errors[key] && Date.now() - mine.fetchedAt.get(key) < freshMs) return true;
  if (!mine.requests.has(key)) mine.requests.set(key, fetchAndKeep(mine, place));
  return mine.requests.get(key);
}

async function fetchAhead(mine, place) {
  const later = offeredDays(serverNow()).filter((day) => day > place.day);
  for (const day of later.slice(0, DAYS_AHEAD)) {
    if (visit !== mine || mine.focus !== place || !(await fetchUnlessFresh(mine, { ...place, day }, FRESH_AHEAD_MS))) return;
  }
}

/** Fetches `{city, day, language}` unless it is fresh, then the days after it, one by one. It never rejects: see `errors`. */
export async function loadDay(place, { force = false } = {}) {
  const mine = visit;
  if (!mine) return;
  mine.focus = place;
  if (!useDays.getState().entries[dayKey(place)]) setError(dayKey(place), null);
  if (!useClock.getState().known) {
    const error = await refreshCities().catch((failure) => failure);
    if (error) return setError(dayKey(place), error);
    if (!offeredDays(serverNow()).includes(place.day)) return;
  }
  if (await fetchUnlessFresh(mine, place, force ? 0 : FRESH_MS)) fetchAhead(mine, place);
}

/** The freshest copy of an event in any day held in this language. */
export function findInDays(entries, id, language) {
  const freshestFirst = Object.values(entries).sort((a, b) => b.fetchedAt - a.fetchedAt);
  for (const entry of freshestFirst) {
    const event = entry.language === language && entry.events.find((each) => each.id === id);
    if (event) return event;
  }
}

onSessionStart(({ id }) => {
  const mine = (visit = { userId: id, focus: null, requests: new Map(), fetchedAt: new Map() });
  useDays.setState(EMPTY);
  const add = (entry) => visit === mine && useDays.setState(({ entries }) => ({ entries: { [dayKey(entry)]: entry, ...entries } }));
  onDevice(() => readDays(id, add).finally(() => visit === mine && useDays.setState({ restored: true })));
});

onSessionEnd(() => {
  visit = null;
  useDays.setState(EMPTY);
  return onDevice(clearDays);
});
