import { CITIES } from "../src/index.js";
import { COVER_ZOOM, PACK_ZOOM, SCENE_SLOT, inMapArea, mapPage, mapScene, tileAt, tileKey } from "../src/map/index.js";

const pin = { lat: 44.495, lon: 11.345 };
const home = tileAt(pin, PACK_ZOOM);
const pack = {
  credit: "Comune",
  cover: [tileKey(tileAt(pin, COVER_ZOOM))],
  tiles: { [tileKey(home)]: "near", [tileKey({ ...home, x: home.x + 3 })]: "far" },
};

test("tiles are counted from the north-west corner of the world", () => {
  expect(tileAt({ lat: 45, lon: 11 }, 1)).toEqual({ x: 1, y: 0 });
  expect(tileAt({ lat: 66.52, lon: -0.01 }, 2)).toEqual({ x: 1, y: 0 });
  expect(tileAt({ lat: 66.51, lon: 0 }, 2)).toEqual({ x: 2, y: 1 });
});

test("a page gets only the tiles around its pin", () => {
  expect(mapScene({ pin, pack }).streets.tiles).toEqual({ [tileKey(home)]: "near" });
});

test("with no pack, the nearest places come first", () => {
  const places = [0.03, 0.01, 0.02].map((north) => ({ name: `${north}`, lat: pin.lat + north, lon: pin.lon }));
  expect(mapScene({ pin, pack: null, places }).overview.places.map(({ name }) => name)).toEqual(["0.01", "0.02", "0.03"]);
});

test("a user far from the pin gets the wide view, which can hold both", () => {
  expect(mapScene({ pin: { ...pin, lat: 44.55 }, you: pin, pack, places: [] }).streets).toBeUndefined();
  expect(mapScene({ pin: { ...pin, lat: 44.497 }, you: pin, pack, places: [] }).streets).toBeDefined();
});

test("the map covers every city, and not London", () => {
  expect(CITIES.filter((city) => !inMapArea(city))).toEqual([]);
  expect(inMapArea({ lat: 51.5, lon: -0.1 })).toBe(false);
});

test("a name stays text in the page", () => {
  const scene = { name: "</script><!-- $& $'" };
  const page = mapPage(`[${SCENE_SLOT}]`, scene);
  expect(page).not.toContain("<");
  expect(JSON.parse(page)).toEqual([scene]);
});
