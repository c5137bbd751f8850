import fc from "fast-check";
import { addDays, isDay, italianDay, italianInstant } from "#core";
import { parseMoment } from "../../src/pipeline/formats/dates.js";
import { decode } from "../../src/pipeline/read-file.js";
import { clock, read, startsOf } from "./reading.js";

const row = (fields) => ({ title: "Coro", starts_at: "2027-05-14T21:00", ...fields });

test("every spelling of a date gives the same moment", () => {
  const months = "gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre".split(" ");
  const property = fc.property(fc.nat(9000), fc.nat(23), fc.integer({ min: 10, max: 59 }), (count, hour, minute) => {
    const day = addDays("2020-01-01", count);
    const [y, m, d] = day.split("-").map(Number);
    const instant = italianInstant(day, `${String(hour).padStart(2, "0")}:${minute}`);
    for (const date of [day, `${d}/${m}/${y}`, `${d}.${m}.${y - 2000}`, `mar ${d} ${months[m - 1]} ${y}`, `${d}-${months[m - 1].slice(0, 3)}-${y}`]) {
      expect(parseMoment(date)).toEqual({ day });
      expect(parseMoment(`${date} ore ${hour}.${minute}`)).toEqual({ day, instant });
    }
    expect(parseMoment(new Date(instant).toISOString())).toEqual({ day, instant });
  });
  fc.assert(property, { seed: 1 });
});

test("whatever is typed gives a real moment or none", () => {
  const pieces = fc.constantFrom(..."0 1 05 14 24 31 99 2027 / - . : T Z + pm ore mag lun".split(" "), " ", "14/05/2027 ");
  const property = fc.property(fc.string({ unit: pieces }), (text) => {
    const moment = parseMoment(text);
    return moment === null || (isDay(moment.day) && (!("instant" in moment) || italianDay(moment.instant) === moment.day));
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test.each(["31/02/2027", "14/05", "2027-05-14 25:00", "14/05/2027 10:00-12:00", "46521"])("%j is not a date", (text) =>
  expect(parseMoment(text)).toBeNull(),
);

test.each([
  ["2027-05-14T21:00", "", null, "2027-05-15T00:00", true],
  ["2027-05-14T21:00", "2027-05-14T21:00", null, "2027-05-15T00:00", true],
  ["2027-05-15T23:00", "2027-05-15T04:00", "2027-05-16T04:00", "2027-05-16T04:00", true],
  ["2027-05-14T10:00", "2027-05-16T19:00", "2027-05-16T19:00", "2027-05-16T19:00", true],
  ["2027-05-14", "2027-05-16", "2027-05-17T00:00", "2027-05-17T00:00", false],
  ["2027-03-28", "", null, "2027-03-29T00:00", false],
])("from %s to %j", async (starts_at, ends_at, ...expected) => {
  const [event] = (await read("table", [row({ starts_at, ends_at })])).events;
  expect([clock(event.ends_at), clock(event.listed_until), event.time_known]).toEqual(expected);
});

test.each([",", ";", "\t"])("a spreadsheet with %j, a BOM, a title, empty rows and decimal commas", async (separator) => {
  const lines = [["Programma"], [], [" Title", "Starts At", "LAT", "Lon"], ["", "", "", ""], ["Coro", "14/05/2027 21:00", '"44,5"', '"11,3"'], []];
  const { events } = await read("table", decode(Buffer.from(`\ufeff${lines.map((cells) => cells.join(separator)).join("\r\n")}`)));
  expect(events).toMatchObject([{ title: "Coro", starts_at: Date.parse("2027-05-14T19:00Z"), lat: 44.5, lon: 11.3 }]);
});

test("a bad row costs no other, and the report says why", async () => {
  const bad = [null, row({ id: "a", title: "" }), row({ starts_at: "boh" }), row({ ends_at: "2027-05-01" }), row({ venue_name: "Online" })];
  const rows = [...bad, row({ id: "b", lat: 45.46, lon: 9.19 }), row({ lat: 0, lon: 0 }), row(), row({ starts_at: "2020-01-01" })];
  const { events, skipped, notes, brokenIds } = await read("table", rows);
  expect(skipped.map(({ reason }) => reason)).toEqual(["broken_row", "no_title", "bad_date", "ends_before_start", "online", "too_far", "repeated"]);
  expect(events).toMatchObject([{ lat: null }]);
  expect([notes, brokenIds]).toEqual([{ coordinates_dropped: 1, ended: 1 }, ["a"]]);
});

test("a row with no id keeps the one that it is given when its case or description changes", async () => {
  const [before, after] = await Promise.all([read("table", [row()]), read("table", [row({ title: "CORO!", description: "Nuova" })])]);
  expect(after.events[0].source_id).toBe(before.events[0].source_id);
});

test.each(["77", "77.0", "77,0"])("an id that a spreadsheet saved as %s is 77", async (id) =>
  expect((await read("table", `id;title;starts_at\n${id};Coro;2027-05-14\n`)).events).toMatchObject([{ source_id: "77" }]),
);

test.each([
  ["", /empty/],
  ["[]", /empty/],
  ['[{"title": "Co', /cut short/],
  ["title,starts_at,tags\nCoro,2027-05-14,a\nBanda,2027-05-1", /cut short/],
  ['title,starts_at\n"Coro,2027-05-14\n"Banda",2027-05-15\n', /quotation mark/],
  ["title,starts_at\nCoro,05/14/2027\nBanda,05/06/2027\n", /month first/],
  ["<!DOCTYPE html>", /web page/],
  ["name,when\na,b\n", /title and starts_at/],
  ["[".repeat(100), /nested/],
])("unreadable file %# names its cause", (text, cause) => expect(read("table", text)).rejects.toThrow(cause));

test("bytes that are not UTF-8 are refused", () => expect(() => decode(Buffer.from("caffè ", "latin1"))).toThrow(/UTF-8/));

describe("bologna", () => {
  test("a list of dates gives those days alone", async () => {
    const result = await read("bologna", [
      { id: 1, title: "Coro", start: "2027-05-03", end: "2027-05-10", date_multiple: "2027-05-03,2027-05-10,2027-05-10" },
    ]);
    expect(startsOf(result)).toEqual(["2027-05-03T00:00", "2027-05-10T00:00"]);
    expect(result.events[1]).toMatchObject({ source_id: "1", occurrence: "2027-05-10", time_known: false, ends_at: null });
  });

  test("a time in the text is taken for one day, and not for a run", async () => {
    const csv = "id;title;description;coordinate;start;end\n1;Coro;ore 18;44.5, 11.3;2027-05-03;\n2;Mostra;ore 18;;2027-05-03;2027-05-09\n";
    const [day, run] = (await read("bologna", csv)).events;
    expect([clock(day.starts_at), clock(day.listed_until), day.lat]).toEqual(["2027-05-03T18:00", "2027-05-04T00:00", 44.5]);
    expect([run.time_known, clock(run.ends_at)]).toEqual([false, "2027-05-10T00:00"]);
  });

  test("an online event stays only with a street address", async () => {
    const online = { title: "Lezione", start: "2027-05-03", online: "SI" };
    const { events, skipped } = await read("bologna", [online, { ...online, address: "Via Verdi 1" }]);
    expect([events.length, skipped]).toEqual([1, [{ row: 1, reason: "online", detail: "" }]]);
  });
});
