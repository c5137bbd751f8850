// A Gancio site's JSON, from /api/events (coordinates, no descriptions), /feed/json (descriptions, no coordinates) or the two joined.
import { UserError } from "../../errors.js";
import { Skip } from "../normalise/reasons.js";
import { momentAt } from "../normalise/times.js";
import { isLikelyDay, parseMoment } from "./dates.js";
import { isObject, listIn, parseJson, rowsOf, textOf } from "./json.js";

const eventsIn = (text) => listIn(parseJson(text), ["events"], "a Gancio site's list of events");

/** The replies of /api/events and /feed/json as one text for `readSource`. An event that only one of them has is kept. */
export function joinGancio(eventsText, feedText) {
  const [events, feed] = [eventsIn(eventsText), eventsIn(feedText)];
  // Gancio answers a database error with an empty list and 200.
  if (events.length === 0) throw new UserError("The site's list of events is empty.");
  const described = new Map(feed.filter((event) => textOf(event?.id)).map((event) => [textOf(event.id), event]));
  const joined = events.map((event) => {
    const twin = described.get(textOf(event?.id));
    described.delete(textOf(event?.id));
    return twin ? { ...twin, ...event, description: twin.description, place: { ...twin.place, ...event.place } } : event;
  });
  return JSON.stringify([...joined, ...described.values()]);
}

function momentOf(fields, name) {
  const written = textOf(fields[name]);
  if (!written || written === "0") return null;
  const seconds = /^(\d{9,10})(?:\d{3}|\.\d+)?$/.exec(written)?.[1];
  const moment = seconds ? momentAt(seconds * 1000) : parseMoment(written);
  if (!moment || !isLikelyDay(moment.day)) throw new Skip("bad_date", `${name} is "${written}"`);
  return moment;
}

function linkOf(fields, baseUrl) {
  const page = textOf(fields.slug) || textOf(fields.id);
  return baseUrl && page ? `${baseUrl.replace(/\/$/, "")}/event/${encodeURIComponent(page.toWellFormed())}` : textOf(fields.url);
}

export function readGancio(text, { baseUrl }) {
  function listingsOf({ fields, id }) {
    const start = momentOf(fields, "start_datetime");
    if (!start) throw new Skip("no_date", "no start_datetime");
    const place = isObject(fields.place) ? fields.place : {};
    return [
      {
        id,
        title: textOf(fields.title),
        description: textOf(fields.description),
        tags: Array.isArray(fields.tags) ? fields.tags.map((tag) => textOf(tag?.tag ?? tag)) : [],
        venue_name: textOf(place.name),
        address: textOf(place.address),
        lat: textOf(place.latitude),
        lon: textOf(place.longitude),
        url: linkOf(fields, baseUrl),
        dates: [{ start, end: momentOf(fields, "end_datetime") }],
      },
    ];
  }
  return { rows: rowsOf(eventsIn(text)).map((row) => ({ ...row, id: textOf(row.fields.id) })), listingsOf };
}
