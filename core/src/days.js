// Italian time. A day is a "YYYY-MM-DD" string in Europe/Rome, and an instant is milliseconds since the epoch.
// Nothing here reads the zone of the machine that it runs on.
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

export const ITALIAN_ZONE = "Europe/Rome";
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Today and the 13 days after it. */
export const DAYS_OFFERED = 14;

const DAYS_REMEMBERED = 20_000;

/** Reading and writing dates is slow, and the same few days come up again and again. */
function remembering(work) {
  const known = new Map();
  return (key) => {
    if (known.size > DAYS_REMEMBERED) known.clear();
    return known.get(key) ?? known.set(key, work(key)).get(key);
  };
}

const utcMidnight = remembering((day) => Date.parse(`${day}T00:00:00Z`));
const dayNumbered = remembering((number) => new Date(number * DAY_MS).toISOString().slice(0, 10));
const utcDay = (instant) => dayNumbered(Math.floor(instant / DAY_MS));

// Italy's clocks change at 01:00 UTC, so one offset holds from then for 24 hours. The timezone plugin is asked only about noon,
// since its conversions are an hour out near the clock changes of the device's own zone.
const noonOffset = remembering((number) => dayjs.tz(`${dayNumbered(number)} 12:00`, ITALIAN_ZONE).utcOffset() * MINUTE_MS);
const offsetMs = (instant) => noonOffset(Math.floor((instant - HOUR_MS) / DAY_MS));

const wallClock = (instant) => new Date(instant + offsetMs(instant)).toISOString();

/** Whether the text is a date that exists, written YYYY-MM-DD. */
export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(utcMidnight(text)) && utcDay(utcMidnight(text)) === text;

export const addDays = (day, count) => utcDay(utcMidnight(day) + count * DAY_MS);

export const daysBetween = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(utcMidnight(day)).getUTCDay();

export const italianDay = (instant) => utcDay(instant + offsetMs(instant));

/** "HH:mm" on an Italian clock. */
export const italianTime = (instant) => wallClock(instant).slice(11, 16);

/** ISO 8601 with Italy's offset on that date. */
export const italianIso = (instant) => `${wallClock(instant).slice(0, 19)}+0${offsetMs(instant) / HOUR_MS}:00`;

/** When Italian clocks read `time` ("HH:mm" or "HH:mm:ss") on `day`. A skipped time moves on an hour, and a repeated one is its first pass. */
export function italianInstant(day, time = "00:00") {
  const wall = Date.parse(`${day}T${time}Z`);
  const [before, after] = [offsetMs(wall - DAY_MS), offsetMs(wall + DAY_MS)];
  return offsetMs(wall - before) !== before && offsetMs(wall - after) === after ? wall - after : wall - before;
}

/** The midnight that ends the day, which has 23 or 25 hours when the clocks change. */
export const endOfDay = (day) => italianInstant(addDays(day, 1));

export const offeredDays = (now) => Array.from({ length: DAYS_OFFERED }, (_, index) => addDays(italianDay(now), index));
