import { jest } from "@jest/globals";
import { addDays, italianInstant, italianIso } from "#core";
import { SAMPLE_SOURCE, topUpSamples } from "../../src/pipeline/samples/index.js";
import { startApi } from "../support/api.js";
import { TODAY } from "../support/settings.js";

let api, member;

async function topUpAt(day, time) {
  api.setClock(italianIso(italianInstant(day, time)));
  await topUpSamples({ db: api.db, now: api.clock.now() });
}

beforeAll(async () => {
  api = await startApi();
  member = await api.member("anna", { language: "en" });
  await topUpAt(TODAY, "00:10");
});
afterAll(() => api.close());

test("samples are labelled, name no organiser, and have a model's summary in the reader's language", async () => {
  for (const city of ["bologna", "venezia"]) {
    const { events } = await member.listEvents({ city, day: addDays(TODAY, 13) });
    expect(events.length).toBeGreaterThan(3);
    for (const event of events) {
      expect(event).toMatchObject({ sample: true, source_name: SAMPLE_SOURCE, source_url: null, summary_kind: "model", ai_summary_lang: "en" });
    }
  }
});

test.each(["00:10", "12:00", "23:59"])("Jazz all'aperto finds one today at %s", async (time) => {
  await topUpAt(TODAY, time);
  for (const q of ["Jazz all'aperto", "outdoor jazz"]) {
    const { events } = await member.searchEvents({ city: "bologna", day: TODAY, q });
    expect(events[0]).toMatchObject({ match: "all", title: expect.stringMatching(/^Jazz all'aperto/) });
  }
});

test("a second top-up on the same day is one look at the database", async () => {
  const asOwner = jest.fn(api.db.asOwner);
  await topUpSamples({ db: { asOwner }, now: italianInstant(TODAY, "20:00") });
  expect(asOwner).toHaveBeenCalledTimes(1);
});

test("later top-ups add days and leave saved samples as they were, even if the clock is set back", async () => {
  await topUpAt(TODAY, "08:00");
  for (const day of [TODAY, addDays(TODAY, 13)]) {
    for (const { id } of (await member.listEvents({ city: "bologna", day })).events) await member.saveEvent({ event_id: id });
  }
  const saved = async () => (await member.listSaves()).events.map(({ source_checked_at, ...event }) => event);
  const before = await saved();
  for (const days of [-5, -4, 1]) await topUpAt(addDays(TODAY, days), "08:00");
  expect(await saved()).toEqual(before);
  expect(new Set(before.map(({ status }) => status))).toEqual(new Set(["active"]));
  expect((await member.listEvents({ city: "bologna", day: addDays(TODAY, 14) })).events.length).toBeGreaterThan(12);
});
