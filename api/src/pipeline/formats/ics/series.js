// The dates of the VEVENTs that share one UID: a rule and its extra dates, less the excluded ones, with edited dates in their place.
import { addDays, DAY_MS } from "#core";
import { READ_LIMITS } from "../../normalise/limits.js";
import { Skip } from "../../normalise/reasons.js";
import { momentAt, momentKey } from "../../normalise/times.js";
import { isLikelyDay } from "../dates.js";
import { untilTest } from "./rules.js";
import { instantOf, lengthBetween, momentOf, parseDuration, stampsOf, UTC, wallDay } from "./stamps.js";

// The standard allows one, and its forerunner several.
const MOST_RULES = 4;

const sequenceOf = (event) => Number(event.raw("SEQUENCE")) || 0;

function stampsIn(event, name, zoneNamed) {
  const properties = event.all(name);
  if (properties.reduce((length, { value }) => length + value.length, 0) > READ_LIMITS.list) throw new Skip("too_many_dates");
  return properties.flatMap((property) => stampsOf(property, zoneNamed));
}

/** `{start, length}` as one VEVENT states them. Either may be missing. */
function spanOf(event, zoneNamed) {
  const [[start], [end]] = ["DTSTART", "DTEND"].map((name) => stampsIn(event, name, zoneNamed));
  if (start && end) return { start, length: lengthBetween(start, end) };
  return { start, length: event.raw("DURATION") ? parseDuration(event.raw("DURATION")) : null };
}

function endOf(start, length) {
  if (!length) return null;
  if (!start.dateOnly) return momentAt(start.zone(start.wall + length.nominal) + length.exact);
  // DTEND is the day after the last. Some programs repeat the first day instead.
  const days = Math.ceil((length.nominal + length.exact) / DAY_MS);
  return { day: addDays(wallDay(start.wall), days > 0 ? days - 1 : days) };
}

function dateOf(occurrence, start, length) {
  const isLikely = (wall) => isLikelyDay(wallDay(wall));
  if (!isLikely(start.wall) || !isLikely(start.wall + (length ? length.nominal + length.exact : 0))) throw new Skip("bad_date", wallDay(start.wall));
  return { occurrence, start: momentOf(start), end: endOf(start, length), endIsDated: true };
}

/** How an EXDATE or a RECURRENCE-ID names a date of the series. Where only one of the two has a time, the day decides. */
function keyOf(stamp, seriesStart) {
  if (!stamp.dateOnly && !seriesStart.dateOnly) return momentKey(momentOf(stamp));
  return !stamp.dateOnly && stamp.zone === UTC ? momentOf(stamp).day : wallDay(stamp.wall);
}

/** The keys and days that EXDATE names. A time with no zone, in a series that has one, may be on any clock: where it fits no start, its day decides. */
function exclusionsOf(master, seriesStart, starts, zoneNamed) {
  const keys = new Set(starts.map((stamp) => keyOf(stamp, seriesStart)));
  const nameOf = (stamp) => {
    const key = keyOf(stamp, seriesStart);
    if (!stamp.floating || seriesStart.floating || keys.has(key)) return key;
    const onSeriesClock = keyOf({ ...stamp, zone: seriesStart.zone }, seriesStart);
    return keys.has(onSeriesClock) ? onSeriesClock : wallDay(stamp.wall);
  };
  return new Set(stampsIn(master, "EXDATE", zoneNamed).map(nameOf));
}

function editsOf(events, seriesStart, zoneNamed) {
  const edits = new Map();
  for (const event of events.toSorted((a, b) => sequenceOf(a) - sequenceOf(b))) {
    const [original] = stampsIn(event, "RECURRENCE-ID", zoneNamed);
    const { start = original, length } = spanOf(event, zoneNamed);
    const onward = /RANGE=THISANDFUTURE/i.test(event.all("RECURRENCE-ID")[0].line);
    edits.set(keyOf(original, seriesStart ?? original), { event, original, start, length, onward });
  }
  return edits;
}

/** The starts that the VEVENT itself gives, from `reach` before the clock to the horizon. Its first, and each RDATE, is kept however far ahead. */
function startsOf(master, { start }, reach, { now, horizon, expand, zoneNamed }) {
  const rules = master.all("RRULE").map(({ value }) => value.trim());
  if (rules.length > MOST_RULES) throw new Skip("bad_rule", `${rules.length} rules`);
  const ruled = rules
    .filter(Boolean)
    .flatMap((rule) => expand(rule, start, now - reach - 2 * DAY_MS, horizon + DAY_MS))
    .map((wall) => ({ ...start, wall }));
  if (ruled.length > READ_LIMITS.datesPerListing) throw new Skip("too_many_dates");
  const timeOfDay = start.wall % DAY_MS;
  const extra = stampsIn(master, "RDATE", zoneNamed).map((stamp) => (stamp.dateOnly ? { ...start, wall: stamp.wall + timeOfDay } : stamp));
  const first = rules.every((rule) => untilTest(rule, start)(start.wall)) ? [start] : [];
  // A rule may go back to a birthday before 1970, where a single event may not.
  return [...extra, ...first.filter(({ wall }) => rules.length === 0 || wall >= 0), ...ruled.filter((stamp) => instantOf(stamp) <= horizon)];
}

function datesOfMaster(master, edits, isSeries, context) {
  const span = spanOf(master, context.zoneNamed);
  if (!span.start) throw new Skip("no_date", "no DTSTART");
  const shifts = [...edits.values()].filter(({ onward }) => onward).sort((a, b) => instantOf(a.original) - instantOf(b.original));
  const shiftOf = ({ original, start }) => lengthBetween(original, start);
  const total = (length) => Math.max(0, length ? length.nominal + length.exact : 0);
  const reach = shifts.reduce((most, edit) => Math.max(most, total(shiftOf(edit)) + total(edit.length)), total(span.length));
  const starts = startsOf(master, span, reach, context);
  const gone = exclusionsOf(master, span.start, starts, context.zoneNamed);

  return starts.flatMap((stamp) => {
    const [occurrence, day] = [keyOf(stamp, span.start), wallDay(stamp.wall)];
    const edit = edits.get(occurrence) ?? edits.get(day);
    if (edit) edit.met = true;
    if (gone.has(occurrence) || gone.has(day)) return [];
    gone.add(occurrence);
    if (edit) return [{ event: edit.event, date: dateOf(occurrence, edit.start, edit.length ?? span.length) }];
    const shift = shifts.findLast(({ original }) => instantOf(original) < instantOf(stamp));
    const start = shift ? { ...stamp, wall: stamp.wall + shiftOf(shift).nominal + shiftOf(shift).exact } : stamp;
    return [{ event: shift?.event ?? master, date: dateOf(isSeries ? occurrence : "", start, stamp.length ?? shift?.length ?? span.length) }];
  });
}

/** `{master, dates: [{event, date}]}`, where `event` is the VEVENT that describes that date, and `master` the one that it falls back on. */
export function datesOfSeries(events, context) {
  if (events.length > READ_LIMITS.datesPerListing) throw new Skip("too_many_dates");
  const plain = events.filter((event) => !event.raw("RECURRENCE-ID"));
  // A higher SEQUENCE replaces a lower one. Equal ones are a program that gives every date of a series the same UID.
  const newest = Math.max(...plain.map(sequenceOf));
  const masters = plain.filter((event) => sequenceOf(event) === newest);
  const span = masters.length > 0 ? spanOf(masters[0], context.zoneNamed) : {};
  const edits = editsOf(
    events.filter((event) => event.raw("RECURRENCE-ID")),
    span.start,
    context.zoneNamed,
  );
  const isSeries = masters.length > 1 || edits.size > 0 || masters.some((event) => event.raw("RRULE") || event.raw("RDATE"));

  const dates = [];
  for (const master of masters) {
    dates.push(...datesOfMaster(master, edits, isSeries, context));
    if (dates.length > READ_LIMITS.datesPerListing) throw new Skip("too_many_dates");
  }
  // A date may have been moved here from outside the days that were expanded, or its series may be missing from the file.
  const moved = [...edits].filter(([, { met, start }]) => !met && (masters.length === 0 || instantOf(start) <= context.horizon));
  dates.push(...moved.map(([occurrence, { event, start, length }]) => ({ event, date: dateOf(occurrence, start, length ?? span.length) })));
  return { master: masters[0], dates };
}
