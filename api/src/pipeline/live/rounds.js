// One round reads every enabled feed that is due, one after another. A feed that fails is noted, and the round goes on.
import { DAY_MS, HOUR_MS } from "#core";
import { findSourceStates, recordSource } from "../../db/queries/sources.js";
import { UserError } from "../../errors.js";
import { creditOf } from "../store/credits.js";
import { storeRead } from "../store/index.js";
import { countsLine } from "../store/report.js";
import { createFeed, FEED_LIMITS } from "./feed.js";

const TOO_MANY_REQUESTS = 429;
const LONGEST_WAIT_MS = 2 * DAY_MS;

/** After a refusal the wait doubles from an hour, and is at least what the server asked for. */
function backOff({ status, retryAfterMs }, state, now) {
  if (status !== TOO_MANY_REQUESTS && !retryAfterMs) return null;
  const refusals = (state?.fetch_state?.refusals ?? 0) + 1;
  return { refusals, retry_at: now + Math.min(Math.max(HOUR_MS * 2 ** (refusals - 1), retryAfterMs ?? 0), LONGEST_WAIT_MS) };
}

/** Gives `round({restMs, signal})`, which passes over feeds that were tried in the last `restMs`, and says whether this process ran it. */
export function createRounds({ db, clock, log }, entries, limits = FEED_LIMITS) {
  const feeds = entries.filter(({ enabled }) => enabled).map((entry) => ({ ...entry, read: createFeed(entry, limits) }));

  async function readFeed(feed, state, signal) {
    const now = clock.now();
    const source = { city: feed.city, source: feed.name };
    const label = `${feed.name} (${feed.city})`;
    try {
      const read = await feed.read(now, signal);
      log.info(`${label}: ${countsLine(await storeRead(db, { ...source, ...creditOf(feed), read, now }))}.`);
    } catch (error) {
      if (signal?.aborted) return;
      const isFeedsFault = error instanceof UserError;
      const message = isFeedsFault ? error.message.replace(/[\p{Cc}\p{Cs}]+/gu, " ") : "An internal error. The server's log says more.";
      if (isFeedsFault) log.info(`${label} was not read. ${message}`);
      else log.error(label, error);
      await db.asOwner((tx) => recordSource(tx, source, { tried_at: now, error: message, fetch_state: backOff(error, state, now) }));
    }
  }

  return ({ restMs = 0, signal } = {}) =>
    db.ifFree("live feeds", async () => {
      const states = await db.asOwner(findSourceStates);
      for (const feed of feeds) {
        const state = states.find(({ city_id, name }) => city_id === feed.city && name === feed.name);
        const isResting = state && (clock.now() < state.fetch_state?.retry_at || Math.abs(clock.now() - state.tried_at) < restMs);
        if (!isResting && !signal?.aborted) await readFeed(feed, state, signal);
      }
    });
}
