import fs from "node:fs";
import path from "node:path";
import { jest } from "@jest/globals";
import { sql } from "drizzle-orm";
import { MOODS } from "#core";
import { NO_PRIVILEGE, sqlState } from "../../src/db/failures.js";
import { startApi } from "../support/api.js";
import { newProduct } from "../support/product.js";
import { HERE, LISTINGS } from "./catalogue.js";

const MARKER = "zqxmarcatore";

let api, anna;
beforeAll(async () => {
  api = await startApi();
  await api.import(LISTINGS);
  anna = await api.member("anna");
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => api.close());

/** Every row of every table, as text. */
const everyTable = () =>
  api.db.asOwner(async (tx) => {
    const { rows: tables } = await tx.execute(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
    const contents = {};
    for (const { tablename } of tables) {
      const { rows } = await tx.execute(sql`SELECT t::text AS content FROM ${sql.identifier(tablename)} t ORDER BY 1`);
      contents[tablename] = rows.map(({ content }) => content);
    }
    return contents;
  });

/** Searches, is refused, picks each Mood and opens each event. */
async function browse(member) {
  await member.searchEvents({ ...HERE, q: `jazz ${MARKER}` });
  expect((await member.try.searchEvents({ ...HERE, q: MARKER.repeat(20) })).status).toBe(400);
  expect((await member.try.searchEvents({ ...HERE, day: "2030-01-01", q: MARKER })).status).toBe(400);
  for (const { id } of MOODS) await member.listEvents({ ...HERE, mood: id });
  for (const { id } of (await member.listEvents(HERE)).events) await member.getEvent({ id });
}

test("searching, picking a Mood and opening an event leave every table and the log as they were", async () => {
  const [tables, logged] = [await everyTable(), [...api.logged]];
  expect(tables.profiles.join()).toContain("anna");
  await browse(anna);
  expect(await everyTable()).toEqual(tables);
  expect(api.logged).toEqual(logged);
});

test("a failure is logged by its route, with no query, Mood or event id, even when the error quotes them", async () => {
  const [{ id }] = (await anna.listEvents(HERE)).events;
  const mood = MOODS[0].id;
  const failure = new Error(`Failed on ${MARKER}\n    at ${mood} ${id}`);
  const tables = await everyTable();
  jest.spyOn(api.catalogue, "city").mockRejectedValue(failure);
  jest.spyOn(api.db, "asDiscovery").mockRejectedValue(failure);
  const replies = [
    await anna.try.searchEvents({ ...HERE, q: MARKER }),
    await anna.try.listEvents({ ...HERE, mood }),
    await anna.try.getEvent({ id, mood }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([500, 500, 500]);
  expect(api.logged.join()).toContain("/v1/events/:id");
  expect([MARKER, mood, id].filter((secret) => api.logged.join().includes(secret))).toEqual([]);
  expect(await everyTable()).toEqual(tables);
});

test("a real server prints no query, Mood or event id, and no file in its data folder holds the query", async () => {
  const product = await newProduct();
  try {
    await product.import(LISTINGS);
    const server = await product.serve();
    const member = await server.member("anna");
    await browse(member);
    const ids = [...MOODS, ...(await member.listEvents(HERE)).events].map(({ id }) => id);
    const { stdout, stderr } = await server.stop("SIGTERM");
    expect([MARKER, ...ids].filter((secret) => `${stdout}${stderr}`.includes(secret))).toEqual([]);
    const files = fs.readdirSync(product.env.DATA_DIR, { recursive: true }).map((name) => path.join(product.env.DATA_DIR, name));
    expect(files.filter((file) => fs.statSync(file).isFile() && fs.readFileSync(file).includes(MARKER))).toEqual([]);
  } finally {
    await product.close();
  }
}, 120_000);

test.each(["messages", "proposals", "votes", "friendships", "plans", "plan_members"])("the discovery role cannot read %s", async (table) => {
  const reading = api.db.asDiscovery(anna.id, (tx) => tx.execute(sql`SELECT 1 FROM ${sql.identifier(table)}`));
  expect(await reading.catch(sqlState)).toBe(NO_PRIVILEGE);
});
