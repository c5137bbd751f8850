import fc from "fast-check";
import {
  agendaOf,
  candidateOf,
  compareTied,
  explainRank,
  isOnDay,
  italianDay,
  italianTime,
  MINUTE_MS,
  MOOD_THRESHOLD,
  offeredDays,
} from "../src/index.js";
import { at, event } from "./events.js";

const FIRST = at("2027-10-29");
const MOODS = ["lively-room", "open-air", "hands-on"];
const CATEGORIES = ["music", "talk"];

// Few values, so that ties, and a clock that stands on a start or an end, are common.
const instant = fc.nat(40).map((step) => FIRST + step * 120 * MINUTE_MS);
const written = (moment, timed) => (timed ? `${italianDay(moment)} ${italianTime(moment)}` : italianDay(moment));
const someOf = (keys, values) => fc.dictionary(fc.constantFrom(...keys), fc.constantFrom(...values));

const events = fc
  .array(fc.tuple(instant, fc.option(instant), fc.boolean(), fc.constantFrom(...CATEGORIES), someOf(MOODS, [0.29, 0.3, 0.55, 1])), { size: "medium" })
  .map((all) =>
    all.map(([start, end, timed, category, moods], index) =>
      event(`e${index}`, written(start, timed), end && written(end, timed), { category, moods }),
    ),
  );

const visit = fc.record({
  day: fc.constantFrom(...offeredDays(FIRST).slice(0, 4)),
  now: fc.tuple(instant, fc.constantFrom(-1, 0, 1)).map(([moment, off]) => moment + off),
  mood: fc.constantFrom(null, ...MOODS),
  tastes: someOf([...MOODS.map((id) => `mood:${id}`), ...CATEGORIES.map((id) => `category:${id}`)], [-1, 0, 1]),
  savesByCategory: someOf(CATEGORIES, [2, 3]),
});

test("whoever came before, and at whatever time, a list is each event's own rank in order", () => {
  fc.assert(
    fc.property(events, fc.array(visit, { minLength: 8 }), (all, visits) => {
      const candidates = all.map(candidateOf);
      const agenda = agendaOf(candidates);
      for (const choices of visits) {
        const oneByOne = candidates
          .filter(({ schedule, moods }) => isOnDay(schedule, choices.day, choices.now) && (!choices.mood || moods[choices.mood] >= MOOD_THRESHOLD))
          .map((candidate) => ({ candidate, rank: explainRank(candidate, choices).rank }))
          .sort((a, b) => b.rank.score - a.rank.score || compareTied(a.candidate, b.candidate));
        const brief = (ranked) => ranked.map(({ candidate, rank }) => `${candidate.id} ${Object.values(rank)}`);
        expect(brief(agenda.rank(choices).events)).toEqual(brief(oneByOne));
      }
    }),
    { seed: 8, numRuns: 40 },
  );
});
