import { CITY_IDS, countDays, italianDay, italianIso, offeredDays } from "#core";
import { routerFor } from "./router.js";

export function citiesRouter(context) {
  const { db, clock, catalogue } = context;
  return routerFor(context, {
    async listCities() {
      await db.caughtUp();
      const now = clock.now();
      const cities = await Promise.all(CITY_IDS.map(async (id) => ({ id, event_count: await catalogue.count(id, now) })));
      return { now: italianIso(now), today: italianDay(now), cities };
    },

    async listDays({ input: { city } }) {
      const now = clock.now();
      return { days: countDays((await catalogue.city(city, now)).agenda, offeredDays(now), now) };
    },
  });
}
