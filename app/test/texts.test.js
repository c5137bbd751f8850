import { LANGUAGES, REFUSALS } from "@mood-events/core";
import { errorText, FEATURE_TEXTS, i18n } from "@/i18n";

const entriesOf = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([key, value]) => (typeof value === "string" ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`)));

test.each(Object.keys(FEATURE_TEXTS))("%s has the same texts in both languages", (feature) => {
  const keys = (language) => entriesOf(FEATURE_TEXTS[feature][language]).map(([key]) => key);
  expect(keys("it").sort()).toEqual(keys("en").sort());
});

test.each(LANGUAGES)("every refusal has a text of its own in %s", async (language) => {
  await i18n.changeLanguage(language);
  expect(Object.keys(REFUSALS).filter((code) => errorText(code) === errorText("unknown"))).toEqual([]);
});
