import { findSourceStates } from "../../db/queries/sources.js";

/** A task is `{name, input, items}`. The items travel one to a line, so that the server never parses much at once. */
const TASKS = {
  sources: (db) => db.asOwner(findSourceStates),
  import: async (db, input, events) => (await import("../../pipeline/store/index.js")).storeRead(db, { ...input, read: { ...input.read, events } }),
};

export const perform = (db, { name, input, items }) => TASKS[name](db, input, items);
