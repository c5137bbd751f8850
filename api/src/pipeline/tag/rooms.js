// What a kind of place says about the events in it.

/** What it puts on, when the source gives no category, or several to choose from. */
export const USUAL_PROGRAMME = {
  "theatre-hall": "show",
  "cinema-hall": "film",
  "concert-hall": "concert",
  "jazz-club": "concert",
  "big-stage": "concert",
  club: "concert",
  museum: "exhibition",
  library: "meeting",
  bookshop: "meeting",
};

const room = (tag, points) => ({ tag, points });

/** What a concert is like there, and how strongly the place says so. */
export const ROOMS = {
  club: room("gig", 1.6),
  "big-stage": room("gig", 1.6),
  "jazz-club": room("jazz", 1.6),
  "concert-hall": room("recital", 1.6),
  church: room("recital", 1.6),
  museum: room("recital", 0.8),
  library: room("recital", 0.8),
  bookshop: room("recital", 0.8),
  hall: room("recital", 0.3),
  courtyard: room("recital", 0.3),
  "theatre-hall": room("recital", 0.3),
  square: room("gig", 0.3),
  park: room("gig", 0.3),
  bar: room("gig", 0.3),
};

/**
 * The categories that a hall lends its atmosphere to. An exhibition in a theatre's foyer dims no lights,
 * and a string quartet in a club fills no dance floor.
 */
export const BUILT_FOR = {
  "theatre-hall": ["theatre", "music"],
  "cinema-hall": ["cinema"],
  "concert-hall": ["music"],
  club: ["nightlife", "theatre", "other"],
  "big-stage": ["nightlife"],
};
