// Which days an event is on.
import { addDays, daysBetween, endOfDay, HOUR_MS, italianDay, italianInstant } from "./days.js";

const ASSUMED_LENGTH_MS = 3 * HOUR_MS;
const NIGHT_ENDS_AT = "06:00";
const LONGEST_SHORT_RUN_DAYS = 7;

/**
 * The instant at which an event leaves Discover and Search; the Event's `listed_until`. Takes instants, and `endsAt` may be null.
 * `timeFromText` marks a start time that was read from the description, which is too weak a ground for guessing the end.
 */
export function listedUntil({ startsAt, endsAt, timeKnown, timeFromText = false }) {
  if (endsAt !== null && endsAt > startsAt) return endsAt;
  return timeKnown && !timeFromText ? startsAt + ASSUMED_LENGTH_MS : endOfDay(italianDay(startsAt));
}

/** What the day rules need of an Event, worked out once. */
export function scheduleOf({ starts_at, listed_until, time_known }) {
  const startsAt = Date.parse(starts_at);
  const until = Date.parse(listed_until);
  const firstDay = italianDay(startsAt);
  const lastDay = italianDay(until - 1);
  return {
    startsAt,
    until,
    firstDay,
    lastDay,
    timeKnown: time_known,
    lateNight: time_known && lastDay > firstDay && until <= italianInstant(addDays(firstDay, 1), NIGHT_ENDS_AT),
    eveningBefore: time_known && startsAt < italianInstant(firstDay, NIGHT_ENDS_AT) ? addDays(firstDay, -1) : null,
    longRun: daysBetween(firstDay, lastDay) >= LONGEST_SHORT_RUN_DAYS,
  };
}

export const hasEnded = (schedule, now) => schedule.until <= now;

/** Its known start time has passed and it has not ended. */
export const isRunning = (schedule, now) => schedule.timeKnown && schedule.startsAt <= now && !hasEnded(schedule, now);

export function isOnDay(schedule, day, now) {
  if (hasEnded(schedule, now) || day < schedule.firstDay || day > schedule.lastDay) return false;
  return !schedule.lateNight || day === schedule.firstDay || isRunning(schedule, now);
}

/** It starts in the small hours that follow the evening of `day`. */
export const isAfterMidnight = (schedule, day) => schedule.eveningBefore === day;

/** It opened on an earlier day than the one being looked at, or its known start time has passed. */
export const isInProgress = (schedule, day, now) => schedule.firstDay < day || (schedule.timeKnown && schedule.startsAt <= now);

/** The instants between which an event must lie, at least in part, to be on a day or in its "After midnight" strip. */
export const dayWindow = (day) => ({ from: italianInstant(day), to: italianInstant(addDays(day, 1), NIGHT_ENDS_AT) });

/** Cancelled and expired events leave Discover and Search, and read "Cancelled" in Saved and Plans. */
export const WITHDRAWN_STATUSES = ["cancelled", "expired"];

export const isWithdrawn = (event) => WITHDRAWN_STATUSES.includes(event.status);
