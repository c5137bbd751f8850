// Decides what happens at an event. Words, the source's categories and the place all give points, and then the categories compete,
// so that a novel called "Il concerto" stays a book launch.
import { addPoints, POINTS, pointsWhere, strengthOf } from "./points.js";
import { ROOMS, USUAL_PROGRAMME } from "./rooms.js";
import { TAGS } from "./vocabulary/index.js";

/** What a source's only category is worth. Several share it. */
const FILED_POINTS = 2;
const USUAL_POINTS = 0.7;

/** What is left of words that point outside the source's categories, when they name a thing outright and when they only suggest it. */
const OFF_CATEGORY = { named: 0.7, suggested: 0.35 };
const NAMED_POINTS = 2.5;

/** No play or film is called "presentazione del libro". Beside such words, little is left of a category that no word bears out. */
const DECLARATIONS = ["book", "talk", "guided-visit", "book-club"];
const MISFILED = 0.2;

/** "Jazz" says little about whether there is a concert, and much about what it is like if there is one. */
const STYLE_AS_CATEGORY = 0.45;
const STYLE_GAIN = 2.2;

/** Hints count for more when they are all there is: the evidence is scaled up towards this many points. */
const LEAST_POINTS = 2.2;
const MAX_LIFT = POINTS.likely / POINTS.hint;

/**
 * A category that the source gives keeps this much of its strength beside any rival. So do food and markets that the words name, and the
 * band or the DJ that comes with them.
 */
const KEPT = 0.8;
const COMPANY_POINTS = 1.5;
const GOES_WITH_ANYTHING = new Set(["food", "market"]);

/** A tag with less than this share of the best tag's points is an aside. */
const ASIDE_SHARE = 0.4;

const groupOf = (tag) => TAGS[tag].group;
const highest = (values) => Math.max(0, ...values);

function gatherPoints(words, places, kinds) {
  const expected = new Set(kinds.flatMap(({ tag, mayBe }) => [groupOf(tag), ...mayBe]));
  const points = new Map();
  for (const [tag, amount] of words) {
    if (!TAGS[tag].isActivity) continue;
    const isExpected = kinds.length === 0 || expected.has(groupOf(tag));
    points.set(tag, amount * (isExpected ? 1 : OFF_CATEGORY[amount >= NAMED_POINTS ? "named" : "suggested"]));
  }
  const isDeclared = DECLARATIONS.some((tag) => words.get(tag) >= NAMED_POINTS);
  for (const { tag, trust = 1 } of kinds) {
    const isMisfiled = isDeclared && pointsWhere(points, (other) => groupOf(other) === groupOf(tag)) < POINTS.likely;
    addPoints(points, tag, (FILED_POINTS * trust * (isMisfiled ? MISFILED : 1)) / kinds.length ** 0.7);
  }
  for (const [place, strength] of places) {
    const usual = USUAL_PROGRAMME[place];
    const isOpen = kinds.length === 0 || (kinds.length > 1 && kinds.some(({ tag }) => tag === usual));
    if (usual && isOpen) addPoints(points, usual, USUAL_POINTS * strength);
  }
  return points;
}

function pointsByCategory(points) {
  const totals = new Map();
  for (const [tag, amount] of points) addPoints(totals, groupOf(tag), TAGS[tag].style ? amount * STYLE_AS_CATEGORY : amount);
  return totals;
}

// The room is a guess at the style, so it matters less the more the words say.
function addRooms(points, places) {
  const guess = 1 / (1 + pointsWhere(points, (tag) => TAGS[tag].style) / POINTS.sure);
  for (const [place, strength] of places) if (ROOMS[place]) addPoints(points, ROOMS[place].tag, ROOMS[place].points * strength * guess);
}

/** 1 for the leader, and falling fast for a rival that trails it. */
const standing = (points, best) => (points / best) ** 1.4;

function sideStandings(points) {
  const [loud, hushed] = ["loud", "hushed"].map((side) => pointsWhere(points, (tag) => TAGS[tag].side === side));
  const best = Math.max(loud, hushed);
  return { loud: standing(loud, best), hushed: standing(hushed, best) };
}

function fadeBroadTags(strengths, kinds) {
  for (const [tag, strength] of strengths) {
    const { broad, group, yieldsTo = [] } = TAGS[tag];
    if (!broad) continue;
    const hidden = [group, ...(kinds.find((kind) => kind.tag === tag)?.mayBe ?? [])];
    const replaces = (other) =>
      !TAGS[other].broad && !kinds.some((kind) => kind.tag === other) && (hidden.includes(groupOf(other)) || yieldsTo.includes(other));
    // Any sign of a style settles what a concert is like. Elsewhere it takes a strong tag to replace the broad one.
    const rivals = [...strengths].filter(([other]) => replaces(other)).map(([other, value]) => (groupOf(other) === "music" ? value : value ** 3));
    strengths.set(tag, strength * (1 - highest(rivals)));
  }
}

/** The event's `category`, and the `strengths` of its activity tags. `places` are the strengths of its place tags. */
export function readActivities({ words, places, kinds }) {
  const points = gatherPoints(words, places, kinds);
  const totals = pointsByCategory(points);
  const best = highest(totals.values());
  const strengths = new Map();
  if (best === 0) return { category: "other", strengths };

  const lift = Math.max(1, Math.min(MAX_LIFT, LEAST_POINTS / pointsWhere(totals, () => true)));
  const music = strengthOf((totals.get("music") ?? 0) * lift);
  const [category] = [...totals].find(([, total]) => total === best);
  if (music > 0 && category !== "nightlife") addRooms(points, places);
  const sides = sideStandings(points);
  const aside = ASIDE_SHARE * highest([...points].map(([tag, amount]) => (TAGS[tag].broad ? 0 : amount)));
  const filed = new Set(kinds.map(({ tag }) => groupOf(tag)));

  for (const [tag, amount] of points) {
    const { group, side } = TAGS[tag];
    const own = group === "music" && side ? music * strengthOf(amount * lift * STYLE_GAIN) : strengthOf(amount * lift);
    const isCompany = (GOES_WITH_ANYTHING.has(group) || (side === "loud" && GOES_WITH_ANYTHING.has(category))) && amount >= COMPANY_POINTS;
    const kept = isCompany ? KEPT : filed.has(group) ? KEPT / kinds.length ** 0.3 : 0;
    const prominence = isCompany ? 1 : Math.min(1, amount / aside);
    strengths.set(tag, own * Math.max(kept, standing(totals.get(group), best)) * prominence * (sides[side] ?? 1));
  }
  fadeBroadTags(strengths, kinds);
  return { category, strengths };
}
