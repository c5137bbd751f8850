// Turns a listing's text into points for each tag.
import { findAges } from "./ages.js";
import { COMMA, findPhrases, FULL_STOP, indexPhrases, phrasesIn, tokenise } from "./phrases.js";
import { addPoints, POINTS } from "./points.js";
import { TAGS } from "./vocabulary/index.js";
import { FALSE_FRIENDS, SCOPES } from "./vocabulary/scopes.js";

const pairs = (list, meaning) => phrasesIn(list).map((phrase) => [phrase, meaning]);
const cuesOf = (trusts) => Object.keys(TAGS).flatMap((tag) => trusts.flatMap((trust) => pairs(TAGS[tag][trust], { tag, trust })));

const CUES = cuesOf(Object.keys(POINTS));
const TEXT_INDEX = indexPhrases([...CUES, ...pairs(FALSE_FRIENDS, {})]);
// Scopes are looked for apart, since their words often begin a cue too: "laboratorio di", "in piazza".
const SCOPE_INDEX = indexPhrases([...SCOPES.flatMap((scope) => pairs(scope.phrases, scope)), ...pairs(FALSE_FRIENDS, {})]);
const PLACE_INDEX = indexPhrases(cuesOf(["named"]));

// A listing says what it is at its head. Further down come biographies, credits and the rest of the programme.
const HEAD_WORDS = 20;
const FADE_WORDS = 45;
const MAX_WORDS = 260;
const prominence = (at) => Math.max(0.25, FADE_WORDS / (FADE_WORDS + Math.max(0, at - HEAD_WORDS)));

/** "(Italia/2024) di …" and "(133')" are how film listings give their credits. */
const FILM_CREDITS = /\p{L}\/ ?(?:19|20)\d\d[),]|[( ]\d{2,3} ?['’′][)\]]/u;

function reaches(scope, marker, cue, tokens) {
  const follows = cue.from >= marker.to;
  if (!follows && cue.to > marker.from) return false;
  const [from, to] = follows ? [marker.to, cue.from] : [cue.to, marker.from];
  if (to - from >= ((follows ? scope.after : scope.before) ?? 0)) return false;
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

/** Points by tag for one text. Each further phrase of one tag and one trust counts for less, so a long text cannot pile them up. */
export function pointsInText(text) {
  const points = new Map();
  if (!text) return points;
  const tokens = tokenise(text).slice(0, MAX_WORDS);
  const markers = findPhrases(SCOPE_INDEX, tokens);
  const repeats = new Map();
  for (const cue of [...findPhrases(TEXT_INDEX, tokens), ...findAges(tokens)]) {
    for (const meaning of cue.meanings) {
      const factor = meaning.tag ? scopeFactor(cue, TAGS[meaning.tag].group, markers, tokens) : 0;
      if (factor === 0) continue;
      addPoints(repeats, meaning, factor);
      addPoints(points, meaning.tag, (POINTS[meaning.trust] * prominence(cue.from) * factor) / Math.max(1, repeats.get(meaning)));
    }
  }
  if (FILM_CREDITS.test(text)) addPoints(points, "film", POINTS.sure);
  return points;
}

/** The tags of the first kind of place that a name mentions: "Teatro del Parco" is a theatre. */
export const placeTagsIn = (name) => findPhrases(PLACE_INDEX, tokenise(name))[0]?.meanings.map(({ tag }) => tag) ?? [];
