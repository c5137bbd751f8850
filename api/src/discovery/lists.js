// Ranked lists as JSON. The events' text is prepared once, and the order is worked out afresh for every request.
import { italianIso, pageOf, rankDay } from "#core";
import { searchDay } from "#core/search";
import { asciiJson } from "../ascii-json.js";

/** The one place where a request becomes the ranker's input. */
export const choicesOf = ({ tastes, savesByCategory }, { day, mood = null }, now) => ({ day, now, mood, tastes, savesByCategory });

function eventsJson(cityDay, ranked, language) {
  let json = "";
  for (const { candidate, rank, match, words } of ranked) {
    const found = match ? `,"match":"${match}","matched_words":${asciiJson(words)}` : "";
    json += `${json && ","}${cityDay.openJson(candidate, language)}${found},"rank":{"score":${rank.score},"mood":${rank.mood},"taste":${rank.taste},"time":${rank.time}}}`;
  }
  return `[${json}]`;
}

export function dayJson(cityDay, choices, language, paging) {
  const { events, after_midnight, mood_counts } = rankDay(cityDay.candidates, choices);
  const { page, nextCursor } = pageOf(events, paging);
  const rest = JSON.stringify({ mood_counts, next_cursor: nextCursor, now: italianIso(choices.now) });
  return `{"events":${eventsJson(cityDay, page, language)},"after_midnight":${eventsJson(cityDay, after_midnight, language)},${rest.slice(1)}`;
}

export const searchJson = (cityDay, choices, language, query) =>
  `{"events":${eventsJson(cityDay, searchDay(cityDay.searchIndex, query, choices), language)}}`;
