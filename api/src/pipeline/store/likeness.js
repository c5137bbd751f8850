// Whether two listings are one event. Another time or another venue is another event, and a doubt keeps both.
import { DAY_MS, distanceKm, italianDay } from "#core";
import { wordsOf } from "../tag/phrases.js";
import { readAddress } from "../venues/address.js";
import { sameDescription } from "./fingerprint.js";

/** Words that one source puts in a title and another leaves out. */
const PADDING = new Set("in concerto concert live dal vivo il lo la gli le l un una di del della con e ed the and of with".split(" "));

const SAME_NAME_KM = 1.5;
const SAME_SPOT_KM = 0.05;

/** What comparing needs of a listing's title and time, worked out once. */
export function traitsOf(listing) {
  const all = wordsOf(listing.title);
  const telling = all.filter((word) => !PADDING.has(word));
  const words = telling.length > 0 ? telling : all;
  return { listing, words, title: words.join(" ") || listing.title, day: italianDay(listing.starts_at), place: null };
}

function placeOf(traits) {
  if (traits.place) return traits.place;
  const { venue_name, address } = traits.listing;
  const { label, keys } = readAddress(address);
  // An unknown place is shown by its street, which is no name.
  const isNamed = Boolean(venue_name) && venue_name !== label;
  return (traits.place = { name: wordsOf(venue_name ?? ""), isNamed, door: /\d/.test(keys[0] ?? "") ? keys[0] : null });
}

/** Listings that could be one event share at least one of these. */
export function keysOf({ listing, day, title }) {
  const byTitle = `${day} ${title}`;
  if (!listing.time_known || !listing.venue_name) return [byTitle];
  return [`${byTitle} ${listing.starts_at}`, byTitle, `${listing.starts_at} ${wordsOf(listing.venue_name).slice(0, 2)}`];
}

const shorterFirst = (a, b) => (a.length <= b.length ? [a, b] : [b, a]);
const fromOneSource = (a, b) => a.source_name === b.source_name;

function sameTime(a, b) {
  if (a.time_known === b.time_known) return a.starts_at === b.starts_at && Math.abs(a.listed_until - b.listed_until) < DAY_MS / 2;
  // One source gives only the day, and the other the hour too.
  return (
    !fromOneSource(a, b) &&
    Math.abs(a.listed_until - b.listed_until) < DAY_MS &&
    [a, b].every((each) => each.listed_until - each.starts_at < 1.5 * DAY_MS)
  );
}

function sameTitle(a, b) {
  if (a.title === b.title) return true;
  if (fromOneSource(a.listing, b.listing) || !a.listing.time_known || !b.listing.time_known) return false;
  const [short, long] = shorterFirst(a.words, b.words);
  return short.length >= 2 && short.every((word) => long.includes(word));
}

function samePlace(a, b) {
  const apart = a.listing.lat === null || b.listing.lat === null ? null : distanceKm(a.listing, b.listing);
  if (apart > SAME_NAME_KM) return false;
  const [here, there] = [placeOf(a), placeOf(b)];
  const [short, long] = shorterFirst(here.name, there.name);
  if (long.length === 0 && apart === null) return fromOneSource(a.listing, b.listing) && sameDescription(a.listing, b.listing);
  // "Teatro Aurora - Sala grande" is at "Teatro Aurora", but "Teatro" alone is nowhere.
  if (short.length > 0 && short.length >= Math.min(2, long.length) && short.every((word, index) => word === long[index])) return true;
  if (here.isNamed && there.isNamed) return false;
  return here.door && there.door ? here.door === there.door : apart !== null && apart <= SAME_SPOT_KM;
}

/** Takes the listings' traits. */
export function sameEvent(a, b) {
  if (a.day !== b.day || !sameTime(a.listing, b.listing) || !sameTitle(a, b)) return false;
  // With no hour to go by, two descriptions from one source may well be two sittings.
  if (!a.listing.time_known && fromOneSource(a.listing, b.listing) && !sameDescription(a.listing, b.listing)) return false;
  return samePlace(a, b);
}
