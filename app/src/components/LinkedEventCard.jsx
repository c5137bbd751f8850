import { useNavigation } from "@react-navigation/native";
import { useNow } from "@/services/clock";
import { EventCard } from "./EventCard";
import { useSaveToggle } from "./useSaveToggle";

/** An EventCard that opens the detail, and whose heart saves. */
export function LinkedEventCard({ event, ...props }) {
  const navigation = useNavigation();
  const [saved, toggle] = useSaveToggle(event);
  const open = () => navigation.navigate("Event", { eventId: event.id });
  return <EventCard event={event} now={useNow()} saved={saved} onToggleSave={toggle} onPress={open} {...props} />;
}
