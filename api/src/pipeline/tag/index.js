import { CATEGORY_IDS } from "#core";

export const TAG_WEIGHTS = {
  "lively-room": { nightlife: 0.9, music: 0.5 },
  "slow-walk": { tour: 0.9, market: 0.8 },
  "easy-to-talk": { food: 0.9, market: 0.7 },
  "open-air": { sport: 0.4 },
  "lights-down": { theatre: 0.9, cinema: 0.9 },
  "close-listening": { music: 0.5 },
  "quiet-corner": { exhibition: 0.9 },
  "food-for-thought": { talk: 0.9 },
  "hands-on": { workshop: 0.9, sport: 0.8 },
  "with-kids": { bambini: 0.9 },
};

/** An event's category, tags and Mood scores. */
export function tagEvent({ categories = [] }) {
  const listed = Object.entries(TAG_WEIGHTS).flatMap(([mood, weights]) => categories.filter((tag) => weights[tag]).map((tag) => [mood, tag]));
  return {
    category: categories.find((word) => CATEGORY_IDS.includes(word)) ?? "other",
    tags: [],
    moods: Object.fromEntries(listed.map(([mood, tag]) => [mood, TAG_WEIGHTS[mood][tag]])),
    mood_evidence: {},
  };
}
