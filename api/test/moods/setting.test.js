import { moodsOf, SUMMER, tagged, WINTER } from "./listing.js";

const concert = { title: "Le Ombre", categories: ["musica"] };

describe("the place", () => {
  test.each([
    ["Viale Zagabria 1", "lively-room", "close-listening"],
    ["Via Guerrazzi 13", "close-listening", "lively-room"],
  ])("decides what a concert at %s is like", (address, mood, opposite) => {
    const moods = moodsOf({ ...concert, address });
    expect(moods[0]).toBe(mood);
    expect(moods).not.toContain(opposite);
  });

  test("yields to words that name the style", () => {
    const description = "Musica da camera: il quartetto d'archi esegue Mozart";
    expect(moodsOf({ ...concert, description, address: "Viale Zagabria 1" })).toEqual(["close-listening"]);
  });

  test("is read from its name when no list has it", () => {
    expect(moodsOf({ ...concert, city_id: "napoli", venue_name: "Chiesa di San Rocco" })).toEqual(["close-listening"]);
    expect(moodsOf({ ...concert, city_id: "napoli", venue_name: "Parco dei Tigli" })).toContain("open-air");
    expect(moodsOf({ ...concert, city_id: "napoli", address: "Via del Parco 3" })).not.toContain("open-air");
  });

  test("is only the meeting point of a walk", () => {
    expect(moodsOf({ title: "Passeggiata", address: "Via San Mamolo 24" })).toContain("open-air");
  });

  test.each(["Piazzale di San Michele in Bosco 3", "Corte Isolani"])("is not outdoors for being called %s", (address) => {
    expect(moodsOf({ ...concert, address })).not.toContain("open-air");
  });

  test("does not dim the lights on an exhibition in a theatre", () => {
    expect(moodsOf({ title: "Volti", categories: ["mostre"], address: "Via Cartoleria 42" })).not.toContain("lights-down");
  });
});

describe("the season", () => {
  test("a June concert in a park is in the open air though no word says so", () => {
    const event = tagged({ ...concert, address: "Via Irnerio 2/3", day: SUMMER });
    expect(event.moods["open-air"]).toBeGreaterThanOrEqual(0.8);
    expect(event.mood_evidence["open-air"]).toEqual(["outdoors", "park"]);
  });

  test("a place with a garden moves its concerts out in summer, and keeps its exhibitions in", () => {
    const address = "Via Riva di Reno 57";
    expect(moodsOf({ ...concert, address, day: SUMMER })).toContain("open-air");
    expect(moodsOf({ ...concert, address, day: WINTER })).not.toContain("open-air");
    expect(moodsOf({ title: "Volti", categories: ["mostre"], address, day: SUMMER })).not.toContain("open-air");
  });

  test("a theatre keeps its roof in summer, and a hike is outdoors in winter", () => {
    expect(moodsOf({ ...concert, address: "Via Cartoleria 42", day: SUMMER })).not.toContain("open-air");
    expect(moodsOf({ title: "Ciaspolata", day: WINTER })).toContain("open-air");
  });

  test("a source's summer programme counts as summer in any month", () => {
    const film = { title: "Aurora", categories: ["cinema"], day: "2026-10-03" };
    expect(moodsOf(film)).not.toContain("open-air");
    expect(moodsOf({ ...film, hints: { summer_programme: true } })).toContain("open-air");
  });
});

describe("the audience", () => {
  test.each(["da 4 a 6 anni", "5 - 9 anni", "0-3 anni", "dai 3 anni", "dai 6 ai 18 mesi", "per bambinə"])(
    "a workshop %s is for children, and only arguable for adults",
    (ages) => {
      const { moods } = tagged({ title: "Colori", description: `Laboratorio ${ages}` });
      expect(moods["with-kids"]).toBeGreaterThanOrEqual(0.8);
      expect(moods["hands-on"]).toBeGreaterThanOrEqual(0.3);
      expect(moods["hands-on"]).toBeLessThan(0.5);
    },
  );

  test.each(["dai 16 anni", "da 14 a 18 anni", "attivo da 10 anni", "per i 100 anni del museo"])("a workshop %s is not", (ages) => {
    expect(moodsOf({ title: "Colori", description: `Laboratorio ${ages}` })).toEqual(["hands-on"]);
  });

  test("ages above childhood cancel the words for children before them", () => {
    expect(moodsOf({ title: "Colori", description: "Laboratorio per ragazzi da 12 a 15 anni" })).toEqual(["hands-on"]);
  });

  test("an event for families keeps its other Moods in full", () => {
    const { moods } = tagged({ title: "Mercatino di Natale", description: "Con giochi per i più piccoli." });
    expect(moods["with-kids"]).toBeGreaterThanOrEqual(0.3);
    expect(moods["slow-walk"]).toBeGreaterThanOrEqual(0.7);
  });

  test("an online event has no Mood that needs a place, unless it is only also online", () => {
    expect(moodsOf({ title: "Visita guidata e conferenza", description: "Evento online su Zoom." })).toEqual(["food-for-thought"]);
    expect(moodsOf({ title: "Visita guidata", description: "Anche in diretta streaming." })).toContain("slow-walk");
  });
});
