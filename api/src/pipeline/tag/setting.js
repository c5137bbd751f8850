// Decides where an event takes place: in what kind of place, and whether under the sky.
import { addPoints, POINTS, pointsWhere, strengthOf } from "./points.js";
import { BUILT_FOR } from "./rooms.js";
import { TAGS } from "./vocabulary/index.js";
import { placeTagsIn } from "./words.js";

/** Points for the open air from activities that are outdoors by their nature, whatever the month. */
const OUT_BY_NATURE = {
  hike: 4,
  "outdoor-sport": 4,
  walk: 3,
  stargazing: 3,
  "street-party": 1.5,
  "food-fair": 1.2,
  market: 0.7,
  "guided-visit": 0.3,
  fair: 0.3,
};

/** Points for a roof, likewise. */
const IN_BY_NATURE = { exhibition: 2, talk: 0.3, book: 0.3 };

/** Points for the open air that high summer gives to each category, with no word or place to say so. */
const OUT_IN_SUMMER = {
  cinema: 0.7,
  market: 0.7,
  sport: 0.7,
  other: 0.7,
  music: 0.45,
  nightlife: 0.45,
  theatre: 0.45,
  food: 0.45,
  tour: 0.2,
  workshop: 0.2,
  talk: 0.2,
};

/** A place with a roof and a garden takes its concerts outside in summer. These categories follow them less, or never. */
const SLOW_TO_MOVE_OUT = { workshop: 0.6, talk: 0.4, exhibition: 0, tour: 0 };

/** These only start at their address, so little is left of its roof. */
const SETS_OFF = ["walk", "hike", "outdoor-sport"];
const MEETING_POINT = 0.3;

const SUMMER_HOME_POINTS = 2.5;
const ROOF_WEIGHT = 1.4;

/** What is left of place words in the text where the place itself is known, and of words for the open air in winter. */
const WORDS_AT_KNOWN_PLACE = 0.4;
const WORDS_IN_WINTER = 0.35;

/** What is left of a hall that is used for something that it is not built for. */
const OTHER_USE = 0.45;

/** A square with no house number is the square itself, or in winter more likely a building on it. */
const OPEN_SQUARE = /^piazz(?:a|ale|etta)\b\D*$/i;
const SQUARE_POINTS = { winter: 0.4, summer: 1.5 };

/** In "Via del Parco 3" the park is only the street's name. */
const STREET = /^(?:via|viale|vicolo|corso|piazz(?:a|ale|etta)|largo|strada)\b/i;

const isPlace = (tag) => TAGS[tag].isPlace;
const isOutdoors = (tag) => TAGS[tag].group === "outdoors";
const isIndoors = (tag) => TAGS[tag].group === "indoors";
const between = (from, to, share) => from + (to - from) * share;

function pointsOfVenue({ character, summer }, warmth, category) {
  const readiness = character.some(isIndoors) ? (SLOW_TO_MOVE_OUT[category] ?? 1) : 1;
  const outside = summer.length > 0 ? warmth * readiness : 0;
  const points = new Map(character.map((tag) => [tag, POINTS.sure * (isIndoors(tag) ? between(1, 0.25, outside) : 1)]));
  for (const tag of outside > 0 ? summer : []) addPoints(points, tag, SUMMER_HOME_POINTS * outside);
  return points;
}

function pointsOfName(name, warmth) {
  if (OPEN_SQUARE.test(name)) return new Map([["square", between(SQUARE_POINTS.winter, SQUARE_POINTS.summer, warmth ** 2)]]);
  return new Map(STREET.test(name) ? [] : placeTagsIn(name).map((tag) => [tag, POINTS.sure]));
}

/**
 * Points for the place tags: from the city's list when the place is in it, else from its name, and from the words.
 * Without a `category`, a place's roof and its garden are judged by the season alone.
 */
export function placePoints({ event, words, warmth, category }) {
  const given = event.venue ? pointsOfVenue(event.venue, warmth, category) : pointsOfName(event.venue_name || event.address || "", warmth);
  const points = new Map([...given].filter(([tag]) => isPlace(tag)));
  const trust = points.size > 0 ? WORDS_AT_KNOWN_PLACE : 1;
  const outdoorTrust = between(WORDS_IN_WINTER, 1, warmth) * Math.max(trust, warmth);
  for (const [tag, amount] of words) if (isPlace(tag)) addPoints(points, tag, amount * (isOutdoors(tag) ? outdoorTrust : trust));
  return points;
}

/** The strengths of the place tags, once what speaks for the open air is weighed against what speaks for a roof. */
export function readSetting({ points, activities, category, warmth }) {
  const byNature = (table) => [...activities].reduce((sum, [tag, strength]) => sum + (table[tag] ?? 0) * strength ** 2, 0);
  const bySeason = activities.size > 0 ? (OUT_IN_SUMMER[category] ?? 0) * warmth ** 3 : 0;
  const sky = pointsWhere(points, isOutdoors) + byNature(OUT_BY_NATURE) + bySeason;
  const setsOff = Math.max(...SETS_OFF.map((tag) => activities.get(tag) ?? 0));
  const roof = pointsWhere(points, isIndoors) * ROOF_WEIGHT * between(1, MEETING_POINT, setsOff) + byNature(IN_BY_NATURE);
  const outside = sky > 0 ? sky ** 2 / (sky ** 2 + roof ** 2) : 0;

  const strengths = new Map();
  for (const [tag, amount] of points) {
    const share = isOutdoors(tag) ? outside : isIndoors(tag) ? 1 - outside : 1;
    const use = BUILT_FOR[tag]?.includes(category) === false ? OTHER_USE : 1;
    strengths.set(tag, strengthOf(amount) * share * use);
  }
  return strengths.set("outdoors", strengthOf(sky) * outside);
}
