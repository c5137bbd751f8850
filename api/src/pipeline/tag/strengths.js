// From a listing to the strength, 0 to 1, of each of its tags.
import { LRUCache } from "lru-cache";
import { DAY_MS, italianTime } from "#core";
import { readActivities } from "./activities.js";
import { addPoints, POINTS, strengthOf } from "./points.js";
import { warmthOf } from "./season.js";
import { pointsOfPlace, readSetting, settingPoints } from "./setting.js";
import { readCategories } from "./source-categories.js";
import { TAGS } from "./vocabulary/index.js";
import { pointsInText } from "./words.js";

export const T = { title: 1, titleFiled: 0.6, kidsTalk: 0.4 };

// Every date of a series has the same text.
const textPoints = new LRUCache({ max: 500, memoMethod: pointsInText });
const pointsIn = (text) => (text ? textPoints.memo(text) : new Map());

function pointsInWords({ title, description, description_en, source_tags }, { kinds, others }) {
  const points = new Map(pointsIn(description));
  // A translation says the same again, so it adds only what the original lacks.
  for (const [tag, amount] of pointsIn(description_en)) points.set(tag, Math.max(amount, points.get(tag) ?? 0));
  // A title is often the name of a work, so it yields to a source that files its events.
  for (const [tag, amount] of pointsIn(title)) addPoints(points, tag, amount * (kinds.length > 0 && amount < POINTS.sure ? T.titleFiled : T.title));
  for (const [tag, amount] of pointsIn([...others, ...(source_tags ?? [])].join(". "))) addPoints(points, tag, amount);
  return points;
}

function addTiming(points, { starts_at, listed_until, time_known, hints }) {
  if (listed_until - starts_at > 14 * DAY_MS) addPoints(points, "exhibition", POINTS.hint);
  if (time_known && italianTime(starts_at) >= "22:30") addPoints(points, "party", POINTS.hint);
  if (hints?.online) addPoints(points, "online", POINTS.likely);
}

function readAudience(points, activities) {
  const strength = (tag) => strengthOf(points.get(tag) ?? 0);
  // Talks and exhibitions that mention children are mostly about them, not for them.
  const forAdults = Math.max(...["talk", "book", "exhibition"].map((tag) => activities.get(tag) ?? 0));
  const doubted = (tag) => strength(tag) * (1 - forAdults * (1 - T.kidsTalk * strength(tag) ** 4));
  return [
    ["children", doubted("children")],
    ["families", doubted("families")],
    ["online", strength("online")],
  ];
}

/** The event's `category`, and a Map of `strengths` by tag id. */
export function readTags(event) {
  const source = readCategories(event.categories ?? []);
  const warmth = warmthOf(event);
  const place = pointsOfPlace(event, warmth);
  const words = pointsInWords(event, source);
  addTiming(words, event);
  const setting = settingPoints({ words, place, warmth });
  // A venue's list entry may also say what it puts on, or for whom: a children's theatre, an opera house.
  for (const [tag, amount] of place) if (TAGS[tag].isActivity || TAGS[tag].group === "audience") addPoints(words, tag, amount / 2);

  const places = new Map([...setting].map(([tag, amount]) => [tag, strengthOf(amount)]));
  const { category, strengths: activities } = readActivities({ words, places, kinds: source.kinds });
  const strengths = [...activities, ...readAudience(words, activities), ...readSetting({ points: setting, activities, category, warmth })];
  return { category: source.ours ?? category, strengths: new Map(strengths.filter(([, strength]) => strength >= 0.05)) };
}
