// Writes what the map imports into assets/map/generated. metro.config.js runs this before every bundling.
import fs from "node:fs";
import path from "node:path";
import { CITY_IDS } from "@mood-events/core";
import { PACKS_DIR, SCRIPT_HASH_FILE, packPath, writeWhole } from "../../../api/src/map/files.js";
import { directoryOf } from "../../../api/src/pipeline/venues/directory.js";
import { landRings } from "./land.mjs";
import { pageTemplate } from "./template.mjs";

const app = path.resolve(import.meta.dirname, "../..");
const read = (file) => (fs.existsSync(file) ? fs.readFileSync(file, "utf8") : null);

// An untouched file does not make a running Metro reload the app.
function update(file, text) {
  if (read(file) !== text) writeWhole(file, text);
}
const generate = (name, value) => update(path.join(app, "assets/map/generated", `${name}.json`), JSON.stringify(value));

function readPack(cityId) {
  const file = packPath(PACKS_DIR, cityId);
  try {
    return JSON.parse(read(file));
  } catch (cause) {
    throw new Error(`The street pack ${file} is damaged. Delete it, or build it again with \`mood-events map\`.`, { cause });
  }
}

const { html, scriptHash } = pageTemplate();
generate("base", { template: html, land: landRings() });
update(path.join(app, "public", SCRIPT_HASH_FILE), scriptHash);

for (const cityId of CITY_IDS) {
  generate(cityId, { places: directoryOf(cityId).venues.map(({ name, lat, lon }) => ({ name, lat, lon })), pack: readPack(cityId) });
}
