import GeoJSONVT from "geojson-vt";
import vtpbf from "vt-pbf";
import { COVER_ZOOM, PACK_ZOOM, tileAt, tileKey } from "#core/map";
import { joinStreets } from "./join.js";

// In tile units, of which a tile has 4096, each about 0.4 m.
const DRAWING_TOLERANCE = 2;
const NAMING_TOLERANCE = 20;
const NAME_OVERHANG = 60;
const SHORTEST_NAMED_RUN = 150;

function tileIndex(streets, propertiesOf, tolerance) {
  const features = streets.map((street) => ({
    type: "Feature",
    properties: propertiesOf(street),
    geometry: { type: "LineString", coordinates: street.line },
  }));
  // geojson-vt leaves its deepest level unsimplified, so it is given one more than we read.
  return new GeoJSONVT({ type: "FeatureCollection", features }, { maxZoom: PACK_ZOOM + 1, tolerance });
}

const lengthOf = ([from, to]) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** The renderer keeps a wide margin at a run's ends, which would leave most old streets nameless. Longer runs give it back. */
function lengthened(run) {
  const past = (end, other) => end.map((value, axis) => Math.round(value + ((value - other[axis]) * NAME_OVERHANG) / lengthOf(run)));
  return [past(run[0], run[1]), past(run[1], run[0])];
}

/** The renderer writes a name only along a straight line, so each name comes with its street's straight runs. */
function straightRuns(feature) {
  const runs = feature.geometry.flatMap((line) => line.slice(1).map((to, index) => [line[index], to]));
  return { ...feature, geometry: runs.filter((run) => lengthOf(run) >= SHORTEST_NAMED_RUN).map(lengthened) };
}

function tilesTouched(streets, zoom) {
  const tiles = new Map();
  for (const { line } of streets) {
    for (const [lon, lat] of line) {
      const tile = tileAt({ lat, lon }, zoom);
      tiles.set(tileKey(tile), tile);
    }
  }
  return tiles;
}

/** A city's pack: Mapbox vector tiles in base64, with the layers `streets` and `names`, and the cells that they cover. */
export function buildPack(pieces, credit) {
  const streets = joinStreets(pieces);
  const named = streets.filter(({ name }) => name);
  const drawing = tileIndex(streets, ({ kind }) => ({ kind }), DRAWING_TOLERANCE);
  const naming = tileIndex(named, ({ name }) => ({ name }), NAMING_TOLERANCE);

  const tiles = {};
  for (const [key, { x, y }] of tilesTouched(streets, PACK_ZOOM)) {
    const featuresIn = (index) => index.getTile(PACK_ZOOM, x, y)?.features ?? [];
    const names = featuresIn(naming)
      .map(straightRuns)
      .filter(({ geometry }) => geometry.length > 0);
    const layers = { streets: { features: featuresIn(drawing) }, names: { features: names } };
    tiles[key] = Buffer.from(vtpbf.fromGeojsonVt(layers, { version: 2 })).toString("base64");
  }
  return { credit, cover: [...tilesTouched(streets, COVER_ZOOM).keys()], tiles };
}
