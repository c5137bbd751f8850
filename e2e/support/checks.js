// A page changes in its own time, so every check on it waits for its condition.
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import { eventually, WAIT_MS } from "../../api/test/support/eventually.js";

export { eventually, WAIT_MS };

/** `expect` that reads its value again until the matcher passes: `await soon(() => page.url()).toBe(address)`. */
export function soon(read) {
  const polling = (matcher) => (expected) => eventually(async () => expect(await read())[matcher](expected));
  return new Proxy({}, { get: (_, matcher) => polling(matcher) });
}

/** Screens under the one in view stay in the page, so text is looked for among what can be seen. */
export const seen = (page, text, options) => page.getByText(text, options).filter({ visible: true }).first();

/** axe-core's serious and critical findings, one line each. */
export async function accessViolations(page) {
  const loaded = await page.evaluate(() => Boolean(window.axe));
  if (!loaded) await page.evaluate(await fs.readFile(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8"));
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false, resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export const expectAccessible = (page) => soon(() => accessViolations(page)).toEqual([]);

export const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

/** Waits until the device holds a key with each of these parts, such as "bologna:2027-05-15". */
export const expectStored = (page, ...parts) =>
  soon(() => storedKeys(page)).toEqual(expect.arrayContaining(parts.map((part) => expect.stringContaining(part))));
