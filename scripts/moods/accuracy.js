import { MOOD_IDS, MOOD_THRESHOLD } from "#core";

/** A Mood with fewer clear cases than this is left out of the figure. */
const FEWEST_CLEAR_CASES = 5;

const share = (part, whole) => (whole.length > 0 ? part.length / whole.length : 0);

function accuracyOfMood(mood, examples) {
  const isListed = ({ moods }) => moods[mood] >= MOOD_THRESHOLD;
  const isAcceptable = ({ grades }) => grades[mood] > 0;
  const listed = examples.filter(isListed);
  const clear = examples.filter(({ grades }) => grades[mood] === 2);
  const precision = share(listed.filter(isAcceptable), listed);
  const recall = share(clear.filter(isListed), clear);
  return { mood, clearCases: clear.length, precision, recall, figure: (2 * precision * recall) / (precision + recall) || 0 };
}

/** `examples` are `{ grades, moods }`. An arguable event (grade 1) may be listed or not, at no cost either way. */
export function accuracyOf(examples) {
  const byMood = MOOD_IDS.map((mood) => accuracyOfMood(mood, examples)).filter(({ clearCases }) => clearCases >= FEWEST_CLEAR_CASES);
  return { byMood, figure: byMood.reduce((sum, { figure }) => sum + figure, 0) / byMood.length };
}
