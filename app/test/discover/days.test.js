import { CITY_IDS, offeredDays } from "@mood-events/core";
import { waitFor } from "@testing-library/react-native";
import { readStored, storedKeys, writeStored } from "@/services/storage";
import { z } from "zod";
import { CACHE_LIMITS, daysToKeep, readDays, storeDay } from "@/stores/dayCache";
import { DAYS_AHEAD, loadDay, useDays } from "@/stores/days";
import { signOut } from "@/stores/session";
import { eventOf, idOf, newPhone, NOW, server, signIn } from "./server";

beforeEach(newPhone);

const DAYS = offeredDays(Date.parse(NOW));
const TODAY = { city: "bologna", day: DAYS[0], language: "en" };
const ranked = (number) => eventOf(number, { rank: { score: 0.6, mood: 0.5, taste: 0.5, time: 1 } });
const page = (events, next_cursor = null) => ({ events, after_midnight: [ranked(9)], mood_counts: {}, next_cursor, now: NOW });

test("a day is fetched whole and with no Mood, and then the days after it", async () => {
  server.handlers.listEvents = ({ cursor }) => (cursor ? page([ranked(2)]) : page([ranked(1)], "more"));
  await loadDay(TODAY);
  await waitFor(async () => expect(await storedKeys("day:")).toHaveLength(1 + DAYS_AHEAD));
  const { events } = await readStored(`day:${idOf(1)}:bologna:${DAYS[0]}:en`, z.any());
  expect(events).toEqual([eventOf(1), eventOf(9), eventOf(2)]);
  expect(server.calls.filter((call) => "mood" in call)).toEqual([]);
});

test("a reply that comes after signing out is kept for nobody", async () => {
  server.handlers.listEvents = async () => {
    await signOut();
    await signIn(2);
    return page([ranked(1)]);
  };
  await loadDay(TODAY);
  expect([useDays.getState().entries, await storedKeys("day:")]).toEqual([{}, []]);
});

test("past days go, and the city in view is kept before others", () => {
  const entries = CITY_IDS.flatMap((city) => ["2027-05-13", ...DAYS].map((day) => ({ city, day, language: "en", fetchedAt: 0 })));
  const kept = daysToKeep(entries, { ...TODAY, city: "roma" }, DAYS[0]);
  expect(kept).toHaveLength(CACHE_LIMITS.days);
  expect(kept.filter(({ city }) => city === "roma").map(({ day }) => day)).toEqual(DAYS);
});

test("the device holds only what fits, and one huge day pushes out no other", async () => {
  const sizes = [900_000, 5_000_000, 900_000, 900_000];
  const entries = sizes.map((size, index) => ({ ...TODAY, day: DAYS[index], size, fetchedAt: 0, events: [] }));
  for (const entry of entries) await storeDay("me", entry, entries);
  expect(await storedKeys("day:")).toEqual([0, 2].map((index) => `day:me:bologna:${DAYS[index]}:en`));
});

test("one day's events are never read under another", async () => {
  await writeStored(`day:me:bologna:${DAYS[1]}:en`, { ...TODAY, size: 0, fetchedAt: 0, events: [] });
  const onDay = jest.fn();
  await readDays("me", onDay);
  expect([onDay.mock.calls, await storedKeys("day:")]).toEqual([[], []]);
});
