import { CITIES, CITY_RADIUS_KM, distanceKm } from "#core";
import { TAGS } from "../../src/pipeline/tag/vocabulary/index.js";
import { directoryOf } from "../../src/pipeline/venues/directory.js";
import { placeOf } from "../../src/pipeline/venues/index.js";

const place = (fields) => placeOf({ city_id: "bologna", title: "Aurora", description: "", ...fields });
const nameAt = (address, fields) => place({ address, ...fields }).venue_name;

describe.each(CITIES)("the list of $id", (city) => {
  const { venues } = directoryOf(city.id);

  test("has distinct places in the city, with known tags", () => {
    expect(venues.length).toBeGreaterThanOrEqual(5);
    expect(new Set(venues.map(({ name }) => name)).size).toBe(venues.length);
    expect(venues.filter((venue) => !(distanceKm(city, venue) <= CITY_RADIUS_KM))).toEqual([]);
    expect(venues.flatMap(({ character, summer }) => [...character, ...summer]).filter((tag) => !TAGS[tag])).toEqual([]);
  });

  test("finds each place by each of its names, and at each of its addresses", () => {
    for (const venue of venues) {
      for (const venue_name of [venue.name, ...venue.spellings]) expect(place({ city_id: city.id, venue_name }).venue).toBe(venue);
      for (const address of venue.addresses) expect(nameAt(address, { city_id: city.id, description: venue.name })).toBe(venue.name);
    }
  });
});

test.each(["Piazza del Nettuno, 3", "piazza Nettuno 3 - Bologna", "P.zza del Nettuno n° 3, 40124 Bologna (BO)", "BOLOGNA PIAZZA NETTUNO 3"])(
  "%s is the Salaborsa",
  (address) => expect(nameAt(address)).toBe("Biblioteca Salaborsa"),
);

test("a letter after the number can be another door", () => {
  expect(nameAt("Piazza Galvani 1")).toBe("Biblioteca dell'Archiginnasio");
  expect(nameAt("Piazza Galvani 1/ h, Bologna")).toBe("Libreria Coop Zanichelli");
});

test.each([
  ["Locomotiv | Stagione autunnale", "Locomotiv Club"],
  ["Proiezione all'Arena Puccini", "Arena Puccini"],
  ["", "Parco del Dopolavoro Ferroviario"],
])("at an address with several venues, %j gives %s", (description, name) => {
  expect(nameAt("Via Sebastiano Serlio, 25/2", { description })).toBe(name);
});

test("a name in the text counts on the spot, and not where that venue is only the organiser", () => {
  const description = "Una produzione Teatro Duse";
  expect(nameAt("Via de' Coltelli 2", { description, lat: 44.4884, lon: 11.3486 })).toBe("Teatro Duse");
  expect(nameAt("Via Larga 100", { description, lat: 44.5, lon: 11.39 })).toBe("Via Larga 100");
  expect(nameAt("Via Stalingrado 83", { description })).toBe("Estragon Club");
});

test("the same street and number in another town is another place", () => {
  expect(nameAt("Via Matteotti 16", { lat: 44.58, lon: 11.36 })).toBe("Via Matteotti 16");
  expect(nameAt("Via Matteotti 16, Castel Maggiore")).toBe("Via Matteotti 16");
  expect(nameAt("Via Roma 12, Bologna")).toBe("Via Roma 12");
});

test("a known place keeps the source's position, and mends one that is missing or far off", () => {
  const address = "Via Don Minzoni 14, Bologna";
  expect(place({ address, lat: 44.5028, lon: 11.3367 })).toMatchObject({ lat: 44.5028, lon: 11.3367 });
  for (const position of [{}, { lat: 44.55, lon: 11.44 }]) {
    expect(place({ address, ...position })).toMatchObject({ venue_name: "MAMbo", lat: 44.5027, lon: 11.3366 });
  }
});

test("a clue or a short name takes no other place for a known one", () => {
  expect(nameAt("Via Casarini 19", { description: "Live al Barrio" })).toBe("DumBO Summertime");
  for (const venue_name of ["Barrio", "Link Café"]) expect(place({ venue_name }).venue).toBeNull();
});

test("a source's own name for a place is kept", () => {
  expect(place({ venue_name: "Bar di fronte al Teatro Duse", address: "Via Cartoleria 42" })).toEqual({
    venue_name: "Bar di fronte al Teatro Duse",
    lat: null,
    lon: null,
    venue: null,
  });
});

test.each([
  ["via dei Tigli, 4 - 40100 Bologna (BO)", "Via dei Tigli 4"],
  ["VIA DEI TIGLI 4B BOLOGNA", "Via dei Tigli 4/B"],
  ["p.zza dei Colori, Bologna, Italia", "Piazza dei Colori"],
  ["Via 2 Agosto 1980 n. 114, Budrio", "Via 2 Agosto 1980 114"],
  ["Via IV Novembre 5", "Via IV Novembre 5"],
  ["Via Firenze", "Via Firenze"],
  ["Via Firenze 3, Bologna", "Via Firenze 3"],
  ["Parco dei Cedri, Bologna", "Parco dei Cedri"],
  ["Bologna", null],
  [null, null],
])("an unknown place at %j shows %j", (address, label) => expect(nameAt(address)).toBe(label));
