// Finds known phrases in a text, in one pass. Case, accents and apostrophes make no difference.
import { fold } from "#core/search";

export const FULL_STOP = ".";
export const COMMA = ",";

const MAX_CHARACTERS = 4000;
const LINKS = /(?:https?:\/\/|www\.)\S+/g;
// A dot after one letter is an initial ("via G. Verdi"), and one before a digit is part of a time or a price. "5 - 9" is a range.
const TOKENS = /[a-z]+|\d+|,|[|!?;\n•]|(?<!\b[a-z])\.(?!\d)|(?<!\d)\s[-–—]\s|\s[-–—]\s(?!\d)/g;

const isWord = (token) => token[0] >= "0" && token[0] <= "z" && !";?".includes(token[0]);

/** The words and numbers of a text, with COMMA and FULL_STOP where a clause or a sentence ends. */
export function tokenise(text) {
  const plain = fold((text ?? "").slice(0, MAX_CHARACTERS))
    .replace(LINKS, " ")
    .replaceAll("€", " euro ");
  return (plain.match(TOKENS) ?? []).map((token) => (isWord(token) || token === COMMA ? token : FULL_STOP));
}

/** The words and numbers alone. */
export const wordsOf = (text) => tokenise(text).filter(isWord);

function expand(pattern) {
  const choice = pattern.match(/\(([^()]*)\)/);
  return choice ? choice[1].split("|").flatMap((option) => expand(pattern.replace(choice[0], option))) : [pattern];
}

/** "mostr(a|e), visita (guidata|animata)" stands for four phrases. Forms are spelt out, since stems confuse "mostra" with "mostro". */
export const phrasesIn = (list = "") => [...new Set(list.split(",").flatMap(expand))].map((phrase) => phrase.trim()).filter(Boolean);

/** A tree of words, from `[phrase, meaning]` pairs. One phrase may have several meanings. */
export function indexPhrases(pairs) {
  const root = { next: new Map() };
  for (const [phrase, meaning] of pairs) {
    let node = root;
    for (const word of wordsOf(phrase)) {
      if (!node.next.has(word)) node.next.set(word, { next: new Map() });
      node = node.next.get(word);
    }
    node.meanings ??= [];
    if (!node.meanings.includes(meaning)) node.meanings.push(meaning);
  }
  return root;
}

/** Each phrase found, as `{ from, to, meanings }`. The longest phrase wins its words, so "mostra mercato" is no "mostra". */
export function findPhrases(index, tokens) {
  const found = [];
  for (let from = 0; from < tokens.length;) {
    let longest = null;
    for (let to = from + 1, node = index.next.get(tokens[from]); node; node = node.next.get(tokens[to++])) {
      if (node.meanings) longest = { from, to, meanings: node.meanings };
    }
    if (longest) found.push(longest);
    from = longest?.to ?? from + 1;
  }
  return found;
}
