import { setTimeout as sleep } from "node:timers/promises";

export const WAIT_MS = 30_000;

/** Repeats `check`, which holds `expect` calls, until it passes or the wait is over. */
export async function eventually(check) {
  const deadline = performance.now() + WAIT_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
