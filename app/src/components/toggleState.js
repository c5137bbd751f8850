import { Platform } from "react-native";

/** How a button says that it is on. The web has `aria-pressed` for it, and phones have "selected". */
export const toggleState = (on) => (Platform.OS === "web" ? { "aria-pressed": on } : { "aria-selected": on });
