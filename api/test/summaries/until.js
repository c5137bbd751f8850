import { setTimeout as sleep } from "node:timers/promises";

export async function until(check) {
  for (let tries = 0; tries < 1500; tries++, await sleep(20)) if (await check()) return;
  throw new Error(`It never became true that ${check}`);
}
