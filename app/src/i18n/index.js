import { LANGUAGES } from "@mood-events/core";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./account";
import common from "./common";
import demo from "./demo";
import discover from "./discover";
import errors from "./errors";
import event from "./event";
import friends from "./friends";
import map from "./map";
import plans from "./plans";
import ranking from "./ranking";
import saved from "./saved";
import search from "./search";
import settings from "./settings";

export const FEATURE_TEXTS = { common, discover, event, search, ranking, account, demo, saved, settings, friends, plans, map };

// A feature's texts go under its name, and the texts of its own error codes join the shared `errors`.
function textsIn(language) {
  const features = Object.entries(FEATURE_TEXTS).map(([name, texts]) => [name, texts[language]]);
  return { ...Object.fromEntries(features), errors: Object.assign({}, errors[language], ...features.map(([, texts]) => texts.errors)) };
}

const deviceLanguage = Intl.DateTimeFormat().resolvedOptions().locale.startsWith("it") ? "it" : "en";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: deviceLanguage,
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  interpolation: { escapeValue: false },
  initAsync: false,
  showSupportNotice: false,
});

/** The text for an API error, or for a bare code such as a field's. */
export const errorText = (error) => i18n.t([`errors.${error?.code ?? error}`, "errors.unknown"]);

/** A field of one of core's Moods, cities or categories in the current language: `localised(mood, "label")`. */
export const localised = (item, field = "label") => item[`${field}_${i18n.language}`];
