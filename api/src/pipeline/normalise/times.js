// When one date of a listing starts and ends. A moment is `{day}` for a date alone, and `{day, instant}` with a time.
import { addDays, endOfDay, italianDay, italianInstant, italianIso, italianTime, listedUntil } from "#core";
import { Skip } from "./reasons.js";

export const momentAt = (instant) => ({ day: italianDay(instant), instant });

export const momentOn = (day, time) => (time ? momentAt(italianInstant(day, time)) : { day });

const hasTime = (moment) => moment.instant !== undefined;

/** A moment as text, which is also how one date of a series is told from the others. */
export const momentKey = (moment) => (hasTime(moment) ? italianIso(moment.instant) : moment.day);

export const isOneUntimedDay = ({ start, end }) => !hasTime(start) && (!end || (!hasTime(end) && end.day === start.day));

const NOON = "12:00";

/** Where a program wrote the end's date, 23:00 to 04:00 on one date is still a night, but 08:30 to 08:00 is a slip. */
const isNoNight = (start, end) => end.instant < start.instant && (italianTime(start.instant) < NOON || italianTime(end.instant) > NOON);

function endOf(start, end, { endIsDated }) {
  if (!end) return null;
  if (end.day < start.day || (endIsDated && isNoNight(start, end))) throw new Skip("ends_before_start", `${momentKey(start)} to ${momentKey(end)}`);
  if (!hasTime(end)) return endOfDay(end.day);
  if (!hasTime(start)) return endOfDay(end.day > start.day ? italianDay(end.instant - 1) : end.day);
  if (end.instant === start.instant) return null;
  return end.instant > start.instant ? end.instant : italianInstant(addDays(end.day, 1), italianTime(end.instant));
}

/** A Draft's times. An `openEnded` date stays listed until its `end`, which is not shown. `textTime` is what `timeInText` found, if it is to be used. */
export function timesOf(date, textTime = null) {
  const { day } = date.start;
  const { start, end } = textTime ? { start: momentOn(day, textTime.start), end: textTime.end && momentOn(day, textTime.end) } : date;
  const timeKnown = hasTime(start);
  const startsAt = start.instant ?? italianInstant(day);
  const endsAt = endOf(start, end, date);
  return {
    starts_at: startsAt,
    ends_at: date.openEnded ? null : endsAt,
    time_known: timeKnown,
    listed_until: listedUntil({ startsAt, endsAt, timeKnown, timeFromText: Boolean(textTime) }),
  };
}

/** Names the dates of one series: by the day, so that a date keeps its id when its hour moves, and by the time where a day has several. */
export function occurrenceNamer(starts) {
  const firstOfDay = new Map();
  const crowded = new Set();
  for (const start of starts) {
    if (!firstOfDay.has(start.day)) firstOfDay.set(start.day, start);
    else if (firstOfDay.get(start.day).instant !== start.instant) crowded.add(start.day);
  }
  return (start) => (crowded.has(start.day) ? momentKey(start) : start.day);
}
