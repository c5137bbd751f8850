import SearchableMap from "minisearch/SearchableMap";
import { rankCandidates } from "../ranking.js";
import { isOnDay } from "../schedule.js";
import { isKnownWord, readQuery, stemsFor } from "./query.js";
import { stem } from "./words.js";

export { searchTermsOf } from "./terms.js";

const SHORTEST_START = 3;
const SHORTEST_MISSPELLING = 4;
const LONG_WORD = 8;

/** Indexes `[candidate, terms]` pairs, where `terms` comes from `searchTermsOf`. */
export function buildSearchIndex(entries) {
  const byStem = new Map();
  const spellings = new SearchableMap();
  for (const [candidate, terms] of entries) {
    for (const word of terms.split(" ")) {
      const itsStem = spellings.fetch(word, () => stem(word));
      byStem.set(itsStem, (byStem.get(itsStem) ?? new Set()).add(candidate));
    }
  }
  return { holders: (itsStem) => byStem.get(itsStem) ?? new Set(), spellings };
}

function* holdersOf(index, stems, shown) {
  for (const each of stems) for (const candidate of index.holders(each)) yield [candidate, shown];
}

function* exactly(index, { typed, word, stems, parts }, query) {
  // "Sala borsa" finds Salaborsa.
  const compounds = query.flatMap((other) => [word + other.word, other.word + word]).filter((joined) => index.spellings.has(joined));
  yield* holdersOf(index, [...stems, ...compounds.map(stem)], typed);
  if (!parts) return;
  const [first, ...others] = parts.map((part) => index.holders(stem(part)));
  for (const candidate of first) if (others.every((holders) => holders.has(candidate))) yield [candidate, typed];
}

/** One wrong letter, or two in a long word; two letters swapped; or the start of a word. "Wine" is no slip for "fine". */
function* nearly(index, { word }) {
  const { spellings } = index;
  const near = word.length >= SHORTEST_START ? [...spellings.atPrefix(word).keys()] : [];
  if (word.length >= SHORTEST_MISSPELLING && !isKnownWord(word)) {
    const swapped = Array.from(word.slice(1), (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));
    near.push(...spellings.fuzzyGet(word, word.length >= LONG_WORD ? 2 : 1).keys(), ...swapped.filter((each) => spellings.has(each)));
  }
  for (const each of near) yield* holdersOf(index, stemsFor(each), each);
}

/** For each event on the day, one matched word for each of the query's words that `find` finds in it. */
function collect(index, words, find, { day, now }) {
  const matched = new Map();
  for (const word of words) {
    for (const [candidate, shown] of new Map(find(index, word, words))) {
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
  const matched = exact.size ? exact : collect(index, words, nearly, choices);
  const matchOf = (found) => (exact.size ? (found.length === words.length ? "all" : "some") : "near");
  const results = rankCandidates([...matched.keys()], { ...choices, mood: null }).map(({ candidate, rank }) => {
    const found = matched.get(candidate);
    return { candidate, rank, match: matchOf(found), words: [...new Set(found)] };
  });
  return [...results.filter(({ match }) => match === "all"), ...results.filter(({ match }) => match !== "all")];
}
