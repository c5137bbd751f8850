// The whole product for a browser test: the real server, and Chromium with one phone for each person.
import fs from "node:fs/promises";
import { PASSWORD } from "../../api/test/support/client.js";
import { newProduct } from "../../api/test/support/product.js";
import { launchChromium, openPhone } from "./browser.js";

export { drag, screenshot, setOffline } from "./browser.js";
export { accessViolations, eventually, expectAccessible, expectStored, seen, soon, storedKeys } from "./checks.js";

/** A Friday, late in the afternoon. */
export const CLOCK = "2027-05-14T17:00:00+02:00";
export const TODAY = CLOCK.slice(0, 10);
export { PASSWORD };

/** `listings` are rows of the `table` format, which are in Bologna from the start. */
export async function startProduct({ clock = CLOCK, env, args, listings } = {}) {
  const installed = await newProduct({ CLOCK: clock, ...env }, { embedded: true });
  if (listings) await installed.import(listings);
  const server = await installed.serve(args);
  const [origin, dataDir] = [server.url, installed.env.DATA_DIR];
  const browser = await launchChromium();
  let members = 0;

  /** Gives the reply's `data`, and throws an error with `status` and `code` for a refusal. */
  async function call(token, method, route, body) {
    const headers = { ...(body && { "Content-Type": "application/json" }), ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await fetch(origin + route, { method, headers, body: body && JSON.stringify(body) });
    const { ok, data, code, error } = await response.json();
    if (!ok) throw Object.assign(new Error(`${method} ${route}: ${response.status} ${code}: ${error}`), { status: response.status, code });
    return data;
  }

  const closePhones = () => Promise.all(browser.contexts().map((context) => context.close()));

  return {
    origin,
    browser,
    call,
    closePhones,
    output: () => server.stdout + server.stderr,

    /** Imports rows of the `table` format, or a file, as one complete read of its source. */
    importListings: installed.import,

    /** Signs up someone in Bologna who reads English, unless Profile fields say otherwise. */
    async member({ nickname = `member${++members}`, ...fields } = {}) {
      const email = `${nickname}@example.org`;
      const { token } = await call(null, "POST", "/v1/auth/sign-up", { email, password: PASSWORD });
      const profile = await call(token, "PATCH", "/v1/me", { nickname, default_city_id: "bologna", language: "en", ...fields });
      return { id: profile.id, nickname, email, password: PASSWORD, token, profile, call: (...request) => call(token, ...request) };
    },

    open: (member, options) => openPhone(browser, origin, member, options),

    async stop() {
      await browser.close();
      await server.stop();
      await fs.rm(dataDir, { recursive: true, force: true });
    },
  };
}
