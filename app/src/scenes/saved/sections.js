import { hasEnded, scheduleOf } from "@mood-events/core";

/** The non-empty of "upcoming", soonest first, and "past", latest first. A cancelled event stays where its date puts it. */
export function savedSections(events, now) {
  const dated = events.map((event) => ({ event, ...scheduleOf(event) }));
  // A show that has opened goes by its last day, so that it does not stand above tonight for months.
  const due = ({ longRun, startsAt, until }) => (longRun && startsAt <= now ? until : startsAt);
  const upcoming = dated.filter((schedule) => !hasEnded(schedule, now)).sort((a, b) => due(a) - due(b));
  const past = dated.filter((schedule) => hasEnded(schedule, now)).sort((a, b) => b.until - a.until);
  return Object.entries({ upcoming, past })
    .filter(([, list]) => list.length > 0)
    .map(([key, list]) => ({ key, data: list.map(({ event }) => event) }));
}
