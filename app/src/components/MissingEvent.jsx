import CalendarX from "lucide-react-native/icons/calendar-x";
import { errorText } from "@/i18n";
import { EmptyState, Pending } from "./States";

/** Stands in for the event of `useEvent` while there is none. */
export function MissingEvent({ error, reload }) {
  return error?.refused ? <EmptyState icon={CalendarX} title={errorText(error)} /> : <Pending error={error} onRetry={reload} />;
}
