import { LinkedEventCard } from "@/components/LinkedEventCard";
import { Screen } from "@/components/Screen";
import { ErrorState, LoadingState } from "@/components/States";
import { errorText } from "@/i18n";
import { useEvent } from "@/stores/events";

/** A screen that carries an event into a Plan: the event's card, then `children(event)`. */
export function EventStep({ title, eventId, children }) {
  const { event, error, reload } = useEvent(eventId);
  const missing = error ? <ErrorState message={error.refused && errorText(error)} onRetry={reload} /> : <LoadingState />;
  return (
    <Screen title={title}>
      {event && <LinkedEventCard event={event} />}
      {event ? children(event) : missing}
    </Screen>
  );
}
