import SearchableMap from "minisearch/SearchableMap";
import { rankCandidates } from "../ranking.js";
import { isOnDay } from "../schedule.js";
import { readQuery } from "./query.js";
import { stem } from "./words.js";

export { searchTermsOf } from "./terms.js";

const SHORTEST_GUESS = 4;
const MOST_GUESSED_WORDS = 6;

/** Indexes `[candidate, terms]` pairs, where `terms` comes from `searchTermsOf`. */
export function buildSearchIndex(entries) {
  const byStem = new SearchableMap();
  const byWord = new SearchableMap();
  for (const [candidate, terms] of entries) {
    for (const word of terms.split(" ")) byWord.fetch(word, () => byStem.fetch(stem(word), () => new Set())).add(candidate);
  }
  return { byStem, byWord };
}

function* exactly({ byStem }, { typed, stems, parts }) {
  for (const each of stems) for (const candidate of byStem.get(each) ?? []) yield [candidate, typed];
  if (!parts) return;
  const [first, ...others] = parts.map((part) => byStem.get(stem(part)) ?? new Set());
  for (const candidate of first) if (others.every((holders) => holders.has(candidate))) yield [candidate, typed];
}

/** One wrong letter, or two in a long word; two letters swapped; or the start of a word. */
function* nearly({ byWord }, { word }) {
  if (word.length < SHORTEST_GUESS - 1) return;
  const spellings = new Map(byWord.atPrefix(word));
  if (word.length >= SHORTEST_GUESS) {
    for (const [near, [holders]] of byWord.fuzzyGet(word, word.length >= 8 ? 2 : 1)) spellings.set(near, holders);
    for (let at = 1; at < word.length; at++) {
      const swapped = word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1);
      if (byWord.has(swapped)) spellings.set(swapped, byWord.get(swapped));
    }
  }
  for (const [near, holders] of spellings) for (const candidate of holders) yield [candidate, near];
}

/** For each event on the day, one matched word for each of the query's words that `find` finds in it. */
function collect(index, words, find, { day, now }) {
  const matched = new Map();
  for (const word of words) {
    for (const [candidate, shown] of new Map(find(index, word))) {
      if (isOnDay(candidate.schedule, day, now)) matched.set(candidate, [...(matched.get(candidate) ?? []), shown]);
    }
  }
  return matched;
}

/**
 * Gives `{candidate, rank, match, words}`: the events that match every word, then those that match some, each group in ranked order.
 * Near spellings are tried only when nothing matches. The words never choose a Mood.
 */
export function searchDay(index, query, choices) {
  const words = readQuery(query);
  const exact = collect(index, words, exactly, choices);
  const matched = exact.size ? exact : collect(index, words.slice(0, MOST_GUESSED_WORDS), nearly, choices);
  const matchOf = (found) => (exact.size ? (found.length === words.length ? "all" : "some") : "near");
  const results = rankCandidates([...matched.keys()], { ...choices, mood: null }).map(({ candidate, rank }) => {
    const found = matched.get(candidate);
    return { candidate, rank, match: matchOf(found), words: [...new Set(found)] };
  });
  return [...results.filter(({ match }) => match === "all"), ...results.filter(({ match }) => match !== "all")];
}
