import SearchableMap from "minisearch/SearchableMap";
import { isKnownWord, readQuery, stemsFor } from "./query.js";
import { stem } from "./words.js";

export { searchTermsOf } from "./terms.js";
export { fold } from "./words.js";

const SHORTEST_START = 3;
const SHORTEST_MISSPELLING = 4;
const LONG_WORD = 8;

/** Takes the `searchTermsOf` each of an agenda's candidates, in their order. The `holders` of a stem are their numbers. */
export function buildSearchIndex(termsOfEach) {
  const byStem = new Map();
  const byWord = new Map();
  const spellings = new SearchableMap();
  const holders = (itsStem) => byStem.get(itsStem) ?? [];
  for (const [number, terms] of termsOfEach.entries()) {
    for (const word of terms.split(" ")) {
      if (!byWord.has(word)) {
        const itsStem = stem(word);
        byWord.set(word, byStem.set(itsStem, holders(itsStem)).get(itsStem));
        spellings.set(word, true);
      }
      byWord.get(word).push(number);
    }
  }
  return { holders, spellings };
}

// Each way of finding a word gives `[holders, the word to show]` pairs.
function exactly({ holders }, { typed, word, stems, parts }, query) {
  // "Sala borsa" finds Salaborsa.
  const compounds = query.flatMap((other) => (other.word === word ? [] : [word + other.word, other.word + word]));
  const found = [...stems, ...compounds.map(stem)].map((each) => [holders(each), typed]);
  if (!parts) return found;
  const [first, ...others] = parts.map((part) => new Set(holders(stem(part))));
  return [...found, [[...first].filter((number) => others.every((other) => other.has(number))), typed]];
}

/** One wrong letter, or two in a long word; two letters swapped; or the start of a word. "Wine" is no slip for "fine". */
function nearly({ holders, spellings }, { word }) {
  const near = word.length >= SHORTEST_START ? [...spellings.atPrefix(word).keys()] : [];
  if (word.length >= SHORTEST_MISSPELLING && !isKnownWord(word)) {
    const swapped = Array.from(word.slice(1), (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));
    near.push(...spellings.fuzzyGet(word, word.length >= LONG_WORD ? 2 : 1).keys(), ...swapped.filter((each) => spellings.has(each)));
  }
  return near.flatMap((spelling) => stemsFor(spelling).map((each) => [holders(each), spelling]));
}

/** For each listed event, one matched word for each of the query's words that `find` finds in it. */
function collect(index, words, find, listed) {
  const matched = new Map();
  words.forEach((word, at) => {
    for (const [holders, shown] of find(index, word, words)) {
      for (const number of holders) {
        if (!listed.has(number)) continue;
        if (!matched.has(number)) matched.set(number, []);
        matched.get(number)[at] ??= shown;
      }
    }
  });
  return matched;
}

/**
 * Gives `{candidate, rank, match, words}`: the day's events that match every word, then those that match some, each group in ranked
 * order. Near spellings are tried only when nothing matches. The words never choose a Mood.
 */
export function searchDay(agenda, index, query, choices) {
  const { listed } = agenda.on(choices.day, choices.now);
  const words = readQuery(query);
  const exact = collect(index, words, exactly, listed);
  const matched = exact.size ? exact : collect(index, words, nearly, listed);
  const groups = { all: [], some: [], near: [] };
  for (const { candidate, number, rank } of agenda.rank({ ...choices, mood: null }).events) {
    const found = matched.get(number)?.filter(Boolean);
    if (!found) continue;
    const match = exact.size ? (found.length === words.length ? "all" : "some") : "near";
    groups[match].push({ candidate, rank, match, words: found.filter((word, at) => found.indexOf(word) === at) });
  }
  return [...groups.all, ...groups.some, ...groups.near];
}
