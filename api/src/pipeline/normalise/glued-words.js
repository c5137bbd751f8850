// Where a publisher strips its own tags, the last word of one line is glued to the first of the next.
import { VERBATIM } from "./plain-text.js";

// Names such as "LabOratorio" and "EuropAuditorium" are glued on purpose, so two plain words are parted only before one that opens lines.
const LINE_OPENERS =
  "Il|Lo|La|Le|Gli|Un|Una|Con|Di|Da|Dal|Dalle|Per|Nel|Nella|Alle|Ore|Orari|Orario|Via|Viale|Piazza|Presso|Ingresso|Inizio|Apertura|Biglietti|Biglietto|" +
  "Intero|Ridotto|Info|Informazioni|Prenotazione|Prenotazioni|Tel|Telefono|Email|Mail|Whatsapp|Durata|Costo|Regia|Produzione|Evento|Programma|" +
  "Lunedì|Martedì|Mercoledì|Giovedì|Venerdì|Sabato|Domenica";

const SEAMS = [
  "(?<=[\\p{L}\\d]{2}[!?:;]|[\\p{Ll}\\d]{3}[)”»]?\\.|\\p{Ll}\\.\\.\\.|…)(?=\\p{Lu}[\\p{L}'’ ])",
  "(?<=\\d|[)”»€])(?=\\p{Lu}\\p{Ll}{2}|\\p{Lu}{4})",
  "(?<=\\bh \\d\\d|\\d[.:]\\d\\d)(?=\\p{Ll}{4})",
  `(?<=\\p{Ll}{3}|\\p{Lu}{4})(?=(?:${LINE_OPENERS})(?![\\p{L}\\d]))`,
  "(?<=[\\p{L}\\d:.])(?=https?://)",
];
const SEAM = new RegExp(`(${VERBATIM})|${SEAMS.join("|")}`, "gu");

export const partGluedWords = (text) => text.replace(SEAM, (_seam, verbatim) => verbatim ?? " ");
