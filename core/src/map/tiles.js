/** A pack holds vector tiles of this one zoom level. Closer views stretch them. */
export const PACK_ZOOM = 14;

/** A pack also lists the tiles of this level, about 430 m wide, that have a street in them. */
export const COVER_ZOOM = 16;

/** The Web Mercator tile that holds a point. */
export function tileAt({ lat, lon }, zoom) {
  const across = 2 ** zoom;
  const north = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return { x: Math.floor(((lon + 180) / 360) * across), y: Math.floor(((1 - north) / 2) * across) };
}

export const tileKey = ({ x, y }) => `${x}/${y}`;

/** The keys of a tile and of those up to `columns` and `rows` away from it. */
export function keysAround({ x, y }, columns, rows) {
  const span = (middle, reach) => Array.from({ length: 2 * reach + 1 }, (_, step) => middle - reach + step);
  return span(x, columns).flatMap((column) => span(y, rows).map((row) => tileKey({ x: column, y: row })));
}
