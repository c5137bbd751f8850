import Disc from "lucide-react-native/icons/disc-3";
import Footprints from "lucide-react-native/icons/footprints";
import Lamp from "lucide-react-native/icons/lamp";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Piano from "lucide-react-native/icons/piano";
import Scissors from "lucide-react-native/icons/scissors";
import Spotlight from "lucide-react-native/icons/spotlight";
import ToyBrick from "lucide-react-native/icons/toy-brick";
import Trees from "lucide-react-native/icons/trees";
import Wine from "lucide-react-native/icons/wine";
import { moodPastels } from "@/theme/tokens";

// Places and things, never faces: a Mood describes the event.
const ICONS = {
  "lively-room": Disc,
  "slow-walk": Footprints,
  "easy-to-talk": Wine,
  "open-air": Trees,
  "lights-down": Spotlight,
  "close-listening": Piano,
  "quiet-corner": Lamp,
  "food-for-thought": Lightbulb,
  "hands-on": Scissors,
  "with-kids": ToyBrick,
};

/** Spread it on a Chip, a Badge or a Row. */
export const moodLook = (id) => ({ icon: ICONS[id], tint: moodPastels[id] });
