/** Lower case, with no accents. */
export const fold = (text) => text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();

// The modifier apostrophe counts as a letter in Unicode.
export const splitWords = (text) => text.replace(/ʼ/g, "'").match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

// Irregular plurals, and words that would otherwise share a stem with one that people search for: mostro with mostra, circa with circo.
const OWN_STEMS = new Map(
  "mostro mostri, corsa corse, pasto pasti, modo modi, caso casi, corte, circa, livio, natalia, dischi, party parties, comic comics, dj djs, menu menus, uomo uomini, child children, woman women"
    .split(", ")
    .map((forms) => forms.split(" "))
    .flatMap((forms) => forms.map((form) => [form, `${forms[0]}.`])),
);

/**
 * One form for the singular and plural of a folded word, in Italian and English alike. It takes off number and gender alone:
 * Snowball's Italian stemmer reads "concerti" as a verb with a pronoun, and so keeps it apart from "concerto".
 */
export function stem(word) {
  if (OWN_STEMS.has(word)) return OWN_STEMS.get(word);
  if (word.length < 4 || /\d/.test(word)) return word;
  return word
    .replace(/([^su])s$/, "$1")
    .replace(/(?<=...)i?[aeioy]$/, "")
    .replace(/([cg])h$/, "$1");
}
