export const street = (name, coordinates, properties = {}) => ({
  type: "Feature",
  properties: { name, ...properties },
  geometry: { type: "LineString", coordinates },
});

export const collection = (...features) => JSON.stringify({ type: "FeatureCollection", features });

/** Where the two invented streets below cross, in the middle of Bologna. */
export const CROSSING = { lat: 44.495, lon: 11.345 };

const along = (step) => [CROSSING.lon + step * 0.0004, CROSSING.lat];

/** One street from west to east, cut into ten short pieces as a council's file would, and one from south to north. */
export const CROSSROADS = collection(
  ...[3, -5, 0, 4, -2, 1, -4, 2, -1, -3].map((step) =>
    street("VIA DI PROVA", step % 2 ? [along(step + 1), along(step)] : [along(step), along(step + 1)]),
  ),
  street("Vicolo Finto", [
    [CROSSING.lon, CROSSING.lat - 0.002],
    [CROSSING.lon, CROSSING.lat + 0.002],
  ]),
);
