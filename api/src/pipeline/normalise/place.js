// Where a listing is, and whether that is in the city.
import { CITY_RADIUS_KM, distanceKm } from "#core";
import { Skip } from "./reasons.js";
import { cleanPlaceName } from "./text.js";

// Italy's coast and border to within some tens of kilometres, out at sea where there is room, as [lat, lon].
// prettier-ignore
const ITALY = [
  [43.7, 7.5], [44.2, 6.9], [45.1, 6.6], [45.85, 6.8], [46.0, 7.9], [46.5, 8.4], [45.85, 8.95], [46.52, 9.3], [46.65, 10.1], [46.9, 10.45],
  [47.1, 12.2], [46.7, 12.5], [46.55, 13.72], [45.58, 13.93], [45.4, 13.1], [44.0, 13.6], [42.2, 16.2], [40.2, 18.8], [37.5, 17.0], [36.5, 15.2],
  [36.5, 13.5], [35.3, 12.9], [35.3, 12.3], [36.8, 11.7], [38.7, 8.0], [41.2, 8.0], [41.33, 9.7], [43.2, 9.7],
];

function isInItaly({ lat, lon }) {
  const crossings = ITALY.filter(([latA, lonA], index) => {
    const [latB, lonB] = ITALY.at(index - 1);
    return latA > lat !== latB > lat && lon < lonA + ((lat - latA) / (latB - latA)) * (lonB - lonA);
  });
  return crossings.length % 2 === 1;
}

const DEGREES = /^\+?(\d{1,3}(?:[.,]\d{1,20})?(?:e[+-]?\d{1,2})?) ?°? ?[NE]?$/i;
const degreesOf = (text) => Number(DEGREES.exec(text)?.[1].replace(",", "."));

function pointOf(listing, note) {
  if (!listing.lat && !listing.lon) return null;
  const point = { lat: degreesOf(listing.lat), lon: degreesOf(listing.lon) };
  if (isInItaly(point)) return point;
  note("coordinates_dropped");
  return null;
}

const ONLINE =
  /^(?:(?:evento|solo|diretta|in|su|via) ){0,2}(?:on[ -]?line|streaming|webinar|zoom|google meet|microsoft teams(?: meeting)?)(?: (?:event|only|su .*|\(.*\)))?$|^https?:\/\/[\w.-]*(?:zoom\.us|meet\.google|teams\.microsoft|meet\.jit\.si)/i;
const LINK = /^https?:\/\/\S+$/i;
export const STREET =
  /\b(?:via|viale|vicolo|piazza|piazzale|piazzetta|p\.zz?a|p\.le|corso|largo|strada|borgo|galleria|lungarno|calle|campo|parco|mura|porta)\b[ .]+\S/i;

/** `{venue_name, address, lat, lon}` as the source gives them, cleaned. Skips a listing that is online only, or in another town. */
export function locate(listing, city, note) {
  const names = [cleanPlaceName(listing.venue_name), cleanPlaceName(listing.address)];
  const [venue_name, address] = names.map((name) => (name && !ONLINE.test(name) && !LINK.test(name) ? name : null));
  const isOnline = listing.online || names.some((name) => ONLINE.test(name));
  if (isOnline && !STREET.test(`${venue_name} ${address}`)) throw new Skip("online");
  const point = pointOf(listing, note);
  const distance = point ? distanceKm(point, city) : 0;
  if (distance > CITY_RADIUS_KM) throw new Skip("too_far", `${Math.round(distance)} km`);
  return { venue_name, address, lat: point?.lat ?? null, lon: point?.lon ?? null };
}
