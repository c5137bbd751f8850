// Ranked lists as pieces of JSON. The events' own text is prepared once, and the order is worked out afresh for every request.
import { italianIso, pageOf } from "#core";
import { searchDay } from "#core/search";

/** The one place where a request becomes the ranker's input. */
export const choicesOf = ({ tastes, savesByCategory }, { day, mood = null }, now) => ({ day, now, mood, tastes, savesByCategory });

/** Adds a list's events to `pieces`, and then `rest`, which closes the list. */
function addEvents(pieces, ranked, language, rest) {
  // Events of one kind share their rank.
  const endings = new Map();
  for (const { candidate, rank, match, words } of ranked) {
    if (!endings.has(rank)) endings.set(rank, `,"rank":{"score":${rank.score},"mood":${rank.mood},"taste":${rank.taste},"time":${rank.time}}},`);
    const ending = match ? `,"match":"${match}","matched_words":${JSON.stringify(words)}${endings.get(rank)}` : endings.get(rank);
    pieces.push(candidate.openJson[language], ending);
  }
  // The last one has no comma.
  pieces.push(ranked.length ? pieces.pop().slice(0, -1) + rest : rest);
  return pieces;
}

export function dayJson(city, choices, language, paging) {
  const { events, after_midnight, mood_counts } = city.agenda.rank(choices);
  const { page, nextCursor } = pageOf(events, paging);
  const rest = JSON.stringify({ mood_counts, next_cursor: nextCursor, now: italianIso(choices.now) });
  const pieces = addEvents(['{"events":['], page, language, '],"after_midnight":[');
  return addEvents(pieces, after_midnight, language, `],${rest.slice(1)}`);
}

export const searchJson = (city, choices, language, query) =>
  addEvents(['{"events":['], searchDay(city.agenda, city.searchIndex(), query, choices), language, "]}");
