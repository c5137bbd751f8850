// What a source's own category says. A category is often a catch-all, so `mayBe` lists the other categories that it is known to hide:
// Bologna files markets and games nights under "incontri".
import { CATEGORY_IDS } from "#core";
import { wordsOf } from "./phrases.js";

const KINDS = [
  { words: ["music", "musica", "concerti"], tag: "concert", mayBe: ["nightlife"] },
  { words: ["nightlife"], tag: "party", mayBe: ["music"] },
  { words: ["theatre", "teatro"], tag: "show", mayBe: [] },
  { words: ["spettacoli", "spettacolo"], tag: "show", mayBe: ["music", "nightlife", "food", "market", "sport", "other"] },
  { words: ["cinema"], tag: "film", mayBe: [] },
  { words: ["exhibition", "mostre"], tag: "exhibition", mayBe: [] },
  { words: ["talk"], tag: "talk", mayBe: [] },
  { words: ["incontri"], tag: "meeting", trust: 0.6, mayBe: ["workshop", "food", "market", "sport", "tour", "nightlife", "other"] },
  { words: ["tour", "visite guidate"], tag: "guided-visit", mayBe: ["exhibition"] },
  { words: ["itinerari"], tag: "walk", trust: 0.7, mayBe: ["sport"] },
  { words: ["workshop", "laboratori"], tag: "workshop", mayBe: ["sport"] },
  { words: ["food"], tag: "tasting", mayBe: ["market", "other"] },
  { words: ["market"], tag: "market", mayBe: ["food"] },
  { words: ["sport"], tag: "sport", mayBe: ["tour"] },
];

const BY_WORD = new Map(KINDS.flatMap((kind) => kind.words.map((word) => [word, kind])));

/** Splits a source's categories into the `kinds` known here, `others` to be read as text, and the one that is `ours` already, if any. */
export function readCategories(categories) {
  const words = categories.map((category) => wordsOf(category).join(" "));
  return {
    kinds: [...new Set(words.map((word) => BY_WORD.get(word)).filter(Boolean))],
    others: words.filter((word) => !BY_WORD.has(word)),
    ours: categories.find((category) => category !== "other" && CATEGORY_IDS.includes(category)),
  };
}
