// Decides who an event is for.
import { POINTS, strengthOf } from "./points.js";

/** These often mention children without being for them, so it takes two sure signs to be certain. */
const OFTEN_ABOUT_CHILDREN = { talk: 1, book: 1, exhibition: 1, meeting: 0.5 };
const CERTAIN_POINTS = 2 * POINTS.sure;

/** A children's corner at one of these makes it an outing for families. */
const FOR_ALL_AGES = ["market", "fair", "food-fair", "street-party"];

/** The strengths of `children` (only for them), `families` and `online`. */
export function readAudience(words, activities) {
  const activity = (tag) => activities.get(tag) ?? 0;
  const doubt = Math.max(...Object.entries(OFTEN_ABOUT_CHILDREN).map(([tag, weight]) => weight * activity(tag)));
  const [children, families] = ["children", "families"]
    .map((tag) => words.get(tag) ?? 0)
    .map((points) => strengthOf(points) * (1 - doubt * Math.max(0, 1 - points / CERTAIN_POINTS)));
  const withAdults = Math.max(families ** 4, ...FOR_ALL_AGES.map(activity));
  return new Map([
    ["children", children * (1 - withAdults)],
    ["families", Math.max(families, children * withAdults)],
    ["online", strengthOf(words.get("online") ?? 0)],
  ]);
}
