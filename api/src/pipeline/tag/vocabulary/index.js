// The words that tell what an event is. They describe events, never people: no entry is a word for how someone feels.
//
// Each tag lists its phrases by how far they can be trusted: `sure` names the thing, `likely` usually means it, and `hint` needs company.
// A `broad` tag ("concert") gives way to a precise one of its category, or to one that it `yieldsTo`.
// A `style` ("jazz") may also be the subject of a book or a film.
// A `side` says whether the music is loud or hushed.
import { AUDIENCE } from "./audience.js";
import { FOOD, MARKET, OTHER, SPORT, WORKSHOP } from "./doing.js";
import { TALK, TOUR } from "./ideas.js";
import { MUSIC, NIGHTLIFE } from "./music.js";
import { PERFORMERS, SERIES } from "./names.js";
import { EITHER, INDOORS, OUTDOORS } from "./places.js";
import { CINEMA, EXHIBITION, THEATRE } from "./stage.js";

/** What happens, by the id of its category. */
const ACTIVITIES = {
  music: MUSIC,
  nightlife: NIGHTLIFE,
  theatre: THEATRE,
  cinema: CINEMA,
  exhibition: EXHIBITION,
  talk: TALK,
  tour: TOUR,
  workshop: WORKSHOP,
  food: FOOD,
  market: MARKET,
  sport: SPORT,
  other: OTHER,
};

const PLACES = { outdoors: OUTDOORS, indoors: INDOORS, either: EITHER };

const GROUPS = { ...ACTIVITIES, ...PLACES, audience: AUDIENCE };

const listsOf = (id, tag, trust) => [tag, PERFORMERS[id], SERIES[id]].flatMap((lists) => lists?.[trust] ?? []).join(",");
const withNames = (id, tag) => ({ ...tag, sure: listsOf(id, tag, "sure"), likely: listsOf(id, tag, "likely") });

/** Every tag by its id, with its `group`, and whether that group is a category or a kind of place. */
export const TAGS = Object.fromEntries(
  Object.entries(GROUPS).flatMap(([group, tags]) =>
    Object.entries(tags).map(([id, tag]) => [id, { ...withNames(id, tag), group, isActivity: group in ACTIVITIES, isPlace: group in PLACES }]),
  ),
);
