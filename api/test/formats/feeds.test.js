import fc from "fast-check";
import { addDays, DAY_MS, weekdayOf } from "#core";
import { datesOfPeriod, parseSchedule } from "../../src/pipeline/formats/firenze-schedule.js";
import { joinGancio } from "../../src/pipeline/formats/gancio.js";
import { clock, NOW, read, startsOf } from "./reading.js";

describe("firenze", () => {
  const link = "https://example.org/coro";
  const readFeature = (appuntamenti, ...coordinates) =>
    read(
      "firenze",
      { features: [{ geometry: { coordinates }, properties: { titolo: "Coro", feelflorence_link: link, appuntamenti } }] },
      { city: "firenze" },
    );

  test("each block has its own dates, venue and point", async () => {
    const text =
      "A\nQuando:\nDa 01/03/2027 a 14/03/2027:\n - Sabato dalle 20:30\nDove:\nSala Uno\n\nB\nQuando:\n01/12/2027 dalle 10:00 alle 17:30\nDove:\nSala Due";
    const { events } = await readFeature(text, [11.25, 43.76], [11.26, 43.77]);
    expect(events.map((event) => [event.source_id, clock(event.starts_at), clock(event.ends_at), event.venue_name, event.lat])).toEqual([
      [link, "2027-03-06T20:30", null, "Sala Uno", 43.76],
      [link, "2027-03-13T20:30", null, "Sala Uno", 43.76],
      [link, "2027-12-01T10:00", "2027-12-01T17:30", "Sala Due", 43.77],
    ]);
  });

  test("19/01/2038 is no end", async () => {
    const [event] = (await readFeature("Quando:\nDa 07/01/2027 a 19/01/2038")).events;
    expect([event.ends_at, clock(event.listed_until)]).toEqual([null, "2038-01-20T00:00"]);
  });

  test("a weekly line gives every such day of its range, and no other", () => {
    const names = "Domenica Lunedì Martedì Mercoledì Giovedì Venerdì Sabato".split(" ");
    const property = fc.property(fc.nat(30), fc.integer({ min: 2, max: 50 }), fc.nat(6), (offset, length, weekday) => {
      const days = Array.from({ length }, (_, index) => addDays("2027-03-02", offset + index));
      const [first, last] = [days[0], days.at(-1)].map((day) => day.split("-").reverse().join("/"));
      const [{ periods }] = parseSchedule(`Quando:\nDa ${first} a ${last}:\n - ${names[weekday]} dalle 21:00`, () => {});
      const starts = datesOfPeriod(periods[0], { now: NOW, horizon: NOW + 90 * DAY_MS }).map(({ start }) => clock(start.instant));
      expect(starts).toEqual(days.filter((day) => weekdayOf(day) === weekday).map((day) => `${day}T21:00`));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("gancio", () => {
  const event = { id: 7, title: "Cena", slug: "cena", start_datetime: Date.parse("2027-05-14T19:00Z") / 1000, end_datetime: null };

  test("the two endpoints join on id", async () => {
    const listed = { events: [{ ...event, place: { name: "Sala Uno", latitude: 44.5, longitude: 11.3 } }] };
    const text = joinGancio(JSON.stringify(listed), JSON.stringify([{ ...event, description: "<p>Si mangia</p>", place: { name: "Sala Uno" } }]));
    expect((await read("gancio", text, { baseUrl: "https://example.org/" })).events).toMatchObject([
      { source_id: "7", description: "Si mangia", lat: 44.5, ends_at: null, source_url: "https://example.org/event/cena" },
    ]);
  });

  test("a time in milliseconds is the same time", async () =>
    expect(startsOf(await read("gancio", [{ ...event, start_datetime: event.start_datetime * 1000 }]))).toEqual(["2027-05-14T21:00"]));

  test("an empty list is a failed read", () => expect(() => joinGancio("[]", JSON.stringify([event]))).toThrow(/empty/));
});
