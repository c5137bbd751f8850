// Each import is a download of its own on the web. scripts/map/generate.mjs writes the JSON files before every bundling.
const CITY_FILES = {
  bologna: () => import("../../../assets/map/generated/bologna.json"),
  firenze: () => import("../../../assets/map/generated/firenze.json"),
  milano: () => import("../../../assets/map/generated/milano.json"),
  roma: () => import("../../../assets/map/generated/roma.json"),
  torino: () => import("../../../assets/map/generated/torino.json"),
  napoli: () => import("../../../assets/map/generated/napoli.json"),
  genova: () => import("../../../assets/map/generated/genova.json"),
  palermo: () => import("../../../assets/map/generated/palermo.json"),
  venezia: () => import("../../../assets/map/generated/venezia.json"),
};

/** Resolves to `{ template, land, places, pack }`: the map's page, and all that it can show of a city. */
export async function loadMapFiles(cityId) {
  const [base, city] = await Promise.all([import("../../../assets/map/generated/base.json"), CITY_FILES[cityId]()]);
  return { ...base.default, ...city.default };
}
