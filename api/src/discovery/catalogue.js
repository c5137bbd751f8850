// The listed events, a city's day at a time, held in memory in the form that ranking and replying need.
import { addDays, candidateOf, DAYS_OFFERED, dayWindow, endOfDay } from "#core";
import { buildSearchIndex } from "#core/search";
import { asciiJson } from "../ascii-json.js";
import { announcedCache } from "../db/cache.js";
import { countListedEvents, findListedEvents, toEvent } from "../db/queries/events.js";

const DAYS_IN_MEMORY = 140;

class CityDay {
  #rows = new Map();
  #searchIndex;
  #json = { it: new Map(), en: new Map() };

  constructor(rows) {
    for (const row of rows) this.#rows.set(candidateOf(toEvent(row, "it")), row);
    // In the order of ties, so that each request's sort has little left to do.
    this.candidates = [...this.#rows.keys()].sort((a, b) => a.tieTime - b.tieTime || (a.id < b.id ? -1 : 1));
  }

  get searchIndex() {
    return (this.#searchIndex ??= buildSearchIndex([...this.#rows].map(([candidate, row]) => [candidate, row.search_terms])));
  }

  /** The Event as JSON, left open so that a request can add its own fields and the closing brace. */
  openJson(candidate, language) {
    const known = this.#json[language];
    let json = known.get(candidate);
    if (!json) known.set(candidate, (json = asciiJson(toEvent(this.#rows.get(candidate), language)).slice(0, -1)));
    return json;
  }
}

export async function createCatalogue(db) {
  const cached = (max, load) => announcedCache(db, { channel: "catalogue_changed", max, load: (key) => db.asDiscovery(null, (tx) => load(tx, key)) });

  const cityDay = await cached(DAYS_IN_MEMORY, async (tx, key) => {
    const [city, day] = key.split(" ");
    return new CityDay(await findListedEvents(tx, city, dayWindow(day)));
  });
  const countsFrom = await cached(1, async (tx, today) => {
    const rows = await countListedEvents(tx, { from: dayWindow(today).from, to: endOfDay(addDays(today, DAYS_OFFERED - 1)) });
    return Object.fromEntries(rows.map(({ city, count }) => [city, count]));
  });

  return { cityDay: (city, day) => cityDay(`${city} ${day}`), countsFrom };
}
