import { execFileSync } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";
import { chromium } from "playwright-core";
import { WAIT_MS } from "./checks.js";

const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-GB", timezoneId: "Europe/Rome", hasTouch: true, reducedMotion: "reduce" };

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

/** One finger, from one point to another. */
export async function drag(page, [fromX, fromY], [toX, toY]) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const steps = 12;
  await touch("touchStart", { x: fromX, y: fromY });
  for (let step = 1; step <= steps; step++) {
    await touch("touchMove", { x: fromX + ((toX - fromX) * step) / steps, y: fromY + ((toY - fromY) * step) / steps });
  }
  await touch("touchEnd");
  await devtools.detach();
}
