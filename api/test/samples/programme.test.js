import { addDays, agendaOf, candidateOf, CITY_IDS, italianInstant, italianIso, listedMoods, MOOD_IDS, offeredDays } from "#core";
import { programmeOf } from "../../src/pipeline/samples/programme.js";
import { readSamples } from "../../src/pipeline/samples/read.js";
import { countWords } from "../../src/pipeline/summarise/words.js";
import { INTENDED_MOODS } from "./intended-moods.js";

// Winter with a new year, both clock changes, and summer.
const FIRST_DAYS = ["2026-12-24", "2027-03-20", "2027-07-10", "2027-10-23"];

const keyOf = (event) => event.source_id.replace(/-\d{4}-\d\d-\d\d$/, "");

function dayOf(events, day, now) {
  const candidates = events.map((event) =>
    candidateOf({ ...event, id: event.source_id, starts_at: italianIso(event.starts_at), listed_until: italianIso(event.listed_until) }),
  );
  return agendaOf(candidates).rank({ day, now, mood: null, tastes: {}, savesByCategory: {} });
}

describe.each(FIRST_DAYS)("the fortnight from %s", (firstDay) => {
  const now = italianInstant(firstDay, "07:00");
  let events;
  beforeAll(async () => ({ events } = await readSamples("bologna", now)));

  test("Bologna has every Mood on every day, until its last minute", () => {
    for (const day of offeredDays(now)) {
      const { mood_counts } = dayOf(events, day, italianInstant(day, "23:59"));
      expect([day, MOOD_IDS.filter((id) => mood_counts[id] === 0)]).toEqual([day, []]);
    }
  });

  test("the tagger gives each sample the Moods that it is worded for, and offers only children's events to children", () => {
    const missed = events.flatMap((event) =>
      INTENDED_MOODS[keyOf(event)].filter((id) => !listedMoods(event.moods).includes(id)).map((id) => `${keyOf(event)} ${id}`),
    );
    expect([...new Set(missed)]).toEqual([]);
    const forChildren = events.filter((event) => listedMoods(event.moods).includes("with-kids")).map(keyOf);
    expect(forChildren.filter((key) => !INTENDED_MOODS[key].includes("with-kids"))).toEqual([]);
  });

  test("each day differs from the one before, and has long runs and an untimed event; some nights go past midnight", () => {
    const days = offeredDays(now).map((day) => dayOf(events, day, now));
    const keys = days.map((day) => day.events.map(({ candidate }) => keyOf({ source_id: candidate.id })));
    keys.slice(1).forEach((today, index) => expect(today.filter((key) => !keys[index].includes(key)).length).toBeGreaterThanOrEqual(6));
    for (const day of days) {
      const schedules = day.events.map(({ candidate }) => candidate.schedule);
      expect(schedules.filter(({ longRun }) => longRun)).toHaveLength(3);
      expect(schedules.filter(({ longRun, timeKnown }) => !longRun && !timeKnown)).toHaveLength(1);
    }
    expect(days.filter((day) => day.after_midnight.length > 0)).toHaveLength(10);
  });
});

test.each(CITY_IDS)("%s: the pipeline keeps every sample as written, with both summaries and no link", async (city) => {
  const now = italianInstant(FIRST_DAYS[0], "07:00");
  const { events, skipped, notes } = await readSamples(city, now);
  expect([skipped, Object.keys(notes).filter((kind) => kind !== "ended")]).toEqual([[], []]);
  const rows = new Map(programmeOf(city, addDays(FIRST_DAYS[0], -1), addDays(FIRST_DAYS[0], 15)).map(({ row }) => [row.id, row]));
  for (const event of events) {
    const { title, description, description_en, venue_name, lat, lon } = rows.get(event.source_id);
    expect(event).toMatchObject({ title, description, description_en, venue_name, lat, lon, source_url: null, status: "active" });
    expect(event.summaries.map(({ language, kind }) => `${language} ${kind}`)).toEqual(["it model", "en model"]);
    for (const { text } of event.summaries) expect(countWords(text)).toBeLessThanOrEqual(60);
  }
  for (const day of offeredDays(now)) expect(dayOf(events, day, italianInstant(day, "23:30")).events.length).toBeGreaterThanOrEqual(3);
});

test("an id holds its date, and stands for the same listing whichever day it is read on", () => {
  const seen = new Map();
  for (let day = "2023-12-01"; day < "2024-03-01"; day = addDays(day, 1)) {
    for (const listing of programmeOf("bologna", day, addDays(day, 2))) {
      expect(listing.row.id.endsWith(listing.row.starts_at.slice(0, 10))).toBe(true);
      expect(listing).toEqual(seen.get(listing.row.id) ?? listing);
      seen.set(listing.row.id, listing);
    }
  }
  expect(new Set([...seen.keys()].map((source_id) => keyOf({ source_id })))).toEqual(new Set(Object.keys(INTENDED_MOODS)));
});
