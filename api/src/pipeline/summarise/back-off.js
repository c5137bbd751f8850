// How long to wait after the model fails: for the job as a whole, and for the description that it failed on.
import { LRUCache } from "lru-cache";
import { DAY_MS, MINUTE_MS } from "#core";

const LONGEST_PAUSE_MS = 5 * MINUTE_MS;
const DESCRIPTIONS_REMEMBERED = 10_000;

export function createBackOff({ clock, firstPauseMs }) {
  const failed = new LRUCache({ max: DESCRIPTIONS_REMEMBERED });
  let streak = 0;

  return {
    /** The keys of the descriptions that are not yet due for another try. */
    resting: () => [...failed.entries()].filter(([, { until }]) => until > clock.now()).map(([key]) => key),
    succeeded(key) {
      streak = 0;
      failed.delete(key);
    },
    /** Gives the pause before the next question. */
    failed(key, { unreachable }) {
      const tries = failed.get(key)?.tries ?? 0;
      // A description that fails again says nothing new about the model.
      if (unreachable || tries === 0) streak++;
      if (!unreachable) failed.set(key, { tries: tries + 1, until: clock.now() + Math.min(MINUTE_MS * 4 ** tries, DAY_MS) });
      return Math.min(firstPauseMs * 2 ** Math.max(streak - 1, 0), LONGEST_PAUSE_MS);
    },
  };
}
