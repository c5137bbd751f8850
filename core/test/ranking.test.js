import { candidateOf, explainRank, prepareDay } from "../src/index.js";
import { at, choices, event } from "./events.js";

const tonight = (fields) => event("tonight", "2027-05-14 21:00", null, fields);
const explain = (each, overrides) => explainRank(candidateOf(each), choices(overrides));
const order = (events, overrides) => prepareDay(events)(choices(overrides)).events.map(({ id }) => id);

describe("the score", () => {
  test.each([
    ["a new user with no Mood, not started", tonight(), {}, 0.6],
    ["the same for an open exhibition", event("show", "2027-03-01", "2027-07-01"), {}, 0.5],
    [
      "a liked category, and a disliked Mood that is under the threshold",
      tonight({ moods: { "lively-room": 0.8, "open-air": 0.4, "hands-on": 0.2 } }),
      { mood: "lively-room", tastes: { "category:music": 1, "mood:hands-on": -1 } },
      0.8,
    ],
    ["three saves in its category and four in another", tonight(), { savesByCategory: { music: 3, talk: 4 } }, 0.63],
    ["two saves in its category", tonight(), { savesByCategory: { music: 2 } }, 0.6],
    [
      "a mean of 1 with the bonus, clamped",
      tonight({ moods: { "open-air": 0.5 } }),
      { mood: "open-air", tastes: { "category:music": 1, "mood:open-air": 1 }, savesByCategory: { music: 3 } },
      0.75,
    ],
  ])("%s", (_name, each, overrides, score) => expect(explain(each, overrides).rank.score).toBe(score));

  test("a running .7 ties with a waiting .5, and the earlier start wins", () => {
    const events = [tonight({ moods: { "open-air": 0.5 } }), event("z", "2027-05-14 17:00", null, { moods: { "open-air": 0.7 } })];
    const ranked = prepareDay(events)(choices({ mood: "open-air" })).events;
    expect(ranked.map(({ id, rank }) => [id, rank.score])).toEqual([
      ["z", 0.6],
      ["tonight", 0.6],
    ]);
  });
});

describe("the order", () => {
  test.each(["2027-05-14 21:00", "2027-05-14"])("a concert at %s comes before 30 open exhibitions", (start) => {
    const shows = Array.from({ length: 30 }, (_, index) => event(`a${index}`, "2026-11-01", "2027-07-01"));
    expect(order([...shows, event("concert", start)])[0]).toBe("concert");
  });

  test("a day's own event comes before a show that opens between now and that day", () => {
    expect(order([event("a", "2027-05-16", "2027-07-01"), event("b", "2027-05-20")], { day: "2027-05-20" })).toEqual(["b", "a"]);
  });

  test("an unknown time ties as the last moment of its day, and the id settles the rest", () => {
    expect(order([event("b", "2027-05-14"), event("a", "2027-05-14"), event("c", "2027-05-14 23:59")])).toEqual(["c", "a", "b"]);
  });

  test("a Mood lists scores of 0.3 and up, and is never padded", () => {
    const events = [0.29, 0.3, undefined].map((score, index) => event(`e${index}`, "2027-05-14", null, { moods: { "open-air": score } }));
    expect(order(events, { mood: "open-air" })).toEqual(["e1"]);
  });

  test("a dislike lowers an event and never hides it", () => {
    expect(order([event("a", "2027-05-14"), event("b", "2027-05-14", null, { category: "talk" })], { tastes: { "category:music": -1 } })).toEqual([
      "b",
      "a",
    ]);
  });

  test("anything but the explicit choices is refused", () => {
    expect(() => order([], { viewed: ["a"] })).toThrow(/exactly/);
    expect(() => prepareDay([])({ day: "2027-05-14", now: at("2027-05-14") })).toThrow(/exactly/);
  });
});

test.each([
  ["a strong Mood", { mood: "open-air", tastes: { "category:music": 1 } }, { kind: "mood" }],
  ["a weak Mood against a liked category", { mood: "slow-walk", tastes: { "category:music": 1 } }, { kind: "liked", key: "category:music" }],
  ["a liked Mood", { tastes: { "mood:open-air": 1 } }, { kind: "liked", key: "mood:open-air" }],
  ["saves alone", { savesByCategory: { music: 3 } }, { kind: "saves" }],
  ["saves that a dislike outweighs", { savesByCategory: { music: 3 }, tastes: { "category:music": -1 } }, { kind: "time" }],
  ["a Mood that the event is not listed under", { mood: "hands-on" }, { kind: "time" }],
  ["no choice at all", {}, { kind: "time" }],
])("the reason for %s", (_name, overrides, reason) => {
  expect(explain(tonight({ moods: { "open-air": 0.9, "slow-walk": 0.3, "hands-on": 0.1 } }), overrides).reason).toEqual(reason);
});
