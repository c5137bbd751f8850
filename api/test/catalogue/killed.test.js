import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { newProduct } from "../support/product.js";
import { listing, TODAY } from "../support/settings.js";

const source = (file) => new URL(`../../src/${file}`, import.meta.url).href;

// The process kills itself at the last moment: every row is written, and nothing is committed.
const KILLED_IMPORT = `
  const [{ readConfig }, { openStorage }, { readSource }, { storeRead }] = await Promise.all(
    ${JSON.stringify(["config.js", "storage.js", "pipeline/read.js", "pipeline/store/index.js"].map(source))}.map((file) => import(file)));
  const db = await openStorage(readConfig(process.env));
  const read = { city: "bologna", now: Date.parse(process.env.CLOCK) };
  const asOwner = (work) => db.asOwner(async (tx) => { await work(tx); process.kill(process.pid, "SIGKILL"); });
  await storeRead({ asOwner }, { ...read, source: "Agenda di prova", read: await readSource({ ...read, format: "table", text: process.env.ROWS }) });`;

let product;
afterEach(() => product.close());

test("SIGKILL during an import changes nothing", async () => {
  product = await newProduct();
  await product.import([listing("a")]);
  const ROWS = JSON.stringify([listing("a", { title: "Altro" }), listing("b")]);
  expect(spawnSync(process.execPath, ["--input-type=module", "-e", KILLED_IMPORT], { env: { ...product.env, ROWS } }).signal).toBe("SIGKILL");
  const anna = await (await product.serve()).member("anna");
  expect((await anna.listEvents({ city: "bologna", day: TODAY })).events).toMatchObject([{ title: "Serata a", status: "active" }]);
}, 120_000);

test("an import finishes by itself when the server that it was handed to dies", async () => {
  product = await newProduct({}, { embedded: true });
  const server = await product.serve();
  server.child.kill("SIGSTOP");
  const importing = product.import([listing("a")]);
  while (fs.readdirSync(path.join(product.env.DATA_DIR, "tasks")).length === 0) await sleep(20);
  await server.stop("SIGKILL");
  expect((await importing).stderr).toContain("1 added");
}, 120_000);
