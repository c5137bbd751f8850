// Turns a listing's text into points for each tag.
import { findAges } from "./ages.js";
import { COMMA, findPhrases, FULL_STOP, indexPhrases, phrasesIn, tokenise } from "./phrases.js";
import { addPoints, POINTS } from "./points.js";
import { TAGS } from "./vocabulary/index.js";
import { FALSE_FRIENDS, SCOPES } from "./vocabulary/scopes.js";

const pairs = (list, meaning) => phrasesIn(list).map((phrase) => [phrase, meaning]);
const cuesOf = (tags, trusts) => tags.flatMap((tag) => trusts.flatMap((trust) => pairs(TAGS[tag][trust], { tag, trust })));
const tagsWhere = (test) => Object.keys(TAGS).filter((tag) => test(TAGS[tag]));
const textIndexOf = (test) => indexPhrases([...cuesOf(tagsWhere(test), Object.keys(POINTS)), ...pairs(FALSE_FRIENDS, {})]);

// What, for whom, where and the scopes are each looked for apart, since their phrases share words: "cena in piazza", "corso per bambini".
const TEXT_INDEXES = [
  textIndexOf(({ isActivity }) => isActivity),
  textIndexOf(({ group }) => group === "audience"),
  textIndexOf(({ isPlace }) => isPlace),
];
const SCOPE_INDEX = indexPhrases([...SCOPES.flatMap((scope) => pairs(scope.phrases, scope)), ...pairs(FALSE_FRIENDS, {})]);
const PLACE_INDEX = indexPhrases(cuesOf(Object.keys(TAGS), ["named"]));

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

function reaches(scope, marker, cue, tokens) {
  const follows = cue.from >= marker.to;
  if (!follows && cue.to > marker.from) return false;
  const [from, to] = follows ? [marker.to, cue.from] : [cue.to, marker.from];
  if (to - from >= ((follows ? scope.after : scope.before) ?? 0)) return false;
  if (scope.acrossSentences) return true;
  const between = tokens.slice(from, to);
  return !between.includes(FULL_STOP) && !(scope.endsAtComma && between.includes(COMMA));
}

function scopeFactor(cue, group, markers, tokens) {
  let factor = 1;
  for (const marker of markers) {
    for (const scope of marker.meanings) {
      const applies = (scope.only?.includes(group) ?? true) && !scope.spares?.includes(group);
      if (applies && reaches(scope, marker, cue, tokens)) factor = Math.min(factor, scope.factor);
    }
  }
  return factor;
}

const namesActivity = ({ meanings }) => meanings.some(({ tag, trust }) => tag && trust !== "hint" && TAGS[tag].isActivity);

/** Points by tag for one text. Each further phrase of one tag and one trust counts for less, so a long text cannot pile them up. */
export function pointsInText(text) {
  const points = new Map();
  const tokens = tokenise(text.replace(GLUED, " ")).slice(0, MAX_WORDS);
  const markers = findPhrases(SCOPE_INDEX, tokens);
  const repeats = new Map();
  const cues = [...TEXT_INDEXES.flatMap((index) => findPhrases(index, tokens)), ...findAges(tokens)];
  // Dates and greetings may come first, so the words before an activity is first named count as half.
  const head = (cues.find(namesActivity)?.from ?? 0) / 2;
  for (const cue of cues) {
    for (const meaning of cue.meanings.filter(({ tag }) => tag)) {
      const { group, isActivity } = TAGS[meaning.tag];
      const factor = scopeFactor(cue, group, markers, tokens);
      if (factor === 0) continue;
      addPoints(repeats, meaning, factor);
      const amount = POINTS[meaning.trust] * prominence(cue.from - head, isActivity) * factor;
      addPoints(points, meaning.tag, amount / Math.max(1, repeats.get(meaning)));
    }
  }
  if (FILM_CREDITS.test(text)) addPoints(points, "film", POINTS.sure);
  return points;
}

/** The tags of the first kind of place that a name mentions: "Teatro del Parco" is a theatre. */
export const placeTagsIn = (name) => findPhrases(PLACE_INDEX, tokenise(name))[0]?.meanings.map(({ tag }) => tag) ?? [];
