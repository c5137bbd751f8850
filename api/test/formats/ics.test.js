import fc from "fast-check";
import { addDays } from "#core";
import { clock, read, startsOf } from "./reading.js";

const event = (...lines) => ["BEGIN:VEVENT", ...lines, "UID:a", "SUMMARY:Coro", "END:VEVENT"].join("\r\n");
const calendar = (...parts) => ["BEGIN:VCALENDAR", ...parts, "END:VCALENDAR"].join("\r\n");
const readCalendar = (...parts) => read("ics", calendar(...parts));
const utcStarts = ({ events }) => events.map(({ starts_at }) => new Date(starts_at).toISOString().slice(0, 16));

test("an all-day event gains no day", async () => {
  const [day] = (await readCalendar(event("DTSTART;VALUE=DATE:20270425", "DTEND;VALUE=DATE:20270426"))).events;
  expect([clock(day.starts_at), clock(day.listed_until), day.time_known]).toEqual(["2027-04-25T00:00", "2027-04-26T00:00", false]);
});

test("a weekly event keeps its hour when the clocks change", async () => {
  const result = await readCalendar(event("DTSTART;TZID=Europe/Rome:20270325T210000", "RRULE:FREQ=WEEKLY;COUNT=2"));
  expect(utcStarts(result)).toEqual(["2027-03-25T20:00", "2027-04-01T19:00"]);
});

const ownZone =
  "BEGIN:VTIMEZONE\nTZID:Own\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0530\nTZOFFSETTO:+0530\nEND:STANDARD\nEND:VTIMEZONE";

test.each([
  [";TZID=Europe/Rome", "", "19:00"],
  ["", "", "19:00"],
  ["", "X-WR-TIMEZONE:Europe/London", "20:00"],
  [";TZID=GMT Standard Time", "", "20:00"],
  [";TZID=Own", ownZone, "15:30"],
])("21:00 in zone case %#", async (zone, head, utc) =>
  expect(utcStarts(await readCalendar(head, event(`DTSTART${zone}:20270710T210000`)))).toEqual([`2027-07-10T${utc}`]),
);

test("dates are cancelled, excluded, moved and added, and each keeps its original name", async () => {
  const { events } = await readCalendar(
    event("DTSTART:20270503T210000", "RRULE:FREQ=WEEKLY;UNTIL=20270524", "EXDATE:20270517T190000Z", "RDATE:20271001T180000"),
    event("RECURRENCE-ID:20270510T210000", "DTSTART:20270510T210000", "STATUS:CANCELLED"),
    event("RECURRENCE-ID:20270524T210000", "DTSTART:20270525T200000"),
  );
  expect(events.map((each) => `${each.occurrence.slice(5, 10)} ${clock(each.starts_at)} ${each.status}`).sort()).toEqual([
    "05-03 2027-05-03T21:00 active",
    "05-10 2027-05-10T21:00 cancelled",
    "05-24 2027-05-25T20:00 active",
    "10-01 2027-10-01T18:00 active",
  ]);
});

test("a rule is expanded for 90 days, and a monthly 31st skips short months", async () => {
  expect((await readCalendar(event("DTSTART:20200101T210000", "RRULE:FREQ=DAILY"))).events).toHaveLength(90);
  expect(startsOf(await readCalendar(event("DTSTART:20270131T210000", "RRULE:FREQ=MONTHLY")))).toEqual(["2027-03-31T21:00"]);
});

test("a rule that repeats every second and a private event cost no other", async () => {
  const start = "DTSTART:20270503T210000";
  const result = await readCalendar(
    event("UID:b", start, "RRULE:FREQ=SECONDLY"),
    event("UID:c", start, "CLASS:PRIVATE"),
    event("UID:__proto__", start),
  );
  expect(result.skipped.map(({ reason }) => reason)).toEqual(["bad_rule", "private"]);
  expect(result).toMatchObject({ events: [{ source_id: "__proto__" }], lastDay: "2027-05-30" });
});

test("a calendar with no rules speaks only up to its last date", async () =>
  expect((await readCalendar(event("DTSTART:20270403T210000"))).lastDay).toBe("2027-04-03"));

test("a calendar that is cut short is refused", () =>
  expect(read("ics", calendar(event("DTSTART:20270503T210000")).replace("END:VCALENDAR", ""))).rejects.toThrow(/cut short/));

test("an end before the start on one date is the next morning only for a night", async () => {
  const { events, skipped } = await readCalendar(
    event("UID:night", "DTSTART:20270503T230000", "DTEND:20270503T040000"),
    event("UID:slip", "DTSTART:20270503T083000", "DTEND:20270503T080000"),
    event("UID:evening", "DTSTART:20270503T210000", "DTEND:20270503T200000"),
  );
  expect(events.map(({ ends_at }) => clock(ends_at))).toEqual(["2027-05-04T04:00"]);
  expect(skipped.map(({ reason }) => reason)).toEqual(["ends_before_start", "ends_before_start"]);
});

test("a faulty date of a series that has ended does not make the calendar unreadable", async () => {
  const result = await readCalendar(
    event("DTSTART:20260503T210000", "RRULE:FREQ=DAILY;COUNT=3", "RDATE:20260601T210000"),
    event("RECURRENCE-ID:20260504T210000", "DTSTART:20260509T210000", "DTEND:20260504T220000"),
  );
  expect(result).toMatchObject({ events: [], skipped: [{ reason: "ends_before_start" }] });
});

test.each([
  ["on no known clock", ":20270503T190000Z", "20270504T060000", ["2027-05-03T21:00", "2027-05-05T21:00"]],
  ["on the Italian clock", ":20270503T223000Z", "20270505T003000", ["2027-05-04T00:30", "2027-05-06T00:30"]],
  ["on the series' clock", ";TZID=Europe/London:20270503T200000", "20270504T200000", ["2027-05-03T21:00", "2027-05-05T21:00"]],
])("an EXDATE with no zone, %s, drops its date", async (_what, start, excluded, starts) =>
  expect(startsOf(await readCalendar(event(`DTSTART${start}`, "RRULE:FREQ=DAILY;COUNT=3", `EXDATE:${excluded}`)))).toEqual(starts),
);

test("an all-day series as Exchange writes it: UNTIL and RECURRENCE-ID are local midnights", async () => {
  const result = await readCalendar(
    event("DTSTART;VALUE=DATE:20270504", "RRULE:FREQ=WEEKLY;UNTIL=20270517T220000Z"),
    event("RECURRENCE-ID;TZID=W. Europe Standard Time:20270511T000000", "DTSTART;VALUE=DATE:20270512"),
  );
  expect(startsOf(result)).toEqual(["2027-05-04T00:00", "2027-05-12T00:00", "2027-05-18T00:00"]);
});

test("THISANDFUTURE moves every later date, and a higher SEQUENCE replaces a lower one", async () => {
  const result = await readCalendar(
    event("DTSTART:20270503T210000", "RRULE:FREQ=DAILY;COUNT=3", "SEQUENCE:1"),
    event("DTSTART:20270401T100000"),
    event("RECURRENCE-ID;RANGE=THISANDFUTURE:20270504T210000", "DTSTART:20270504T180000"),
  );
  expect(startsOf(result)).toEqual(["2027-05-03T21:00", "2027-05-04T18:00", "2027-05-05T18:00"]);
});

test("a rule gives every nth day at its own hour, less those excluded, wherever the clock is", async () => {
  const property = fc.asyncProperty(fc.nat(400), fc.integer({ min: 1, max: 20 }), fc.nat(80), async (back, interval, dropped) => {
    const days = Array.from({ length: 500 }, (_, index) => addDays("2027-03-01", index * interval - back));
    const listed = days.filter((day) => day >= "2027-03-01" && day < "2027-05-30");
    const gone = listed[dropped % listed.length];
    const stamp = (day) => `;TZID=Europe/Rome:${day.replaceAll("-", "")}T210000`;
    const result = await readCalendar(event(`DTSTART${stamp(days[0])}`, `RRULE:FREQ=DAILY;INTERVAL=${interval}`, `EXDATE${stamp(gone)}`));
    expect(startsOf(result)).toEqual(listed.filter((day) => day !== gone).map((day) => `${day}T21:00`));
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
