import fs from "node:fs";
import { scoreMoods, SHOWN_STRENGTH } from "./score.js";
import { readTags } from "./strengths.js";

/** Mood id → tag id → weight from 0 to 1. `scripts/moods/index.js learn` writes the file. */
export const TAG_WEIGHTS = JSON.parse(fs.readFileSync(new URL("weights.json", import.meta.url), "utf8"));

const MAX_TAGS = 6;

/** An event's `category`, its `tags` (strongest first), its `moods` scores and the `mood_evidence` for them. It reads the listing alone. */
export function tagEvent(event) {
  const { category, strengths } = readTags(event);
  const shown = [...strengths].filter(([, strength]) => strength >= SHOWN_STRENGTH).sort((a, b) => b[1] - a[1]);
  return { category, tags: shown.slice(0, MAX_TAGS).map(([tag]) => tag), ...scoreMoods(strengths, TAG_WEIGHTS) };
}
