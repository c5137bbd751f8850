// The model: an event's tag strengths × a Mood's tag weights, each from 0 to 1.
import { MOOD_THRESHOLD } from "#core";

/** No listing is certain, and scores that pile up at 1 would not order a list. */
export const CEILING = 0.96;

/** A tag is shown and searched from this strength up. */
export const SHOWN_STRENGTH = 0.5;

const SMALLEST_SCORE = 0.1;
const SMALLEST_EVIDENCE = 0.12;
const MAX_EVIDENCE = 3;

/** What is left of an adult Mood at an event that is only for children: still listed, and below every clear case. */
const LEFT_FOR_ADULTS = 0.45;

const NEEDS_A_PLACE = new Set(["lively-room", "slow-walk", "easy-to-talk", "open-air", "lights-down", "quiet-corner"]);

/** How much of a Mood's score the event's audience leaves standing, from 0 to 1. */
export function audienceFactor(mood, strengths) {
  const certainty = (tag) => Math.min(1, Math.max(0, ((strengths.get(tag) ?? 0) - 0.4) / 0.4));
  const children = mood === "with-kids" ? 1 : 1 - (1 - LEFT_FOR_ADULTS) * certainty("children");
  return children * (NEEDS_A_PLACE.has(mood) ? 1 - certainty("online") : 1);
}

/** Each tag is a separate reason for the Mood, so reasons add up without passing 1: 1 − Π(1 − strength × weight). */
export function scoreMood(mood, strengths, weights) {
  let doubt = 1;
  for (const [tag, strength] of strengths) doubt *= 1 - strength * (weights[tag] ?? 0);
  return CEILING * (1 - doubt) * audienceFactor(mood, strengths);
}

function evidenceFor(strengths, weights) {
  const share = (tag) => strengths.get(tag) * (weights[tag] ?? 0);
  const [first, ...others] = [...strengths.keys()].sort((a, b) => share(b) - share(a));
  return [first, ...others.filter((tag) => strengths.get(tag) >= SHOWN_STRENGTH && share(tag) >= SMALLEST_EVIDENCE)].slice(0, MAX_EVIDENCE);
}

/** Scores by Mood id, and for each listed Mood the tags that count most. */
export function scoreMoods(strengths, tagWeights) {
  const moods = {};
  const mood_evidence = {};
  for (const [mood, weights] of Object.entries(tagWeights)) {
    const score = Math.round(scoreMood(mood, strengths, weights) * 100) / 100;
    if (score >= SMALLEST_SCORE) moods[mood] = score;
    if (score >= MOOD_THRESHOLD) mood_evidence[mood] = evidenceFor(strengths, weights);
  }
  return { moods, mood_evidence };
}
