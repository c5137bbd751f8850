// A city's listed events, in the form that ranking and replying need.
import { agendaOf, candidateOf } from "#core";
import { buildSearchIndex } from "#core/search";
import { toEvent } from "../db/queries/events.js";

// The closing brace is left off, so that a request can add its own fields.
const openJson = (event) => JSON.stringify(event).slice(0, -1);

/** A candidate that also has its search `terms` and, by language, the bytes of its Event as `openJson`. */
export function entryOf(row) {
  const event = toEvent(row, "it");
  const [it, en] = [openJson(event), openJson(toEvent(row, "en"))];
  const bytes = Buffer.from(it);
  return Object.assign(candidateOf(event), { terms: row.search_terms, openJson: { it: bytes, en: en === it ? bytes : Buffer.from(en) } });
}

export function cityOf(entries) {
  let index;
  return { agenda: agendaOf(entries), searchIndex: () => (index ??= buildSearchIndex(entries.map(({ terms }) => terms))) };
}
