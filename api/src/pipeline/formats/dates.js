// Dates and times as people and spreadsheets write them: ISO or day first, and Italian time unless they carry an offset.
import { addDays, isDay, MINUTE_MS } from "#core";
import { Skip } from "../normalise/reasons.js";
import { momentAt, momentOn } from "../normalise/times.js";

const MONTH_NAMES = [
  "gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre",
  "january february march april may june july august september october november december",
].map((names) => names.split(" "));

// Outside these years a date is a slip of the hand, or a spreadsheet's zero.
const [FIRST_YEAR, LAST_YEAR] = [1970, 2099];
const LONGEST_DATE = 80;

const WEEKDAY = /^(?:(?:lun|mar|mer|gio|ven)(?:[a-z]{1,4}d[iì]'?)?|sab(?:ato)?|dom(?:enica)?|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6})\.?,? /;
const NUMERIC = /^(?<day>\d\d?)(?<mark>[-/. ])(?<month>\d\d?)\k<mark>(?<year>\d{4}|\d\d)(?!\d)/;
const SPELLINGS = [
  /^(?<year>\d{4})(?<mark>[-/.])(?<month>\d\d?)\k<mark>(?<day>\d\d?)(?!\d)/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)(?!\d)/,
  NUMERIC,
  /^(?<day>\d\d?)(?:°|º|st|nd|rd|th|\.)?[-/ ]?(?<month>[a-z]{3,9})\.?,?[-/ ]?(?<year>\d{4}|\d\d(?![:.]))(?!\d)/,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})(?!\d)/,
];
const TIME =
  /^(?:t|,? (?:- )?|, ?)(?:(?:dalle|alle|at) )?(?:ore |h\.? ?)?(?<hour>\d\d?)(?:[:.,h]?(?<minute>\d\d)(?:[:.]?(?<second>\d\d)(?:[.,]\d{1,9})?)?)?(?: ?(?<half>[ap])\.?m\.?)?(?<zone>.*)$/;
// With no seconds and a hyphen, "21:00-23:00" is a range that someone typed, which the hour of the offset gives away.
const OFFSET = /^ ?(?:utc|gmt)?(?<sign>[+-])(?<hours>0?\d|1[0-4])(?::?(?<minutes>00|30|45))?$/;
const NAMED_OFFSETS = new Map(Object.entries({ z: 0, utc: 0, gmt: 0, cet: 60, cest: 120 }));

const DAY_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

const pad = (number) => String(number).padStart(2, "0");
const tidy = (text) => text.slice(0, LONGEST_DATE).toLowerCase().replace(/\s+/g, " ").trim();
const monthOf = (word) => Number(word) || Math.max(...MONTH_NAMES.map((names) => names.findIndex((name) => name.startsWith(word)))) + 1;

export const isLikelyDay = (day) => isDay(day) && Number(day.slice(0, 4)) >= FIRST_YEAR && Number(day.slice(0, 4)) <= LAST_YEAR;

function splitDay(text) {
  for (const spelling of SPELLINGS) {
    const match = spelling.exec(text);
    if (!match) continue;
    const { year, month, day } = match.groups;
    return { day: `${year.padStart(4, "20")}-${pad(monthOf(month))}-${pad(day)}`, rest: text.slice(match[0].length) };
  }
  return null;
}

function offsetMinutes(zone) {
  const { sign, hours, minutes = 0 } = OFFSET.exec(zone)?.groups ?? {};
  return sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) : NAMED_OFFSETS.get(zone.trim());
}

function withTime(day, rest) {
  const { hour, minute = "00", second = "00", half, zone } = TIME.exec(rest)?.groups ?? {};
  const hours = half ? (hour % 12) + (half === "p" ? 12 : 0) : Number(hour);
  const isDayEnd = `${hours}${minute}${second}` === "240000";
  if (!hour || (half && hour > 12) || (hours > 23 && !isDayEnd) || minute > 59 || second > 59) return null;
  const [onDay, time] = [isDayEnd ? addDays(day, 1) : day, `${pad(hours % 24)}:${minute}:${second}`];
  if (!zone) return momentOn(onDay, time);
  const offset = offsetMinutes(zone);
  const isRange = zone.trim().startsWith("-") && !rest.startsWith("t") && !/:\d\d:\d\d/.test(rest);
  return offset === undefined || isRange ? null : momentAt(Date.parse(`${onDay}T${time}Z`) - offset * MINUTE_MS);
}

/** A moment (see normalise/times.js), or null when the text is not one real date. */
export function parseMoment(text) {
  const written = tidy(text);
  const { day, rest } = splitDay(written) ?? splitDay(written.replace(WEEKDAY, "")) ?? {};
  if (text.length > LONGEST_DATE || !day || !isLikelyDay(day)) return null;
  return rest ? withTime(day, rest) : { day };
}

/** Which order of day and month alone can explain a date in figures: "day", "month", "either", or null when there is no such question. */
function orderOf(text) {
  const { day, month } = NUMERIC.exec(tidy(text).replace(WEEKDAY, ""))?.groups ?? {};
  if (!day || Number(day) === Number(month) || (day > 12 && month > 12)) return null;
  return day > 12 ? "day" : month > 12 ? "month" : "either";
}

/**
 * A reader for one file's dates, given all of them. It gives null for an empty cell, and skips the row for a bad one.
 * In a file that has 05/14/2027 and nothing like 14/05/2027, 05/06/2027 is not taken for the fifth of June.
 */
export function dateReader(texts) {
  const orders = new Set(texts.map(orderOf));
  const isMonthFirst = orders.has("month") && !orders.has("day");
  return (text, column) => {
    if (!text) return null;
    if (isMonthFirst && ["month", "either"].includes(orderOf(text))) throw new Skip("month_first", `${column} is "${text}"`);
    const moment = parseMoment(text);
    if (!moment) throw new Skip("bad_date", `${column} is "${text}"${DAY_NUMBER.test(text) ? "; format the spreadsheet's column as dates" : ""}`);
    return moment;
  };
}
