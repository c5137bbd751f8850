// How far a scope, such as a negation, reaches over the phrases beside it. The scopes are in vocabulary/scopes.js.
import { COMMA, FULL_STOP } from "./phrases.js";

function reaches(scope, marker, cue, tokens) {
  const follows = cue.from >= marker.to;
  if (!follows && cue.to > marker.from) return false;
  const [from, to] = follows ? [marker.to, cue.from] : [cue.to, marker.from];
  if (to - from >= ((follows ? scope.after : scope.before) ?? 0)) return false;
  if (scope.acrossSentences) return true;
  const between = tokens.slice(from, to);
  return !between.includes(FULL_STOP) && !(scope.endsAtComma && between.includes(COMMA));
}

/** What is left, from 0 to 1, of a `cue` for a tag of this `group`, given the `markers` of the scopes found in the same `tokens`. */
export function scopeFactor(cue, group, markers, tokens) {
  let factor = 1;
  for (const marker of markers) {
    for (const scope of marker.meanings) {
      const applies = (scope.only?.includes(group) ?? true) && !scope.spares?.includes(group);
      if (applies && reaches(scope, marker, cue, tokens)) factor = Math.min(factor, scope.factor);
    }
  }
  return factor;
}
