import { sql } from "drizzle-orm";
import { addDays } from "#core";
import { startApi } from "../support/api.js";
import { CLOCK, listing, TODAY } from "../support/settings.js";

const MANY = 600;
const LATER = addDays(TODAY, 14);

let api, anna;
const listed = async (city, day = TODAY) => (await anna.listEvents({ city, day, limit: 500 })).events;
const change = (statement) => api.db.asOwner((tx) => tx.execute(statement));

beforeAll(async () => {
  api = await startApi();
  await api.import([listing("tonight"), listing("later", { starts_at: `${LATER}T21:00` })]);
  await api.import(
    Array.from({ length: MANY }, (_, index) => listing(`n${index}`, { starts_at: addDays(TODAY, index % 2) })),
    { city: "roma" },
  );
  anna = await api.member("anna");
});
afterEach(() => api.setClock(CLOCK));
afterAll(() => api.close());

test("a city that takes several queries to load is whole", async () => {
  const events = [...(await listed("roma")), ...(await listed("roma", addDays(TODAY, 1)))];
  expect(new Set(events.map(({ id }) => id)).size).toBe(MANY);
});

test("the day that comes into reach at midnight has its events", async () => {
  const countOf = async () => (await anna.listCities()).cities.find(({ id }) => id === "bologna").event_count;
  expect([(await listed("bologna")).length, await countOf()]).toEqual([1, 1]);
  api.setClock(`${addDays(TODAY, 1)}T00:00:00+02:00`);
  expect((await listed("bologna", LATER)).map(({ source_id }) => source_id)).toEqual(["later"]);
});

test("a change in one city shows at once, and the others stay in memory", async () => {
  const [{ id }] = await listed("bologna");
  const roma = await api.catalogue.city("roma", api.clock.now());

  await change(sql`insert into event_summaries values (${id}, 'it', 'In breve.', 'model')`);
  expect((await listed("bologna"))[0].ai_summary).toBe("In breve.");
  await change(sql`delete from event_summaries where event_id = ${id}`);
  expect((await listed("bologna"))[0].ai_summary).toBeNull();
  await change(sql`insert into event_moods values (${id}, 'hands-on', 0.5) on conflict (event_id, mood_id) do update set score = 0.5`);
  expect((await listed("bologna"))[0].moods["hands-on"]).toBe(0.5);
  await change(sql`delete from events where id = ${id}`);
  expect(await listed("bologna")).toEqual([]);

  expect(await api.catalogue.city("roma", api.clock.now())).toBe(roma);
});
