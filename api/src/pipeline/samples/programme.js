// Which sample is on which day. It depends on the date alone, so the listing behind an id never changes.
// For the same reason, a text that is reworded needs a new `key`.
import { addDays, daysBetween } from "#core";
import { PLACES } from "./places.js";
import * as exhibitions from "./texts/exhibitions.js";
import * as families from "./texts/families.js";
import * as music from "./texts/music.js";
import * as outings from "./texts/outings.js";
import * as stage from "./texts/stage.js";

/** A Monday, so that a rota of seven follows the week. */
const FIRST_DAY = "2024-01-01";

// Each rota gives one event a day, in turn; null is a day off. `runs` open every `days` days, `offset` days into the cycle.
const BOLOGNA = {
  rotas: [
    [outings.fleaMarket, outings.yoga, outings.sanLuca, outings.yoga],
    [outings.pasta, families.puppets, stage.translation, families.puppets, outings.pasta],
    [outings.languages, music.quartet, stage.standUp, music.quartet],
    // These last until midnight at least. With the exhibitions, they keep every Mood listed at any hour.
    [music.jazzTrio, music.jazzStrings, music.jazzVoice],
    [music.balkan, music.garage, music.vinyl, music.garage, music.vinyl, music.balkan, music.garage],
    [outings.porticoes, outings.lanterns],
    [outings.boardGames, outings.tasting, outings.tasting, outings.boardGames, outings.tasting],
    [stage.noir, stage.lastTrain, stage.shorts, stage.lastTrain],
    [stage.darkSky, stage.maps],
    [outings.linocut, outings.notebook, outings.linocut],
    [families.treasureHunt, families.cardboardCity, families.paintedAnimals],
    // The small hours, which Discover also offers under the evening before.
    [null, stage.midnightFilm, null, stage.midnightFilm, music.smallHours, stage.midnightFilm, music.smallHours],
  ],
  runs: [
    { sample: exhibitions.shopSigns, days: 28, offset: 0 },
    { sample: exhibitions.herbaria, days: 42, offset: 10 },
    { sample: exhibitions.paperLight, days: 35, offset: 19 },
  ],
};

const ELSEWHERE = {
  rotas: [
    [outings.fleaMarket, families.puppets, outings.yoga, stage.translation, families.treasureHunt, outings.languages, music.quartet],
    [music.jazzTrio, music.jazzStrings],
    [outings.lanterns, outings.boardGames, stage.shorts, outings.notebook, music.balkan, outings.tasting, stage.maps],
  ],
  runs: [{ sample: exhibitions.shopSigns, days: 28, offset: 0 }],
};

const modulo = (number, divisor) => ((number % divisor) + divisor) % divisor;

function datesOf({ from, to }, firstDay, lastDay) {
  if (!from) return { starts_at: firstDay, ends_at: lastDay };
  return { starts_at: `${firstDay}T${from}`, ends_at: `${to > from ? firstDay : addDays(firstDay, 1)}T${to}` };
}

function listingOf(city, sample, firstDay, lastDay = firstDay) {
  const { key, place, title, category, description, description_en, summary } = sample;
  const row = {
    id: `${key}-${firstDay}`,
    title,
    category,
    description,
    description_en,
    ...PLACES[city][place],
    ...datesOf(sample, firstDay, lastDay),
  };
  return { row, summary };
}

/** A city's samples that are on between two days, each as its `row` in the table format and its `summary` by language. */
export function programmeOf(city, firstDay, lastDay) {
  const { rotas, runs } = city === "bologna" ? BOLOGNA : ELSEWHERE;
  const listings = new Map();
  const add = (listing) => listings.set(listing.row.id, listing);
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) {
    const turn = daysBetween(FIRST_DAY, day);
    for (const sample of rotas.map((rota) => rota[modulo(turn, rota.length)])) if (sample) add(listingOf(city, sample, day));
    for (const { sample, days, offset } of runs) {
      const opening = addDays(day, -modulo(turn - offset, days));
      add(listingOf(city, sample, opening, addDays(opening, days - 1)));
    }
  }
  return [...listings.values()];
}
