import fc from "fast-check";
import { builtInSummaries } from "../../src/pipeline/summarise/extract.js";
import { sentencesOf } from "../../src/pipeline/summarise/sentences.js";
import { countWords } from "../../src/pipeline/summarise/words.js";

const ITALIAN = [
  "Il concerto riunisce quattro cori di montagna per una serata dedicata ai canti del lavoro e della migrazione.",
  "Ogni gruppo porta un brano raccolto nella propria valle e ne racconta la storia prima di cantarlo.",
  "Nel finale le ottanta voci si uniscono in un canone scritto apposta per questa occasione.",
  "La chiesa che ospita i coristi conserva un organo antico, restaurato da poco grazie agli abitanti del quartiere.",
];
const ENGLISH = [
  "The concert brings four mountain choirs together for an evening of songs about work and migration.",
  "Each group offers a piece collected in its own valley and tells its story before singing it.",
  "At the end all eighty voices join in a round that was written for this occasion.",
  "The church where they perform has an old organ, which was recently restored by the people of the neighbourhood.",
];

const textOf = (description) => builtInSummaries({ description })[0]?.text;
const languagesOf = (event) => builtInSummaries(event).map(({ language }) => language);

describe("sentences", () => {
  test.each([
    "Ne parla il Prof. Bianchi con la dott.ssa Neri e l'arch. Verdi.",
    "Musiche di J. S. Bach e W.A. Mozart nella chiesa di S. Giacomo.",
    "La Sonata op. 27 n. 2 comincia alle 21.30 davanti a 1.200 persone.",
    "Va in scena “Ultimo atto. Una storia vera” con la regia di casa.",
    "Dr. Smith meets Mrs. Jones at St. Mary's.",
  ])("keeps whole: %s", (sentence) => expect(sentencesOf(`${sentence} Poi si cena.`)).toEqual([sentence, "Poi si cena."]));

  test("ends one at a line break, and drops bullets and a dateline", () => {
    expect(sentencesOf("Bologna, 3 marzo 2025 – Si apre!\n- primo giorno\n2) secondo giorno")).toEqual([
      "Si apre!",
      "primo giorno",
      "secondo giorno",
    ]);
  });
});

describe("the built-in summary", () => {
  test("is made only past 300 characters", () => {
    const long = ITALIAN.join(" ");
    expect(builtInSummaries({ description: long.slice(0, 300), description_en: null })).toEqual([]);
    expect(languagesOf({ description: long.slice(0, 301) })).toEqual(["it"]);
  });

  test("is whole sentences in their order, marked as picked", () => {
    expect(builtInSummaries({ description: ITALIAN.join(" ") })).toEqual([{ language: "it", kind: "extract", text: ITALIAN.slice(0, 3).join(" ") }]);
  });

  test.each([
    "La prenotazione è obbligatoria e si chiude il giorno prima del concerto.",
    "Il concerto costa 12 euro per gli adulti e la metà per i ragazzi.",
    "Per informazioni sul concerto si può passare in segreteria al mattino.",
    "Tutto il calendario dei concerti si trova su www.example.org ogni settimana.",
    "L'ingresso al concerto è libero per tutti gli abitanti della valle.",
    "In caso di maltempo il concerto si sposta nella palestra della scuola.",
    "Violino Anna Rossi, Viola Marco Neri, Violoncello Luca Verdi",
    "Sabato 12 aprile 2025, ore 21.00 - 23.00",
  ])("skips: %s", (line) => expect(textOf([line, ...ITALIAN].join("\n"))).toBe(ITALIAN.slice(0, 3).join(" ")));

  test("does not take a club called Link, or an archaeological site, for a web address", () => {
    const sentence = "Il festival parte dal sito archeologico e arriva al Link per una notte di musica.";
    expect(textOf([sentence, ...ITALIAN].join(" "))).toContain(sentence);
  });

  test("never opens with a sentence that leans on a skipped one", () => {
    expect(
      textOf(["I biglietti sono in vendita da lunedì.", "Inoltre il concerto sarà ripetuto la domenica dopo.", ...ITALIAN].join(" ")),
    ).not.toContain("Inoltre");
  });

  test("is absent when nothing describes the event", () => {
    expect(textOf("I biglietti si ritirano alla cassa del teatro.\nApertura porte alle ore 20.\n".repeat(6))).toBeUndefined();
  });

  test("cuts one over-long sentence at a pause, and shows the cut", () => {
    const sentence = `La mostra raccoglie ${"vecchie carte della pianura con i loro canali, ".repeat(9)}e molto altro.`;
    expect(textOf(sentence)).toMatch(/^La mostra raccoglie .* canali…$/);
    expect(countWords(textOf(sentence))).toBe(59);
  });

  test("follows the languages that the source gives", () => {
    expect(languagesOf({ description: ENGLISH.join(" ") })).toEqual(["en"]);
    const expected = [ITALIAN, ENGLISH].map((sentences) => sentences.slice(0, 3).join(" "));
    for (const event of [
      { description: [...ITALIAN, "English", ...ENGLISH].join("\n") },
      { description: ITALIAN.join(" "), description_en: ENGLISH.join(" ") },
    ]) {
      expect(builtInSummaries(event).map(({ text }) => text)).toEqual(expected);
      expect(languagesOf(event)).toEqual(["it", "en"]);
    }
  });

  test("takes neither a quotation nor a third language for a translation", () => {
    expect(languagesOf({ description: [...ITALIAN, "We sing because the road is long and the night is cold."].join(" ") })).toEqual(["it"]);
    expect(languagesOf({ description: "Le concert réunit quatre chorales de montagne pour une soirée de chants anciens. ".repeat(5) })).toEqual([]);
  });

  test("holds at most 60 words, all from the description, whatever the text", () => {
    const piece = fc.oneof(
      fc.constantFrom(...ITALIAN, ...ENGLISH, ...ITALIAN.map((each) => each.slice(0, -1).toLowerCase()), "\n", "«", "S."),
      fc.string({ unit: "grapheme" }),
    );
    const bare = (text) => text.replace(/[.,;:…“”«»]/g, "");
    fc.assert(
      fc.property(fc.array(piece, { minLength: 5, maxLength: 40 }), (pieces) => {
        const description = pieces.join(" ");
        for (const { text } of builtInSummaries({ description })) {
          expect(countWords(text)).toBeLessThanOrEqual(60);
          for (const word of bare(text).split(" ")) expect(bare(description)).toContain(word);
        }
      }),
      { seed: 6, numRuns: 200 },
    );
  });

  test("is absent for text with no spaces", () =>
    expect(textOf(`Il concerto di questa sera è dedicato a una sola ${"a".repeat(5000)}.`)).toBeUndefined());
});

test("a programme of several dates gets no summary", () => {
  const description = [
    "Venerdì 4 giugno alle ore 19.30 il coro del quartiere porta in cortile i canti delle mondine e delle filande.",
    "Sabato 19 giugno h 17 un laboratorio di ceramica insegna a modellare piccole lanterne per il giardino.",
    "Domenica 27 giugno ore 21 la compagnia dei burattini chiude il mese con una farsa in dialetto per tutti.",
  ].join(" ");
  expect(builtInSummaries({ description })).toEqual([]);
  expect(builtInSummaries({ description: description.replace(/ (?:h 17|ore 21)/g, " nel pomeriggio") })).toHaveLength(1);
});
