export { EventMap } from "./EventMap";
