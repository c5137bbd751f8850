// When and where an event is, as words.
import { daysBetween, italianDay, italianTime, scheduleOf } from "@mood-events/core";
import { i18n } from ".";
import { dayText, nearDayText } from "./dates";

const YEAR_NEEDED_AFTER_DAYS = 300;

const dateText = (day, now) => dayText(day, Math.abs(daysBetween(italianDay(now), day)) > YEAR_NEEDED_AFTER_DAYS ? "dated" : "date");

/** The end that the source gave, as an instant. The guessed one in `listed_until` is never shown. */
export const givenEnd = (event) => (event.ends_at && Date.parse(event.ends_at) > Date.parse(event.starts_at) ? Date.parse(event.ends_at) : null);

/** Whether it goes on for days, as against one day or one late night. */
export const spansDays = (event, schedule) => givenEnd(event) !== null && schedule.lastDay > schedule.firstDay && !schedule.lateNight;

/** "21:00", "21:00–23:00" or "Time not given". */
export function hoursText(event) {
  if (!event.time_known) return i18n.t("event.noTime");
  const end = givenEnd(event);
  return italianTime(Date.parse(event.starts_at)) + (end ? `–${italianTime(end)}` : "");
}

/** A card's time line. `day` is the day that the list is about, which then goes unsaid. */
export function whenText(event, { day, now }) {
  const schedule = scheduleOf(event);
  const opening = schedule.firstDay === day ? null : nearDayText(schedule.firstDay, now);
  if (!spansDays(event, schedule)) return [opening, hoursText(event)].filter(Boolean).join(" · ");

  const until = i18n.t("event.until", { date: dateText(schedule.lastDay, now) });
  if (schedule.firstDay < (day ?? italianDay(now))) return until;
  return [opening, event.time_known && italianTime(schedule.startsAt), until].filter(Boolean).join(" · ");
}

export const placeText = (event) => event.venue_name ?? event.address;
