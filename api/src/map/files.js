import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const PACKS_DIR = fileURLToPath(new URL("../../../app/assets/map/packs", import.meta.url));

/** A file at the top of the web build. The map's frame inherits the site's Content-Security-Policy, which must allow its script by this hash. */
export const SCRIPT_HASH_FILE = "map-script-hash.txt";

export const packPath = (packsDir, cityId) => path.join(packsDir, `${cityId}.json`);

/** Replaces a file in one step, so that a bundler never reads half of it. */
export function writeWhole(file, text) {
  const draft = `${file}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(draft, text);
  fs.renameSync(draft, file);
}

/** The `script-src` sources that the web build in `webDir` needs for its map. There are none when it has not been built. */
export function mapScriptSources(webDir) {
  const file = path.join(webDir, SCRIPT_HASH_FILE);
  return fs.existsSync(file) ? [`'${fs.readFileSync(file, "utf8")}'`] : [];
}
