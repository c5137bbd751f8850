import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { jest } from "@jest/globals";
import cron from "node-cron";
import { MINUTE_MS } from "#core";
import { findSourceStates } from "../../src/db/queries/sources.js";
import { every } from "../../src/every.js";
import { startLiveFeeds } from "../../src/pipeline/live/index.js";
import { createRounds } from "../../src/pipeline/live/rounds.js";
import { startApi } from "../support/api.js";
import { scratchFolder } from "../support/databases.js";
import { listing } from "../support/settings.js";

const body = JSON.stringify([listing("a")]);
const FAULTS = {
  empty: [(res) => res.end("[]"), /empty/],
  malformed: [(res) => res.end(body.slice(0, -9)), /JSON/],
  broken: [(res) => res.write(body.slice(0, 9), () => res.destroy()), /broke off|not be reached/],
  large: [(res) => res.write(" ".repeat(20_000)), /larger than/],
  slow: [(res) => res.write("["), /did not finish/],
  refusing: [(res) => res.writeHead(429, { "retry-after": "7200" }).end(), /429/],
};

test("faulty feeds are reported and harm no other; a 304 is a read; a 429 is left alone", async () => {
  const asked = [];
  const server = http.createServer((req, res) => {
    const name = req.url.slice(1);
    asked.push(req.headers["if-none-match"] ? `${name} if changed` : name);
    if (FAULTS[name]) return FAULTS[name][0](res);
    res.writeHead(req.headers["if-none-match"] ? 304 : 200, { etag: '"1"' }).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const api = await startApi();
  try {
    const entry = (name) => ({ name, city: "bologna", format: "table", enabled: true, url: `http://127.0.0.1:${server.address().port}/${name}` });
    const round = createRounds(api, [...Object.keys(FAULTS), "good"].map(entry), { maxBytes: 10_000, timeoutMs: 1500 });
    await round();
    api.setClock("2027-05-14T19:30:00+02:00");
    await round();
    const states = Object.fromEntries((await api.db.asOwner(findSourceStates)).map((state) => [state.name, state]));
    for (const [name, [, message]] of Object.entries(FAULTS))
      expect(states[name]).toMatchObject({ read_at: null, error: expect.stringMatching(message) });
    expect(states.good).toMatchObject({ read_at: api.clock.now(), error: null, report: { counts: { unchanged: 1 } } });
    expect(asked.filter((name) => /refusing|good/.test(name))).toEqual(["refusing", "good", "good if changed"]);
  } finally {
    server.close().closeAllConnections();
    await api.close();
  }
}, 60_000);

test("the feeds are read at start, and on a tick unless they have just been read", async () => {
  const SOURCES_FILE = path.join(scratchFolder(), "sources.json");
  fs.writeFileSync(SOURCES_FILE, JSON.stringify([{ name: "Live", city: "bologna", format: "table", file: "live.json" }]));
  fs.writeFileSync(path.join(SOURCES_FILE, "../live.json"), body);
  const api = await startApi({ SOURCES_FILE });
  const feeds = await startLiveFeeds(api);
  try {
    const [task] = cron.getTasks().values();
    await task.execute();
    expect(api.logged).toEqual([expect.stringContaining("1 added")]);
    api.setClock("2027-05-14T21:00:00+02:00");
    await task.execute();
    expect(api.logged).toEqual([expect.anything(), expect.stringContaining("1 unchanged")]);
  } finally {
    await feeds.stop();
    await api.close();
  }
}, 60_000);

test("a tick that comes late still runs", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-05-14T18:40:00+02:00") });
  const job = jest.fn();
  const end = every("41 */3 * * *", () => job());
  try {
    // The clock moves on while no timer can fire, as it does during a long query.
    jest.setSystemTime(Date.now() + 20_000);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(job).toHaveBeenCalledTimes(1);
  } finally {
    await end();
    jest.useRealTimers();
  }
});
