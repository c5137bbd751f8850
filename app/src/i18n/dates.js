// Days and instants as words, always in Italian time.
import { daysBetween, italianDay, italianTime } from "@mood-events/core";
import { i18n } from ".";

const LOCALES = { it: "it-IT", en: "en-GB" };
const STYLES = {
  weekday: { weekday: "short" },
  date: { day: "numeric", month: "short" },
  spelled: { day: "numeric", month: "long" },
  dated: { day: "numeric", month: "short", year: "numeric" },
  short: { weekday: "short", day: "numeric", month: "short" },
  long: { weekday: "long", day: "numeric", month: "long" },
};
const NEAR_DAYS = { "-1": "common.yesterday", 0: "common.today", 1: "common.tomorrow" };

const formats = new Map();

/** A "YYYY-MM-DD" day in one of the STYLES, such as "Fri 14 Mar". */
export function dayText(day, style = "short") {
  const key = `${i18n.language} ${style}`;
  if (!formats.has(key)) formats.set(key, new Intl.DateTimeFormat(LOCALES[i18n.language], { ...STYLES[style], timeZone: "UTC" }));
  return formats.get(key).format(Date.parse(`${day}T12:00:00Z`));
}

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Today", "Tomorrow" or "Yesterday", else the date. */
export function nearDayText(day, now, style = "short") {
  const near = NEAR_DAYS[daysBetween(italianDay(now), day)];
  return near ? i18n.t(near) : capitalised(dayText(day, style));
}

/** An instant in milliseconds, such as "Today, 21:00". */
export const instantText = (instant, now) => `${nearDayText(italianDay(instant), now)}, ${italianTime(instant)}`;
