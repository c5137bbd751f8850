import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { accuracyOf } from "../../../scripts/moods/accuracy.js";
import { PRIORS } from "../../../scripts/moods/priors.js";

const SCRIPT = fileURLToPath(new URL("../../../scripts/moods/index.js", import.meta.url));
const run = (...args) => promisify(execFile)(process.execPath, [SCRIPT, ...args]);
const times = (count, row) => Array.from({ length: count }, () => row);

let folder;
beforeAll(async () => (folder = await fs.mkdtemp(path.join(os.tmpdir(), "moods-"))));
afterAll(() => fs.rm(folder, { recursive: true }));

async function fileWith(name, rows) {
  await fs.writeFile(path.join(folder, name), JSON.stringify(rows));
  return path.join(folder, name);
}

test("learning follows the labels for a tag that they cover, and keeps the priors of the rest", async () => {
  const labelled = await fileWith("jazz.json", times(60, { grades: { "lively-room": 2 }, listing: { title: "Concerto jazz", start: "2026-01-17" } }));
  const out = path.join(folder, "weights.json");
  await run("learn", labelled, "--out", out);
  const weights = JSON.parse(await fs.readFile(out, "utf8"));
  expect(weights["close-listening"].jazz).toBeLessThan(0.3);
  expect(weights["hands-on"]).toEqual(PRIORS["hands-on"]);
}, 30_000);

test("measuring reads rows of the table format, and can hide their place", async () => {
  const listing = { title: "Concerto", starts_at: "2026-01-17", venue_name: "Parco dei Tigli" };
  const labelled = await fileWith("town.json", times(5, { grades: { "open-air": 2 }, listing }));
  expect((await run("measure", labelled)).stdout).toContain("Accuracy on 5 listings: 1.000");
  expect((await run("measure", labelled, "--words-only")).stdout).toContain("Accuracy on 5 listings: 0.000");
}, 30_000);

test("a file with an unknown Mood is refused by name", async () => {
  const labelled = await fileWith("wrong.json", [{ grades: { cosy: 2 }, listing: { title: "Aurora", start: "2026-01-17" } }]);
  await expect(run("measure", labelled)).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(/wrong\.json.*cosy/s) });
}, 30_000);

test("accuracy forgives an arguable event either way, and leaves out a Mood with few clear cases", () => {
  const example = (grade, score) => ({ grades: { "open-air": grade }, moods: { "open-air": score } });
  const rare = { grades: { "hands-on": 2 }, moods: {} };
  const { byMood, figure } = accuracyOf([
    ...times(3, example(2, 0.9)),
    ...times(2, example(2, 0.29)),
    example(1, 0.3),
    example(1, 0),
    example(0, 0.5),
    rare,
  ]);
  expect(byMood).toMatchObject([{ mood: "open-air", precision: 0.8, recall: 0.6 }]);
  expect(figure).toBeCloseTo(0.686, 3);
});
