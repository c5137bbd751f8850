import fc from "fast-check";
import { CATEGORY_IDS, endOfDay, listedMoods, MOOD_IDS, TAG_LABELS } from "#core";
import { TAG_WEIGHTS } from "../../src/pipeline/tag/index.js";
import { phrasesIn, wordsOf } from "../../src/pipeline/tag/phrases.js";
import { scoreMood } from "../../src/pipeline/tag/score.js";
import { TAGS } from "../../src/pipeline/tag/vocabulary/index.js";
import { PERFORMERS, SERIES } from "../../src/pipeline/tag/vocabulary/names.js";
import { SCOPES } from "../../src/pipeline/tag/vocabulary/scopes.js";
import { moodsOf, SUMMER, tagged, WINTER } from "./listing.js";

const phrases = Object.values(TAGS).flatMap((tag) => ["sure", "likely", "hint", "named"].flatMap((trust) => phrasesIn(tag[trust])));

test("every Mood weighs known tags from 0 to 1", () => {
  expect(Object.keys(TAG_WEIGHTS)).toEqual(MOOD_IDS);
  for (const [tag, weight] of Object.values(TAG_WEIGHTS).flatMap(Object.entries)) {
    expect(TAGS).toHaveProperty([tag]);
    expect(weight).toBeGreaterThan(0);
    expect(weight).toBeLessThanOrEqual(1);
  }
});

test("every tag has a label in both languages, and every label a tag", () => {
  expect(Object.keys(TAG_LABELS).sort()).toEqual(Object.keys(TAGS).sort());
  expect(Object.values(TAG_LABELS).filter(({ it, en }) => !it || !en)).toEqual([]);
});

test("every phrase is plain lower-case words", () => {
  expect(phrases.filter((phrase) => !/^[a-z\d ]+$/.test(phrase))).toEqual([]);
});

test("reasons add up without passing the ceiling", () => {
  const strengths = new Map(Object.entries({ rock: 1, party: 0.5, museum: 1 }));
  expect(scoreMood("lively-room", strengths, { rock: 0.8, party: 0.5 })).toBeCloseTo(0.96 * (1 - 0.2 * 0.75));
});

test("scores are graded: a clear case, an arguable one, and a mistake", () => {
  const ideas = (title) => tagged({ title }).moods["food-for-thought"] ?? 0;
  expect(ideas("Conferenza")).toBeGreaterThanOrEqual(0.8);
  expect(ideas("Documentario")).toBeGreaterThanOrEqual(0.3);
  expect(ideas("Documentario")).toBeLessThanOrEqual(0.6);
  expect(ideas("DJ set")).toBe(0);
});

test("an exhibition pads no list of walks, and its opening night counts only on the night", () => {
  const show = { title: "Volti", description: "Mostra personale | vernissage ore 18" };
  expect(moodsOf(show)).toEqual(["quiet-corner", "easy-to-talk"]);
  expect(tagged({ ...show, listed_until: endOfDay(SUMMER) }).mood_evidence).toEqual({ "quiet-corner": ["exhibition"] });
});

test("a faint tag is no evidence", () => {
  const event = tagged({ title: "Aurora", description: "Teatro Duse stagione invernale", categories: ["spettacoli"], address: "Via Cartoleria 42" });
  expect(event.mood_evidence["lights-down"]).toEqual(["show", "theatre-hall"]);
});

test("every list of names belongs to a tag", () => {
  expect(Object.keys({ ...PERFORMERS, ...SERIES }).filter((tag) => !TAGS[tag])).toEqual([]);
});

test("each listed Mood keeps its own evidence", () => {
  expect(tagged({ title: "DJ set all'aperto", day: SUMMER })).toMatchObject({
    category: "nightlife",
    mood_evidence: { "lively-room": ["dj-set"], "open-air": ["outdoors"] },
  });
});

test("any text gets a category, scores of two decimals, and evidence for exactly its listed Moods", () => {
  const text = fc.array(fc.oneof(fc.constantFrom(...phrases, "non", ".", "constructor"), fc.string({ unit: "binary" })), { maxLength: 20 });
  const listings = fc.record({
    title: text.map((words) => words.join(" ")),
    description: text.map((words) => words.join(" ")),
    address: fc.oneof(fc.string(), fc.constantFrom(null, "Via Irnerio 2/3", "Piazza Maggiore 6", "Via Matteotti 16")),
    categories: fc.subarray(["musica", "incontri", "spettacoli", "mostre", "food", "__proto__"]),
    day: fc.constantFrom(WINTER, SUMMER),
  });
  const holds = (listing) => {
    const { category, tags, moods, mood_evidence } = tagged(listing);
    expect(CATEGORY_IDS).toContain(category);
    expect(Object.values(moods).filter((score) => !/^0\.\d\d?$/.test(String(score)))).toEqual([]);
    expect(Object.keys(mood_evidence).sort()).toEqual(listedMoods(moods).sort());
    expect([...tags, ...Object.values(mood_evidence).flat()].filter((tag) => !TAG_LABELS[tag])).toEqual([]);
  };
  fc.assert(fc.property(listings, holds), { seed: 1, numRuns: 300 });
});

test("the vocabulary and the labels hold no word for a feeling", () => {
  const feelings = wordsOf(`triste tristezza felice felicità allegro allegria gioia noia annoiato amore paura ansia rabbia arrabbiato stanco stress
    stressato sereno calma calmo tranquillo rilassato relax malinconia nostalgia solitudine depresso emozione emozioni umore passione divertente
    romantico energia entusiasmo speranza dolore benessere sad happy joy bored love fear anxious angry tired stressed calm relaxed lonely depressed
    excited mood feeling cheerful gloomy romantic`);
  const labels = Object.values(TAG_LABELS).flatMap(Object.values);
  const known = new Set([...phrases, ...labels, ...SCOPES.flatMap((scope) => phrasesIn(scope.phrases))].flatMap(wordsOf));
  expect(feelings.filter((word) => known.has(word))).toEqual([]);
});
