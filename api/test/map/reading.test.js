import { cityById } from "#core";
import { UserError } from "../../src/errors.js";
import { joinStreets } from "../../src/map/join.js";
import { streetName } from "../../src/map/names.js";
import { readStreets } from "../../src/map/streets.js";
import { CROSSROADS, collection, street } from "./streets.js";

const read = (text) => readStreets(text, cityById("bologna"));
const LINE = [
  [11.34, 44.49],
  [11.35, 44.49],
];
const moved = (change) => LINE.map(change);

test.each([
  [{ name: "VIA DELL'INDIPENDENZA" }, "Via dell'Indipendenza"],
  [{ nomevia: "PIAZZA XX SETTEMBRE" }, "Piazza XX Settembre"],
  [{ NOME: "VIA DI  SAN LUCA " }, "Via di San Luca"],
  [{ name: "Via dei Mille", nomevia: "ALTRO" }, "Via dei Mille"],
  [{ name: "" }, null],
  [{ name: 7 }, null],
  [{ name: "a".repeat(61) }, null],
  [null, null],
])("the name of %j is %j", (properties, name) => expect(streetName(properties)).toBe(name));

test("streets are classed by OpenStreetMap's highway, and unbuilt ones are left out", () => {
  const { streets, skipped } = read(
    collection(...["primary_link", "residential", "footway", undefined, "proposed"].map((highway) => street("A", LINE, { highway }))),
  );
  expect(streets.map(({ kind }) => kind)).toEqual(["main", "street", "path", "street"]);
  expect(skipped).toEqual({ unusable: 1, outside: 0 });
});

test("what is not a line in the city is counted, and the rest is kept", () => {
  const text = collection(
    null,
    { type: "Feature", properties: null, geometry: null },
    { type: "Feature", geometry: { type: "Point", coordinates: LINE[0] } },
    street("Broken", [LINE[0], ["x", 44]]),
    street(
      "In Milan",
      moved(([lon, lat]) => [lon - 2, lat + 1]),
    ),
    { type: "Feature", properties: null, geometry: { type: "MultiLineString", coordinates: [LINE, LINE] } },
  );
  const { streets, skipped } = read(text);
  expect(streets).toHaveLength(2);
  expect(skipped).toEqual({ unusable: 4, outside: 1 });
});

test.each(
  [
    ["a web page", "<html>", /not valid JSON/],
    ["an array", "[]", /FeatureCollection/],
    ["null", "null", /FeatureCollection/],
    ["no features", collection(), /has no streets/],
    [
      "swapped axes",
      collection(
        street(
          "A",
          moved(([lon, lat]) => [lat, lon]),
        ),
      ),
      /\[longitude, latitude\]/,
    ],
    [
      "metres",
      collection(
        street(
          "A",
          moved(([lon, lat]) => [lon + 686_160, lat + 4_929_120]),
        ),
      ),
      /within 22 km of Bologna/,
    ],
    ["deep nesting", "[".repeat(100), /nested more than/],
  ].map(([what, text, message]) => ({ what, text, message })),
)("$what is refused with the cause", ({ text, message }) => {
  expect(() => read(text)).toThrow(expect.objectContaining({ constructor: UserError, message: expect.stringMatching(message) }));
});

test("the pieces of a street are joined in order, whichever way each was drawn", () => {
  const joined = joinStreets(read(CROSSROADS).streets);
  expect(joined.map(({ name, line }) => [name, line.length])).toEqual([
    ["Via di Prova", 11],
    ["Vicolo Finto", 2],
  ]);
  const longitudes = joined[0].line.map(([lon]) => lon);
  expect([longitudes, longitudes.toReversed()]).toContainEqual(longitudes.toSorted((a, b) => a - b));
});

test("a ring is joined once", () => {
  const corner = [11.345, 44.495];
  const { streets } = read(collection(street("A", LINE), street("A", [LINE[1], corner]), street("A", [corner, LINE[0]])));
  expect(joinStreets(streets).map(({ line }) => line.length)).toEqual([4]);
});
