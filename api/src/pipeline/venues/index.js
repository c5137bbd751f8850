import { cityById, distanceKm } from "#core";
import { findPhrases, tokenise, wordsOf } from "../tag/phrases.js";
import { readAddress } from "./address.js";
import { directoryOf } from "./directory.js";

/** Every town has a Via Roma, so an address or a name counts only this near the venue. Sources place one door a few streets apart. */
const SAME_ADDRESS_KM = 1.5;

/** A name in the text may be the organiser's, so it counts only when the event is all but on the spot. */
const SAME_SPOT_KM = 0.12;

const IN_TOWN_KM = 6;
const TEXT_CHARACTERS = 600;

/** A city's known places: `{ name, lat, lon, addresses, spellings, character, summer }`. */
export const venuesOf = (cityId) => directoryOf(cityId).venues;

const hasPosition = ({ lat, lon }) => Number.isFinite(lat) && Number.isFinite(lon);
const isWithin = (km, listing, venue) => !hasPosition(listing) || distanceKm(listing, venue) <= km;
const isAt = (listing, venue) => hasPosition(listing) && isWithin(SAME_ADDRESS_KM, listing, venue);
const namedIn = (directory, text) => findPhrases(directory.byName, tokenise(text));

function venuesAt(directory, listing, { keys, town }) {
  const venues = keys.map((key) => directory.byAddress.get(key)).find(Boolean) ?? [];
  const city = cityById(listing.city_id);
  const townWords = wordsOf(town).filter((word) => /^[a-z]{4,}$/.test(word));
  // An address that names the city is believed over a position, which a source's geocoder may have put in the next town.
  if (townWords[0] === city?.name_it.toLowerCase()) return venues.filter((venue) => distanceKm(city, venue) <= IN_TOWN_KM || isAt(listing, venue));
  return hasPosition(listing) || townWords.length === 0 ? venues.filter((venue) => isWithin(SAME_ADDRESS_KM, listing, venue)) : [];
}

// "Teatro Duse, sala piccola" is the Duse. "Bar di fronte al Teatro Duse" is not.
function venueCalled(directory, listing, name) {
  const [first] = namedIn(directory, name);
  return first?.from === 0 ? first.meanings.find((venue) => isWithin(SAME_ADDRESS_KM, listing, venue)) : undefined;
}

function venueInText(directory, listing, isCandidate) {
  const text = [listing.address, listing.title, listing.description?.slice(0, TEXT_CHARACTERS)].join(" | ");
  return namedIn(directory, text)
    .flatMap(({ meanings }) => meanings)
    .find(isCandidate);
}

function findVenue(listing, address) {
  const directory = directoryOf(listing.city_id);
  if (listing.venue_name) return venueCalled(directory, listing, listing.venue_name);

  const here = venuesAt(directory, listing, address);
  if (here.length === 1) return here[0];
  // Where one address hosts several venues the text decides, and the first in the list stands for the rest.
  if (here.length > 1) return venueInText(directory, listing, (venue) => here.slice(1).includes(venue)) ?? here[0];
  return (
    venueCalled(directory, listing, listing.address) ??
    (hasPosition(listing) ? venueInText(directory, listing, (venue) => isWithin(SAME_SPOT_KM, listing, venue)) : undefined)
  );
}

/** The name and position that an event's card shows, and its `venue` in the city's list, or null. An unknown place keeps the source's name, or shows its street. */
export function placeOf(listing) {
  const address = readAddress(listing.address);
  const venue = findVenue(listing, address) ?? null;
  const { lat = null, lon = null } = venue && !isAt(listing, venue) ? venue : listing;
  return { venue_name: venue?.name ?? (listing.venue_name || address.label), lat, lon, venue };
}
