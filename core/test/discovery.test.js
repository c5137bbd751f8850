import { italianIso, listedUntil, nearestCity, offeredDays, prepareDay, scheduleOf } from "../src/index.js";
import { at, choices, event } from "./events.js";

const ids = (events) => events.map(({ id }) => id);
const daysOf = (each, now = "2027-05-13 09:00") =>
  offeredDays(at(now)).filter((day) => prepareDay([each])(choices({ day, now: at(now) })).events.length);

test("a three-day event is on each of its days, and on no other", () => {
  expect(daysOf(event("a", "2027-05-14 10:00", "2027-05-16 19:00"))).toEqual(["2027-05-14", "2027-05-15", "2027-05-16"]);
});

test("an end at midnight is exclusive", () => {
  expect(daysOf(event("a", "2027-05-15 21:00", "2027-05-16 00:00"))).toEqual(["2027-05-15"]);
  expect(daysOf(event("a", "2027-05-15", "2027-05-16"))).toEqual(["2027-05-15"]);
});

test("a late night is on its second day only while it runs", () => {
  const night = event("b", "2027-05-15 23:00", "2027-05-16 04:00");
  expect(daysOf(night)).toEqual(["2027-05-15"]);
  expect(daysOf(night, "2027-05-15 23:30")).toEqual(["2027-05-15", "2027-05-16"]);
  expect(daysOf(night, "2027-05-16 03:59")).toEqual(["2027-05-16"]);
  expect(daysOf(night, "2027-05-16 04:00")).toEqual([]);
  expect(daysOf(event("c", "2027-05-15 23:00", "2027-05-16 06:01"))).toEqual(["2027-05-15", "2027-05-16"]);
});

test("an event with no usable end lasts three hours, or its whole day where the time came from its text", () => {
  const start = { startsAt: at("2027-05-14 10:00"), timeKnown: true };
  const until = (fields) => italianIso(listedUntil({ ...start, endsAt: null, ...fields }));
  expect(until()).toBe("2027-05-14T13:00:00+02:00");
  expect(until({ endsAt: start.startsAt })).toBe("2027-05-14T13:00:00+02:00");
  expect(until({ timeFromText: true })).toBe("2027-05-15T00:00:00+02:00");
});

test("the small hours are offered under the evening before, by Mood, and left out of the counts", () => {
  const moods = { "lively-room": 0.9 };
  const rank = prepareDay([event("club", "2027-05-15 00:30", null, { moods }), event("dawn", "2027-05-15 06:00"), event("untimed", "2027-05-15")]);
  const friday = rank(choices());
  expect([ids(friday.events), ids(friday.after_midnight), friday.mood_counts["lively-room"]]).toEqual([[], ["club"], 0]);
  expect(rank(choices({ mood: "open-air" })).after_midnight).toEqual([]);
  expect(ids(rank(choices({ day: "2027-05-15" })).events)).toEqual(["club", "dawn", "untimed"]);
});

test("cancelled and expired events are not listed, and changed ones are", () => {
  const events = ["cancelled", "expired", "changed"].map((status) => event(status, "2027-05-14", null, { status }));
  expect(ids(prepareDay(events)(choices()).events)).toEqual(["changed"]);
});

test("a run is long from its eighth day", () => {
  expect(["2027-05-21", "2027-05-22"].map((end) => scheduleOf(event("a", "2027-05-14", end)).longRun)).toEqual([false, true]);
});

test("the nearest city to Modena is Bologna", () => expect(nearestCity({ lat: 44.647, lon: 10.925 }).id).toBe("bologna"));
