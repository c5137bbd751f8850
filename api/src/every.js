import cron from "node-cron";
import { ITALIAN_ZONE, MINUTE_MS } from "#core";

// By default node-cron drops a tick that comes a second late, as one does on a busy server.
const OPTIONS = { timezone: ITALIAN_ZONE, noOverlap: true, missedExecutionTolerance: 30 * MINUTE_MS };

/** Runs `job` on a cron schedule, in Italian time. Gives the function that ends the schedule. */
export function every(schedule, job) {
  const task = cron.schedule(schedule, job, OPTIONS);
  return () => task.destroy();
}
