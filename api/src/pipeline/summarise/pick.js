// Chooses which sentences of one language make the summary.
import { LIMITS } from "#core";
import { isBoilerplate } from "./boilerplate.js";
import { hasEndMark } from "./sentences.js";
import { countWords, wordsOf } from "./words.js";

const FEWEST_WORDS = 5;
const FEWEST_SUMMARY_WORDS = 10;

/** Shorter words are mostly grammar, and cutting here joins singular and plural. */
const STEM = /\p{L}{5}(?=\p{L})/gu;

const NAMES_THE_EVENT =
  /\b(?:concert|spettacol|mostra|esposizion|laborator|incontr[oi]|visit[ae]|festival|rassegna|presenta|raccont|dedicat|percors|passeggiat|proiezion|serata|exhibition|workshop|show|tour|performance|explores)/i;

/** It makes sense only after the sentence before it. */
const LEANS_BACK =
  /^(?:e|ed|ma|però|inoltre|infine|poi|così|quindi|invece|anche|oppure|perché|eppure|infatti|tuttavia|allora|quest[oaie]|lui|lei|ess[oaie]|l[ie] ha|il suo|la sua|i suoi|le sue|a seguire|tra questi|and|but|also|then|however|these|he|she|his|her|they)[ ,]/i;

const share = (words, pattern) => words.filter((word) => pattern.test(word)).length / words.length;
const stemsOf = (text) => new Set(wordsOf(text.toLowerCase()).flatMap((word) => word.match(STEM)?.[0] ?? []));

function candidatesOf(sentences) {
  const candidates = [...new Set(sentences)]
    .map((text, place) => ({ text, place, words: wordsOf(text), stems: stemsOf(text) }))
    // Headings, cast lists and timetables are mostly capitals and figures.
    .filter(({ text, words }) => words.length >= FEWEST_WORDS && share(words, /^\P{L}?\p{Ll}/u) >= (hasEndMark(text) ? 0.4 : 0.6))
    .filter(({ text }) => !text.endsWith(":") && !/^\p{Ll}+[ ,]/u.test(text) && !isBoilerplate(text));

  const spread = new Map();
  for (const { stems } of candidates) for (const stem of stems) spread.set(stem, (spread.get(stem) ?? 0) + 1);

  return candidates.map((candidate, order) => {
    const { text, words, stems } = candidate;
    const onTopic = [...stems].filter((stem) => spread.get(stem) > 1).length / (stems.size || 1);
    const score =
      2 / (1 + order / 2) +
      onTopic +
      Math.min(words.length, 20) / 20 +
      (NAMES_THE_EVENT.test(text) ? 0.7 : 0) -
      (hasEndMark(text) ? 0 : 0.8) -
      (text.endsWith("?") ? 1.2 : 0) -
      4 * share(words, /\d/);
    return { ...candidate, score, leansBack: LEANS_BACK.test(text) };
  });
}

/** Cuts an over-long sentence at its last pause within the limit, and shows the cut. */
function shortened({ words }) {
  const kept = words.slice(0, LIMITS.summaryWords);
  const pause = kept.findLastIndex((word) => /[,;:]$/.test(word));
  const text = (pause >= LIMITS.summaryWords / 2 ? kept.slice(0, pause + 1) : kept).join(" ");
  return `${text.replace(/[,;:]$/, "")}…`;
}

const punctuated = (text) => (hasEndMark(text) ? text : `${text.replace(/[,;]$/, "")}.`);

const repeats = (candidate, other) => [...candidate.stems].filter((stem) => other.stems.has(stem)).length > 0.6 * candidate.stems.size;

/** Gives the best sentences in their own order, within the word limit, or null when the text says too little about the event. */
export function pickSentences(sentences) {
  const ranked = candidatesOf(sentences).sort((a, b) => b.score - a.score);
  const best = ranked.find(({ leansBack }) => !leansBack);
  if (!best) return null;
  if (best.words.length > LIMITS.summaryWords) return shortened(best);

  const picked = [];
  let room = LIMITS.summaryWords;
  for (const candidate of ranked) {
    if (candidate.words.length > room || picked.some((other) => repeats(candidate, other))) continue;
    const followsOn = picked.some(({ place }) => place === candidate.place - 1);
    if (!followsOn && (candidate.leansBack || candidate.score < best.score / 2)) continue;
    picked.push(candidate);
    room -= candidate.words.length;
  }
  const summary = picked
    .sort((a, b) => a.place - b.place)
    .map(({ text }) => punctuated(text))
    .join(" ");
  return countWords(summary) >= FEWEST_SUMMARY_WORDS ? summary : null;
}
