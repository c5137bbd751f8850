// One day of Discover, worked out the same way on the server and on the phone.
import { MOOD_IDS } from "./moods.js";
import { candidateOf, rankCandidates } from "./ranking.js";
import { isAfterMidnight, isOnDay, isWithdrawn } from "./schedule.js";

export const candidatesOnDay = (candidates, day, now) => candidates.filter(({ schedule }) => isOnDay(schedule, day, now));

const NO_MOODS = Object.fromEntries(MOOD_IDS.map((id) => [id, 0]));

export function countByMood(candidates) {
  const counts = { ...NO_MOODS };
  for (const { moodIds } of candidates) for (const id of moodIds) counts[id]++;
  return counts;
}

/** Gives the day's list and its "After midnight" strip as `{candidate, rank}`, and the list's size under each Mood. */
export function rankDay(candidates, choices) {
  const onDay = candidatesOnDay(candidates, choices.day, choices.now);
  const smallHours = candidates.filter(({ schedule }) => isAfterMidnight(schedule, choices.day));
  return { events: rankCandidates(onDay, choices), after_midnight: rankCandidates(smallHours, choices), mood_counts: countByMood(onDay) };
}

/** Prepares Events for `rankDay`, and returns a function that ranks them for given choices, as Events with their `rank`. */
export function prepareDay(events) {
  const listed = new Map(events.filter((event) => !isWithdrawn(event)).map((event) => [event.id, event]));
  const candidates = [...listed.values()].map(candidateOf);
  const asEvents = (ranked) => ranked.map(({ candidate, rank }) => ({ ...listed.get(candidate.id), rank }));
  return (choices) => {
    const day = rankDay(candidates, choices);
    return { ...day, events: asEvents(day.events), after_midnight: asEvents(day.after_midnight) };
  };
}
