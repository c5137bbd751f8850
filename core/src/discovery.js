// The days of Discover, worked out the same way on the server and on the phone.
import { MOOD_IDS } from "./moods.js";
import { candidateOf, rankerOf, requireExplicit } from "./ranking.js";
import { isAfterMidnight, isOnDay, isWithdrawn } from "./schedule.js";

function lineUpOf(candidates, day, now) {
  const numbers = [...candidates.keys()];
  const onDay = numbers.filter((number) => isOnDay(candidates[number].schedule, day, now));
  const smallHours = numbers.filter((number) => isAfterMidnight(candidates[number].schedule, day));
  const byMood = (some) => new Map([null, ...MOOD_IDS].map((mood) => [mood, rankerOf(candidates, some, { day, now, mood })]));
  const [rankers, lateRankers] = [byMood(onDay), byMood(smallHours)];
  return { listed: new Set(onDay), mood_counts: Object.fromEntries(MOOD_IDS.map((id) => [id, rankers.get(id).size])), rankers, lateRankers };
}

/** Some candidates, day by day. What is on a day is the same for everyone, so it is kept until an event starts or ends. */
export function agendaOf(candidates) {
  const moments = [-Infinity, ...candidates.flatMap(({ schedule }) => [schedule.startsAt, schedule.until]), Infinity].sort((a, b) => a - b);
  let kept = null;

  /** The numbers, in `candidates`, of the events `listed` on a day, and its `mood_counts`. */
  function on(day, now) {
    if (!kept || now < kept.from || now >= kept.until) {
      const next = moments.findIndex((moment) => moment > now);
      kept = { from: moments[next - 1], until: moments[next], days: new Map() };
    }
    if (!kept.days.has(day)) kept.days.set(day, lineUpOf(candidates, day, now));
    return kept.days.get(day);
  }

  /** The day's list and its "After midnight" strip as `{candidate, number, rank}`, and the list's size under each Mood. */
  function rank(choices) {
    requireExplicit(choices);
    const { rankers, lateRankers, mood_counts } = on(choices.day, choices.now);
    return { events: rankers.get(choices.mood).rank(choices), after_midnight: lateRankers.get(choices.mood).rank(choices), mood_counts };
  }

  return { on, rank };
}

/** How many events each of some days has, in all and by Mood. */
export const countDays = (agenda, days, now) =>
  days.map((day) => {
    const { listed, mood_counts } = agenda.on(day, now);
    return { day, event_count: listed.size, mood_counts };
  });

/** Returns a function that ranks these Events for given choices, as Events with their `rank`. */
export function prepareDay(events) {
  const listed = new Map(events.filter((event) => !isWithdrawn(event)).map((event) => [event.id, event]));
  const agenda = agendaOf([...listed.values()].map(candidateOf));
  const asEvents = (ranked) => ranked.map(({ candidate, rank }) => ({ ...listed.get(candidate.id), rank }));
  return (choices) => {
    const day = agenda.rank(choices);
    return { ...day, events: asEvents(day.events), after_midnight: asEvents(day.after_midnight) };
  };
}
