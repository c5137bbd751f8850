import fs from "node:fs";
import path from "node:path";
import { cityById } from "#core";
import { UserError } from "../errors.js";
import { decode, readText } from "../pipeline/read-file.js";
import { download } from "../third-parties/download.js";
import { PACKS_DIR, packPath, writeWhole } from "./files.js";
import { buildPack } from "./pack.js";
import { readStreets } from "./streets.js";

const MB = 1024 * 1024;
export const MAX_INPUT_BYTES = 100 * MB;
const MAX_PACK_BYTES = 8 * MB;
export const MAX_CREDIT_LENGTH = 120;

const readInput = async (from) =>
  /^https?:\/\//i.test(from) ? decode((await download(from, { maxBytes: MAX_INPUT_BYTES })).bytes) : readText(from, MAX_INPUT_BYTES);

/** Builds a city's pack from a file or an address. The pack that was there stays until the new one is complete. */
export async function buildCityPack({ from, cityId, credit, packsDir = PACKS_DIR }) {
  const city = cityById(cityId);
  if (credit?.length > MAX_CREDIT_LENGTH) throw new UserError(`The credit is longer than ${MAX_CREDIT_LENGTH} characters.`);
  if (!fs.existsSync(path.dirname(packsDir))) {
    throw new UserError("Street packs are bundled into the app, whose sources are not here. Run this command in a checkout of the project.");
  }

  const { streets, skipped } = readStreets(await readInput(from), city);
  const pack = buildPack(streets, credit?.trim() || null);
  const text = JSON.stringify(pack);
  const bytes = Buffer.byteLength(text);
  if (bytes > MAX_PACK_BYTES) {
    throw new UserError(
      `The pack would take ${(bytes / MB).toFixed(1)} MB, and the limit is ${MAX_PACK_BYTES / MB} MB. Leave out paths and service roads.`,
    );
  }

  const file = packPath(packsDir, cityId);
  writeWhole(file, text);
  return { file, bytes, skipped, streets: streets.length, named: streets.filter(({ name }) => name).length, tiles: Object.keys(pack.tiles).length };
}
