// Sorts the sentences of a description by language, since a listing may repeat itself in English.
import { eld } from "eld/extrasmall";

const detector = eld.newInstance();
// The other three are told apart only so that their text is never offered as Italian or English.
detector.setLanguageSubset(["it", "en", "fr", "de", "es"]);

/** Names and titles say nothing about the language around them, so only words in lower case are evidence. */
const PLAIN_WORD = /(?<![\p{L}'’])\p{Ll}[\p{Ll}'’]*/gu;
const FEWEST_PLAIN_WORDS = 6;

/** The language of a text, or null when it is too short to tell. */
export function evidentLanguage(text) {
  const plain = text.match(PLAIN_WORD) ?? [];
  if (plain.length < FEWEST_PLAIN_WORDS) return null;
  const result = detector.detect(plain.join(" "));
  return result.isReliable() ? result.language : null;
}

/** Gives a Map from language to its sentences. One that is too short to tell goes with those before it. */
export function groupByLanguage(sentences, usualLanguage) {
  const evident = sentences.map(evidentLanguage);
  const groups = new Map();
  let language = evident.find(Boolean) ?? usualLanguage;
  sentences.forEach((sentence, index) => {
    language = evident[index] ?? language;
    if (!groups.has(language)) groups.set(language, []);
    groups.get(language).push(sentence);
  });
  return groups;
}
