// Where a publisher strips its own tags, the last word of one line is glued to the first of the next.
import { VERBATIM } from "./plain-text.js";

// Names such as "LabOratorio" and "EuropAuditorium" are glued on purpose, so two plain words are parted only before one that opens lines.
const LINE_OPENERS =
  "Il|Lo|La|Le|Gli|Un|Una|Con|Di|Da|Dal|Dalle|Per|Nel|Nella|Alle|Ore|Orari|Orario|Via|Viale|Piazza|Presso|Ingresso|Inizio|Apertura|Biglietti|Biglietto|" +
  "Intero|Ridotto|Info|Informazioni|Prenotazione|Prenotazioni|Tel|Telefono|Email|Mail|Whatsapp|Durata|Costo|Regia|Produzione|Evento|Programma|" +
  "Lunedì|Martedì|Mercoledì|Giovedì|Venerdì|Sabato|Domenica";

// Each is the end of one line, looking ahead to the start of the next. None may match nothing: Node 20's optimiser misses such matches.
const SEAMS = [
  "(?:[\\p{L}\\d]{2}[!?:;]|(?:\\p{Ll}{3}|\\d\\d)[)”»]?\\.|\\p{Ll}\\.\\.\\.|…)(?=\\p{Lu}[\\p{L}'’ ])",
  "[\\d)”»€](?=\\p{Lu}\\p{Ll}{2}|\\p{Lu}{4})",
  "(?:\\bh \\d\\d|\\d[.:]\\d\\d)(?=\\p{Ll}{4})",
  `(?:\\p{Ll}{3}|\\p{Lu}{2})(?=(?:${LINE_OPENERS})(?![\\p{L}\\d])|L['’])`,
  "[\\p{L}\\d:.](?=https?://)",
];
// A long text had lines, and there a capital in the middle of a long word is far more often a seam than a name.
const LONG_TEXT = 200;
const LIKELY_SEAMS = [
  "\\b\\p{Ll}{4}(?=\\p{Lu}\\p{Ll}{2})",
  "\\p{Ll}{4}[aeiouàèéìòù](?=\\p{Lu}\\p{Ll}{3}|\\p{Lu}{5})",
  "\\p{Ll}{5}(?=\\p{Lu}\\p{Ll}{4})",
  "\\b\\p{Lu}{5,30}(?=\\p{Lu}\\p{Ll}{4})",
];

const patternOf = (seams) => new RegExp(`(${VERBATIM})|${seams.join("|")}`, "gu");
const [SURE, LIKELY] = [patternOf(SEAMS), patternOf([...SEAMS, ...LIKELY_SEAMS])];

export const partGluedWords = (text) => text.replace(text.length > LONG_TEXT ? LIKELY : SURE, (left, verbatim) => verbatim ?? `${left} `);
