import { spawnSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { PACK_ZOOM, mapScene, tileAt, tileKey } from "#core/map";
import { BOLOGNA_STREETS, ensureBolognaPack } from "../../src/map/bologna.js";
import { MAX_CREDIT_LENGTH, MAX_INPUT_BYTES, buildCityPack } from "../../src/map/build.js";
import { SCRIPT_HASH_FILE, mapScriptSources, packPath } from "../../src/map/files.js";
import { CROSSING, CROSSROADS } from "./streets.js";

let folder, packsDir, portal, requests;

beforeEach(async () => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), "mood-events-map-"));
  packsDir = path.join(folder, "packs");
  requests = 0;
  portal = http.createServer((req, res) => {
    requests += 1;
    if (req.url === "/streets") res.end(CROSSROADS.replaceAll('"name"', '"nomevia"'));
    else if (req.url === "/maintenance") res.end("<html>Manutenzione</html>");
    else res.writeHead(404).end();
  });
  await once(portal.listen(0, "127.0.0.1"), "listening");
});

afterEach(() => {
  portal.close();
  portal.closeAllConnections();
  fs.rmSync(folder, { recursive: true });
});

const address = (route) => `http://127.0.0.1:${portal.address().port}${route}`;
const storedPack = () => JSON.parse(fs.readFileSync(packPath(packsDir, "bologna"), "utf8"));
const build = (options) => buildCityPack({ cityId: "bologna", packsDir, ...options });

function fileOf(text) {
  const file = path.join(folder, "streets.geojson");
  fs.writeFileSync(file, text);
  return file;
}

test("a file becomes a pack with named streets around its pins, and none elsewhere", async () => {
  expect(await build({ from: fileOf(CROSSROADS), credit: " Comune di Prova " })).toMatchObject({ streets: 11, named: 11, tiles: 2 });

  const sceneAt = (pin) => mapScene({ pin, pack: storedPack(), places: [] });
  const { tiles, credit } = sceneAt(CROSSING).streets;
  expect(credit).toBe("Comune di Prova");
  expect(Buffer.from(tiles[tileKey(tileAt(CROSSING, PACK_ZOOM))], "base64").toString()).toContain("Via di Prova");
  expect(sceneAt({ ...CROSSING, lat: CROSSING.lat + 0.01 }).streets).toBeUndefined();
});

test("an address gives the same pack as a file", async () => {
  await build({ from: fileOf(`\ufeff${CROSSROADS}`) });
  const fromFile = storedPack();
  await build({ from: address("/streets") });
  expect(storedPack()).toEqual(fromFile);
});

test("a build that fails names the cause and keeps the earlier pack", async () => {
  const from = fileOf(CROSSROADS);
  await build({ from });
  const before = storedPack();

  fs.writeFileSync(path.join(folder, "latin1"), CROSSROADS.replace("Finto", "Trinità"), "latin1");
  await expect(build({ from: path.join(folder, "missing") })).rejects.toThrow(/no such file/);
  await expect(build({ from: folder })).rejects.toThrow(/is a folder/);
  await expect(build({ from: address("/gone") })).rejects.toThrow(/404/);
  await expect(build({ from: path.join(folder, "latin1") })).rejects.toThrow(/not UTF-8/);
  await expect(build({ from, cityId: "roma" })).rejects.toThrow(/km of Roma/);
  await expect(build({ from, credit: "c".repeat(MAX_CREDIT_LENGTH + 1) })).rejects.toThrow(/credit is longer/);
  await expect(build({ from, packsDir: path.join(folder, "no-app/packs") })).rejects.toThrow(/in a checkout/);
  fs.truncateSync(from, MAX_INPUT_BYTES + 1);
  await expect(build({ from })).rejects.toThrow(/larger than the limit of 100 MB/);

  expect(storedPack()).toEqual(before);
  expect(fs.readdirSync(packsDir)).toEqual(["bologna.json"]);
});

describe("Bologna's pack before a live start", () => {
  async function ensure(url) {
    const lines = [];
    const built = await ensureBolognaPack({ url, packsDir, log: (line) => lines.push(line) });
    return { built, said: lines.join("\n") };
  }

  test("is downloaded once, with the city's credit", async () => {
    expect((await ensure(address("/streets"))).built).toBe(true);
    expect(await ensure(address("/streets"))).toEqual({ built: true, said: "" });
    expect(requests).toBe(1);
    expect(storedPack().credit).toBe(BOLOGNA_STREETS.credit);
  });

  test("is left for a later start when the portal is wrong or away", async () => {
    const failed = { built: false, said: expect.stringContaining("no streets until a later start") };
    expect(await ensure(address("/gone"))).toEqual(failed);
    expect(await ensure(address("/maintenance"))).toEqual(failed);
    const closed = address("/streets");
    portal.close();
    portal.closeAllConnections();
    expect(await ensure(closed)).toEqual(failed);
    expect(fs.existsSync(packsDir)).toBe(false);
  });
});

test("a web build's policy allows the map's script by its hash", () => {
  expect(mapScriptSources(folder)).toEqual([]);
  fs.writeFileSync(path.join(folder, SCRIPT_HASH_FILE), "sha256-abc=");
  expect(mapScriptSources(folder)).toEqual(["'sha256-abc='"]);
});

test("the command exits non-zero with the cause alone", () => {
  const cli = fileURLToPath(new URL("../../src/cli.js", import.meta.url));
  const { status, stderr } = spawnSync(process.execPath, [cli, "map", fileOf("[]"), "--city", "bologna"], { encoding: "utf8" });
  expect({ status, stderr }).toEqual({ status: 1, stderr: "The streets must be a GeoJSON FeatureCollection.\n" });
});
