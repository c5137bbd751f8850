// Installs the package both ways into an empty folder, and uses it there. The git install takes what is committed.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { newMember } from "../api/test/support/client.js";
import { listing, TEST_SETTINGS, TODAY } from "../api/test/support/settings.js";
import { root } from "./run.js";

// Left in, the settings of the `npm run` that started this test would point the inner npm back at the checkout.
const outside = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_(config_local_prefix|package|lifecycle)/.test(name)));
const npm = (cwd, ...args) => execFileSync("npm", args, { cwd, env: outside, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] });

const WAYS = {
  "npm pack": (folder) => path.join(folder, npm(root, "pack", "--silent", "--pack-destination", folder).trim().split("\n").at(-1)),
  "a git address": () => `git+${pathToFileURL(root)}`,
};

for (const [way, source] of Object.entries(WAYS)) {
  test(`installed from ${way}, it imports, ranks and serves the web version`, async (t) => {
    const cwd = fs.mkdtempSync(path.join(os.tmpdir(), "mood-install-"));
    fs.writeFileSync(path.join(cwd, "package.json"), "{}");
    fs.writeFileSync(path.join(cwd, "events.json"), JSON.stringify([listing("jazz")]));
    npm(cwd, "install", source(cwd));

    const command = path.join(cwd, "node_modules/.bin/mood-events");
    const env = { PATH: process.env.PATH, ...TEST_SETTINGS };
    execFileSync(command, ["import", "events.json", "--city", "bologna", "--source", "Agenda", "--format", "table"], { cwd, env });
    const server = spawn(command, ["serve"], { cwd, env, stdio: ["ignore", "pipe", "inherit"] });
    t.after(async () => {
      if (server.kill()) await once(server, "exit");
      fs.rmSync(cwd, { recursive: true });
    });
    const [ready] = await once(createInterface(server.stdout), "line");
    const [url] = /http:\S+/.exec(ready);

    const { events } = await (await newMember(url, "anna")).listEvents({ city: "bologna", day: TODAY });
    assert.deepEqual(
      events.map((event) => [event.source_id, event.rank.score]),
      [["jazz", 0.6]],
    );
    const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(url)).text());
    assert.match((await fetch(new URL(script, url))).headers.get("content-type"), /javascript/);
  });
}
