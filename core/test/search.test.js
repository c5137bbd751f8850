import { agendaOf, candidateOf } from "../src/index.js";
import { buildSearchIndex, searchDay, searchTermsOf } from "../src/search/index.js";
import { SAME_MEANING } from "../src/search/vocabulary.js";
import { stem } from "../src/search/words.js";
import { choices, event } from "./events.js";

const listed = (id, title, fields = {}, start = "2027-05-14 21:00") =>
  event(id, start, null, { title, description: "", venue_name: null, category: "other", tags: [], ...fields });

const events = [
  listed("jazz", "Caffè e jazz all'aperto"),
  listed("free-jazz", "Free jazz in cantina", {}, "2027-05-14 19:00"),
  listed("tomorrow", "Jazz all'aperto del sabato", {}, "2027-05-15 21:00"),
  listed("over", "Jazz all'aperto a colazione", {}, "2027-05-14 08:00"),
  listed("concert", "Concerto per organo", { description: "Prima parte. Ingresso gratuito" }),
  listed("wine", "Degustazione di vini", { venue_name: "Biblioteca Salaborsa" }),
  listed("show", "Sguardi", { category: "exhibition", description_en: "Portraits in black and white" }),
  listed("monster", "Il mostro della palude", { category: "theatre" }),
];
const [agenda, index] = [agendaOf(events.map(candidateOf)), buildSearchIndex(events.map(searchTermsOf))];
const search = (query, overrides) => searchDay(agenda, index, query, choices(overrides));
const found = (query, overrides) => search(query, overrides).map(({ candidate, match }) => `${candidate.id} ${match}`);

test.each([
  "jazz all'aperto",
  "JAZZ all’aperto",
  "jazz allʼaperto",
  "aperto jazz",
  "outdoor jazz",
  "jazz open air",
  "jazz all'aria aperta",
  "caffe' jazz",
])("%s puts the event with every word above an earlier one with some, on that day only", (query) =>
  expect(found(query)).toEqual(["jazz all", "free-jazz some"]),
);

test.each([
  ["caffe", ["jazz all"]],
  ["concerti", ["concert all"]],
  ["concerts in Bologna tonight", ["concert all"]],
  ["wine tasting", ["wine all"]],
  ["sala borsa", ["wine all"]],
  ["biblioteche", ["wine all"]],
  ["mostre", ["show all"]],
  ["portrait", ["show all"]],
  ["gratis", ["concert all"]],
  ["free", ["free-jazz all", "concert all"]],
  ["party", []],
  ["degustazoine", ["wine near"]],
  ["taetro", ["monster near"]],
  ["sguar", ["show near"]],
  ["degustazoine organo", ["concert some"]],
  ["?!", []],
  ["constructor __proto__", []],
])("%s finds %j", (query, expected) => expect(found(query)).toEqual(expected));

test("a result names the words that matched, or the near spelling", () => {
  expect(search("Outdoor JAZZ").map(({ words }) => words)).toEqual([["outdoor", "jazz"], ["jazz"]]);
  expect(search("degustazoine")[0].words).toEqual(["degustazione"]);
});

test("within a group the order is the formula's, with no Mood", () => {
  const results = search("organo sguardi", { mood: "open-air", tastes: { "category:exhibition": 1 } });
  expect(results.map(({ candidate, rank }) => [candidate.id, rank.score, rank.mood])).toEqual([
    ["show", 0.75, 0.5],
    ["concert", 0.6, 0.5],
  ]);
});

test.each([
  "gioco giochi",
  "museo musei",
  "viaggio viaggi",
  "spiaggia spiagge",
  "dialogo dialoghi",
  "library libraries",
  "class classes",
  "movie movies",
  "dj djs",
])("%s are one word", (pair) => expect(new Set(pair.split(" ").map(stem)).size).toBe(1));

test("no word of the vocabulary has two meanings", () => {
  const stems = SAME_MEANING.flatMap((words) => [...new Set(words.map(stem))]);
  expect(stems.filter((each, at) => stems.indexOf(each) !== at)).toEqual([]);
});
