// Ranked lists as JSON. The events' text is prepared once, and the order is worked out afresh for every request.
import { italianIso, pageOf } from "#core";
import { searchDay } from "#core/search";
import { asciiJson } from "../ascii-json.js";

/** The one place where a request becomes the ranker's input. */
export const choicesOf = ({ tastes, savesByCategory }, { day, mood = null }, now) => ({ day, now, mood, tastes, savesByCategory });

function eventsJson(ranked, language) {
  // Events of one kind share their rank.
  const endings = new Map();
  let json = "";
  for (const { candidate, rank, match, words } of ranked) {
    if (!endings.has(rank)) endings.set(rank, `,"rank":${JSON.stringify(rank)}}`);
    const found = match ? `,"match":"${match}","matched_words":${asciiJson(words)}` : "";
    json += `${json && ","}${candidate.openJson[language]}${found}${endings.get(rank)}`;
  }
  return `[${json}]`;
}

export function dayJson(city, choices, language, paging) {
  const { events, after_midnight, mood_counts } = city.agenda.rank(choices);
  const { page, nextCursor } = pageOf(events, paging);
  const rest = JSON.stringify({ mood_counts, next_cursor: nextCursor, now: italianIso(choices.now) });
  return `{"events":${eventsJson(page, language)},"after_midnight":${eventsJson(after_midnight, language)},${rest.slice(1)}`;
}

export const searchJson = (city, choices, language, query) =>
  `{"events":${eventsJson(searchDay(city.agenda, city.searchIndex(), query, choices), language)}}`;
