// iCalendar. A row is all the VEVENTs that share a UID, and has the number of the first.
import { addDays, italianDay } from "#core";
import { derivedId } from "../../normalise/ids.js";
import { STREET } from "../../normalise/place.js";
import { Skip } from "../../normalise/reasons.js";
import { parseCalendars, unescaped } from "./components.js";
import { ruleExpander } from "./rules.js";
import { datesOfSeries } from "./series.js";
import { zonesOf } from "./zones.js";

// WordPress's The Events Calendar stops its feed here, perhaps in the middle of a day.
const CUT_FEED_LENGTH = 30;

/** "Teatro Aurora, Via Roma 1, Bologna" is a name and an address, and "Via Roma 1, Bologna" an address alone. */
function placeIn(location) {
  if (STREET.exec(location)?.index === 0 && /\d/.test(location.split(",", 2).join())) return { address: location };
  const [name, ...rest] = location.split(/,|\n| @ | - (?=via|piazza|corso|largo|vicolo)/i).map((part) => part.trim());
  return { venue_name: name, address: rest.filter(Boolean).join(", ") };
}

function listingOf(event, master = event) {
  const from = (name) => (event.raw(name) ? event : master);
  const text = (name) => from(name).text(name);
  // A date that was moved to another place does not keep its series' position.
  const geo = text("LOCATION") === master.text("LOCATION") ? text("GEO") : event.text("GEO");
  const [lat, lon] = geo.split(geo.includes(";") ? ";" : ",", 2);
  return {
    title: text("SUMMARY"),
    description: text("DESCRIPTION") || text("X-ALT-DESC"),
    categories: from("CATEGORIES")
      .all("CATEGORIES")
      .flatMap(({ value }) => value.split(/(?<!\\),/))
      .map(unescaped),
    ...placeIn(text("LOCATION")),
    lat: lat?.trim(),
    lon: lon?.trim(),
    url: text("URL"),
    status: [event, master].some((each) => /^CANCELL?ED$/i.test(each.raw("STATUS"))) ? "cancelled" : "",
  };
}

const isPrivate = (event) => /^(?:PRIVATE|CONFIDENTIAL)$/i.test(event.raw("CLASS"));

export function readIcs(text, { now, horizon, note }) {
  const expand = ruleExpander();
  const rows = new Map();
  let count = 0;
  let lastStart = addDays(italianDay(now), -1);

  for (const calendar of parseCalendars(text)) {
    const zoneNamed = zonesOf(calendar, { expand, note });
    for (const event of calendar.children.filter(({ name }) => name === "VEVENT")) {
      const id = event.text("UID") || derivedId(["SUMMARY", "DTSTART", "LOCATION"].map((name) => event.raw(name)));
      count++;
      if (!rows.has(id)) rows.set(id, { row: count, id, events: [], zoneNamed, calledOff: /^CANCEL$/i.test(calendar.raw("METHOD")) });
      rows.get(id).events.push(event);
    }
  }

  function listingsOf({ id, events, zoneNamed, calledOff }) {
    const { master, dates } = datesOfSeries(events, { now, horizon, expand, zoneNamed });
    if (isPrivate(master ?? events[0])) throw new Skip("private");
    const listings = new Map();
    for (const { event, date } of dates.filter((each) => !isPrivate(each.event))) {
      if (!listings.has(event)) listings.set(event, { id, ...listingOf(event, master), ...(calledOff && { status: "cancelled" }), dates: [] });
      listings.get(event).dates.push(date);
      if (date.start.day > lastStart) lastStart = date.start.day;
    }
    return [...listings.values()];
  }

  // Nothing in a calendar says whether its publisher cut it short, so it speaks only for the days that it reaches. One that writes
  // rules does not count its dates, and reaches the horizon.
  function lastDay() {
    const hasRules = [...rows.values()].some(({ events }) => events.some((event) => event.raw("RRULE")));
    if (hasRules) return [lastStart, italianDay(horizon)].sort().at(-1);
    return count === CUT_FEED_LENGTH ? addDays(lastStart, -1) : lastStart;
  }

  return { rows: [...rows.values()], listingsOf, lastDay };
}
