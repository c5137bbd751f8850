// Fits the tag weights of one Mood to graded examples, by gradient descent from its priors.
import { audienceFactor, CEILING, scoreMood } from "../../api/src/pipeline/tag/score.js";

/** The range that each grade's score should lie in. An arguable event may be listed or not, so the priors decide that. */
const TARGETS = [
  [0, 0.1],
  [0.1, 0.6],
  [0.9, 1],
];

/** A prior counts as this many examples, so a rare tag keeps its prior and a common one follows the data. */
const PRIOR_EXAMPLES = 25;

const STEPS = 200;
const MAX_WEIGHT = 0.97;

/** `examples` are `{ strengths, grades }`. Returns a weight for each tag of `prior`. */
export function fitMood(mood, prior, examples) {
  const weights = { ...prior };
  const tags = Object.keys(prior);
  for (let step = 0; step < STEPS; step++) {
    const slope = Object.fromEntries(tags.map((tag) => [tag, PRIOR_EXAMPLES * (weights[tag] - prior[tag])]));
    const support = Object.fromEntries(tags.map((tag) => [tag, PRIOR_EXAMPLES]));
    for (const { strengths, grades } of examples) {
      const score = scoreMood(mood, strengths, weights);
      const headroom = CEILING * audienceFactor(mood, strengths) - score;
      const [least, most] = TARGETS[grades[mood] ?? 0];
      const error = score - Math.min(most, Math.max(least, score));
      for (const [tag, strength] of strengths) {
        if (!(tag in prior)) continue;
        const effect = (headroom * strength) / (1 - strength * weights[tag]);
        slope[tag] += error * effect;
        support[tag] += effect;
      }
    }
    for (const tag of tags) weights[tag] = Math.min(MAX_WEIGHT, Math.max(0, weights[tag] - (0.5 * slope[tag]) / support[tag]));
  }
  return Object.fromEntries(tags.map((tag) => [tag, Math.round(weights[tag] * 100) / 100]).filter(([, weight]) => weight > 0));
}
