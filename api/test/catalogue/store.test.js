import { storeRead } from "../../src/pipeline/store/index.js";
import { read } from "../formats/reading.js";
import { startApi } from "../support/api.js";
import { CLOCK, listing, TODAY } from "../support/settings.js";

let api, anna;
beforeAll(async () => {
  api = await startApi();
  anna = await api.member("anna");
});
afterAll(() => api.close());

const now = Date.parse(CLOCK);
const cards = async (word) =>
  (await anna.listEvents({ city: "bologna", day: TODAY })).events.filter(({ title }) => title.toLowerCase().includes(word));
const saved = async (word) => (await anna.listSaves()).events.filter(({ title }) => title.toLowerCase().includes(word));
const from = (source, ...rows) => api.import([...rows, listing(`other ${source}`)], { source });
const statusOf = async (id) => (await anna.getEvent({ id })).status;
const readOf = (content, format = "table") => read(format, content, { now });
const storeFile = async (source, content, format) => storeRead(api.db, { city: "bologna", source, now, read: await readOf(content, format) });

test("an edit keeps the id and stays changed; two absences expire; a return is active", async () => {
  await from("A", listing("77", { title: "Note &amp; Portici" }));
  const [{ id }] = await cards("portici");
  await anna.saveEvent({ event_id: id });
  const edited = listing("77", { title: "Note & Portici + ospiti" });
  expect(await from("A", edited)).toMatchObject({ changed: 1 });
  expect(await from("A", edited)).toEqual({ unchanged: 2, merged: 0, skipped: 0 });
  expect(await cards("portici")).toMatchObject([{ id, status: "changed", changed_at: CLOCK }]);
  expect(await saved("portici")).toMatchObject([{ id, title: "Note & Portici + ospiti" }]);
  for (const [rows, status] of [
    [[], "changed"],
    [[], "expired"],
    [[edited], "active"],
    [[{ ...edited, status: "cancelled" }], "cancelled"],
  ]) {
    await from("A", ...rows);
    expect(await statusOf(id)).toBe(status);
  }
});

test("what has begun, is merely broken or lies past a cut feed does not expire", async () => {
  const begun = listing("begun", { starts_at: `${TODAY}T17:00` });
  await from("B", begun, listing("broken"), listing("late", { starts_at: "2027-06-01T21:00" }));
  const cut = { ...(await readOf([listing("other B"), listing("broken", { starts_at: "domani" })])), lastDay: TODAY };
  expect(await storeRead(api.db, { city: "bologna", source: "B", read: cut, now })).toEqual({ unchanged: 1, merged: 0, skipped: 1 });
});

test("a single event keeps its id as it gains and loses dates", async () => {
  const next = listing("serie", { starts_at: "2027-05-21T21:00" });
  await from("C", listing("serie"));
  const [{ id }] = await cards("serie");
  await from("C", listing("serie"), next);
  expect(await cards("serie")).toMatchObject([{ id, status: "active" }]);
  expect(await from("C", next)).toEqual({ unchanged: 2, missing: 1, merged: 0, skipped: 0 });
});

test("new tags are no change and keep a model's summary, which a new description drops", async () => {
  const first = await readOf([listing("riassunto", { description: "Prima." })]);
  const store = (fields) => storeRead(api.db, { city: "bologna", source: "D", now, read: { ...first, events: [{ ...first.events[0], ...fields }] } });
  await store({ summaries: [{ language: "it", text: "In breve.", kind: "model" }] });
  await store({ category: "sport", venue_name: "Nome nuovo" });
  expect(await cards("riassunto")).toMatchObject([{ status: "active", category: "sport", ai_summary: "In breve." }]);
  await store({ description: "Dopo." });
  expect(await cards("riassunto")).toMatchObject([{ status: "changed", ai_summary: null }]);
});

test("two sources make one card, which outlives one's withdrawal and heeds one's cancellation", async () => {
  const first = listing("q1", { title: "Quartetto Reno in concerto", venue_name: "Teatro Aurora" });
  const second = listing("q2", { title: "QUARTETTO RENO", venue_name: "Teatro Aurora - Sala grande" });
  await from("E", first);
  const [{ id }] = await cards("reno");
  await from("F", second, { ...second, id: "q3", starts_at: `${TODAY}T17:00` });
  expect(await cards("reno")).toMatchObject([{ id, sources: [{ name: "E" }, { name: "F" }] }, { sources: [{ name: "F" }] }]);
  await from("E");
  await from("E");
  expect(await anna.getEvent({ id })).toMatchObject({ status: "active", source_name: "F", sources: [{ name: "F" }] });
  await from("E", first);
  expect(await anna.getEvent({ id })).toMatchObject({ status: "active", source_name: "E" });
  await from("F", { ...second, status: "cancelled" });
  expect(await statusOf(id)).toBe("cancelled");
});

test("a listing with only a date joins its timed twin, unless two showings fit", async () => {
  const timed = listing("i", { title: "Duo Navile", venue_name: "Teatro Aurora" });
  await from("I", { ...timed, starts_at: TODAY });
  const [{ id }] = await cards("navile");
  await from("J", timed);
  expect(await cards("navile")).toMatchObject([
    { id, time_known: true, starts_at: `${TODAY}T21:00:00+02:00`, sources: [{ name: "J" }, { name: "I" }] },
  ]);
  await from("J", timed, { ...timed, id: "j", starts_at: `${TODAY}T19:00` });
  expect(await cards("navile")).toHaveLength(3);
  expect(await anna.getEvent({ id })).toMatchObject({ time_known: false, sources: [{ name: "I" }] });
});

test("an event that has begun keeps the description that Gancio stops giving", async () => {
  const running = { id: 1, title: "Festival Lame", start_datetime: now / 1000 - 2 * 86_400, end_datetime: now / 1000 + 86_400 };
  await storeFile("K", [{ ...running, description: "Concerti jazz all'aperto." }], "gancio");
  const before = await cards("lame");
  expect(before).toMatchObject([{ description: "Concerti jazz all'aperto." }]);
  expect(await storeFile("K", [running], "gancio")).toMatchObject({ unchanged: 1 });
  expect(await cards("lame")).toEqual(before);
});

test("whoever saved one date of a series sees it cancelled", async () => {
  const event = (line) => `BEGIN:VEVENT\nUID:1\nSUMMARY:Coro Idice\nDTSTART:20270514T210000\n${line}\nEND:VEVENT\n`;
  const calendar = (edit = "") => `BEGIN:VCALENDAR\n${event("RRULE:FREQ=WEEKLY;COUNT=3")}${edit}END:VCALENDAR`;
  await storeFile("L", calendar(), "ics");
  const [{ id }] = await cards("idice");
  await anna.saveEvent({ event_id: id });
  expect(await storeFile("L", calendar(event("RECURRENCE-ID:20270514T210000\nSTATUS:CANCELLED")), "ics")).toMatchObject({
    cancelled: 1,
    unchanged: 2,
  });
  expect([await cards("idice"), await saved("idice")]).toMatchObject([[], [{ id, status: "cancelled" }]]);
});

test("a save and a Plan follow their event into a card and out again", async () => {
  const trio = listing("t", { title: "Trio Savena" });
  const later = { ...trio, starts_at: `${TODAY}T22:30` };
  await from("G", trio);
  await from("H", later);
  const [card, twin] = await cards("savena");
  await anna.saveEvent({ event_id: twin.id });
  const plan = await anna.createPlan({ event_id: twin.id, title: "Andiamo" });
  for (const [row, { id }] of [
    [trio, card],
    [later, twin],
  ]) {
    await from("H", row);
    expect(await saved("savena")).toMatchObject([{ id }]);
    expect((await anna.getPlan({ id: plan.id })).event.id).toBe(id);
  }
  await anna.saveEvent({ event_id: card.id });
  await from("H", trio);
  await anna.saveEvent({ event_id: twin.id });
  expect(await saved("savena")).toMatchObject([{ id: card.id }]);
});

test("events long past are deleted unless someone saved them", async () => {
  const [{ id }] = await cards("riassunto");
  api.setClock("2027-10-01T12:00:00+02:00");
  await api.import([listing("autunno", { starts_at: "2027-10-02" })]);
  expect((await anna.try.getEvent({ id })).status).toBe(404);
  expect(await saved("savena")).toHaveLength(1);
});
