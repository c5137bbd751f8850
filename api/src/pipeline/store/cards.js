// Gathers a city's listings into cards. A card has the id of its oldest listing and shows its best one; the others are hidden rows.
import { isWithdrawn } from "#core";
import { forEachInTurns } from "../turns.js";
import { keysOf, sameEvent, traitsOf } from "./likeness.js";

// These bound the work for each listing, however many look alike. Past them a duplicate is simply kept.
const GROUPS_TRIED = 20;
const MEMBERS_TRIED = 8;

const byAge = (a, b) => (a.home_id < b.home_id ? -1 : 1);
const isExpired = (listing) => listing.status === "expired";

/** Adds to the list that a Map holds under `key`. */
function addTo(lists, key, item) {
  if (lists.has(key)) lists.get(key).push(item);
  else lists.set(key, [item]);
}

/** An expired listing says nothing any more, so it stays with its card wherever that goes. Gives each such listing's leader. */
function leadersOfExpired(listings) {
  const formerCards = new Map();
  for (const listing of listings) if (listing.before) addTo(formerCards, listing.before.merged_into ?? listing.before.id, listing);
  const leaders = new Map();
  for (const members of formerCards.values()) {
    const [leader, ...others] = members.sort((a, b) => isExpired(a) - isExpired(b) || !b.before.merged_into - !a.before.merged_into || byAge(a, b));
    for (const listing of others.filter(isExpired)) leaders.set(listing, leader);
  }
  return leaders;
}

async function groupsOf(listings) {
  const leaders = leadersOfExpired(listings);
  const groupOf = new Map();
  const byKey = new Map();
  const ordered = listings.filter((listing) => !leaders.has(listing));
  ordered.sort((a, b) => isExpired(a) - isExpired(b) || b.time_known - a.time_known || byAge(a, b));

  await forEachInTurns(ordered, (listing) => {
    const traits = traitsOf(listing);
    const keys = keysOf(traits);
    const candidates = new Set(keys.flatMap((key) => byKey.get(key)?.slice(-GROUPS_TRIED) ?? []));
    const fitting = [...candidates].filter(({ tried }) => tried.every((member) => sameEvent(member, traits)));
    // A listing that fits two events, as a bare date fits two showings, joins neither.
    const group = fitting.length === 1 ? fitting[0] : (fitting.find(({ tried }) => isTwin(tried[0], traits)) ?? { members: [], tried: [] });
    group.members.push(listing);
    groupOf.set(listing, group.members);
    if (group.tried.length === MEMBERS_TRIED) return;
    group.tried.push(traits);
    for (const key of keys) addTo(byKey, key, group);
  });
  for (const [listing, leader] of leaders) groupOf.get(leader).push(listing);
  return new Set(groupOf.values());
}

const isTwin = (a, b) => a.title === b.title && a.listing.time_known === b.listing.time_known && a.listing.venue_name === b.listing.venue_name;

/**
 * One source's cancellation outweighs another's silence, unless that source also lists the event as on, as one does that deletes an entry
 * and makes it again. A source that has dropped the event weighs least. Then a known time beats an unknown one, and then age decides.
 */
function bestFirst(members) {
  const stillListing = new Set(members.filter((listing) => !isWithdrawn(listing)).map((listing) => listing.source_name));
  const weight = (listing) => (isExpired(listing) ? 0 : !isWithdrawn(listing) ? 2 : stillListing.has(listing.source_name) ? 1 : 3);
  return members.sort((a, b) => weight(b) - weight(a) || b.time_known - a.time_known || byAge(a, b));
}

/** Sets each listing's `id`, `merged_into` and `sources`. `licences` is a Map from a source's name to its licence. */
export async function dealCards(listings, licences) {
  const linkOf = ({ source_name, source_url }) => ({ name: source_name, url: source_url, licence: licences.get(source_name) ?? null });
  await forEachInTurns(await groupsOf(listings), (members) => {
    const [oldest] = members.sort(byAge);
    const [shown, ...hidden] = bestFirst(members);
    for (const listing of hidden)
      Object.assign(listing, { id: listing === oldest ? shown.home_id : listing.home_id, merged_into: oldest.home_id, sources: [linkOf(listing)] });
    const links = [shown, ...hidden.filter((listing) => !isExpired(listing))].map(linkOf);
    const sources = [...new Map(links.map((link) => [`${link.name} ${link.url}`, link])).values()];
    Object.assign(shown, { id: oldest.home_id, merged_into: null, sources });
  });
}
