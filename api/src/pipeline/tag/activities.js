// Decides what happens at an event. Words, the source's categories and the place all give points, and then the categories compete,
// so that a novel called "Il concerto" stays a book launch.
import { addPoints, POINTS, pointsWhere, strengthOf } from "./points.js";
import { TAGS } from "./vocabulary/index.js";

export const K = {
  filed: 2.6,
  off: 0.35,
  style: 0.45,
  usual: 0.7,
  room: 1.6,
  lift: 1.2,
  cap: 5,
  even: 0.75,
  pow: 1.5,
  floor: 0.85,
  sidePow: 1.2,
  styleGain: 1.6,
};

/** What a kind of place puts on when nothing says otherwise. */
const USUAL = {
  "theatre-hall": "show",
  "cinema-hall": "film",
  museum: "exhibition",
  bookshop: "meeting",
  library: "meeting",
  club: "concert",
  "big-stage": "concert",
  "concert-hall": "concert",
  "jazz-club": "concert",
};

/** What a concert is like in a kind of place, and how strongly the place says so. */
const ROOMS = {
  club: ["gig", 1],
  "big-stage": ["gig", 1],
  "concert-hall": ["recital", 1],
  "jazz-club": ["jazz", 1],
  church: ["recital", 1],
  museum: ["recital", 0.5],
  library: ["recital", 0.5],
  bookshop: ["recital", 0.5],
};

const groupOf = (tag) => TAGS[tag].group;

function gatherPoints(words, places, kinds) {
  const expected = new Set(kinds.flatMap(({ tag, mayBe }) => [groupOf(tag), ...mayBe]));
  const trust = (tag) => (kinds.length === 0 || expected.has(groupOf(tag)) ? 1 : K.off);
  const points = new Map();
  for (const [tag, amount] of words) if (TAGS[tag].isActivity) points.set(tag, amount * trust(tag));
  for (const { tag } of kinds) addPoints(points, tag, K.filed);
  if (kinds.length === 0) for (const [place, strength] of places) if (USUAL[place]) addPoints(points, USUAL[place], K.usual * strength);
  return points;
}

function pointsByCategory(points) {
  const totals = new Map();
  for (const [tag, amount] of points) addPoints(totals, groupOf(tag), TAGS[tag].style ? amount * K.style : amount);
  for (const [category, total] of totals) totals.set(category, K.cap * Math.tanh(total / K.cap));
  return totals;
}

/** 1 for a rival that is nearly level with the leader, and falling fast for one that trails. */
const standing = (points, best, power) => Math.min(1, points / (best * K.even)) ** power;

function addRooms(points, places) {
  for (const [place, strength] of places) if (ROOMS[place]) addPoints(points, ROOMS[place][0], K.room * ROOMS[place][1] * strength);
}

function sideStandings(points) {
  const [loud, hushed] = ["loud", "hushed"].map((side) => pointsWhere(points, (tag) => TAGS[tag].side === side));
  const best = Math.max(loud, hushed);
  return { loud: standing(loud, best, K.sidePow), hushed: standing(hushed, best, K.sidePow) };
}

function fadeBroadTags(strengths, kinds) {
  for (const [tag, strength] of strengths) {
    if (!TAGS[tag].broad) continue;
    const replacedBy = [groupOf(tag), ...kinds.filter((kind) => kind.tag === tag).flatMap((kind) => kind.mayBe)];
    const precise = [...strengths].filter(([other]) => !TAGS[other].broad && replacedBy.includes(groupOf(other)));
    const rival = Math.max(0, ...precise.map(([other, value]) => (groupOf(other) === "music" ? value : value ** 3)));
    strengths.set(tag, strength * (1 - rival));
  }
}

/** The event's `category`, and the `strengths` of its activity tags. `places` are the strengths of its place tags. */
export function readActivities({ words, places, kinds }) {
  const points = gatherPoints(words, places, kinds);
  const totals = pointsByCategory(points);
  const best = Math.max(0, ...totals.values());
  const strengths = new Map();
  if (best === 0) return { category: "other", strengths };

  // A mere hint counts for more when it is all there is.
  const lift = Math.max(1, Math.min(K.lift / best, POINTS.likely / POINTS.hint));
  const music = strengthOf((totals.get("music") ?? 0) * lift);
  if (music > 0) addRooms(points, places);
  const sides = sideStandings(points);
  const filed = new Set(kinds.map(({ tag }) => groupOf(tag)));
  for (const [tag, amount] of points) {
    const { group, side } = TAGS[tag];
    const place = Math.max(standing(totals.get(group), best, K.pow), filed.has(group) ? K.floor : 0);
    const own = group === "music" && side ? music * strengthOf(amount * lift * K.styleGain) : strengthOf(amount * lift);
    strengths.set(tag, own * place * (side ? sides[side] : 1));
  }
  fadeBroadTags(strengths, kinds);
  return { category: [...totals].find(([, total]) => total === best)[0], strengths };
}
