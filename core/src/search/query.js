import { CITIES } from "../cities.js";
import { FILLERS, PHRASES, SAME_MEANING } from "./vocabulary.js";
import { fold, splitWords, stem } from "./words.js";

const MEANINGS = new Map(SAME_MEANING.map((words) => words.map(stem)).flatMap((stems) => stems.map((each) => [each, stems])));
const CITY_NAMES = new Set(CITIES.flatMap((city) => [fold(city.name_it), fold(city.name_en)]));

/** The stems that count as finding a folded word. */
export const stemsFor = (word) => MEANINGS.get(stem(word)) ?? [stem(word)];

export const isKnownWord = (word) => MEANINGS.has(stem(word));

const isFiller = ({ word }) => FILLERS.has(word) || CITY_NAMES.has(word) || /^[a-z]$/.test(word);

function joinPhrases(words) {
  return PHRASES.reduce((rest, { words: parts, meaning }) => {
    const found = parts.map((part) => rest.find(({ word }) => word === part));
    if (found.includes(undefined)) return rest;
    return [...rest.filter((each) => !found.includes(each)), { typed: found.map(({ typed }) => typed).join(" "), word: meaning, parts }];
  }, words);
}

/** What a query asks for: each word as `typed` and folded, with the `stems` that count as finding it. A phrase also has its `parts`. */
export function readQuery(query) {
  const words = joinPhrases(splitWords(query).map((typed) => ({ typed: typed.toLowerCase(), word: fold(typed) })));
  const telling = words.filter((each) => !isFiller(each));
  return (telling.length ? telling : words).map((each) => ({ ...each, stems: stemsFor(each.word) }));
}
