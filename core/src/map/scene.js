import { distanceKm } from "../cities.js";
import { COVER_ZOOM, PACK_ZOOM, keysAround, tileAt, tileKey } from "./tiles.js";

/** The map can be centred anywhere in this box around Italy. */
export const MAP_AREA = { west: 6, south: 35.4, east: 19, north: 47.2 };

/** Where the page's HTML takes its scene. */
export const SCENE_SLOT = "{{scene}}";

// Further apart than this, a street view centred on the user would lose the pin.
const STREET_VIEW_KM = 0.6;

export const inMapArea = ({ lat, lon }) => lon >= MAP_AREA.west && lon <= MAP_AREA.east && lat >= MAP_AREA.south && lat <= MAP_AREA.north;

/** The part of a pack that a view of `centre` needs, or null where the pack has no street near. */
function streetsAround(pack, centre) {
  if (!pack?.cover.includes(tileKey(tileAt(centre, COVER_ZOOM)))) return null;
  const keys = keysAround(tileAt(centre, PACK_ZOOM), 2, 1).filter((key) => key in pack.tiles);
  return { zoom: PACK_ZOOM, credit: pack.credit, tiles: Object.fromEntries(keys.map((key) => [key, pack.tiles[key]])) };
}

/**
 * What one still map shows: streets where the city's pack has them, and otherwise land and named places.
 * It is centred on `you` when that is given, and on the pin when not.
 */
export function mapScene({ pin, you = null, pack, land, places, landmarks }) {
  const centre = you ?? pin;
  const streets = distanceKm(centre, pin) <= STREET_VIEW_KM ? streetsAround(pack, centre) : null;
  if (streets) return { pin, you, streets };

  const nearestFirst = [...places].sort((a, b) => distanceKm(a, pin) - distanceKm(b, pin));
  return { pin, you, overview: { land, landmarks, places: nearestFirst } };
}

/** The page with its scene in place. No "<" survives, so a name cannot end the script element that carries it. */
export const mapPage = (template, scene) => template.replace(SCENE_SLOT, () => JSON.stringify(scene).replaceAll("<", "\\u003c"));
