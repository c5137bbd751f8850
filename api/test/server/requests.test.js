// Malformed and oversized requests, against a server whose heap is capped.
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { scratchFolder } from "../support/databases.js";
import { newProduct } from "../support/product.js";

let product, server, anna;

async function send(method, route, body, headers) {
  const reply = await fetch(server.url + route, {
    method,
    body,
    headers: { authorization: `Bearer ${anna.token}`, ...headers },
    signal: AbortSignal.timeout(20_000),
  });
  const { ok, code } = await reply.json();
  return [reply.status, ok, code];
}

beforeAll(async () => {
  const WEB_DIR = scratchFolder();
  fs.writeFileSync(path.join(WEB_DIR, "index.html"), "<title>Mood Events</title>");
  product = await newProduct({ WEB_DIR, NODE_OPTIONS: "--max-old-space-size=200", RATE_LIMITS: "on" });
  server = await product.serve();
  anna = await server.member("anna");
});
afterAll(() => product.close());

test.each([
  ["too large", JSON.stringify({ tastes: "x".repeat(100_000) }), {}, 413, "too_large"],
  ["too large once unpacked", gzipSync(Buffer.alloc(20_000_000, " ")), { "content-encoding": "gzip" }, 413, "too_large"],
  ["nested 15,000 deep", `{"tastes":${"[".repeat(15_000)}${"]".repeat(15_000)}}`, {}, 400, "bad_input"],
  ["cut short", '{"tastes":{', {}, 400, "bad_json"],
  ["an array", "[]", {}, 400, "bad_json"],
  ["a form", "tastes=1", { "content-type": "application/x-www-form-urlencoded" }, 400, "bad_json"],
  ["in an unknown encoding", "{}", { "content-encoding": "lzma" }, 415, "bad_encoding"],
  ["missing", undefined, {}, 400, "bad_input"],
])("a body that is %s is refused", async (_name, body, headers, status, code) => {
  expect(await send("PUT", "/v1/tastes", body, headers)).toEqual([status, false, code]);
  expect(await anna.getTastes()).toEqual({ tastes: {} });
});

test.each([
  ["/v1/events/%E0%A4%A", 400, "bad_request"],
  ["/v1/events/7", 400, "bad_id"],
  ["/v1/events?city=bologna&city=roma&day=2027-05-14", 400, "bad_city"],
  ["/v1/nothing", 404, "not_found"],
  ["/missing.js", 404, "not_found"],
])("%s is refused", async (route, status, code) => expect(await send("GET", route)).toEqual([status, false, code]));

test("every page is the web version, which may talk to this server alone", async () => {
  const reply = await fetch(`${server.url}/plans/anything`);
  expect(await reply.text()).toContain("Mood Events");
  expect(reply.headers.get("content-security-policy")).toContain("connect-src 'self'");
});

test("a flood from one address is refused, whatever it says it was forwarded for", async () => {
  const call = (index) => fetch(`${server.url}/v1/cities`, { method: "HEAD", headers: { "x-forwarded-for": `192.0.2.${index % 250}` } });
  let last;
  for (let round = 0; round < 130 && last?.status !== 429; round++)
    last = (await Promise.all(Array.from({ length: 50 }, (_, index) => call(index)))).at(-1);
  expect([last.status, Number(last.headers.get("retry-after")) > 0]).toEqual([429, true]);
});
