import { timeInText } from "../../src/pipeline/normalise/text-time.js";
import { cleanDescription, cleanLink, cleanTitle } from "../../src/pipeline/normalise/text.js";

const ignore = () => {};

test.each([
  ["Note &amp; Portici", "Note & Portici"],
  ["Note &amp;amp; Portici", "Note & Portici"],
  ["<b>Tango</b><script>alert(1)</script>\0\u00a0argentino", "Tango argentino"],
  ["<<Amleto>> per età <12 & R&B", "<<Amleto>> per età <12 & R&B"],
  ["\u001b[1;31mTango\u001b[0m", "Tango"],
  ["LA NOTTE DEI MUSEI", "La Notte dei Musei"],
  ["FESTA ARCI CON DJ SET, XII EDIZIONE", "Festa ARCI con DJ Set, XII Edizione"],
  ["OMAGGIO A LUCIO DALLA", "Omaggio a Lucio Dalla"],
  ["I portici UNESCO", "I portici UNESCO"],
])("the title %j reads %j", (written, title) => expect(cleanTitle(written, ignore)).toEqual({ title, cancelled: false }));

test.each(["ANNULLATO | Amleto", "Amleto - RINVIATO", "Amleto (evento annullato)", "SOSPESO - Amleto", "Rinviato al 3 maggio: Amleto"])(
  "%j is cancelled",
  (written) => expect(cleanTitle(written, ignore)).toEqual({ title: "Amleto", cancelled: true }),
);

test.each(["Tempo sospeso", "Rimandati a settembre", "Picnic. In caso di maltempo l'evento è annullato", "Coro (recupero concerto rinviato)"])(
  "%j is no cancellation",
  (title) => expect(cleanTitle(title, ignore)).toEqual({ title, cancelled: false }),
);

test.each([
  ["<p>Primo</p><p>Secondo<br>Terzo</p>", "Primo\n\nSecondo\nTerzo"],
  ["Un coro.Ingresso ore 21:00Apertura al LabOratorio", "Un coro. Ingresso ore 21:00 Apertura al LabOratorio"],
  [`${"Una sera d’estate. ".repeat(30)}A BolognaIngresso libero`, `${"Una sera d’estate. ".repeat(30)}A Bologna Ingresso libero`],
  ["Un coro. Info: anna@example.org, tel. 051 123456", "Un coro."],
  ["Chiama il +39 333 123 4567 entro sera", "Chiama il […] entro sera"],
  ["Chiama lo 06 1234 5678 o scrivi", "Chiama lo […] o scrivi"],
])("the description %#", (written, shown) => expect(cleanDescription(written, ignore)).toBe(shown));

test.each(["Dal 03.05.2027 al 06/06/2027, 09.00-13.00", "Stagione 2026-2027, 300-350-400 euro", "Su https://example.org/e-3331234567"])(
  "%j holds no phone number",
  (text) => expect(cleanDescription(text, ignore)).toBe(text),
);

test.each([
  ["Ingresso libero, ore 21.15", { start: "21:15", end: null }],
  ["Dalle 17 alle 19.30 in cortile", { start: "17:00", end: "19:30" }],
  ["Porte ore 20:00, inizio ore 21:00", null],
  ["Turni alle ore 10.00, 11.30", null],
  ["Prenota entro le ore 12", null],
  ["Biglietto 12.50 euro, dal 14.05.2027", null],
  ["Omaggio alle 12 tribù", null],
])("the time in %j", (text, time) => expect(timeInText(text)).toEqual(time));

test("only http and https links are kept", () => {
  const links = ["https://example.org/a", "javascript:alert(1)", "ftp://example.org", "https://me:secret@example.org"];
  expect(links.map((link) => cleanLink(link, ignore))).toEqual(["https://example.org/a", null, null, null]);
});
