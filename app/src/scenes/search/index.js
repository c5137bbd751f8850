import { SearchScreen } from "./SearchScreen";

export const screens = [{ name: "Search", component: SearchScreen, path: "search" }];
