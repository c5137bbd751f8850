// When and where an event is, and why it may suit, as words.
import {
  candidateOf,
  categoryById,
  daysBetween,
  explainRank,
  hasEnded,
  isRunning,
  isWithdrawn,
  italianDay,
  italianTime,
  moodById,
  scheduleOf,
} from "@mood-events/core";
import { i18n, localised } from ".";
import { capitalised, dayText, nearDayText } from "./dates";

const YEAR_NEEDED_AFTER_DAYS = 300;

const dateText = (day, now) => dayText(day, Math.abs(daysBetween(italianDay(now), day)) > YEAR_NEEDED_AFTER_DAYS ? "dated" : "date");

/** The end that the source gave, as an instant. The guessed one in `listed_until` is never shown. */
const givenEnd = (event) => (event.ends_at && Date.parse(event.ends_at) > Date.parse(event.starts_at) ? Date.parse(event.ends_at) : null);

/** Whether it goes on for days, as against one day or one late night. */
export const spansDays = (event, schedule) => givenEnd(event) !== null && schedule.lastDay > schedule.firstDay && !schedule.lateNight;

/** A run whose source gives no last day. */
const isOpenEnded = (event, schedule) => schedule.longRun && givenEnd(event) === null;

/** "21:00", "21:00–23:00" or "Time not given". */
function hoursText(event) {
  if (!event.time_known) return i18n.t("event.noTime");
  const end = givenEnd(event);
  return italianTime(Date.parse(event.starts_at)) + (end ? `–${italianTime(end).replace("00:00", "24:00")}` : "");
}

/** A card's time line. `day` is the day that the list is about, which then goes unsaid. */
export function whenText(event, { day, now }) {
  const schedule = scheduleOf(event);
  const opening = schedule.firstDay === day ? null : nearDayText(schedule.firstDay, now);
  if (isOpenEnded(event, schedule) && schedule.firstDay < (day ?? italianDay(now))) return i18n.t("event.ongoing");
  if (!spansDays(event, schedule)) return [opening, hoursText(event)].filter(Boolean).join(" · ");

  const until = i18n.t("event.until", { date: dateText(schedule.lastDay, now) });
  if (schedule.firstDay < (day ?? italianDay(now))) return until;
  return [opening, event.time_known && italianTime(schedule.startsAt), until].filter(Boolean).join(" · ");
}

export const placeText = (event) => event.venue_name ?? event.address;

/** The detail's two lines: the day or days, and the hours. */
export function scheduleTexts(event, now) {
  const schedule = scheduleOf(event);
  const { firstDay, lastDay } = schedule;
  if (isOpenEnded(event, schedule)) return [i18n.t("event.since", { date: dateText(firstDay, now) }), hoursText(event)];
  if (!spansDays(event, schedule)) return [capitalised(dayText(firstDay, "long")), hoursText(event)];
  const days = capitalised(i18n.t("event.fromTo", { from: dateText(firstDay, now), to: dateText(lastDay, now) }));
  if (!event.time_known) return [days, hoursText(event)];
  const [start, end] = [italianTime(schedule.startsAt), italianTime(givenEnd(event))];
  // A run that ends at midnight was given its last day, and no hour.
  return [days, i18n.t(end === "00:00" ? "event.opensAt" : "event.opensAndCloses", { start, end })];
}

function timeFact(event, now) {
  const schedule = scheduleOf(event);
  const today = italianDay(now);
  if (spansDays(event, schedule) && schedule.firstDay < today) return i18n.t("event.reason.open", { date: dateText(schedule.lastDay, now) });
  if (isOpenEnded(event, schedule) && schedule.firstDay < today) return i18n.t("event.reason.ongoing");
  if (isRunning(schedule, now)) return i18n.t("event.reason.running");
  const ahead = daysBetween(today, schedule.firstDay);
  const day = ahead <= 1 ? nearDayText(schedule.firstDay, now).toLowerCase() : dayText(schedule.firstDay, "long");
  return i18n.t(event.time_known ? "event.reason.starts" : "event.reason.day", { day, time: italianTime(schedule.startsAt) });
}

/** The Mood or category that a taste's key, such as "category:music", stands for. */
export function tasteName(key) {
  const [type, id] = key.split(":");
  return localised(type === "mood" ? moodById(id) : categoryById(id));
}

/** "Why it may suit you", for core's `choices`. Null for an event that is over or called off. */
export function reasonText(event, choices) {
  const candidate = candidateOf(event);
  if (isWithdrawn(event) || hasEnded(candidate.schedule, choices.now)) return null;
  const { kind, key } = explainRank(candidate, choices).reason;
  if (kind === "time") return timeFact(event, choices.now);
  if (kind !== "liked") return i18n.t(`event.reason.${kind}`);
  return i18n.t("event.reason.liked", { name: tasteName(key) });
}

/** What Share sends: the title, time, venue and source link, and nothing about the user. */
export const shareMessage = (event, now) =>
  [event.title, scheduleTexts(event, now).join(" · "), placeText(event), event.source_url].filter(Boolean).join("\n");
