// Each scene declares its `screens`: `{name, component, path, access, options}`. `access` is "visitor", "setup", "member" (the
// default) or "any". It may also export a `Background` component, which is mounted for as long as a member is signed in.
import * as account from "@/scenes/account";
import * as demo from "@/scenes/demo";
import * as discover from "@/scenes/discover";
import * as event from "@/scenes/event";
import * as friends from "@/scenes/friends";
import * as plans from "@/scenes/plans";
import * as ranking from "@/scenes/ranking";
import * as saved from "@/scenes/saved";
import * as search from "@/scenes/search";
import * as settings from "@/scenes/settings";
import * as welcome from "@/scenes/welcome";

const SCENES = [welcome, account, demo, discover, event, search, ranking, saved, plans, friends, settings];
const TAB_NAMES = ["Discover", "Saved", "Plans", "Friends", "Settings"];

const all = SCENES.flatMap((scene) => scene.screens).map((screen) => ({ access: "member", ...screen }));

export const tabScreens = TAB_NAMES.flatMap((name) => all.filter((screen) => screen.name === name));

export const stackScreens = all.filter((screen) => !tabScreens.includes(screen));

/** The stack's screens for this kind of person. The first is where they land. */
export const screensFor = (access) => [access, "any"].flatMap((wanted) => stackScreens.filter((screen) => screen.access === wanted));

export const backgrounds = SCENES.flatMap((scene) => scene.Background ?? []);
