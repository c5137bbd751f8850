import { CATEGORIES, TAG_LABELS } from "#core";
import { FILLERS, PHRASES, SAME_MEANING } from "../../../core/src/search/vocabulary.js";
import { fold, splitWords, stem } from "../../../core/src/search/words.js";
import { startApi } from "../support/api.js";
import { HERE, listingsOf, TITLES } from "./catalogue.js";
import { FEELINGS } from "./feelings.js";

const outcomeOf = ({ source_id, category, tags, moods, rank, match }) => ({ source_id, category, tags, moods, rank, match });

/** What the product makes of a catalogue and of queries that hold each feeling's `word`, or else its `nonsense`. */
async function outcomesWith(spelling) {
  const api = await startApi();
  try {
    const rows = FEELINGS.map((feeling, index) => ({
      title: `${TITLES[index % TITLES.length]}: ${feeling[spelling]}`,
      description: `Per chi è ${feeling[spelling]}.`,
    }));
    await api.import(listingsOf(rows));
    const anna = await api.member("anna");
    const found = {};
    for (const feeling of FEELINGS) {
      const phrase = `${feeling.opening} ${feeling[spelling]}`;
      const search = async (q) => (await anna.searchEvents({ ...HERE, q })).events.map(outcomeOf);
      found[feeling.word] = { alone: await search(phrase), withOtherWords: await search(`${phrase} jazz`) };
    }
    return { found, listed: (await anna.listEvents({ ...HERE, limit: 500 })).events.map(outcomeOf) };
  } finally {
    await api.close();
  }
}

test("nonsense in place of a feeling, in query and catalogue alike, changes no result, tag or score", async () => {
  const [real, swapped] = [await outcomesWith("word"), await outcomesWith("nonsense")];
  expect(FEELINGS.length).toBeGreaterThanOrEqual(100);
  expect(real.listed).toHaveLength(FEELINGS.length);
  expect(real.listed).toEqual(swapped.listed);
  for (const [index, { word }] of FEELINGS.entries()) {
    expect([word, real.found[word].alone.map(({ source_id }) => source_id)]).toEqual([word, [`e${index}`]]);
    expect([word, real.found[word]]).toEqual([word, swapped.found[word]]);
  }
}, 120_000);

test("no synonym, phrase, ignored word or searched label is a word for a feeling", () => {
  const vocabulary = [
    ...SAME_MEANING.flat(),
    ...PHRASES.flatMap(({ words, meaning }) => [...words, meaning]),
    ...FILLERS,
    ...Object.values(TAG_LABELS).flatMap(Object.values),
    ...CATEGORIES.flatMap(({ label_it, label_en }) => [label_it, label_en]),
  ];
  const feelings = new Set(FEELINGS.map(({ word }) => stem(word)));
  expect(splitWords(fold(vocabulary.join(" "))).filter((word) => feelings.has(stem(word)))).toEqual([]);
});
