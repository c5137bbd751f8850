import { savedSections } from "@/scenes/saved/sections";

const NOW = Date.parse("2027-05-14T22:00:00+02:00");

const event = (id, from, until, fields) => ({
  id,
  starts_at: `2027-${from}:00+02:00`,
  listed_until: `2027-${until}:00+02:00`,
  time_known: true,
  ...fields,
});
const idsOf = (events) => savedSections(events, NOW).map(({ key, data }) => [key, data.map(({ id }) => id)]);

test("Upcoming has the soonest first and all that has not ended, and Past the latest first", () => {
  const events = [
    event("last week", "05-07T21:00", "05-07T23:00"),
    event("cancelled", "05-20T21:00", "05-20T23:00", { status: "cancelled" }),
    event("just ended", "05-14T20:00", "05-14T22:00"),
    event("tomorrow", "05-15T21:00", "05-15T23:00"),
    event("today, no time", "05-14T00:00", "05-15T00:00", { time_known: false }),
    event("open show", "03-01T00:00", "05-18T00:00", { time_known: false }),
    event("on now", "05-14T21:00", "05-14T23:00"),
  ];
  expect(idsOf(events)).toEqual([
    ["upcoming", ["today, no time", "on now", "tomorrow", "open show", "cancelled"]],
    ["past", ["just ended", "last week"]],
  ]);
});

test("a section with no events is left out", () => {
  expect(idsOf([event("last week", "05-07T21:00", "05-07T23:00")])).toEqual([["past", ["last week"]]]);
  expect(idsOf([])).toEqual([]);
});
