// The order of every list. It depends on the events and on `choices`, and on nothing else.
import { endOfDay } from "./days.js";
import { listedMoods, MOOD_THRESHOLD } from "./moods.js";
import { isInProgress, scheduleOf } from "./schedule.js";

export const RANK_WEIGHTS = { mood: 0.5, taste: 0.3, time: 0.2 };
export const SAVES_FOR_BONUS = 3;
export const SAVES_BONUS = 0.2;
const NEUTRAL = 0.5;

/** All that may be known of a person when ranking. `mood` is a Mood id or null, and `now` is an instant. */
export const CHOICE_NAMES = ["day", "now", "mood", "tastes", "savesByCategory"];

function requireExplicit(choices) {
  const names = Object.keys(choices);
  if (names.length !== CHOICE_NAMES.length || !CHOICE_NAMES.every((name) => choices[name] !== undefined)) {
    throw new TypeError(`Ranking takes exactly ${CHOICE_NAMES.join(", ")}; it was given ${names.join(", ")}.`);
  }
}

/** All that ranking reads of an Event. Work it out once, and rank it many times. */
export function candidateOf(event) {
  const schedule = scheduleOf(event);
  const moodIds = listedMoods(event.moods);
  return {
    id: event.id,
    category: event.category,
    moods: event.moods,
    moodIds,
    tasteKeys: [`category:${event.category}`, ...moodIds.map((id) => `mood:${id}`)],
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

function scoreOf(candidate, choices) {
  const mood = choices.mood ? (candidate.moods[choices.mood] ?? 0) : NEUTRAL;
  const taste = (Math.max(-1, Math.min(1, tasteMean(candidate, choices) + savesBonus(candidate, choices))) + 1) / 2;
  const time = isInProgress(candidate.schedule, choices.day, choices.now) ? 0.5 : 1;
  const score = RANK_WEIGHTS.mood * mood + RANK_WEIGHTS.taste * taste + RANK_WEIGHTS.time * time;
  return { score: Math.round(score * 1e6) / 1e6, mood, taste, time };
}

/** Higher score first, then the earlier start, then the id. */
export function compareRanked(a, b) {
  const [first, second] = [a.candidate, b.candidate];
  return b.rank.score - a.rank.score || first.tieTime - second.tieTime || (first.id < second.id ? -1 : Number(first.id > second.id));
}

/** Gives `{candidate, rank}` in order. With a Mood picked, only the events listed under it remain. */
export function rankCandidates(candidates, choices) {
  requireExplicit(choices);
  const suiting = choices.mood ? candidates.filter((candidate) => candidate.moods[choices.mood] >= MOOD_THRESHOLD) : candidates;
  return suiting.map((candidate) => ({ candidate, rank: scoreOf(candidate, choices) })).sort(compareRanked);
}

/**
 * One event's rank, the choices behind its taste term, and the reason for "Why it may suit you": the largest weighted term among
 * those that the user supplied. `reason.kind` is "mood", "saves", "liked" (with the taste `key`) or "time".
 */
export function explainRank(candidate, choices) {
  requireExplicit(choices);
  const rank = scoreOf(candidate, choices);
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
