// Decides where an event takes place: in what kind of place, and whether under the sky.
import { addPoints, POINTS, pointsWhere, strengthOf } from "./points.js";
import { TAGS } from "./vocabulary/index.js";
import { placeTagsIn } from "./words.js";

export const S = { known: 0.4, coldWords: 0.35, season: 0.45, visit: 0.6, inWeight: 1, square: 1.5, summer: 2.5 };

/** Activities that are outdoors by their nature, whatever the month. */
const OUT_BY_NATURE = { walk: 3, hike: 4, stargazing: 3, "outdoor-sport": 4, "street-party": 1.5, "food-fair": 1.2, market: 0.7, fair: 0.3 };

/** Activities that move outdoors in summer, and how readily. */
const OUT_IN_SUMMER = {
  music: 1,
  nightlife: 1,
  theatre: 1,
  cinema: 1.5,
  food: 1,
  market: 1.5,
  sport: 1.5,
  other: 1.5,
  tour: 1,
  workshop: 0.5,
  talk: 0.4,
};

/** A square with no house number is the square itself. */
const OPEN_SQUARE = /^(?:piazz(?:a|ale|etta)|p\.?zz?a|largo)\b(?:\D|\d{5})*$/i;

const isPlace = (tag) => !TAGS[tag].isActivity && TAGS[tag].group !== "audience";
const isOutdoors = (tag) => TAGS[tag].group === "outdoors";
const isIndoors = (tag) => TAGS[tag].group === "indoors";

function pointsOfVenue({ character, summer }, warmth) {
  const points = new Map();
  // A place with a summer home spends the warm months there.
  const stays = summer.length > 0 ? 1 - 0.75 * warmth : 1;
  for (const tag of character) addPoints(points, tag, POINTS.sure * (isIndoors(tag) ? stays : 1));
  for (const tag of summer) addPoints(points, tag, S.summer * warmth);
  return points;
}

function pointsOfName({ venue_name, address }) {
  const name = venue_name || address || "";
  if (OPEN_SQUARE.test(name)) return new Map([["square", S.square]]);
  // In "Via del Parco 3" the park is only the street's name.
  const tags = /^(?:via|viale|vicolo|corso|piazza|strada)\b/i.test(name) ? [] : placeTagsIn(name);
  return new Map(tags.map((tag) => [tag, POINTS.sure]));
}

/** Points by tag that the place gives: from the city's list when it is there, else from its name. */
export const pointsOfPlace = (event, warmth) => (event.venue ? pointsOfVenue(event.venue, warmth) : pointsOfName(event));

/** Points for the place tags alone, from the place itself and from the words. Words count for less where the place is known, or it is cold. */
export function settingPoints({ words, place, warmth }) {
  const points = new Map([...place].filter(([tag]) => isPlace(tag)));
  const doubt = points.size > 0 ? S.known : 1;
  const weather = S.coldWords + (1 - S.coldWords) * warmth;
  for (const [tag, amount] of words) {
    if (isPlace(tag)) addPoints(points, tag, amount * (isOutdoors(tag) ? weather * Math.max(doubt, warmth) : doubt));
  }
  return points;
}

/** The strengths of the place tags, once what speaks for the open air is weighed against what speaks for a roof. */
export function readSetting({ points, activities, category, warmth }) {
  let out = pointsWhere(points, isOutdoors) + S.season * warmth ** 2 * (activities.size > 0 ? (OUT_IN_SUMMER[category] ?? 0) : 0);
  for (const [tag, strength] of activities) out += (OUT_BY_NATURE[tag] ?? (tag === "guided-visit" ? S.visit : 0)) * strength ** 2;
  const roof = pointsWhere(points, isIndoors) * S.inWeight + (activities.get("exhibition") ?? 0) * 2;
  const share = out > 0 ? out ** 2 / (out ** 2 + roof ** 2) : 0;
  const strengths = new Map();
  for (const [tag, amount] of points) strengths.set(tag, strengthOf(amount) * (isOutdoors(tag) ? share : isIndoors(tag) ? 1 - share : 1));
  return strengths.set("outdoors", strengthOf(out) * share);
}
