import { createURL } from "expo-linking";
import { stackScreens, tabScreens } from "./screens";

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** `home` is put under a screen that opens from a link or a reload, so that Back has somewhere to go. */
export const linkingFrom = (home) => ({
  prefixes: [createURL("/"), "moodevents://"],
  config: { initialRouteName: home, screens: { Tabs: { screens: pathsOf(tabScreens) }, ...pathsOf(stackScreens) } },
});
