import { once } from "node:events";
import http from "node:http";
import { findSourceStates } from "../../src/db/queries/sources.js";
import { createRounds } from "../../src/pipeline/live/rounds.js";
import { startApi } from "../support/api.js";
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
