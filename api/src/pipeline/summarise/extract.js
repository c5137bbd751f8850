// The built-in summariser. It writes nothing of its own: it picks sentences from the description.
import { Language, LIMITS } from "#core";
import { groupByLanguage } from "./languages.js";
import { pickSentences } from "./pick.js";
import { sentencesOf } from "./sentences.js";

/** A language with less than this share of the text is a quotation, not a translation. */
const SMALLEST_SHARE = 0.2;

function summariesOf(text, usualLanguage) {
  if (!text || text.length <= LIMITS.excerpt) return [];
  return [...groupByLanguage(sentencesOf(text), usualLanguage)]
    .filter(([language, sentences]) => Language.options.includes(language) && sentences.join(" ").length >= SMALLEST_SHARE * text.length)
    .map(([language, sentences]) => ({ language, text: pickSentences(sentences), kind: "extract" }))
    .filter((summary) => summary.text);
}

/** At most one summary for each language that the source writes in. A description that the excerpt shows whole gets none. */
export function builtInSummaries({ description, description_en }) {
  const summaries = [...summariesOf(description, "it"), ...summariesOf(description_en, "en")];
  return Language.options.flatMap((language) => summaries.findLast((summary) => summary.language === language) ?? []);
}
