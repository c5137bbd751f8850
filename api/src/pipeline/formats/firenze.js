// The Comune di Firenze's FeelFlorence GeoJSON. A feature has one block of schedule text, and one point, for each of its venues.
import { UserError } from "../../errors.js";
import { derivedId } from "../normalise/ids.js";
import { READ_LIMITS } from "../normalise/limits.js";
import { plainText } from "../normalise/plain-text.js";
import { Skip } from "../normalise/reasons.js";
import { occurrenceNamer } from "../normalise/times.js";
import { dateReader } from "./dates.js";
import { datesOfPeriod, isRepeating, parseSchedule, runOf } from "./firenze-schedule.js";
import { listIn, parseJson, rowsOf, textOf } from "./json.js";

const LONGEST_SCHEDULE = 50_000;

function pointsOf(geometry) {
  const points = geometry?.type === "Point" ? [geometry.coordinates] : geometry?.coordinates;
  return Array.isArray(points) ? points.map((point) => ({ lon: textOf(point?.[0]), lat: textOf(point?.[1]) })) : [];
}

/** Gives each date its `occurrence`. The venue is part of it only where two venues share a start. */
function nameDates(venues) {
  const nameOf = occurrenceNamer(venues.flatMap(({ dates }) => dates.map(({ start }) => start)));
  const firstVenue = new Map();
  for (const { venue, dates } of venues) {
    for (const date of dates) {
      const name = nameOf(date.start);
      if (!firstVenue.has(name)) firstVenue.set(name, venue);
      date.occurrence = firstVenue.get(name) === venue ? name : `${name} ${derivedId([venue])}`;
    }
  }
}

export function readFirenze(text, context) {
  const rows = rowsOf(listIn(parseJson(text), ["features"], "GeoJSON with a list of features")).map((row) => {
    const about = row.fields.properties ?? {};
    // A feature's own id is its row number, which changes every day.
    return { ...row, about, id: textOf(about.feelflorence_link) || derivedId([textOf(about.titolo), textOf(about.data_inizio)]) };
  });
  if (rows.length > 0 && !rows.some(({ about }) => about.titolo)) throw new UserError("No feature has a titolo. Is the file in another format?");
  const readDate = dateReader(rows.flatMap(({ about }) => [textOf(about.data_inizio), textOf(about.data_fine)]));

  function venuesOf(about) {
    const written = textOf(about.appuntamenti);
    if (written.length > LONGEST_SCHEDULE) throw new Skip("too_many_dates");
    const blocks = parseSchedule(plainText(written), () => context.note("schedule_line_ignored"));
    const periods = blocks.flatMap((block) => block.periods);
    if (periods.length === 0) {
      const [start, end] = ["data_inizio", "data_fine"].map((name) => readDate(textOf(about[name]), name));
      if (!start) throw new Skip("no_date");
      return [{ venue: blocks[0]?.venue, dates: [runOf(start.day, end?.day)] }];
    }
    let count = 0;
    const expand = (period) => {
      const dates = datesOfPeriod(period, context);
      if ((count += dates.length) > READ_LIMITS.datesPerListing) throw new Skip("too_many_dates");
      return dates;
    };
    const venues = blocks.map(({ venue, periods: own }) => ({ venue, dates: own.flatMap(expand) }));
    if (count > 1 || periods.some(isRepeating)) nameDates(venues);
    return venues;
  }

  function listingsOf({ fields, about, id }) {
    const venues = venuesOf(about);
    const points = pointsOf(fields.geometry);
    const shared = {
      id,
      title: textOf(about.titolo),
      description: textOf(about.descrizione),
      url: textOf(about.feelflorence_link) || textOf(about.link),
    };
    // Where the counts differ, nothing says which point is whose, and no pin is better than a wrong one.
    const pointAt = (index) => (points.length === venues.length || venues.length === 1 ? points[index] : null);
    return venues
      .map(({ venue, dates }, index) => ({ ...shared, venue_name: venue, ...pointAt(index), dates }))
      .filter(({ dates }) => dates.length > 0);
  }

  return { rows, listingsOf };
}
