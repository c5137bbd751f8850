import fs from "node:fs";
import { UserError } from "../errors.js";
import { buildCityPack } from "./build.js";
import { PACKS_DIR, packPath } from "./files.js";

export const BOLOGNA_STREETS = {
  url: "https://opendata.comune.bologna.it/api/explore/v2.1/catalog/datasets/rifter_arcstra_li/exports/geojson",
  credit: "Comune di Bologna, CC BY 4.0",
};

/** Builds Bologna's pack from the city's open data, unless it is there. Tells whether there is one now; the app works without. */
export async function ensureBolognaPack({ url = BOLOGNA_STREETS.url, packsDir = PACKS_DIR, log = console.error } = {}) {
  if (fs.existsSync(packPath(packsDir, "bologna"))) return true;
  log("Building Bologna's street map from the city's open data…");
  try {
    await buildCityPack({ from: url, cityId: "bologna", credit: BOLOGNA_STREETS.credit, packsDir });
    return true;
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    log(`Bologna's map will have no streets until a later start can build them. ${error.message}`);
    return false;
  }
}
