// Dates as a calendar writes them. A stamp is `{wall, dateOnly, zone}`, where `wall` is the clock's reading, counted as if it were UTC.
import { DAY_MS, HOUR_MS, isDay, MINUTE_MS } from "#core";
import { Skip } from "../../normalise/reasons.js";
import { momentAt } from "../../normalise/times.js";

/** A zone is a function from a wall clock's reading to the instant. */
export const UTC = (wall) => wall;

const STAMP = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-4]):?([0-5]\d):?([0-5]\d)?(Z)?)?$/i;
const DURATION = /^\+?PT?(?:(\d{1,4})W)?(?:(\d{1,5})D)?T?(?:(\d{1,6})H)?(?:(\d{1,7})M)?(?:(\d{1,9})S)?$/i;

export const wallDay = (wall) => new Date(wall).toISOString().slice(0, 10);

export const instantOf = ({ wall, zone }) => zone(wall);

export const momentOf = (stamp) => (stamp.dateOnly ? { day: wallDay(stamp.wall) } : momentAt(instantOf(stamp)));

/** A stamp, or null. `zone` is its zone unless it ends in Z. */
export function parseStamp(text, zone, dateOnly = false) {
  const [, year, month, day, hour, minute, second = "00", utc] = STAMP.exec(text.trim()) ?? [];
  if (!isDay(`${year}-${month}-${day}`)) return null;
  const midnight = Date.parse(`${year}-${month}-${day}T00:00:00Z`);
  if (dateOnly || !hour) return { wall: midnight, dateOnly: true, zone };
  return { wall: midnight + hour * HOUR_MS + minute * MINUTE_MS + second * 1000, dateOnly: false, zone: utc ? UTC : zone };
}

/** A length is `{nominal, exact}`: days follow the wall clock across a clock change, and hours do not. */
export function parseDuration(text) {
  const parts = DURATION.exec(text);
  if (!parts) throw new Skip(text.startsWith("-") ? "ends_before_start" : "bad_date", `DURATION is "${text}"`);
  const [weeks, days, hours, minutes, seconds] = parts.slice(1).map((part) => Number(part ?? 0));
  return { nominal: (weeks * 7 + days) * DAY_MS, exact: hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000 };
}

export const lengthBetween = (start, end) =>
  start.dateOnly || end.zone === start.zone ? { nominal: end.wall - start.wall, exact: 0 } : { nominal: 0, exact: instantOf(end) - instantOf(start) };

/** A property's stamps. One that names no zone is `floating`, and a PERIOD has a `length`. `zoneNamed` gives the zone of a TZID, or of none. */
export function stampsOf({ line }, zoneNamed) {
  // Outlook's zone names hold colons, quoted or not, so the value is taken from the line's end.
  const colon = /:\s?\d{4}-?\d\d-?\d\d/.exec(line)?.index ?? line.lastIndexOf(":");
  const [head, value] = [line.slice(0, colon).replaceAll('"', ""), line.slice(colon + 1).replaceAll('"', "")];
  const tzid = /;(?:TZID=)+(.{1,200}?)(?:;[\w-]+=|$)/i.exec(head)?.[1];
  const zone = zoneNamed(tzid);
  const dateOnly = /;VALUE=DATE(?:;|$)/i.test(head);
  return value
    .split(",")
    .filter((item) => item.trim())
    .map((item) => {
      const [from, to] = item.split("/");
      const stamp = parseStamp(from, zone, dateOnly);
      if (!stamp) throw new Skip("bad_date", line);
      stamp.floating = !tzid && !/z/i.test(from);
      const end = to && parseStamp(to, zone);
      return to ? { ...stamp, length: end ? lengthBetween(stamp, end) : parseDuration(to) } : stamp;
    });
}
