import { EventScreen } from "./EventScreen";

export const screens = [{ name: "Event", component: EventScreen, path: "event/:eventId" }];
