import { createRequire } from "node:module";
import { feature } from "topojson-client";
import { MAP_AREA } from "@mood-events/core/map";

const atlas = createRequire(import.meta.url)("world-atlas/land-10m.json");

// In degrees: the widest view, centred at the edge of the area, must not reach the cut.
const MARGIN = 2;

const clamp = (value, low, high) => Math.min(Math.max(value, low - MARGIN), high + MARGIN);
const rounded = (degrees) => Math.round(degrees * 1000) / 1000;

/** Cuts a ring to the area: what lies outside is pressed onto the edge, where only the corners are worth keeping. */
function cut(ring) {
  const pressed = ring.map(([lon, lat]) => [rounded(clamp(lat, MAP_AREA.south, MAP_AREA.north)), rounded(clamp(lon, MAP_AREA.west, MAP_AREA.east))]);
  const kept = [];
  for (const point of pressed) {
    const inLine = (axis) => kept.length >= 2 && kept.at(-1)[axis] === point[axis] && kept.at(-2)[axis] === point[axis];
    if (inLine(0) || inLine(1)) kept.pop();
    kept.push(point);
  }
  return kept;
}

const touchesArea = (ring) =>
  ring.some(([lon, lat]) => clamp(lat, MAP_AREA.south, MAP_AREA.north) === lat && clamp(lon, MAP_AREA.west, MAP_AREA.east) === lon);

/** Natural Earth's 1:10m land in and around Italy, as rings of `[lat, lon]`. */
export const landRings = () =>
  feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => geometry.coordinates.flat())
    .filter(touchesArea)
    .map(cut);
