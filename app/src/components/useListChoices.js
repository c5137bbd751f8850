import { useNavigationState } from "@react-navigation/native";
import { useChoices } from "@/stores/discovery";

/** The choices that ranked the list from which this screen was reached. Search uses no Mood, whichever one Discover has picked. */
export function useListChoices() {
  const searching = useNavigationState(({ routes }) => routes.some(({ name }) => name === "Search"));
  const choices = useChoices();
  return { searching, choices: searching ? { ...choices, mood: null } : choices };
}
