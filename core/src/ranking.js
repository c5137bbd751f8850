// The order of every list. It depends on the events and on `choices`, and on nothing else.
import { endOfDay } from "./days.js";
import { listedMoods, MOOD_THRESHOLD } from "./moods.js";
import { isInProgress, scheduleOf } from "./schedule.js";

export const RANK_WEIGHTS = { mood: 0.5, taste: 0.3, time: 0.2 };
export const SAVES_FOR_BONUS = 3;
const SAVES_BONUS = 0.2;
const NEUTRAL = 0.5;

/** All that may be known of a person when ranking. `mood` is a Mood id or null, and `now` is an instant. */
const CHOICE_NAMES = ["day", "now", "mood", "tastes", "savesByCategory"];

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
  return { score: Math.round(score * 1e6) / 1e6, mood, taste, time };
}

/** Of two candidates with one score, the earlier start comes first, and then the id decides. */
export const compareTied = (a, b) => a.tieTime - b.tieTime || (a.id < b.id ? -1 : Number(a.id > b.id));

/**
 * Does the part of ranking that is the same for everyone, for the `candidates` at some `numbers` and a `{day, now, mood}`. With a Mood
 * picked, only the events listed under it remain. The result's `rank({tastes, savesByCategory})` gives `{candidate, number, rank}` in order.
 */
export function rankerOf(candidates, numbers, occasion) {
  const suiting = numbers.filter((number) => !occasion.mood || candidates[number].moods[occasion.mood] >= MOOD_THRESHOLD);
  const tied = suiting.sort((a, b) => compareTied(candidates[a], candidates[b]));
  // Events that are alike in all three terms are of one kind, which is scored once.
  const kindsByName = new Map();
  const kindAt = tied.map((number) => {
    const { category, tasteKeys } = candidates[number];
    const [mood, time] = [moodTerm(candidates[number], occasion), timeTerm(candidates[number], occasion)];
    const name = `${mood} ${time} ${[...tasteKeys].sort()}`;
    if (!kindsByName.has(name)) kindsByName.set(name, { at: kindsByName.size, category, tasteKeys, mood, time });
    return kindsByName.get(name).at;
  });
  const kinds = [...kindsByName.values()];

  // The events are in the order of ties already, so dealing them into one pile for each score sorts them.
  function rank(choices) {
    const ranks = kinds.map((kind) => rankOf(kind.mood, tasteTerm(kind, choices), kind.time));
    const piles = new Map();
    const pileOf = ranks.map(({ score }) => piles.get(score) ?? piles.set(score, []).get(score));
    tied.forEach((number, at) => pileOf[kindAt[at]].push({ candidate: candidates[number], number, rank: ranks[kindAt[at]] }));
    const ranked = [];
    for (const score of [...piles.keys()].sort((a, b) => b - a)) for (const each of piles.get(score)) ranked.push(each);
    return ranked;
  }
  return { size: tied.length, rank };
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
