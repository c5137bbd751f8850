import { DiscoverScreen } from "./DiscoverScreen";

export const screens = [{ name: "Discover", component: DiscoverScreen, path: "", options: { swipeEnabled: false } }];
