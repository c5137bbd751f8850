import { MemoryStore } from "express-rate-limit";
import { tooMany } from "../middlewares/rate-limits.js";

/** A rate limit that this process counts in memory, so that a flood is refused without reaching the database. */
export function localLimit(config, { limit, windowMs }) {
  const store = new MemoryStore();
  store.init({ windowMs });
  return {
    async spend(key) {
      if (!config.rateLimits) return;
      const { totalHits, resetTime } = await store.increment(key);
      if (totalHits > limit) throw tooMany(resetTime);
    },
    close: () => store.shutdown(),
  };
}
