import { CreditsScreen } from "./CreditsScreen";
import { SettingsScreen } from "./SettingsScreen";

export const screens = [
  { name: "Settings", component: SettingsScreen, path: "settings" },
  { name: "Credits", component: CreditsScreen, path: "credits" },
];
