// Each city's known places, from lists/<city id>.csv.
import fs from "node:fs";
import { parse } from "csv-parse/sync";
import { CITY_IDS } from "#core";
import { indexPhrases } from "../tag/phrases.js";
import { readAddress } from "./address.js";

const split = (cell, separator) => cell.split(separator).filter(Boolean);

function readList(cityId) {
  return parse(fs.readFileSync(new URL(`lists/${cityId}.csv`, import.meta.url)), { columns: true }).map((row) => ({
    name: row.name,
    lat: Number(row.lat),
    lon: Number(row.lon),
    addresses: split(row.addresses, "|"),
    spellings: split(row.spellings, "|"),
    clues: split(row.clues, "|"),
    character: split(row.character, " "),
    summer: split(row.summer, " "),
  }));
}

function indexList(venues) {
  const byAddress = new Map();
  for (const venue of venues) {
    for (const key of venue.addresses.map((address) => readAddress(address).keys[0])) byAddress.set(key, [...(byAddress.get(key) ?? []), venue]);
  }
  const indexOf = (phrasesOf) => indexPhrases(venues.flatMap((venue) => phrasesOf(venue).map((phrase) => [phrase, venue])));
  const namesOf = (venue) => [venue.name, ...venue.spellings];
  return { venues, byAddress, byName: indexOf(namesOf), byClue: indexOf((venue) => [...namesOf(venue), ...venue.clues]) };
}

const DIRECTORIES = new Map(CITY_IDS.map((cityId) => [cityId, indexList(readList(cityId))]));

/** A city's `venues`, with the indexes `byAddress`, `byName` and `byClue`. A clue tells apart the venues of one address, and means nothing elsewhere. */
export const directoryOf = (cityId) => DIRECTORIES.get(cityId) ?? indexList([]);
