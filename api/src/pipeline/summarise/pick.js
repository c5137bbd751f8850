// Chooses which sentences of one language make the summary.
import { LIMITS } from "#core";
import { isBoilerplate } from "./boilerplate.js";
import { hasEndMark } from "./sentences.js";
import { countWords, MAX_SUMMARY_CHARACTERS, wordsOf } from "./words.js";

const FEWEST_PLAIN_WORDS = 4;
const FEWEST_SUMMARY_WORDS = 10;

/** Shorter words are mostly grammar, and cutting here joins singular and plural. */
const STEM = /\p{L}{5}(?=\p{L})/gu;

const NAMES_THE_EVENT =
  /\b(?:concert|spettacol|mostra|esposizion|laborator|incontr[oi]|visit[ae]|festival|rassegna|presenta|raccont|dedicat|percors|passeggiat|proiezion|serata|organizzano|exhibition|workshop|show|tour|performance|explores)/i;

/** It makes sense only after the sentence before it. */
const LEANS_BACK =
  /^(?:e|ed|ma|però|inoltre|infine|poi|così|quindi|invece|anche|oppure|perché|eppure|infatti|tuttavia|allora|quest[oaie]|lui|lei|ess[oaie]|ha|hanno|si è|attualmente|l[ie] ha|il suo|la sua|i suoi|le sue|a seguire|tra questi|and|but|also|then|however|these|he|she|his|her|they)[ ,]/i;

/** "6 giugno 2025 h 19.30". A summary with several is a few acts of a programme, which would mislead on its other days. */
const APPOINTMENT = /\b\d\d?°? (?:gen|feb|mar|apr|mag|giu|lug|ago|set|ott|nov|dic)[a-z]{2,6}(?: \d{4})?,? (?:alle )?(?:ore|h\.?) ?\d/gi;

const share = (words, pattern) => words.filter((word) => pattern.test(word)).length / words.length;
const stemsOf = (text) => new Set(wordsOf(text.toLowerCase()).flatMap((word) => word.match(STEM)?.[0] ?? []));

/** Headings, cast lists and timetables are mostly capitals and figures, or lines that a feed has glued together: "RossiLuci". */
function isProse({ text, words }) {
  const plain = words.filter((word) => /^\P{L}?\p{Ll}[\p{Ll}-]*(?:['’]|\P{L}{0,5}$)/u.test(word)).length;
  if (plain < FEWEST_PLAIN_WORDS || plain / words.length < (hasEndMark(text) ? 0.4 : 0.6)) return false;
  const glued = new Set(words.filter((word) => /\p{Ll}{3}\p{Lu}\p{Ll}{3}/u.test(word)));
  return glued.size < 3 && !text.endsWith(":") && !/^\p{Ll}+[ ,]/u.test(text);
}

function candidatesOf(sentences) {
  const candidates = [...new Set(sentences)]
    .map((text, place) => ({ text, place, words: wordsOf(text), stems: stemsOf(text) }))
    .filter((candidate) => isProse(candidate) && !isBoilerplate(candidate.text));

  const spread = new Map();
  for (const { stems } of candidates) for (const stem of stems) spread.set(stem, (spread.get(stem) ?? 0) + 1);

  return candidates.map((candidate, order) => {
    const { text, words, stems } = candidate;
    const onTopic = [...stems].filter((stem) => spread.get(stem) > 1).length / (stems.size || 1);
    const score =
      2.6 / (1 + order / 2) +
      onTopic +
      Math.min(words.length, 20) / 20 +
      (NAMES_THE_EVENT.test(text) ? 0.7 : 0) -
      (hasEndMark(text) ? 0 : Math.min(0.8 + order / 2, 2)) -
      (/(?:\?|…|\.\.\.)$/.test(text) ? 1.6 : 0) -
      4 * share(words, /\d/);
    return { ...candidate, score, leansBack: LEANS_BACK.test(text) };
  });
}

/** Cuts an over-long sentence at its last pause within the limit, and shows the cut. */
function shortened({ words }) {
  const kept = words.slice(0, LIMITS.summaryWords);
  const pause = kept.findLastIndex((word, index) => /[,;:]$/.test(word) || /^[-–—(«“]/.test(words[index + 1]));
  const last = pause >= LIMITS.summaryWords / 2 ? pause : kept.findLastIndex((word) => word.length > 5);
  return `${kept
    .slice(0, last + 1)
    .join(" ")
    .replace(/[,;:]$/, "")}…`;
}

/** One sentence out of a longer quotation has half of its marks. */
function withoutLoneQuotes(text) {
  const count = (marks) => text.match(marks)?.length ?? 0;
  const unclosed = count(/[“«]/g) - count(/[”»]/g);
  if (unclosed > 0) return text.replace(/^[“«] ?/, "");
  return unclosed < 0 ? text.replace(/[”»](?=\.?$)/, "") : text;
}

const punctuated = (text) => (hasEndMark(text) ? text : `${text.replace(/[,;]$/, "")}.`);

const repeats = (candidate, other) => [...candidate.stems].filter((stem) => other.stems.has(stem)).length > 0.6 * candidate.stems.size;

function bestSentences(sentences) {
  const ranked = candidatesOf(sentences).sort((a, b) => b.score - a.score);
  const best = ranked.find(({ leansBack }) => !leansBack);
  if (!best) return "";
  if (best.words.length > LIMITS.summaryWords) return shortened(best);

  const picked = [best];
  let room = LIMITS.summaryWords - best.words.length;
  for (const candidate of ranked) {
    if (candidate === best || candidate.words.length > room || picked.some((other) => repeats(candidate, other))) continue;
    const followsOn = picked.some(({ place }) => place === candidate.place - 1);
    if ((candidate.leansBack && !followsOn) || candidate.score < best.score * (followsOn ? 0.2 : 0.4)) continue;
    picked.push(candidate);
    room -= candidate.words.length;
  }
  return picked
    .sort((a, b) => a.place - b.place)
    .map(({ text }) => punctuated(withoutLoneQuotes(text)))
    .join(" ");
}

/** Gives the best sentences in their own order, within the word limit, or null when the text says too little about the event. */
export function pickSentences(sentences) {
  const summary = bestSentences(sentences);
  if (summary.match(APPOINTMENT)?.length > 1) return null;
  return countWords(summary) >= FEWEST_SUMMARY_WORDS && summary.length <= MAX_SUMMARY_CHARACTERS ? summary : null;
}
