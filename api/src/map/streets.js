import { CITY_RADIUS_KM, distanceKm } from "#core";
import { UserError } from "../errors.js";
import { parseJson } from "../pipeline/formats/json.js";
import { streetName } from "./names.js";

// A little more than the city, so that a pin at its edge has streets on every side.
const REACH_KM = CITY_RADIUS_KM + 2;

// OpenStreetMap's `highway` values. A line with no such property is an ordinary street.
const MAIN = /^(motorway|trunk|primary|secondary|tertiary)(_link)?$/;
const PATH = /^(footway|path|track|steps|cycleway|bridleway|service|corridor)$/;
const UNBUILT = /^(proposed|construction|abandoned|razed|no)$/;

const isPosition = (position) => Array.isArray(position) && Number.isFinite(position[0]) && Number.isFinite(position[1]);
const isLine = (line) => Array.isArray(line) && line.length >= 2 && line.every(isPosition);

function linesOf(geometry) {
  if (geometry?.type === "LineString") return [geometry.coordinates];
  return geometry?.type === "MultiLineString" && Array.isArray(geometry.coordinates) ? geometry.coordinates : [];
}

function featuresOf(text) {
  const json = parseJson(text);
  if (json?.type !== "FeatureCollection" || !Array.isArray(json.features)) throw new UserError("The streets must be a GeoJSON FeatureCollection.");
  return json.features;
}

/** Reads GeoJSON into `{ streets: [{ name, kind, line }], skipped }`, keeping the lines that lie in `city`. */
export function readStreets(text, city) {
  const inCity = ([lon, lat]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && distanceKm({ lat, lon }, city) <= REACH_KM;
  const streets = [];
  const skipped = { unusable: 0, outside: 0 };

  for (const feature of featuresOf(text)) {
    const highway = typeof feature?.properties?.highway === "string" ? feature.properties.highway : "";
    const lines = linesOf(feature?.geometry).filter(isLine);
    if (lines.length === 0 || UNBUILT.test(highway)) {
      skipped.unusable += 1;
      continue;
    }
    const name = streetName(feature.properties);
    const kind = MAIN.test(highway) ? "main" : PATH.test(highway) ? "path" : "street";
    for (const line of lines) {
      if (line.every(inCity)) streets.push({ name, kind, line });
      else skipped.outside += 1;
    }
  }

  if (streets.length > 0) return { streets, skipped };
  if (skipped.outside === 0) throw new UserError("The file has no streets: no feature is a usable LineString or MultiLineString.");
  throw new UserError(
    `No street lies within ${REACH_KM} km of ${city.name_it}. Check --city, and that positions are [longitude, latitude] in degrees (WGS 84).`,
  );
}
