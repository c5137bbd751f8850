import { hasEnded, isRunning, isWithdrawn, italianDay, scheduleOf } from "@mood-events/core";
import { i18n } from "@/i18n";
import { spansDays } from "@/i18n/eventText";

/** The Badge props for an event's state, in a list about `day` if there is one. */
export function statusBadges(event, { now, day = italianDay(now) }) {
  const schedule = scheduleOf(event);
  const badge = (key, tone) => ({ label: i18n.t(`event.${key}`), tone });
  const sample = event.sample ? [badge("sample", "neutral")] : [];
  if (isWithdrawn(event)) return [badge("cancelled", "red"), ...sample];
  if (hasEnded(schedule, now)) return [badge("ended", "neutral"), ...sample];
  // A run of days closes at night, and nobody tells us when.
  const onNow = isRunning(schedule, now) && !spansDays(event, schedule) && day === italianDay(now);
  return [...(onNow ? [badge("onNow", "success")] : []), ...(event.status === "changed" ? [badge("updated", "warning")] : []), ...sample];
}
