import { LinkedEventCard } from "@/components/LinkedEventCard";
import { MissingEvent } from "@/components/MissingEvent";
import { Screen } from "@/components/Screen";
import { useEvent } from "@/stores/events";

/** A screen that carries an event into a Plan: the event's card, then `children(event)`. */
export function EventStep({ title, eventId, children }) {
  const { event, error, reload } = useEvent(eventId);
  return (
    <Screen title={title}>
      {event && <LinkedEventCard event={event} />}
      {event ? children(event) : <MissingEvent error={error} reload={reload} />}
    </Screen>
  );
}
