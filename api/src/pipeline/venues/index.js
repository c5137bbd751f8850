import { cityById, distanceKm } from "#core";
import { COMMA, findPhrases, FULL_STOP, tokenise, wordsOf } from "../tag/phrases.js";
import { readAddress } from "./address.js";
import { directoryOf } from "./directory.js";

/** Every town has a Via Roma, so an address or a name counts only this near the venue. Sources place one door a few streets apart. */
const SAME_ADDRESS_KM = 1.5;

/** A name in the text may be the organiser's, so it counts only when the event is all but on the spot. */
const SAME_SPOT_KM = 0.12;

/** A venue farther than this from the centre is in a neighbouring town. */
const IN_TOWN_KM = 6;

const TEXT_CHARACTERS = 600;

const hasPosition = ({ lat, lon }) => Number.isFinite(lat) && Number.isFinite(lon);
const isWithin = (km, listing, venue) => !hasPosition(listing) || distanceKm(listing, venue) <= km;
const isAt = (listing, venue) => hasPosition(listing) && isWithin(SAME_ADDRESS_KM, listing, venue);

function venuesAt(directory, listing, { keys, town }) {
  const venues = keys.map((key) => directory.byAddress.get(key)).find(Boolean) ?? [];
  const city = cityById(listing.city_id);
  const townWords = wordsOf(town).filter((word) => /^[a-z]{4,}$/.test(word));
  // An address that names the city is believed over a position, which a source's geocoder may have put in the next town.
  if (townWords[0] === city?.name_it.toLowerCase()) return venues.filter((venue) => distanceKm(city, venue) <= IN_TOWN_KM || isAt(listing, venue));
  return hasPosition(listing) || townWords.length === 0 ? venues.filter((venue) => isWithin(SAME_ADDRESS_KM, listing, venue)) : [];
}

// "Teatro Duse sala piccola" is the Duse. "Bar di fronte al Teatro Duse" is not, and nor is "Link Café" the Link.
function venueCalled(directory, listing, name) {
  const tokens = tokenise(name);
  const [first] = findPhrases(directory.byName, tokens);
  const isWholeName = first?.from === 0 && (first.to > 1 || [undefined, COMMA, FULL_STOP].includes(tokens[1]));
  return isWholeName ? first.meanings.find((venue) => isWithin(SAME_ADDRESS_KM, listing, venue)) : undefined;
}

function venueInText(index, listing, isCandidate) {
  const text = [listing.address, listing.title, listing.description?.slice(0, TEXT_CHARACTERS)].join(" | ");
  return findPhrases(index, tokenise(text))
    .flatMap(({ meanings }) => meanings)
    .find(isCandidate);
}

function findVenue(listing, address) {
  const directory = directoryOf(listing.city_id);
  if (listing.venue_name) return venueCalled(directory, listing, listing.venue_name);

  const here = venuesAt(directory, listing, address);
  if (here.length === 1) return here[0];
  // Where one address hosts several venues the text decides, and the first in the list stands for the rest.
  if (here.length > 1) return venueInText(directory.byClue, listing, (venue) => here.slice(1).includes(venue)) ?? here[0];
  return (
    venueCalled(directory, listing, listing.address) ??
    (hasPosition(listing) ? venueInText(directory.byName, listing, (venue) => isWithin(SAME_SPOT_KM, listing, venue)) : undefined)
  );
}

/**
 * The name and position that an event's card shows, and its `venue` in the city's list. An unknown place keeps the source's name, or shows its
 * street. What is not known is null.
 */
export function placeOf(listing) {
  const address = readAddress(listing.address);
  const venue = findVenue(listing, address) ?? null;
  const { lat = null, lon = null } = venue && !isAt(listing, venue) ? venue : listing;
  return { venue_name: venue?.name ?? (listing.venue_name || address.label || null), lat, lon, venue };
}
