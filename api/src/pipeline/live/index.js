import { HOUR_MS } from "#core";
import { every } from "../../every.js";
import { createRounds } from "./rounds.js";
import { readSourcesFile } from "./sources-file.js";

const EVERY_THREE_HOURS = "41 */3 * * *";

/** Reads the enabled feeds at once, in the background, and then on a schedule. Throws a UserError for a faulty sources file. */
export async function startLiveFeeds({ config, db, clock, log }) {
  const round = createRounds({ db, clock, log }, await readSourcesFile(config.sourcesFile));
  const stopping = new AbortController();
  let running = Promise.resolve();
  const queue = (restMs) =>
    (running = running.then(() => round({ restMs, signal: stopping.signal })).catch((error) => log.error("Reading the feeds", error)));

  queue(0);
  // Every process keeps this schedule. One whose clock is late finds the feeds just read, and leaves them.
  const endSchedule = every(EVERY_THREE_HOURS, () => queue(HOUR_MS));

  return {
    async stop() {
      stopping.abort();
      await endSchedule();
      await running;
    },
  };
}
