// Rules of recurrence, expanded on the wall clock so that a weekly 21:00 stays 21:00 when the clocks change.
import { RRuleTemporal } from "rrule-temporal";
import { DAY_MS } from "#core";
import { UserError } from "../../../errors.js";
import { checkRuleCount } from "../../normalise/limits.js";
import { Skip } from "../../normalise/reasons.js";
import { instantOf, parseStamp } from "./stamps.js";

// How many of its periods a rule may be followed through: some thirty years' worth. Nothing that repeats more often is an event.
const MOST_STEPS = new Map(Object.entries({ HOURLY: 3000, DAILY: 11_000, WEEKLY: 1600, MONTHLY: 400, YEARLY: 40 }));
const MOST_TIMES_A_DAY = 12;
const LONGEST_RULE = 500;
// A real rule takes a few milliseconds of CPU, and a contrived one up to a second. Each brings its share, and all draw on one reserve.
const [SHARE_MS, RESERVE_MS] = [15, 2000];
const DAY_PARTS = ["BYDAY", "BYMONTHDAY", "BYYEARDAY", "BYWEEKNO"];

const pairsOf = (rule) =>
  rule
    .toUpperCase()
    .replace(/\s/g, "")
    .split(";")
    .map((part) => part.split("="))
    .filter(([name, value]) => value && !name.startsWith("X-"));

/** Whether a wall clock's reading is within the rule's UNTIL, which is a day, an instant or a local time, and is inclusive. */
export function untilTest(rule, start) {
  const written = new Map(pairsOf(rule)).get("UNTIL");
  if (!written) return () => true;
  const until = parseStamp(written, start.zone);
  if (!until) throw new Skip("bad_rule", rule);
  if (until.dateOnly) return (wall) => wall < until.wall + DAY_MS;
  // No zone is a day away from UTC, and asking one is slow.
  return (wall) => wall < until.wall - DAY_MS || (wall < until.wall + DAY_MS && start.zone(wall) <= instantOf(until));
}

function libraryRule(rule, start) {
  const parts = new Map(pairsOf(rule));
  const timesADay = ["BYHOUR", "BYMINUTE", "BYSECOND"].reduce((product, name) => product * (parts.get(name)?.split(",").length ?? 1), 1);
  const steps = MOST_STEPS.get(parts.get("FREQ"));
  if (!steps || timesADay > MOST_TIMES_A_DAY) throw new Skip("bad_rule", rule);
  parts.delete("UNTIL");
  // Left to infer the day, the library turns the 31st into the 28th from February on.
  const first = new Date(start.wall);
  if (["MONTHLY", "YEARLY"].includes(parts.get("FREQ")) && !DAY_PARTS.some((name) => parts.has(name))) {
    parts.set("BYMONTHDAY", first.getUTCDate());
    if (parts.get("FREQ") === "YEARLY" && !parts.has("BYMONTH")) parts.set("BYMONTH", first.getUTCMonth() + 1);
  }
  const rruleString = `DTSTART:${first.toISOString().replace(/[-:]|\.000/g, "")}\nRRULE:${[...parts].map((pair) => pair.join("=")).join(";")}`;
  return { rruleString, maxIterations: Math.ceil(steps / timesADay) };
}

function cpuMs() {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** One file's `expand(rule, start, from, to)`, which gives the wall clock's readings between two others. */
export function ruleExpander() {
  let [count, reserveMs] = [0, RESERVE_MS];
  return (rule, start, from, to) => {
    if (rule.length > LONGEST_RULE) throw new Skip("bad_rule", rule);
    const isInTime = untilTest(rule, start);
    const options = libraryRule(rule, start);
    if (start.wall > to || !isInTime(from)) return [];
    // A zone's rules are expanded again for each year that is asked about.
    checkRuleCount(++count);
    if (reserveMs < 0) throw new UserError("The calendar's rules of recurrence take too long to expand.");
    const began = cpuMs();
    try {
      const dates = new RRuleTemporal(options).between(new Date(from), new Date(to), true);
      return dates.map((date) => date.epochMilliseconds).filter(isInTime);
    } catch {
      throw new Skip("bad_rule", rule);
    } finally {
      reserveMs = Math.min(RESERVE_MS, reserveMs + SHARE_MS - (cpuMs() - began));
    }
  };
}
