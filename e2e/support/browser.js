import { execFileSync } from "node:child_process";
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { chromium } from "playwright-core";

const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-GB", timezoneId: "Europe/Rome", hasTouch: true, reducedMotion: "reduce" };
const WAIT_MS = 20_000;

export function launchChromium() {
  const executablePath = process.env.CHROMIUM ?? execFileSync("sh", ["-c", "command -v chromium"], { encoding: "utf8" }).trim();
  return chromium.launch({ executablePath, args: ["--disable-gpu", "--disable-quic"] });
}

/** A phone of its own, signed in as `member` if there is one. Other options are Playwright's, for a context. */
export async function openPhone(browser, origin, member, { path: start = "/", beforeLoad, ...options } = {}) {
  const localStorage = member ? [{ name: "session", value: JSON.stringify({ token: member.token, profile: member.profile }) }] : [];
  const context = await browser.newContext({
    ...PHONE,
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(WAIT_MS);
  const page = await context.newPage();
  await beforeLoad?.(page);
  await page.goto(start);
  return page;
}

/** Cuts or restores the connection. Chromium's emulation leaves out the event that a real change of network sends. */
export async function setOffline(page, offline) {
  await page.context().setOffline(offline);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event("change")));
}

/** Saves a picture when SCREENSHOTS names a folder. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  await fs.mkdir(process.env.SCREENSHOTS, { recursive: true });
  await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.png`) });
}

/** axe-core's serious and critical findings, one line each. */
export async function accessViolations(page) {
  await page.evaluate(await fs.readFile(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8"));
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Repeats `check`, which holds `expect` calls, until it passes or the wait is over. */
export async function eventually(check) {
  const deadline = Date.now() + WAIT_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

/** Screens under the one in view stay in the page, so text is looked for among what can be seen. */
export const seen = (page, text, options) => page.getByText(text, options).filter({ visible: true }).first();
