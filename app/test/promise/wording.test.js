import { CATEGORIES, LANGUAGES, MOODS, TAG_LABELS } from "@mood-events/core";
import { i18n } from "@/i18n";
import { FEELINGS } from "../../../api/test/promise/feelings.js";

// "Solo" nearly always means "only".
const FEELING_WORDS = FEELINGS.filter(({ word }) => word !== "solo").map(({ word }) => word.replace(/o$/, "[oa]"));

const ABOUT_THE_USER = new RegExp(
  `\\b(${[
    "feel\\w*|emotions?|how are you|you (seem|sound|look \\w+)|in the mood|cheer\\w*",
    "(ti|mi|si|vi) sent\\w+|sentirti|come (stai|va)|sembri|umore|stat[oi] d.animo|emozion[ei]|su di morale",
    ...FEELING_WORDS,
  ].join("|")})\\b|[\\u{1F600}-\\u{1F644}\\u{1F910}-\\u{1F92F}\\u{1F970}-\\u{1F97A}\\u2639\\u263A]`,
  "iu",
);

const stringsIn = (value) => (typeof value === "string" ? [value] : Object.values(value ?? {}).flatMap(stringsIn));

// The promise has to name what it rules out, as in "never guesses how you feel". A question is never excused.
const isDenial = (sentence) => /\b(never|not|doesn.t|mai|non)\b.*\b(how you feel|come ti senti|come stai)\b[^?]*$/i.test(sentence);

const offending = (texts) =>
  stringsIn(texts)
    .flatMap((text) => text.split(/(?<=[.?!])\s+/))
    .filter((sentence) => ABOUT_THE_USER.test(sentence) && !isDenial(sentence));

test.each(LANGUAGES)("no text in %s asks or states how the user feels, or shows a face", (language) => {
  const texts = stringsIn(i18n.getResourceBundle(language, "translation"));
  expect(texts.length).toBeGreaterThan(100);
  expect(offending(texts)).toEqual([]);
});

test("nor does the name or description of a Mood, a category or a tag", () => {
  expect(offending([MOODS, CATEGORIES, TAG_LABELS])).toEqual([]);
});

test.each(["How do you feel today?", "Come ti senti?", "You seem sad.", "Sei stanca?", "Why not say how you feel?", "Lively 😀"])(
  "%s would be caught",
  (text) => {
    expect(offending(text)).toEqual([text]);
  },
);
