// Reads an Italian address as sources write it: "P.zza del Nettuno, n° 3/A - 40124 Bologna (BO)".
import { CITIES } from "#core";
import { wordsOf } from "../tag/phrases.js";

const CITY_NAMES = [...new Set(CITIES.flatMap((city) => [city.name_it, city.name_en]))].join("|");
const STREET_TYPES = "via|viale|v\\.le|vicolo|strada|corso|c\\.so|piazza|piazzale|piazzetta|p\\.?zz?a|p\\.le|largo|passo|calata|lungarno";

const STREET_START = new RegExp(`(?<![\\p{L}.])(?:${STREET_TYPES})(?!\\p{L})`, "iu");
// What follows the street: a bracket, a dash, a postcode or a second street.
const TAIL = /\s*(?:\(|\s[-–|/](?:\s|$)|\b\d{5}\b|\bc\/o\b|\bangolo\b|\/(?=\p{L}{3})).*$/isu;
const CITY_AT_END = new RegExp(`(?:^|,\\s*|(?<!\\b(?:${STREET_TYPES}|di))\\s+)(?:${CITY_NAMES})(?:[\\s,]+(?:[a-z]{2}|italia|italy))*[\\s,.]*$`, "i");
// The first number that is not part of a date, as it is in "Via 2 Agosto 1980".
const MONTHS = "gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre";
const NUMBER = new RegExp(`[\\s,]*(?:\\bn[.°]*\\s*)?(?<!\\d)(\\d{1,3})(?!\\d|°?\\s+(?:${MONTHS}))(?:\\s?/\\s?(\\w{1,3})\\b|([a-z])\\b|-\\d+)?`, "i");

const ABBREVIATIONS = [
  [/^p\.?zz?a\b/i, "Piazza"],
  [/^p\.le\b/i, "Piazzale"],
  [/^v\.le\b/i, "Viale"],
  [/^c\.so\b/i, "Corso"],
];
const SMALL_WORD = /^(?:d[aei]|de[il]|degli|d[ae]ll[aeo]?)$/i;
const ROMAN_NUMBER = /^[IVX]+$/;

function tidyStreet(text) {
  const street = ABBREVIATIONS.reduce((result, [short, full]) => result.replace(short, full), text);
  const hasOwnCase = /\s.*\p{Lu}/u.test(street) && /\p{Ll}/u.test(street);
  return street.replace(/\p{L}+/gu, (word, at) => {
    if (ROMAN_NUMBER.test(word) || (hasOwnCase && at > 0)) return word;
    return at > 0 && SMALL_WORD.test(word) ? word.toLowerCase() : word[0].toUpperCase() + word.slice(1).toLowerCase();
  });
}

const firstPart = (text) =>
  text
    .replace(TAIL, "")
    .replace(CITY_AT_END, "")
    .replace(/[\s,.–-]+$/, "");

/**
 * An address as `label`, its street and number made fit for a card, and `keys`, most exact first, on which spellings of one address agree:
 * the street's last word with its number. `town` is whatever follows them.
 */
export function readAddress(address) {
  const whole = (address ?? "").slice(0, 300).replace(/\s+/g, " ").trim();
  const start = whole.search(STREET_START);
  const line = firstPart(whole.slice(Math.max(0, start)));
  if (start < 0) return { label: line.split(",")[0], keys: [], town: "" };

  const { 0: written = "", 1: number, 2: slashed, 3: letter, index = line.split(",")[0].length } = line.match(NUMBER) ?? {};
  const street = line.slice(0, index).replace(/ snc$/i, "");
  const suffix = (slashed ?? letter)?.toUpperCase();
  const last = wordsOf(street).at(-1);
  const house = [number, suffix].filter(Boolean).join("/");
  return {
    label: `${tidyStreet(street)} ${house}`.trim(),
    keys: [...new Set([`${last} ${house}`, `${last} ${number ?? ""}`])],
    town: whole.slice(start + index + written.length),
  };
}
