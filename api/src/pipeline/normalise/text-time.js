// The time of day in a description such as "Ingresso libero, ore 21.15".
import { VERBATIM } from "./plain-text.js";

const CLOCK = "(\\d{1,2})(?:[.:,](\\d\\d))?(?: ?([ap])\\.?m\\b\\.?)?";
const LEAD = "\\b(?:(?:dalle|alle)(?: ore| h\\.?)?|ore|orario|h\\.?|at|from)[: ]{0,2}";
const UNTIL = "(?: ?(?:[-–—>]|->) ?|,? (?:(?:e )?fino )?alle(?: ore)? | to )";
const MONTH = "gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre";
const NOT_A_TIME = `(?![\\d°%ª/]|[.,:]\\d| ?(?:€|euro|anni|km|${MONTH}))`;
const MENTION = new RegExp(`${VERBATIM}|(${LEAD})?(?<![\\d/€]|\\d[.,:]|€ |euro )${CLOCK}(?:${UNTIL}${CLOCK}${NOT_A_TIME})?${NOT_A_TIME}`, "giu");

// "Alle 5 terre" and "24 ore 7 giorni" count things: a bare number is an hour only before punctuation or a small word.
const AFTER_BARE_HOUR = /^(?: ?[^\p{L} ]|$| (?:e|a|al|alla|in|con|presso|nel|nella|di|del|da|il|la|si|per|circa)\b| \p{Lu})/u;
const ANOTHER_HOUR = /^ ?(?:,|e|o|\/|and) ?(?:alle )?\d{1,2}(?:[.:,]\d\d)?(?![\d/°]| \p{Ll}{4})/u;
// The time of something else: a deadline, an end, a length or a ticket office.
const OTHER_BUSINESS = /\b(?:entro(?: le)?|fino|sino|termina|chiude|chiusura|durata|duration|until|biglietteria[^.\n]{0,40})[: ]{0,2}$/i;

function clockOf(hour, minute = "00", half) {
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour);
  if (hours > 24 || Number(minute) > 59 || (half && Number(hour) > 12)) return null;
  return `${String(hours).padStart(2, "0")}:${minute}`;
}

/** `{start, end}` as "HH:mm" when the text gives exactly one time or one range, and otherwise null. `end` may be null. */
export function timeInText(text) {
  let found = null;
  for (const match of text.matchAll(MENTION)) {
    const [whole, lead = "", hour, minute, half, endHour, endMinute, endHalf] = match;
    const after = text.slice(match.index + whole.length, match.index + whole.length + 20);
    const isClock = Boolean(half || endHalf || /^\d\d?:/.test(whole) || (minute && (lead ? !/^(?:at|from)/i.test(lead) : endMinute)));
    const isAnnounced = /^(?:ore|h)|(?:ore|h\.?) ?$/i.test(lead) || (/alle/i.test(lead) && (endHour || AFTER_BARE_HOUR.test(after)));
    const start = hour && clockOf(hour, minute, half ?? (Number(hour) < Number(endHour) && endHour !== "12" ? endHalf : undefined));
    if (!start) continue;
    if (!isClock && !isAnnounced) {
      // "21.30" with no word before it is too doubtful to take, and too likely a time to ignore.
      if (minute && /^\d\d\.(?:00|15|30|45)/.test(whole)) found = found?.start === start ? found : { ...found, doubt: start };
      continue;
    }
    if (OTHER_BUSINESS.test(text.slice(Math.max(0, match.index - 60), match.index)) || ANOTHER_HOUR.test(after)) return null;
    const end = endHour ? clockOf(endHour, endMinute, endHalf) : null;
    if (found?.start && (found.start !== start || (end && found.end && found.end !== end))) return null;
    found = { ...found, start, end: end ?? found?.end ?? null };
  }
  if (!found?.start || found.start.startsWith("24") || (found.doubt && found.doubt !== found.start)) return null;
  return { start: found.start, end: found.end?.replace(/^24/, "00") ?? null };
}
