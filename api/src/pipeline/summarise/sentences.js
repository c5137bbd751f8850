// Cuts a description into sentences. Intl.Segmenter ends one at "G. B. Martini" and "Prof. Rossi", and is quadratic on Node 20.
import { wordsOf } from "./words.js";

const ABBREVIATIONS = new Set(
  `arch art ass avv ca cap cav cfr co coop dott dott.ssa dr ed es feat fig ft gen ing int jr loc mons mr mrs ms mt n nn no nr on op p pag pp
  prof prof.ssa proff rev sec sen sig sig.ra soc sr ss st tel cell trad vol vs p.zza p.za v.le c.so f.lli`.split(/\s+/),
);

const OPENING_MARKS = /^[("'“‘«[]+/;
const ENDS_SENTENCE = /[.!?…][)"'”’»\]]{0,3}$/;
const STARTS_SENTENCE = /^[("'“‘«[]{0,3}[\p{Lu}\d]/u;
const INITIALS = /^(?:\p{L}{1,4}['’](?=\p{Lu}))?(?:\p{L}\.){1,6}$/u;
const BULLET = /^(?:[-–—•*·>▪►→]+|\d{1,2}[).])\s*(?=\D)/;

/** A press release opens with its place and date: "Bologna, 3 marzo 2025 – ". */
const DATELINE = /^\p{Lu}\p{Ll}{2,20}, \d\d? \p{L}{4,9} \d{4} ?[-–—] /u;

function isAbbreviation(word) {
  const bare = word.replace(OPENING_MARKS, "");
  return INITIALS.test(bare) || (bare.endsWith(".") && ABBREVIATIONS.has(bare.slice(0, -1).toLowerCase().split(/['’]/).at(-1)));
}

const marks = (word, pattern) => word.match(pattern)?.length ?? 0;

/** A title in quotes may hold a full stop. Past this many words, the closing mark is taken to be missing. */
const LONGEST_QUOTED_TITLE = 12;

function sentencesOfLine(line) {
  const words = wordsOf(line.trim().replace(BULLET, "").replace(DATELINE, ""));
  const sentences = [];
  let start = 0;
  let quotedUntil = -1;
  words.forEach((word, index) => {
    const opened = marks(word, /[(“«]|^["'‘](?=\p{L})/gu) - marks(word, /[)”»]|["'’](?=\p{P}{0,3}$)/gu);
    if (opened > 0) quotedUntil = index + LONGEST_QUOTED_TITLE;
    if (opened < 0) quotedUntil = -1;
    const last = index === words.length - 1;
    if (last || (index > quotedUntil && ENDS_SENTENCE.test(word) && !isAbbreviation(word) && STARTS_SENTENCE.test(words[index + 1]))) {
      sentences.push(words.slice(start, index + 1).join(" "));
      start = index + 1;
    }
  });
  return sentences;
}

/** A line break always ends a sentence, since headings and programme lines have no full stop. */
export const sentencesOf = (text) => text.split(/[\r\n]+/).flatMap(sentencesOfLine);

export const hasEndMark = (sentence) => ENDS_SENTENCE.test(sentence);
