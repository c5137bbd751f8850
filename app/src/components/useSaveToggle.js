import { tapFeedback } from "@/services/haptics";
import { setSaved, useIsSaved } from "@/stores/saves";

/** Gives whether the event is saved, and the function for its heart. */
export function useSaveToggle(event) {
  const saved = useIsSaved(event.id);
  const toggle = () => {
    tapFeedback();
    setSaved(event, !saved);
  };
  return [saved, toggle];
}
