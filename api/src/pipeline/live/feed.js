// From one entry of the sources file to a read.
import { addDays, italianDay, italianInstant } from "#core";
import { UserError } from "../../errors.js";
import { download } from "../../third-parties/download.js";
import { joinGancio } from "../formats/gancio.js";
import { decode, readText } from "../read-file.js";
import { readSource } from "../read.js";

export const FEED_LIMITS = { maxBytes: 20 * 2 ** 20, timeoutMs: 60_000 };

const GANCIO_DAYS_AHEAD = 366;

function addressUnder(base, path, query) {
  const url = new URL(base);
  url.pathname = url.pathname.replace(/\/$/, "").replace(path, "") + path;
  // Spaces as %20, which every server reads as spaces.
  url.search = new URLSearchParams({ ...Object.fromEntries(url.searchParams), ...query }).toString().replaceAll("+", "%20");
  return url.href;
}

const seconds = (day) => italianInstant(day) / 1000;

/** How the formats that are APIs are asked. `get(address)` gives text. Any other format is simply at its address. */
const APIS = {
  // Most rows have no end, so both dates are asked about. Yesterday's events may run past midnight.
  async bologna(base, get, today) {
    const day = addDays(today, -1);
    return { text: await get(addressUnder(base, "/exports/json", { where: `start >= date'${day}' OR end >= date'${day}'` })) };
  },

  async gancio(site, get, today) {
    const lastDay = addDays(today, GANCIO_DAYS_AHEAD);
    const period = { start: seconds(addDays(today, -1)), end: seconds(addDays(lastDay, 1)) };
    const events = await get(addressUnder(site, "/api/events", { ...period, show_recurrent: true, show_multidate: true }));
    const feed = await get(addressUnder(site, "/feed/json", { show_recurrent: true }));
    // This is how it answers a database error. Believing it would wipe every description.
    if (/^\s*(?:\{\s*"events"\s*:\s*)?\[\s*\]/.test(feed)) throw new UserError("The site's feed of descriptions is empty.");
    return { text: joinGancio(events, feed), lastDay };
  },
};

/**
 * Gives `read(now, signal)`. It remembers the bodies of the last good read, so that it can ask conditionally. An unchanged body is
 * read again all the same, since its recurring events roll forward with the clock.
 */
export function createFeed({ city, format, url, file, site }, limits) {
  let remembered = new Map();

  return async function read(now, signal) {
    const fetched = new Map();
    async function get(address) {
      const earlier = remembered.get(address);
      const reply = await download(address, { ...limits, validators: earlier?.validators, signal });
      fetched.set(address, reply.bytes ? reply : earlier);
      return decode(fetched.get(address).bytes);
    }
    async function fetchText() {
      if (file) return { text: await readText(file, limits.maxBytes) };
      return APIS[format] ? APIS[format](url, get, italianDay(now)) : { text: await get(url) };
    }

    const { text, lastDay } = await fetchText();
    const result = await readSource({ text, format, city, now, baseUrl: site ?? url });
    remembered = fetched;
    return { ...result, lastDay: lastDay ?? result.lastDay };
  };
}
