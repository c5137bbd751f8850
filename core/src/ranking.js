// The order of every list. It depends on the events and on `choices`, and on nothing else.
import { endOfDay } from "./days.js";
import { listedMoods, MOOD_THRESHOLD } from "./moods.js";
import { isInProgress, scheduleOf } from "./schedule.js";

export const RANK_WEIGHTS = { mood: 0.5, taste: 0.3, time: 0.2 };
export const SAVES_FOR_BONUS = 3;
export const SAVES_BONUS = 0.2;
const NEUTRAL = 0.5;
const SCORE_STEPS = 1e6;

/** All that may be known of a person when ranking. `mood` is a Mood id or null, and `now` is an instant. */
export const CHOICE_NAMES = ["day", "now", "mood", "tastes", "savesByCategory"];

export function requireExplicit(choices) {
  const names = Object.keys(choices);
  if (names.length !== CHOICE_NAMES.length || !CHOICE_NAMES.every((name) => choices[name] !== undefined)) {
    throw new TypeError(`Ranking takes exactly ${CHOICE_NAMES.join(", ")}; it was given ${names.join(", ")}.`);
  }
}

/** All that ranking reads of an Event. Work it out once, and rank it many times. */
export function candidateOf(event) {
  const schedule = scheduleOf(event);
  return {
    id: event.id,
    category: event.category,
    moods: event.moods,
    tasteKeys: [`category:${event.category}`, ...listedMoods(event.moods).map((id) => `mood:${id}`)],
    schedule,
    tieTime: schedule.timeKnown ? schedule.startsAt : endOfDay(schedule.firstDay) - 1,
  };
}

function tasteMean({ tasteKeys }, { tastes }) {
  let sum = 0;
  for (const key of tasteKeys) sum += tastes[key] ?? 0;
  return sum / tasteKeys.length;
}

const savesBonus = ({ category }, { savesByCategory }) => (savesByCategory[category] >= SAVES_FOR_BONUS ? SAVES_BONUS : 0);

const moodTerm = ({ moods }, { mood }) => (mood ? (moods[mood] ?? 0) : NEUTRAL);
const tasteTerm = (candidate, choices) => (Math.max(-1, Math.min(1, tasteMean(candidate, choices) + savesBonus(candidate, choices))) + 1) / 2;
const timeTerm = ({ schedule }, { day, now }) => (isInProgress(schedule, day, now) ? 0.5 : 1);

function rankOf(mood, taste, time) {
  const score = RANK_WEIGHTS.mood * mood + RANK_WEIGHTS.taste * taste + RANK_WEIGHTS.time * time;
  return { score: Math.round(score * SCORE_STEPS) / SCORE_STEPS, mood, taste, time };
}

/** Of two candidates with one score, the earlier start comes first, and then the id decides. */
export const compareTied = (a, b) => a.tieTime - b.tieTime || (a.id < b.id ? -1 : Number(a.id > b.id));

/**
 * Does the part of ranking that is the same for everyone, given a `{day, now, mood}`. With a Mood picked, only the events listed
 * under it remain. The result's `rank({tastes, savesByCategory})` gives `{candidate, rank}` in order.
 */
export function rankerOf(candidates, occasion) {
  const tied = candidates.filter(({ moods }) => !occasion.mood || moods[occasion.mood] >= MOOD_THRESHOLD).sort(compareTied);
  // Events that are alike in all three terms are scored once.
  const kindsByName = new Map();
  const kindAt = tied.map((candidate) => {
    const [mood, time] = [moodTerm(candidate, occasion), timeTerm(candidate, occasion)];
    const name = `${mood} ${time} ${[...candidate.tasteKeys].sort()}`;
    if (!kindsByName.has(name)) kindsByName.set(name, { number: kindsByName.size, candidate, mood, time });
    return kindsByName.get(name).number;
  });
  const kinds = [...kindsByName.values()];
  const size = tied.length;

  function rank(choices) {
    const ranks = kinds.map(({ candidate, mood, time }) => rankOf(mood, tasteTerm(candidate, choices), time));
    // One number holds both the score and the place among ties, so the sort is native and calls no comparison.
    const keys = new Float64Array(size);
    for (let place = 0; place < size; place++) keys[place] = Math.round((1 - ranks[kindAt[place]].score) * SCORE_STEPS) * size + place;
    keys.sort();
    return tied.map((_, at) => {
      const place = keys[at] - Math.floor(keys[at] / size) * size;
      return { candidate: tied[place], rank: ranks[kindAt[place]] };
    });
  }
  return { size, rank };
}

/**
 * One event's rank, the choices behind its taste term, and the reason for "Why it may suit you": the largest weighted term among
 * those that the user supplied. `reason.kind` is "mood", "saves", "liked" (with the taste `key`) or "time".
 */
export function explainRank(candidate, choices) {
  requireExplicit(choices);
  const rank = rankOf(moodTerm(candidate, choices), tasteTerm(candidate, choices), timeTerm(candidate, choices));
  const liked = candidate.tasteKeys.filter((key) => choices.tastes[key] > 0);
  const disliked = candidate.tasteKeys.filter((key) => choices.tastes[key] < 0);
  const bonus = savesBonus(candidate, choices);
  const byMood = choices.mood && rank.mood >= MOOD_THRESHOLD ? RANK_WEIGHTS.mood * rank.mood : 0;
  const byTaste = rank.taste > NEUTRAL ? RANK_WEIGHTS.taste * rank.taste : 0;

  let reason = { kind: "time" };
  if (byMood && byMood >= byTaste) reason = { kind: "mood" };
  else if (byTaste) reason = bonus > tasteMean(candidate, choices) ? { kind: "saves" } : { kind: "liked", key: liked[0] };
  return { rank, reason, liked, disliked, bonus };
}

/** The `savesByCategory` choice, from the saved Events. */
export function countByCategory(events) {
  const counts = {};
  for (const { category } of events) counts[category] = (counts[category] ?? 0) + 1;
  return counts;
}
