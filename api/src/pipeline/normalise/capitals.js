// Words in capitals become ordinary words, and acronyms stay.
import { VERBATIM } from "./plain-text.js";

const set = (words) => new Set(words.split(" "));

const ACRONYMS = set(
  "ACLI AIDS ANPI ANSA APS ARCI ASD ASL ASP ATER AUSL AVIS BO CAI CGIL CISL CUBO DAMS DIY DNA EDM EP ERT ETS EU FIAB HIV IA INAF INFN ISBN LGBTI " +
    "LGBTQI LGBTQIA LIS MAMBO MAST MAXXI NASA NATO NBA ODV ONG ONLUS ONU RAI SIAE SOS STEM TPO UAAR UDI UE UFO UIL UISP UK UNESCO UNICEF URSS USA VIP",
);
const SMALL_WORDS = set(
  "a ad agli ai al all alla alle allo che col con coi d da dagli dai dal dall dalla dalle dallo degli dei del dell della delle dello di e ed è fra " +
    "gli i il in l la le lo ma mi ne negli nei nel nell nella nelle nello non o per se si su sugli sui sul sull sulla sulle ti ci tra un una uno " +
    "an and at by feat for from of on or the to vs with de des du et y",
);
const SHORT_WORDS = set("CIAO CITY CLUB COME COSA DOVE EURO FEST FREE INFO JAZZ LIVE NEWS NOTA OGGI OPEN ORE SHOW SOLO TALK TOUR YOGA");
const VOWELLESS_WORDS = set("d l m s t c n mr mrs dr st ft vs");
const ROMAN_NUMBER = /^(?=..)X{0,3}(?:IX|IV|V?I{0,3})$|^XL(?:IX|IV|V?I{0,3})$/;

// Alone among ordinary words, a shorter one is as likely an acronym.
const SHORTEST_LONE_SHOUT = 5;
// In prose, a longer run with this share of small words is a sentence. Any other run may hold names, and each of its words keeps a capital.
const LONGEST_NAME_WORDS = 7;
const SMALL_WORDS_IN_SENTENCE = 0.3;

const CAPITAL_WORD = "[\\p{Lu}\\d]+(?![\\p{L}\\d])";
const RUN = new RegExp(`${VERBATIM}|(?<![\\p{L}\\d])(?=\\d{0,4}\\p{Lu})${CAPITAL_WORD}(?:[^\\p{L}\\d\\n|#]{1,4}${CAPITAL_WORD}){0,200}`, "gu");
const WORD = /(?:\p{Lu}\.){2,}\p{Lu}?(?!\p{L})|[\p{Lu}\d]+/gu;

const staysInCapitals = (word) =>
  ACRONYMS.has(word) ||
  ROMAN_NUMBER.test(word) ||
  word.includes(".") ||
  (/\d/.test(word) && !/\p{Lu}{4}/u.test(word)) ||
  (!/[AEIOUY]/.test(word.normalize("NFD")) && !VOWELLESS_WORDS.has(word.toLowerCase()));

const opensPhrase = (before) => /(?:^|[\n.!?:|(«“"–—/]|\s-)[^\p{L}\d]{0,3}$/u.test(before);

function calmRun(run, offset, text, isProse) {
  if (!/^[\p{Lu}\d]/u.test(run)) return run;
  const words = run.match(WORD);
  const loud = words.filter((word) => !staysInCapitals(word));
  const letters = loud.join("").length;
  const isWholeText = run.length === text.length;
  if (letters < (isWholeText ? SHORTEST_LONE_SHOUT - 1 : SHORTEST_LONE_SHOUT) && !SHORT_WORDS.has(loud[0])) return run;
  const smallCount = words.filter((word) => SMALL_WORDS.has(word.toLowerCase())).length;
  const isSentence = isProse && words.length > LONGEST_NAME_WORDS && smallCount >= words.length * SMALL_WORDS_IN_SENTENCE;
  return run.replace(WORD, (word, index) => {
    if (staysInCapitals(word)) return word;
    const lower = word.toLowerCase();
    const before = text.slice(Math.max(0, offset + index - 6), offset + index);
    const isSuffix = /\p{L}['’]$/u.test(before) && /^(?:s|t|m|ll|re|ve)$/.test(lower);
    // A small word that ends a phrase is a name or an initial: "Lucio Dalla", "E. Curiel".
    const isSmall = SMALL_WORDS.has(lower) && /^[ '’]{1,2}[^ |–-]/u.test(text.slice(offset + index + word.length, offset + index + word.length + 3));
    const isCapital = !isSuffix && (opensPhrase(before) || !(isSentence || isSmall));
    return isCapital ? lower.replace(/\p{L}/u, (letter) => letter.toUpperCase()) : lower;
  });
}

export const calmCapitals = (text, { isProse = false } = {}) =>
  /\p{Lu}{2}/u.test(text) ? text.replace(RUN, (run, offset) => calmRun(run, offset, text, isProse)) : text;
