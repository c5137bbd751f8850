// Each city's offered days, held in memory until one of its events changes or the day ends.
import { setImmediate } from "node:timers/promises";
import { addDays, CITY_IDS, DAYS_OFFERED, dayWindow, endOfDay, isWithdrawn, italianDay } from "#core";
import { announcedCache } from "../db/cache.js";
import { countListedEvents, findEvents, findListedIds } from "../db/queries/events.js";
import { cityOf, entryOf } from "./city.js";

// On the embedded database a query holds up every other request.
const EVENTS_A_QUERY = 250;

export async function createCatalogue(db) {
  let today;
  const lastDay = () => addDays(today, DAYS_OFFERED - 1);
  const read = (query, ...given) => db.asDiscovery(null, (tx) => query(tx, ...given));

  async function loadCity(city) {
    const ids = await read(findListedIds, city, { from: dayWindow(today).from, to: dayWindow(lastDay()).to });
    const entries = [];
    for (let from = 0; from < ids.length; from += EVENTS_A_QUERY) {
      const rows = await read(findEvents, ids.slice(from, from + EVENTS_A_QUERY));
      // One may have been cancelled since the ids were read.
      entries.push(...rows.filter((row) => !isWithdrawn(row)).map(entryOf));
      await setImmediate();
    }
    return cityOf(entries);
  }

  const countCity = (city) => read(countListedEvents, city, { from: dayWindow(today).from, to: endOfDay(lastDay()) });

  const byCity = (load) => announcedCache(db, { channel: "catalogue_changed", max: CITY_IDS.length, load });
  const [cities, counts] = [await byCity(loadCity), await byCity(countCity)];

  const current = (cache) => (city, now) => {
    if (today !== italianDay(now)) {
      today = italianDay(now);
      cities.clear();
      counts.clear();
    }
    return cache.get(city);
  };
  return { city: current(cities), count: current(counts) };
}
