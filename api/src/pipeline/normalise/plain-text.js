// A feed's text, which may be HTML or hold pieces of it, as plain text.
import { stripVTControlCharacters } from "node:util";
import { compile } from "html-to-text";

const BLOCK_TAGS = "p|br|div|li|ul|ol|h[1-6]|hr|table|tr|td|th|blockquote|pre|section|article|header|footer|figure|figcaption|dl|dt|dd";
const OTHER_TAGS = "a|b|i|u|s|em|strong|span|font|small|big|sub|sup|mark|code|cite|abbr|time|del|ins|strike|center|wbr|o:p|tbody|thead|tfoot";
const UNSEEN_TAGS = "script|style|head|title|meta|link|img|svg|iframe|object|embed|video|audio|source|noscript|form|input|button";
// Only HTML's own names count as tags, so that "<<Amleto>>" and "età <12" stay as they are written.
const TAG_OPENING = `(?:/?(?:${BLOCK_TAGS}|${OTHER_TAGS}|${UNSEEN_TAGS}|html|body)(?:\\s*/?>|[\\s/]+[\\w:-]+\\s*=|\\s+[\\w-]+\\s+[\\w:-]+=)|!--|!doctype|\\?xml)`;
const ENTITY_ENDING = "(?:[a-z][a-z\\d]{1,31}|#\\d{1,7}|#x[\\da-f]{1,6});";

const MARKUP = new RegExp(`<${TAG_OPENING}|&${ENTITY_ENDING}`, "i");
const BARE_SIGN = new RegExp(`<(?!${TAG_OPENING})|&(?!${ENTITY_ENDING})`, "gi");
const BLOCK = new RegExp(`<(?:${BLOCK_TAGS})[\\s/>]`, "i");

// Feeds escape their HTML once or twice more than they should.
const MOST_ESCAPINGS = 3;
const DEEPEST_MARKUP = 100;

const selectors = [
  { selector: "a", format: "inline" },
  { selector: "ul", options: { itemPrefix: "• " } },
  ...["h1", "h2", "h3", "h4", "h5", "h6", "blockquote", "hr", "table"].map((selector) => ({ selector, format: "paragraph" })),
  ...["tr", "td", "th", "dt", "dd", "figcaption"].map((selector) => ({ selector, format: "block" })),
  ...UNSEEN_TAGS.split("|").map((selector) => ({ selector, format: "skip" })),
];
const converter = (preserveNewlines) =>
  compile({ wordwrap: false, preserveNewlines, selectors, limits: { maxDepth: DEEPEST_MARKUP, ellipsis: "…" } });
const [fromPage, fromLines] = [converter(false), converter(true)];

function withoutMarkup(text) {
  let result = text;
  for (let pass = 0; pass < MOST_ESCAPINGS && MARKUP.test(result); pass++) {
    const html = result.replace(BARE_SIGN, (sign) => (sign === "<" ? "&lt;" : "&amp;"));
    result = BLOCK.test(html) ? fromPage(html) : fromLines(html);
  }
  return result;
}

// A joiner stays before an emoji, which is built from it.
const INVISIBLE = /(?![\n\t]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Co}\p{Cs}\ufffc]/gu;
// The "bold" and "italic" alphabets of social networks, ligatures and full-width letters, which search and screen readers cannot read.
const STYLED_LETTERS = /[\u{1d400}-\u{1d7ff}\ufb00-\ufb06\uff01-\uff5e]+/gu;

/** One space between words, and at most one blank line between paragraphs. */
export const tidySpaces = (text) =>
  text
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, " ")
    .replace(/ \n ?|\n /g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();

export const plainText = (text) =>
  tidySpaces(
    withoutMarkup(stripVTControlCharacters(text).replaceAll("\0", ""))
      .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
      .replace(INVISIBLE, "")
      .replace(STYLED_LETTERS, (letters) => letters.normalize("NFKC"))
      .normalize("NFC"),
  );

export const plainLine = (text) => plainText(text).replace(/\n+/g, " ");

/** A web address or a hashtag, in which no word is to be mended. For use inside a larger pattern. */
export const VERBATIM = "(?:https?://|www\\.|#)\\S+";
