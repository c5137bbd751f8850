// E-mail addresses and phone numbers leave the text. The source link has them.
import { tidySpaces, VERBATIM } from "./plain-text.js";

const EMAIL =
  /(?<![\p{L}\d._%+-])(?:mailto:)?[\p{L}\d._%+-]{1,64}(?:@| ?[[(](?:at|chiocciola)[\])] ?)[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,4}\.[a-z]{2,24}/giu;
const CHAT_LINK = /(?:https?:\/\/)?(?:wa\.me|api\.whatsapp\.com)\/\S+/gi;

const digits = (least, most) => `(?:[ ./-]?\\d){${least},${most}}?`;
const AFTER_PREFIX = "\\)?(?: ?[/–-] ?)?";
const PHONE_SHAPES = [
  `\\(?(?:\\+ ?|00)39\\)?[ .-]?\\(?\\d{2,4}${AFTER_PREFIX}${digits(6, 8)}`,
  `\\+[1-9]\\d{0,2}(?: ?\\(\\d{1,4}\\))?(?:[ .-]?\\d){8,12}`,
  // Milan's and Rome's prefixes are also how dates and times begin, so three digits in a row must follow.
  `\\(?0[26]${AFTER_PREFIX}(?=[ .]?\\d{3})(?![ .]?20\\d\\d\\D)${digits(7, 9)}`,
  `\\(?0[1-9]\\d{1,2}${AFTER_PREFIX}${digits(6, 8)}`,
  `\\(?3\\d\\d${AFTER_PREFIX}(?:${digits(7, 7)}|[ /]?\\d{6})`,
  // After a word that announces it, any spacing will do.
  "(?<=\\b(?:tel|telefono|cell|cellulare|whatsapp|phone)[.:]{0,2} ?)\\d(?:[ ./-]?\\d){5,10}",
];
const PHONE = new RegExp(`(${VERBATIM})|(?<!\\d|\\d[.,:]|€ ?)(?:${PHONE_SHAPES.join("|")})(?!\\d| ?(?:€|euro))`, "gi");

const GAP = "[…]";
const MARK = "\ue000";
const GLUED_MARK = new RegExp(`([\\p{L}:])(?=${MARK})`, "gu");
const CHANNEL = "(?:\\b(?:e-?mail|mail|tel|telefono|cell|cellulare|whatsapp|sms|fax|phone|t|m)\\b[.:/ \\n]{0,3}){0,3}";
const CONTACT_LIST = new RegExp(`${CHANNEL}${MARK}(?:(?:[ \\n,;/|–-]|\\b(?:e|o|oppure|or|and|al)\\b){0,6}${CHANNEL}${MARK})*`, "gi");
const LEAD_IN =
  "\\b(?:per|e|ed|maggiori|info|informazioni|prenotazion[ei]|iscrizion[ei]|contatti|contacts?|bookings?|scrivere|scrivi|chiamare|a|al)\\b";
// A sentence or a bracket that said nothing but whom to contact.
const EMPTY_CLAUSE = new RegExp(`(?<=^|[.!?;|] )(?:${LEAD_IN}[ \\n,:/]{0,3}){0,8}${MARK}(?:[.;]| \\||$)| ?\\(${MARK}\\)`, "gim");

export function withoutContacts(text) {
  if (!/[@\d[(]/.test(text)) return text;
  const marked = text
    .replace(CHAT_LINK, MARK)
    .replace(EMAIL, MARK)
    .replace(PHONE, (_phone, verbatim) => verbatim ?? MARK);
  if (marked === text) return text;
  return tidySpaces(
    marked
      .replace(CONTACT_LIST, MARK)
      .replace(EMPTY_CLAUSE, "")
      .replace(GLUED_MARK, "$1 ")
      .replaceAll(MARK, GAP)
      .replace(/ \| ?$/gm, ""),
  );
}
