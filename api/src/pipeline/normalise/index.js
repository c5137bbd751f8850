// One listing, from any format, becomes one Draft for each of its dates that has not ended.
//
// A listing is `{id, title, description, description_en, categories, tags, hints, venue_name, address, lat, lon, online, url, status, dates}`.
// Its text, coordinates included, is as the source wrote it, and any of it may be missing. Each date is `{occurrence, start, end, openEnded, endIsDated}`: see times.js.
import { DAY_MS, italianTime } from "#core";
import { searchTermsOf } from "#core/search";

import { builtInSummaries } from "../summarise/extract.js";
import { tagEvent } from "../tag/index.js";
import { placeOf } from "../venues/index.js";
import { readStatus } from "./cancellation.js";
import { derivedId, storableId } from "./ids.js";
import { READ_LIMITS } from "./limits.js";
import { locate } from "./place.js";
import { Skip } from "./reasons.js";
import { timeInText } from "./text-time.js";
import { cleanDescription, cleanLabels, cleanLink, cleanTitle } from "./text.js";
import { isOneUntimedDay, momentKey, timesOf } from "./times.js";

// The hour of an opening night is not the hour of the other dates.
const OPENING = /\b(?:opening|inaugura|vernissage|finissage)/i;

function textTimeOf(listing, text) {
  if (!listing.dates.some(isOneUntimedDay) || (listing.dates.length > 1 && OPENING.test(text))) return null;
  return timeInText(text);
}

function statusOf(listing, cancelledInTitle, note) {
  const stated = readStatus(listing.status ?? "");
  if (!stated) note("unknown_status");
  if (stated !== "cancelled" && !cancelledInTitle) return "active";
  note("cancelled");
  return "cancelled";
}

/** Tags depend on the season, the hour and the length, so the dates of a series that share those share one tagging. */
function tagger(about) {
  const { title, description, description_en, venue_name } = about;
  const tagged = new Map();
  const terms = new Map();
  return (day, { starts_at, listed_until, time_known }) => {
    const key = `${day.slice(5, 7)} ${time_known && italianTime(starts_at)} ${listed_until - starts_at}`;
    if (!tagged.has(key)) {
      const { category, tags, moods, mood_evidence } = tagEvent(Object.assign(about, { starts_at, listed_until, time_known }));
      const kind = `${category} ${tags}`;
      if (!terms.has(kind)) terms.set(kind, searchTermsOf({ title, description, description_en, venue_name, category, tags }));
      tagged.set(key, { category, tags, moods, mood_evidence, search_terms: terms.get(kind) });
    }
    return tagged.get(key);
  };
}

/** Throws a Skip for a listing that is left out. `note(kind)` is told of whatever is mended. */
export function draftsOf(listing, { city, now, note }) {
  if (listing.dates.length > READ_LIMITS.datesPerListing) throw new Skip("too_many_dates");
  const { title, cancelled } = cleanTitle(listing.title, note);
  if (!title) throw new Skip("no_title");
  // A time in the text can carry an event into the next morning, and no further.
  const recent = listing.dates.filter((date) => timesOf(date).listed_until + DAY_MS > now);
  if (recent.length === 0) return [];

  const given = locate(listing, city, note);
  const description = cleanDescription(listing.description, note);
  const description_en = cleanDescription(listing.description_en, note) || null;
  const textTime = textTimeOf(listing, `${description}\n${description_en ?? ""}\n${title.replace(/^[\d:.]+$/, "")}`);
  const dated = recent
    .map((date) => ({ date, times: timesOf(date, isOneUntimedDay(date) ? textTime : null) }))
    .filter(({ times }) => times.listed_until > now);
  if (dated.length === 0) return [];
  if (textTime) note("time_from_text");

  const { address } = given;
  const about = { city_id: city.id, title, description, description_en, ...given };
  const { venue, venue_name, lat, lon } = placeOf(about);
  const hints = { online: Boolean(listing.online), ...listing.hints };
  const tagsOn = tagger(
    Object.assign(about, { venue, venue_name, hints, categories: cleanLabels(listing.categories), source_tags: cleanLabels(listing.tags) }),
  );
  const source_id = listing.id ? storableId(listing.id) : derivedId([title, momentKey(listing.dates[0].start), given.venue_name, address]);
  // The source's own words, so that a newer list of venues is not taken for a change to the event.
  const given_place = [given.venue_name, given.lat, given.lon];
  const status = statusOf(listing, cancelled, note);
  const source_url = cleanLink(listing.url, note);
  const summaries = builtInSummaries({ description, description_en });

  // Written out in full: a Draft made by spreading takes several times the time and the memory.
  return dated.map(({ date, times }) => {
    const { category, tags, moods, mood_evidence, search_terms } = tagsOn(date.start.day, times);
    const { starts_at, ends_at, listed_until, time_known } = times;
    const occurrence = date.occurrence ?? "";
    // prettier-ignore
    return {
      source_id, occurrence, city_id: city.id, title, description, description_en, category, tags, venue_name, address, lat, lon,
      starts_at, ends_at, listed_until, time_known, status, source_url, moods, mood_evidence, summaries, search_terms, given_place,
    };
  });
}
