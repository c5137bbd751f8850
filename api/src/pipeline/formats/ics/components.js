// A calendar's components, with their properties as they are written.
//
// node-ical unfolds and splits the lines. Its own handlers are not used: they read floating times in the server's zone, give up the whole
// file for one bad event, and use each UID as the key of a plain object.
import ical from "node-ical";
import { UserError } from "../../../errors.js";
import { checkLineCount, checkRowCount, checkRuleCount } from "../../normalise/limits.js";

const DEEPEST_NESTING = 8;
const LONGEST_LINE = 1_000_000;

class Component {
  children = [];
  #properties = new Map();

  constructor(name) {
    this.name = name;
  }

  add(name, property) {
    if (!this.#properties.has(name)) this.#properties.set(name, []);
    this.#properties.get(name).push(property);
  }

  /** Each `{value, line}` of that name. */
  all(name) {
    return this.#properties.get(name) ?? [];
  }

  raw(name) {
    return this.all(name)[0]?.value.trim() ?? "";
  }

  text(name) {
    return unescaped(this.raw(name));
  }
}

export const unescaped = (value) => value.replace(/\\([\\,;:"nN])/g, (_escape, sign) => (sign.toLowerCase() === "n" ? "\n" : sign));

function linesOf(text) {
  checkLineCount(text);
  // The library's pattern for a line does not match across these two separators.
  const lines = text
    .replace(/[\u2028\u2029]/g, "\\n")
    .trim()
    .split(/[\r\n]+/);
  // An inline attachment can be a line of many megabytes, and nothing that is read here needs one.
  let unfolded = 0;
  return lines.filter((line) => (unfolded = line.length + (/^[ \t]/.test(line) ? unfolded : 0)) <= LONGEST_LINE);
}

/** The VCALENDAR components of the text. */
export function parseCalendars(text) {
  if (!/^BEGIN:VCALENDAR/im.test(text)) throw new UserError("The file is not an iCalendar: it has no BEGIN:VCALENDAR line.");
  const open = [new Component("")];
  let [count, rules] = [0, 0];

  function handleObject(written, value, _parameters, _context, _stack, line) {
    const name = written.toUpperCase();
    if (name === "RRULE") checkRuleCount(++rules);
    if (name !== "BEGIN" && name !== "END") return open.at(-1).add(name, { value, line });
    const kind = value.trim().toUpperCase();
    // An event that was left open, or a stray END, costs nothing else.
    const depth = open.findLastIndex((component) => component.name === kind);
    if (depth > 0 && name === "BEGIN" && kind === "VCALENDAR")
      throw new UserError("The calendar is cut short: another begins before its END:VCALENDAR line.");
    if (depth > 0) open.length = depth;
    if (name === "END") return;
    const component = new Component(kind);
    open.at(-1).children.push(component);
    if (open.push(component) > DEEPEST_NESTING) throw new UserError(`The calendar is nested more than ${DEEPEST_NESTING} levels deep.`);
    checkRowCount(++count);
  }

  ical.parseLines.call({ handleObject }, linesOf(text));
  const calendars = open[0].children.filter(({ name }) => name === "VCALENDAR");
  if (open.length > 1 || calendars.length === 0) throw new UserError("The calendar is cut short: it has no END:VCALENDAR line.");
  return calendars;
}
