import { listing, TODAY } from "../support/settings.js";

export const HERE = { city: "bologna", day: TODAY };

/** Events of every kind, so that a nudge towards any Mood has something to move. */
export const TITLES = [
  "Festa con DJ set",
  "Visita guidata a piedi",
  "Aperitivo e degustazione",
  "Jazz all'aperto",
  "Spettacolo teatrale",
  "Concerto per pianoforte",
  "Mostra di pittura",
  "Laboratorio di ceramica",
  "Conferenza di astronomia",
  "Burattini per bambini",
];

/** Each starts at a minute of its own, so that no tie is left to an id. */
export const listingsOf = (rows) =>
  rows.map((fields, index) =>
    listing(`e${index}`, { starts_at: `${TODAY}T${19 + Math.floor(index / 60)}:${String(index % 60).padStart(2, "0")}`, ...fields }),
  );

export const LISTINGS = listingsOf(TITLES.map((title) => ({ title })));
