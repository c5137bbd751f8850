import fs from "node:fs";
import { scoreMoods } from "./score.js";
import { readTags } from "./strengths.js";

/** Mood id → tag id → weight from 0 to 1. `scripts/moods/learn.js` writes the file. */
export const TAG_WEIGHTS = JSON.parse(fs.readFileSync(new URL("weights.json", import.meta.url), "utf8"));

/** A tag is shown and searched from this strength up. */
const SHOWN_STRENGTH = 0.5;
const MAX_TAGS = 6;

/** An event's `category`, its `tags` (strongest first), its `moods` scores and the `mood_evidence` for them. It reads the listing alone. */
export function tagEvent(event) {
  const { category, strengths } = readTags(event);
  const shown = [...strengths].filter(([, strength]) => strength >= SHOWN_STRENGTH).sort((a, b) => b[1] - a[1]);
  return { category, tags: shown.slice(0, MAX_TAGS).map(([tag]) => tag), ...scoreMoods(strengths, TAG_WEIGHTS) };
}
