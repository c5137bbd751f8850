import { SavedScreen } from "./SavedScreen";

// A swipe here unsaves a card, so it must not also turn to the next tab.
export const screens = [{ name: "Saved", component: SavedScreen, path: "saved", options: { swipeEnabled: false } }];
