import fs from "node:fs";
import { jest } from "@jest/globals";
import { readConfig } from "../../src/config.js";
import { createAccount } from "../../src/db/queries/accounts.js";
import { countHit } from "../../src/db/queries/rate-limits.js";
import { openStorage } from "../../src/storage.js";
import { clientFor } from "../support/client.js";
import { newDatabase, onPostgres } from "../support/databases.js";
import { freePort, startPostgres } from "../support/postgres-server.js";
import { newProduct } from "../support/product.js";
import { listing, TODAY } from "../support/settings.js";

const today = { city: "bologna", day: TODAY, limit: 500 };
const listings = Array.from({ length: 200 }, (_, index) => listing(`e${index}`));

let product;
afterEach(() => product?.close());

/** Saves events eight at a time, calls `interrupt` once 40 are acknowledged, and gives the ids of all that were. */
async function saveThrough(member, interrupt) {
  const waiting = (await member.listEvents(today)).events.map(({ id }) => id);
  const acknowledged = [];
  async function saver() {
    for (let id = waiting.pop(); id; id = waiting.pop()) {
      const reply = await member.try.saveEvent({ event_id: id }).catch(() => null);
      if (reply?.ok && acknowledged.push(id) === 40) await interrupt();
    }
  }
  await Promise.all(Array.from({ length: 8 }, saver));
  return acknowledged;
}

const savedIds = async (member) => (await member.listSaves()).events.map(({ id }) => id);

test("no acknowledged save is lost to SIGKILL, and the next start needs no repair", async () => {
  product = await newProduct();
  await product.import(listings);
  const server = await product.serve();
  const anna = await server.member("anna");
  const acknowledged = await saveThrough(anna, () => server.stop("SIGKILL"));
  expect(acknowledged.length).toBeLessThan(listings.length);

  const next = await product.serve();
  expect(await savedIds(clientFor(next.url, anna.token))).toEqual(expect.arrayContaining(acknowledged));
  expect(await next.stop("SIGTERM")).toMatchObject({ code: 0, stderr: "" });
});

test("a second server says that the folder, or the port, is in use, and the first goes on", async () => {
  product = await newProduct({}, { embedded: true });
  const server = await product.serve();
  expect(await product.run(["serve"])).toMatchObject({ code: 1, stderr: expect.stringMatching(/^Another mood-events process is using the data in/) });
  const samePort = await product.run(["serve"], { ...(await newDatabase()), PORT: new URL(server.url).port });
  expect(samePort).toMatchObject({ code: 1, stderr: expect.stringMatching(/^Cannot listen on .* the port is in use/) });
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

test("a database that cannot be reached is named, and its password is not", async () => {
  product = await newProduct();
  const { code, stderr } = await product.run(["serve"], { DATABASE_URL: `postgres://mood:segreto@127.0.0.1:${await freePort()}/mood` });
  expect([code, stderr.includes("segreto")]).toEqual([1, false]);
  expect(stderr).toMatch(/^The database at DATABASE_URL could not be opened: .*ECONNREFUSED/);
});

test("the embedded database syncs a commit to the disk before it returns, but not a count of tries", async () => {
  const db = await openStorage(readConfig(await newDatabase({ embedded: true })));
  const fsync = jest.spyOn(fs, "fsyncSync");
  await db.asAccounts((tx) => createAccount(tx, { email: "anna@example.org" }));
  expect(fsync).toHaveBeenCalled();
  fsync.mockClear();
  await db.asAccounts((tx) => countHit(tx, "key", 1000));
  expect(fsync).not.toHaveBeenCalled();
  await db.asAccounts((tx) => createAccount(tx, { email: "bruno@example.org" }));
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
  await db.close();
});

(onPostgres ? describe : describe.skip)("on a PostgreSQL server", () => {
  test("servers that start together migrate once", async () => {
    product = await newProduct({}, { empty: true });
    const servers = await Promise.all([product.serve(), product.serve(), product.serve()]);
    const anna = await servers[0].member("anna");
    for (const { url } of servers) expect((await clientFor(url, anna.token).getMe()).nickname).toBe("anna");
  });

  test("a crash of the database under load loses nothing acknowledged, and the server recovers with nothing stale", async () => {
    const postgres = await startPostgres();
    try {
      product = await newProduct({ DATABASE_URL: postgres.url });
      await product.import(listings);
      const [server, other] = [await product.serve(), await product.serve()];
      const [anna, bruno] = [await server.member("anna"), await server.member("bruno")];
      const acknowledged = await saveThrough(anna, postgres.stop);
      expect(await bruno.try.listEvents(today)).toMatchObject({ status: 503, code: "unavailable" });

      postgres.start();
      // The first server is not listening when this is announced.
      await clientFor(other.url, bruno.token).signOut();
      expect((await bruno.try.listEvents(today)).status).toBe(401);
      expect(await savedIds(anna)).toEqual(expect.arrayContaining(acknowledged));
    } finally {
      await product.close();
      postgres.remove();
    }
  });

  test("a change made through one server holds on another from the very next request", async () => {
    product = await newProduct();
    const [one, other] = await Promise.all([product.serve(), product.serve()]);
    const anna = await one.member("anna");
    for (let turn = 0; turn < 100; turn++) {
      const tastes = { "mood:open-air": turn % 2 ? 1 : -1 };
      await anna.setTastes({ tastes });
      expect(await clientFor(other.url, anna.token).getTastes()).toEqual({ tastes });
    }
  });
});
