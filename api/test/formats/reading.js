import { italianIso } from "#core";
import { readSource } from "../../src/pipeline/read.js";

export const NOW = Date.parse("2027-03-01T12:00:00+01:00");

/** Reads text as it is, and anything else as JSON. */
export const read = (format, content, options) =>
  readSource({ text: typeof content === "string" ? content : JSON.stringify(content), format, city: "bologna", now: NOW, ...options });

/** An instant on an Italian clock, to the minute. */
export const clock = (instant) => instant && italianIso(instant).slice(0, 16);

export const startsOf = ({ events }) => events.map((event) => clock(event.starts_at)).sort();
