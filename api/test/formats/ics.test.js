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
