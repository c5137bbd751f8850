// Has the operator's model summarise what imports have stored. It runs beside them, and holds no transaction while it waits.
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "#core";
import { findUnsummarised, storeSummaries } from "../../db/queries/summaries.js";
import { languageModel, ModelError } from "../../third-parties/language-model.js";
import { createBackOff } from "./back-off.js";
import { modelSummaries } from "./model.js";

/** `tickMs` is how soon an import is noticed. `sweepMs` is how often it looks regardless, for retries and for a stopped process's work. */
const PACE = { tickMs: 1000, sweepMs: MINUTE_MS, timeoutMs: 2 * MINUTE_MS, firstPauseMs: 1000 };

/** The queue is read again after this many descriptions, so that a new import's sooner events do not wait behind the rest. */
const BATCH = 20;

export async function startModelSummaries({ db, clock, config, log }, pace = {}) {
  const { tickMs, sweepMs, timeoutMs, firstPauseMs } = { ...PACE, ...pace };
  const ask = languageModel({ address: config.summaryUrl, model: config.summaryModel, timeoutMs });
  const backOff = createBackOff({ clock, firstPauseMs });
  const stopping = new AbortController();
  const { signal } = stopping;
  let nextLook = 0;

  async function summarise(waiting) {
    try {
      const summaries = waiting.summaries ?? (await modelSummaries(ask, waiting, signal));
      if (!waiting.summaries) backOff.succeeded(waiting.key);
      const stored = await db.asOwner((tx) => storeSummaries(tx, waiting, summaries));
      // An import holds these rows or has changed them. Asking again at once would be asking in a loop.
      if (stored === 0) await sleep(tickMs, null, { signal });
    } catch (error) {
      if (!(error instanceof ModelError)) throw error;
      log.info(`The model at SUMMARY_URL gave no summary: ${error.message}.`);
      await sleep(backOff.failed(waiting.key, error), null, { signal });
    }
  }

  async function drain() {
    for (;;) {
      const batch = await db.asOwner((tx) => findUnsummarised(tx, { now: clock.now(), except: backOff.resting(), limit: BATCH }));
      if (batch.length === 0) return;
      for (const waiting of batch) {
        // The embedded database never yields by itself, and copying summaries asks no model.
        await sleep(0, null, { signal });
        await summarise(waiting);
      }
    }
  }

  async function look() {
    nextLook = performance.now() + sweepMs;
    try {
      await db.caughtUp();
      await db.ifFree("model summaries", drain);
    } catch (error) {
      if (!signal.aborted) log.error("Writing summaries", error);
    }
  }

  async function run() {
    while (!signal.aborted) {
      if (performance.now() >= nextLook) await look();
      await sleep(tickMs, null, { signal }).catch(() => {});
    }
  }

  await db.listen("catalogue_changed", () => (nextLook = 0));
  const running = run();

  return {
    /** Drops the question in flight, and resolves once the database is no longer in use. */
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
