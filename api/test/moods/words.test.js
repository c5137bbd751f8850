import { moodsOf, SUMMER, tagged } from "./listing.js";

describe("words alone, in a town with no categories and no known places", () => {
  test.each([
    ["Tre band rock dal vivo", "", "lively-room", "music"],
    ["Schiuma party", "Con i dj della radio.", "lively-room", "nightlife"],
    ["Stand-up comedy night", "", "lively-room", "theatre"],
    ["Festa patronale", "Processione e fuochi d’artificio.", "lively-room", "other"],
    ["Il castello", "Visita guidata alle sale affrescate.", "slow-walk", "tour"],
    ["Mostra mercato del libro antico", "", "slow-walk", "market"],
    ["Sagra del tortello", "Stand gastronomici dalle 19.", "easy-to-talk", "food"],
    ["Un libro al mese", "Si ritrova il gruppo di lettura.", "easy-to-talk", "talk"],
    ["Pedalata sugli argini", "", "open-air", "sport"],
    ["La locandiera", "Commedia in tre atti.", "lights-down", "theatre"],
    ["Strade perdute", "(Italia/2021) di Ada Neri (98')", "lights-down", "cinema"],
    ["Note d'inverno", "Il quartetto d'archi esegue Haydn.", "close-listening", "music"],
    ["Evening of chamber music", "", "close-listening", "music"],
    ["Terre d'acqua", "Quaranta scatti e dieci dipinti.", "quiet-corner", "exhibition"],
    ["Licht und Schatten", "Ausstellung", "quiet-corner", "exhibition"],
    ["Truffe: come difendersi", "Serata informativa, interviene un avvocato.", "food-for-thought", "talk"],
    ["Corso di ceramica", "", "hands-on", "workshop"],
    ["Maurizio Crozza", "", "lively-room", "theatre"],
    ["Aurora", "danza | Voci dal fiume, incontro di culture", "lights-down", "theatre"],
    ["Nati per leggere", "", "with-kids", "talk"],
  ])("%s", (title, description, mood, category) => {
    const event = tagged({ city_id: "torino", title, description });
    expect(event.moods[mood]).toBeGreaterThanOrEqual(0.6);
    expect(event.category).toBe(category);
  });

  test.each([
    ["Cinema all'aperto", ["lights-down", "open-air"]],
    ["Cena sotto le stelle", ["easy-to-talk", "open-air"]],
    ["Cena sociale e grigliata, a seguire dj set", ["easy-to-talk", "lively-room"]],
    ["Corso per bambini", ["hands-on", "with-kids"]],
    ["Laboratorio gratuito per bambini, 5 euro il materiale", ["hands-on", "with-kids"]],
    ["Visita per famiglie", ["slow-walk", "with-kids"]],
  ])("%s is under both its Moods", (title, moods) => {
    expect(moodsOf({ title, day: "2026-04-18" })).toEqual(expect.arrayContaining(moods));
  });

  test("a listing that says nothing is under no Mood", () => {
    expect(tagged({ title: "Luca Bianchi", day: SUMMER })).toEqual({ category: "other", tags: [], moods: {}, mood_evidence: {} });
  });

  test("case, accents, apostrophes and decorative letters make no difference", () => {
    const plain = tagged({ title: "Concerto jazz all'aperto" });
    for (const title of ["CONCERTO JAZZ ALL’APERTO", "Concèrto 𝐣𝐚𝐳𝐳 all aperto"]) expect(tagged({ title })).toEqual(plain);
  });

  test("an English description counts, and a translation does not count twice", () => {
    expect(moodsOf({ title: "Aurora", description_en: "A guided tour of the crypt." })[0]).toBe("slow-walk");
    const italian = { title: "Aurora", description: "Visita guidata" };
    expect(tagged({ ...italian, description_en: "Guided tour" })).toEqual(tagged(italian));
  });
});

describe("words that do not mean what they seem to", () => {
  test.each([
    ["Non è un concerto: è una conferenza", "close-listening"],
    ["Aperitivo senza DJ set", "lively-room"],
    ["A lecture, not a workshop", "hands-on"],
    ["Spettacolo teatrale non adatto ai bambini", "with-kids"],
    ["Degustazione. Bambini non ammessi", "with-kids"],
    ["Concerto del coro. Intero 12 euro, ridotto bambini dai 6 ai 12 anni", "with-kids"],
    ["Concerto. Ingresso gratuito per i bambini", "with-kids"],
    ["Mostra. Ingresso 5 euro, gratuito per bambini", "with-kids"],
    ["L'autrice parlerà del romanzo ambientato nel mondo del circo", "lights-down"],
    ["Conferenza per insegnanti di scuola primaria", "with-kids"],
    ["Laboratorio di teatro e danza", "lights-down"],
    ["Presentazione del libro Storia del rock", "lively-room"],
    ["Mostra mercato del disco", "quiet-corner"],
    ["Il mostro della laguna", "quiet-corner"],
    ["Conferenza nel corso della settimana", "hands-on"],
    ["Conferenza in via Mozart 3", "close-listening"],
    ["Cena sociale a cura del coro alpino", "close-listening"],
  ])("%s is not %s", (description, mood) => {
    expect(moodsOf({ title: "Sabato", description })).not.toContain(mood);
  });

  test.each(["Non solo jazz", "Non perdere il concerto jazz", "Niente prenotazione, concerto jazz"])("%s is no negation", (title) => {
    expect(tagged({ title }).tags).toContain("jazz");
  });

  test("the hall for a rainy day speaks for the open air", () => {
    const description = "Concerto. In caso di pioggia si terrà al teatro comunale.";
    expect(moodsOf({ title: "Sabato", description, day: SUMMER })).toContain("open-air");
  });
});

describe("a source's categories", () => {
  test("keep the name of a work from being taken for the event", () => {
    expect(moodsOf({ title: "La cena dei musicisti", categories: ["cinema"] })).toEqual(["lights-down"]);
  });

  test("give way to precise words where they are a catch-all", () => {
    const event = tagged({ title: "Mercatino del riuso", categories: ["incontri"] });
    expect(event.category).toBe("market");
    expect(Object.keys(event.mood_evidence)).not.toContain("food-for-thought");
  });

  test("give way to words that say what the event is, when no word bears them out", () => {
    expect(moodsOf({ title: "Aurora", description: "Presentazione del libro", categories: ["laboratori"] })).toEqual(["food-for-thought"]);
  });

  test("stand when they are one of ours", () => {
    expect(tagged({ title: "DJ set fino all'alba", categories: ["music"] }).category).toBe("music");
  });

  test("are read as words when unknown, and so are its tags", () => {
    expect(moodsOf({ title: "Aurora", categories: ["Bambini"] })).toEqual(["with-kids"]);
    expect(moodsOf({ title: "Aurora", source_tags: ["punk", "benefit"] })).toEqual(["lively-room"]);
  });
});
