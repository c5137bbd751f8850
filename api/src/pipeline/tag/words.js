// Turns a listing's text into points for each tag.
import { findAges } from "./ages.js";
import { findPhrases, FULL_STOP, indexPhrases, phrasesIn, tokenise } from "./phrases.js";
import { addPoints, LABEL_GAIN, POINTS } from "./points.js";
import { scopeFactor } from "./reach.js";
import { TAGS } from "./vocabulary/index.js";
import { FALSE_FRIENDS, SCOPES } from "./vocabulary/scopes.js";

const pairs = (list, meaning) => phrasesIn(list).map((phrase) => [phrase, meaning]);
const cuesOf = (tags, trusts) => tags.flatMap((tag) => trusts.flatMap((trust) => pairs(TAGS[tag][trust], { tag, trust })));
const tagsWhere = (test) => Object.keys(TAGS).filter((tag) => test(TAGS[tag]));
// A false friend means nothing, and being longer it takes its words from the phrases that do.
const indexOf = (entries) => indexPhrases([...entries, ...pairs(FALSE_FRIENDS, {})]);
const textIndexOf = (test) => indexOf(cuesOf(tagsWhere(test), Object.keys(POINTS)));

// What, for whom, where and the scopes are each looked for apart, since their phrases share words: "cena in piazza", "corso per bambini".
const TEXT_INDEXES = [
  textIndexOf(({ isActivity }) => isActivity),
  textIndexOf(({ group }) => group === "audience"),
  textIndexOf(({ isPlace }) => isPlace),
];
const SCOPE_INDEX = indexOf(SCOPES.flatMap((scope) => pairs(scope.phrases, scope)));
const PLACE_INDEX = indexOf(cuesOf(Object.keys(TAGS), ["named"]));

// A listing says what it is at its head. Further down come biographies, credits and the rest of the programme.
const HEAD_WORDS = 12;
const HALVING_WORDS = 35;
const MAX_WORDS = 260;

/** Where and for whom may fairly come at the end, so those cues fade less. */
const prominence = (depth, isActivity) => Math.max(isActivity ? 0.15 : 0.25, HALVING_WORDS / (HALVING_WORDS + Math.max(0, depth - HEAD_WORDS)));

/** "(Italia/2024) di …" and "(133')" are how film listings give their credits. */
const FILM_CREDITS = /\p{L}\/ ?(?:19|20)\d\d[),]|[( ]\d{2,3} ?['’′][)\]]|\b(?:19|20)\d\d[,)] (?:durata )?\d{2,3} ?(?:min|['’′])/u;

/** Feeds lose the line break in "Teatro per famiglieRegia di". */
const GLUED = /(?<=[a-z]{4})(?=[A-Z])/g;

/** In "Aurora | teatro | Estate 2025" the word is no hint but a label. */
const standsAlone = ({ from, to }, tokens) => [tokens[from - 1], tokens[to]].every((token = FULL_STOP) => token === FULL_STOP);

const namesActivity = ({ meanings }) => meanings.some(({ tag, trust }) => tag && trust !== "hint" && TAGS[tag].isActivity);

/** Points by tag for one text. Each further phrase of one tag and one trust counts for less, so a long text cannot pile them up. */
export function pointsInText(text) {
  const points = new Map();
  const tokens = tokenise(text.replace(GLUED, " ")).slice(0, MAX_WORDS);
  const ages = findAges(tokens);
  const markers = [...findPhrases(SCOPE_INDEX, tokens), ...ages];
  const repeats = new Map();
  const cues = [...TEXT_INDEXES.flatMap((index) => findPhrases(index, tokens)), ...ages];
  // Dates and greetings may come first, so the words before an activity is first named count as half.
  const head = (cues.find(namesActivity)?.from ?? 0) / 2;
  for (const cue of cues) {
    for (const meaning of cue.meanings.filter(({ tag }) => tag)) {
      const { group, isActivity } = TAGS[meaning.tag];
      const factor = scopeFactor(cue, group, markers, tokens);
      if (factor === 0) continue;
      addPoints(repeats, meaning, factor);
      const worth = isActivity && standsAlone(cue, tokens) ? Math.min(POINTS.sure, POINTS[meaning.trust] * LABEL_GAIN) : POINTS[meaning.trust];
      const amount = worth * prominence(cue.from - head, isActivity) * factor;
      addPoints(points, meaning.tag, amount / Math.max(1, repeats.get(meaning)));
    }
  }
  if (FILM_CREDITS.test(text)) addPoints(points, "film", POINTS.sure);
  return points;
}

/** The tags of the first kind of place that a name mentions: "Teatro del Parco" is a theatre. */
export const placeTagsIn = (name) => findPhrases(PLACE_INDEX, tokenise(name))[0]?.meanings.flatMap(({ tag }) => tag ?? []) ?? [];
