// Each kind of text in a listing, cleaned.
import { readCancellation } from "./cancellation.js";
import { calmCapitals } from "./capitals.js";
import { withoutContacts } from "./contacts.js";
import { partGluedWords } from "./glued-words.js";
import { READ_LIMITS } from "./limits.js";
import { plainLine, plainText } from "./plain-text.js";

// Markup can be many times the words that it holds. What lies past this is never looked at, which bounds the work on one field.
const MARKUP_ROOM = 10;

function cut(text, limit, note) {
  if (text.length <= limit) return text;
  note?.("text_cut");
  const head = text.slice(0, limit - 1).toWellFormed();
  const lastSpace = head.lastIndexOf(" ");
  return `${lastSpace > limit / 2 ? head.slice(0, lastSpace) : head}…`;
}

const line = (text, limit, note) => (text ? cut(plainLine(text.slice(0, limit * MARKUP_ROOM)), limit, note) : "");

/** `{title, cancelled}`. */
export function cleanTitle(text, note) {
  const { title, cancelled } = readCancellation(line(text, READ_LIMITS.title, note));
  return { title: calmCapitals(withoutContacts(title)), cancelled };
}

export function cleanDescription(text, note) {
  if (!text) return "";
  const { description: limit } = READ_LIMITS;
  // The cut comes last, or half of a contact could stay.
  const parted = partGluedWords(plainText(text.slice(0, limit * MARKUP_ROOM)));
  const shown = withoutContacts(parted);
  if (shown !== parted) note("contacts_removed");
  return cut(calmCapitals(shown, { isProse: true }), limit, note);
}

export const cleanPlaceName = (text) => calmCapitals(withoutContacts(line(text, READ_LIMITS.place)));

/** A source's own categories or tags. */
export const cleanLabels = (labels = []) =>
  [...new Set(labels.slice(0, READ_LIMITS.labels).map((label) => line(label, READ_LIMITS.label)))].filter(Boolean);

/** An http or https address with no password in it, or null. */
export function cleanLink(text, note) {
  if (!text) return null;
  const written = text.replace(/^www\./i, "https://www.").replaceAll("&amp;", "&");
  const url = written.length <= READ_LIMITS.url && URL.canParse(written) ? new URL(written) : null;
  if (url && ["http:", "https:"].includes(url.protocol) && !url.username && !url.password) return url.href;
  note("link_dropped");
  return null;
}
