// What a TZID means: an IANA zone, one of Windows' names for one, or the calendar's own VTIMEZONE. The server's zone plays no part.
import ical from "node-ical";
import { DAY_MS, HOUR_MS, ITALIAN_ZONE, italianInstant, MINUTE_MS } from "#core";
import { UserError } from "../../../errors.js";
import { READ_LIMITS } from "../../normalise/limits.js";
import { unescaped } from "./components.js";
import { parseStamp, stampsOf, UTC } from "./stamps.js";

const YEAR_MS = 366 * DAY_MS;

const ITALY = (wall) => italianInstant(...new Date(wall).toISOString().slice(0, 19).split("T"));

function offsetOf(text) {
  const [, sign = "+", hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)/.exec(text) ?? [];
  return Number(`${sign}1`) * (hours * HOUR_MS + minutes * MINUTE_MS);
}

/** A skipped time moves on, and a repeated one is its first pass. */
const zoneFrom = (offsetAt) => (wall) => {
  const [before, after] = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)];
  return before !== after && offsetAt(wall - before) !== before && offsetAt(wall - after) === after ? wall - after : wall - before;
};

function ianaZone(name) {
  try {
    const format = new Intl.DateTimeFormat("en", { timeZone: name, timeZoneName: "longOffset" });
    const known = { UTC, [ITALIAN_ZONE]: ITALY }[format.resolvedOptions().timeZone];
    return known ?? zoneFrom((instant) => offsetOf(format.format(instant)));
  } catch {
    return null;
  }
}

/** node-ical has the table of Windows' names, and shows it only by parsing an event. */
function windowsZone(name) {
  // For these two it would answer with the server's zone.
  if (/^(?:Customized Time Zone|tzone:|\(no TZ)/.test(name)) return null;
  const { probe } = ical.sync.parseICS(`BEGIN:VEVENT\nUID:probe\nDTSTART;TZID="${name}":20200101T000000\nEND:VEVENT`);
  const found = probe.start?.tz;
  return found && found !== name ? ianaZone(found) : null;
}

function definedZone(definition, expand) {
  const observances = (definition?.children ?? []).filter((each) => parseStamp(each.raw("DTSTART"), UTC) && each.raw("TZOFFSETTO"));
  if (observances.length === 0) return null;
  const changesUpTo = (end) =>
    observances
      .flatMap((observance) => {
        const [before, offset] = [offsetOf(observance.raw("TZOFFSETFROM")), offsetOf(observance.raw("TZOFFSETTO"))];
        const start = parseStamp(observance.raw("DTSTART"), (wall) => wall - before);
        const listed = observance.all("RDATE").flatMap((property) => stampsOf(property, () => UTC).map(({ wall }) => wall));
        const ruled = observance.raw("RRULE") ? expand(observance.raw("RRULE"), start, end - 3 * YEAR_MS, end) : [];
        return [start.wall, ...listed, ...ruled].map((wall) => ({ at: wall - before, before, offset }));
      })
      .sort((a, b) => a.at - b.at);
  const byYear = new Map();
  return zoneFrom((instant) => {
    const year = Math.ceil(instant / YEAR_MS);
    if (!byYear.has(year)) byYear.set(year, changesUpTo(year * YEAR_MS + DAY_MS));
    const changes = byYear.get(year);
    return changes.findLast(({ at }) => at <= instant)?.offset ?? changes[0].before;
  });
}

/** "(UTC+07:00) Somewhere" says at least that much. */
const fixedZone = (name) => (/^\(?(?:UTC|GMT)?[+-]\d\d:?\d\d/i.test(name) ? zoneFrom(() => offsetOf(name)) : null);

/** `zoneNamed(tzid)` for one calendar. A time with no TZID is in the calendar's X-WR-TIMEZONE, else in its only VTIMEZONE, else Italian. */
export function zonesOf(calendar, { expand, note }) {
  const definitions = new Map(
    calendar.children.filter(({ name }) => name === "VTIMEZONE").map((zone) => [zone.text("TZID").replaceAll('"', ""), zone]),
  );
  const floating = calendar.text("X-WR-TIMEZONE") || (definitions.size === 1 ? [...definitions.keys()][0] : "") || ITALIAN_ZONE;
  const zones = new Map();

  function resolve(name) {
    if (zones.size >= READ_LIMITS.zones) throw new UserError(`The calendar names more than ${READ_LIMITS.zones} time zones.`);
    // Some programs put their own path before the name: "/mozilla.org/20050126_1/Europe/Rome".
    const zone =
      ianaZone(name) ??
      definedZone(definitions.get(name), expand) ??
      ianaZone(name.split("/").slice(-2).join("/")) ??
      windowsZone(name) ??
      fixedZone(name);
    if (!zone) note("unknown_zone");
    return zone ?? ITALY;
  }

  return (tzid) => {
    const name = unescaped(tzid ?? floating)
      .slice(0, 200)
      .replace(/["\p{Cc}]/gu, "")
      .trim();
    if (!zones.has(name)) zones.set(name, resolve(name));
    return zones.get(name);
  };
}
