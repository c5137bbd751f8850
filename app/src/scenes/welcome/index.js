import { WelcomeScreen } from "./WelcomeScreen";

export const screens = [{ name: "Welcome", component: WelcomeScreen, path: "welcome", access: "visitor" }];
