// FeelFlorence's `appuntamenti` text, which alone has an event's real days, times and venues. A blank line parts one venue's block from the next:
//
//   Programma
//   Quando:
//   Da 04/03/2026 a 25/03/2026:
//    - Mercoledì dalle 18:00
//   01/07/2026 dalle 18:00 alle 19:30
//   Dove:
//   Sala Vanni
import { addDays, daysBetween, italianDay, italianInstant, weekdayOf } from "#core";
import { READ_LIMITS } from "../normalise/limits.js";
import { Skip } from "../normalise/reasons.js";
import { momentOn } from "../normalise/times.js";
import { parseMoment } from "./dates.js";

// The last day that the publisher's database can hold, which it writes for "no end".
const NO_END = "2038-01-19";
const LONGEST_LINE = 300;

const WEEKDAYS = ["dom", "lun", "mar", "mer", "gio", "ven", "sab"];
const DATE = "\\d{1,4}[/.-]\\d\\d?[/.-]\\d{1,4}";
const RANGE_LINE = new RegExp(`^dal? (${DATE}) al? (${DATE}):?(.*)$`, "i");
const DATE_LINE = new RegExp(`^(?:il )?(${DATE}):?(.*)$`, "i");
const WEEKDAY_LINE = /^(?:[-–•*] ?)?(domenica|sabato|(?:lune|marte|mercole|giove|vener)d[iì]'?):?(.*)$/i;
const SLOT = /(?:dalle |alle |ore ){1,2}(\d\d?)(?:[:.](\d\d))?(?:(?: alle | ?- ?)(\d\d?)(?:[:.](\d\d))?)?/gi;

const clockOf = (hour, minute = "00") => `${hour.padStart(2, "0")}:${minute}`;
const isClock = (time) => /^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time);

/** `[{from, to}]`, with one empty slot where no time is given, or null where the words are not times. */
function slotsOf(text) {
  if (!/^(?:[ ,;.]|\be\b|tutto il giorno)*$/i.test(text.replace(SLOT, ""))) return null;
  const slots = [...text.matchAll(SLOT)].map(([, hour, minute, endHour, endMinute]) => ({
    from: clockOf(hour, minute),
    to: endHour && clockOf(endHour, endMinute),
  }));
  if (!slots.every(({ from, to }) => isClock(from) && (!to || isClock(to)))) return null;
  // The publisher's form writes "all day" as the whole of the clock.
  const timed = slots.filter(({ from, to }) => !(from === "00:00" && ["00:00", "23:59", "24:00", undefined].includes(to)));
  return timed.length > 0 ? timed : [{}];
}

/** A line as `{first, last, slots}` or `{weekday, slots}`, or null. */
function entryOf(line) {
  const weekly = WEEKDAY_LINE.exec(line);
  if (weekly) return slotsOf(weekly[2]) && { weekday: WEEKDAYS.indexOf(weekly[1].slice(0, 3).toLowerCase()), slots: slotsOf(weekly[2]) };
  const parts = (RANGE_LINE.exec(line) ?? DATE_LINE.exec(line))?.slice(1);
  if (!parts) return null;
  const slots = slotsOf(parts.pop());
  const [first, last] = [parts[0], parts.at(-1)].map((text) => parseMoment(text)?.day);
  return slots && first && last && first <= last ? { first, last, slots, weekly: [] } : null;
}

/** `[{venue, periods}]`, where a period is `{first, last, slots, weekly: [{weekday, slots}]}`. `onBadLine` hears of each line that is left out. */
export function parseSchedule(text, onBadLine) {
  const blocks = [];
  let [section, period] = [null, null];
  for (const line of text.split("\n").map((each) => each.trim())) {
    const [, heading, rest = line] = /^(quando|dove) ?: ?(.*)$/i.exec(line) ?? [];
    if (heading) section = heading.toLowerCase();
    if (heading && section === "quando") {
      blocks.push({ venue: "", periods: [] });
      period = null;
    }
    const block = blocks.at(-1);
    if (!line && section === "dove") section = null;
    if (!rest || !section || !block) continue;
    if (section === "dove") {
      block.venue ||= rest;
      continue;
    }
    const entry = rest.length <= LONGEST_LINE ? entryOf(rest) : null;
    if (entry?.first) block.periods.push((period = entry));
    else if (entry && period) period.weekly.push(entry);
    else {
      onBadLine();
      // The weekdays under a range that could not be read do not belong to the range before it.
      if (!WEEKDAY_LINE.test(rest)) period = null;
    }
  }
  return blocks;
}

const dateOn = (day, { from, to }) => ({ start: momentOn(day, from), end: to ? momentOn(day, to) : null });

/** A run from one day to another, with no time of day. */
export const runOf = (first, last) => ({ start: { day: first }, end: last && last !== first ? { day: last } : null, openEnded: last === NO_END });

export const isRepeating = ({ first, last, slots, weekly }) => first !== last && (weekly.length > 0 || Boolean(slots[0].from));

/** A period's dates. One that repeats gives those from yesterday to the horizon, or its first alone if it opens later than that. */
export function datesOfPeriod(period, { now, horizon }) {
  const { first, last, slots, weekly } = period;
  const slotsOn = (day) => (weekly.length > 0 ? weekly.filter(({ weekday }) => weekday === weekdayOf(day)).flatMap((entry) => entry.slots) : slots);
  if (first === last) return (slotsOn(first).length > 0 ? slotsOn(first) : slots).map((slot) => dateOn(first, slot));
  if (!isRepeating(period)) return [runOf(first, last)];

  const yesterday = addDays(italianDay(now), -1);
  const from = first > yesterday ? first : yesterday;
  const length = Math.min(daysBetween(from, last), Math.max(daysBetween(from, italianDay(horizon)), WEEKDAYS.length)) + 1;
  if (weekly.length * length > READ_LIMITS.datesPerListing * WEEKDAYS.length) throw new Skip("too_many_dates");
  const dates = Array.from({ length }, (_, index) => addDays(from, index)).flatMap((day) => slotsOn(day).map((slot) => dateOn(day, slot)));
  const near = dates.filter(({ start }) => (start.instant ?? italianInstant(start.day)) <= horizon);
  return near.length > 0 ? near : dates.slice(0, 1);
}
