import { candidatesOnDay, CITY_IDS, countByMood, italianDay, italianIso, offeredDays } from "#core";
import { routerFor } from "./router.js";

export function citiesRouter(context) {
  const { db, clock, catalogue } = context;
  return routerFor(context, {
    async listCities() {
      await db.caughtUp();
      const now = clock.now();
      const today = italianDay(now);
      const counts = await catalogue.countsFrom(today);
      return { now: italianIso(now), today, cities: CITY_IDS.map((id) => ({ id, event_count: counts[id] ?? 0 })) };
    },

    async listDays({ input: { city } }) {
      const now = clock.now();
      const days = [];
      for (const day of offeredDays(now)) {
        const listed = candidatesOnDay((await catalogue.cityDay(city, day)).candidates, day, now);
        days.push({ day, event_count: listed.length, mood_counts: countByMood(listed) });
      }
      return { days };
    },
  });
}
