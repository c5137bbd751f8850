import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { createFeed, FEED_LIMITS } from "../../src/pipeline/live/feed.js";
import { readSourcesFile } from "../../src/pipeline/live/sources-file.js";
import { scratchFolder } from "../support/databases.js";
import { CLOCK, TODAY } from "../support/settings.js";

const now = Date.parse(CLOCK);
const replies = {};
const queries = {};
const server = http.createServer((req, res) => {
  const { pathname, searchParams } = new URL(req.url, "http://127.0.0.1");
  queries[pathname] = Object.fromEntries(searchParams);
  res.writeHead(req.headers["if-none-match"] ? 304 : 200, pathname.endsWith(".ics") ? { etag: '"1"' } : {}).end(replies[pathname]);
});
beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => server.close().closeAllConnections());
const feedAt = (format, at = "") => createFeed({ city: "bologna", format, url: `http://127.0.0.1:${server.address().port}${at}` }, FEED_LIMITS);

test("Bologna is asked about both of its dates", async () => {
  replies["/agenda/exports/json"] = JSON.stringify([{ id: "1", title: "Coro", start: TODAY }]);
  expect((await feedAt("bologna", "/agenda")(now)).events).toHaveLength(1);
  expect(queries["/agenda/exports/json"]).toEqual({ where: "start >= date'2027-05-13' OR end >= date'2027-05-13'" });
});

test("Gancio's two lists are joined, and an empty one fails the read", async () => {
  const event = { id: 1, title: "Coro", slug: "coro", start_datetime: now / 1000 + 3600 };
  replies["/api/events"] = JSON.stringify([{ ...event, place: { name: "Sala", latitude: 44.49, longitude: 11.34 } }]);
  replies["/feed/json"] = JSON.stringify([{ ...event, description: "<p>Canti.</p>" }]);
  expect((await feedAt("gancio")(now)).events).toMatchObject([
    { description: "Canti.", lat: 44.49, source_url: expect.stringMatching(/\/event\/coro$/) },
  ]);
  replies["/feed/json"] = "[]";
  await expect(feedAt("gancio")(now)).rejects.toThrow(/empty/);
});

test("a calendar that answers 304 still rolls forward", async () => {
  const event = ["UID:1", "SUMMARY:Coro", "DTSTART:20270515T190000Z", "RRULE:FREQ=WEEKLY"];
  replies["/a.ics"] = ["BEGIN:VCALENDAR", "BEGIN:VEVENT", ...event, "END:VEVENT", "END:VCALENDAR"].join("\r\n");
  const read = feedAt("ics", "/a.ics");
  const lastStart = async (instant) => (await read(instant)).events.at(-1).starts_at;
  const week = 7 * 86_400_000;
  expect(await lastStart(now)).toBe((await lastStart(now + week)) - week);
});

test("Gancio sites are off by default, and a faulty entry is named", async () => {
  expect((await readSourcesFile()).filter(({ enabled }) => enabled).map(({ format }) => format)).toEqual(["bologna", "firenze"]);
  const file = path.join(scratchFolder(), "sources.json");
  fs.writeFileSync(file, JSON.stringify([{ name: "Aurora", city: "parigi", format: "ics", file: "a.ics" }]));
  await expect(readSourcesFile(file)).rejects.toThrow(/entry 1: city must be one of bologna/);
});
