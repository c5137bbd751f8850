// From a listing to the strength, 0 to 1, of each of its tags.
import { LRUCache } from "lru-cache";
import { DAY_MS, italianTime } from "#core";
import { readActivities } from "./activities.js";
import { readAudience } from "./audience.js";
import { addPoints, LABEL_GAIN, POINTS, strengthOf } from "./points.js";
import { warmthOf } from "./season.js";
import { placePoints, readSetting } from "./setting.js";
import { readCategories } from "./source-categories.js";
import { TAGS } from "./vocabulary/index.js";
import { pointsInText } from "./words.js";

/** A title is often the name of a work, so its vaguer words yield to a source that files its events. */
const TITLE_BESIDE_CATEGORY = 0.6;

const LONG_RUN_MS = 14 * DAY_MS;
const OPENING_MS = 2 * DAY_MS;
const LATE_START = "22:30";
const WEAKEST = 0.05;

// Every date of a series has the same text, and a venue's season often shares one description.
const knownTexts = new LRUCache({ max: 500, memoMethod: pointsInText });
const pointsIn = (text) => (text ? knownTexts.memo(text) : []);

function pointsInWords({ title, description, description_en, source_tags }, { kinds, others }) {
  const points = new Map(pointsIn(description));
  // A translation says the same again, so it adds only what the original lacks.
  for (const [tag, amount] of pointsIn(description_en)) points.set(tag, Math.max(amount, points.get(tag) ?? 0));
  for (const [tag, amount] of pointsIn(title))
    addPoints(points, tag, kinds.length > 0 && amount < POINTS.sure ? amount * TITLE_BESIDE_CATEGORY : amount);
  for (const [tag, amount] of pointsIn([...others, ...(source_tags ?? [])].join(". "))) addPoints(points, tag, amount * LABEL_GAIN);
  return points;
}

function addCircumstances(points, { starts_at, listed_until, time_known, hints, venue }) {
  if (listed_until - starts_at > LONG_RUN_MS) addPoints(points, "exhibition", POINTS.hint);
  // A run's listing names its opening night, which is over for all its other days.
  if (listed_until - starts_at > OPENING_MS && points.has("opening")) {
    addPoints(points, "exhibition", points.get("opening"));
    points.delete("opening");
  }
  if (time_known && italianTime(starts_at) >= LATE_START) addPoints(points, "party", POINTS.hint);
  if (hints?.online) addPoints(points, "online", POINTS.likely);
  // A venue's character may also say what it puts on, or for whom: an open-air cinema, a children's theatre.
  for (const tag of venue?.character ?? []) if (!TAGS[tag].isPlace) addPoints(points, tag, POINTS.sure / 2);
}

/** The event's `category`, and a Map of `strengths` by tag id. */
export function readTags(event) {
  const source = readCategories(event.categories ?? []);
  const warmth = warmthOf(event);
  const words = pointsInWords(event, source);
  addCircumstances(words, event);

  const places = new Map([...placePoints({ event, words, warmth })].map(([tag, points]) => [tag, strengthOf(points)]));
  const { category, strengths: activities } = readActivities({ words, places, kinds: source.kinds });
  const setting = readSetting({ points: placePoints({ event, words, warmth, category }), activities, category, warmth });
  const strengths = [...activities, ...readAudience(words, activities), ...setting].filter(([, strength]) => strength >= WEAKEST);
  return { category: source.ours ?? category, strengths: new Map(strengths) };
}
