import { execFileSync } from "node:child_process";
import fc from "fast-check";
import { addDays, endOfDay, HOUR_MS, isDay, italianDay, italianInstant, italianIso, italianTime, offeredDays } from "../src/days.js";

const intl = new Intl.DateTimeFormat("sv", { timeZone: "Europe/Rome", dateStyle: "short", timeStyle: "short" });
const instants = fc.integer({ min: Date.UTC(2019, 0) / 60_000, max: Date.UTC(2039, 0) / 60_000 }).map((minutes) => minutes * 60_000);

test("an instant reads as Intl reads it in Rome, and its ISO form is the same instant", () => {
  fc.assert(
    fc.property(instants, (instant) => {
      expect(`${italianDay(instant)} ${italianTime(instant)}`).toBe(intl.format(instant));
      expect(Date.parse(italianIso(instant))).toBe(instant);
      expect([0, HOUR_MS]).toContain(instant - italianInstant(italianDay(instant), italianTime(instant)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(["UTC", "America/New_York", "Europe/London", "Europe/Rome", "Pacific/Auckland"])("a device in %s reads every hour of 2027 alike", (TZ) => {
  const hours = Array.from({ length: 365 * 24 }, (_, hour) => Date.UTC(2027, 0, 1, hour, 30));
  const script = `
    import { italianDay, italianTime } from "${new URL("../src/days.js", import.meta.url)}";
    for (let at = ${hours[0]}; at <= ${hours.at(-1)}; at += ${HOUR_MS}) console.log(italianDay(at), italianTime(at));`;
  const printed = execFileSync(process.execPath, ["--input-type=module", "-e", script], { env: { TZ }, encoding: "utf8" });
  expect(printed.trim().split("\n")).toEqual(hours.map((instant) => intl.format(instant)));
});

test("the days on which the clocks change have 23 and 25 hours", () => {
  const length = (day) => (endOfDay(day) - italianInstant(day)) / HOUR_MS;
  expect(["2027-03-27", "2027-03-28", "2027-10-31"].map(length)).toEqual([24, 23, 25]);
});

test("a skipped time moves on an hour, and a repeated one is its first pass", () => {
  expect(italianIso(italianInstant("2027-03-28", "02:30"))).toBe("2027-03-28T03:30:00+02:00");
  expect(italianIso(italianInstant("2027-10-31", "02:30"))).toBe("2027-10-31T02:30:00+02:00");
  expect(italianIso(italianInstant("2027-10-31", "03:00"))).toBe("2027-10-31T03:00:00+01:00");
});

test("the 14 days start at Italian midnight", () => {
  const days = offeredDays(Date.parse("2027-05-14T22:00:00Z"));
  expect([days.length, days[0], days.at(-1)]).toEqual([14, "2027-05-15", addDays("2027-05-15", 13)]);
});

test("only real dates are days", () => {
  expect(["2028-02-29", "2027-02-29", "2027-13-01", "2027-5-1", "oggi"].map(isDay)).toEqual([true, false, false, false, false]);
});
