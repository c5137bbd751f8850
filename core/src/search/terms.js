import { categoryById } from "../categories.js";
import { TAG_LABELS } from "../tags.js";
import { fold, splitWords } from "./words.js";

/** The words by which an event can be found, folded and each given once. The pipeline stores them with the event. */
export function searchTermsOf({ title, description, description_en, venue_name, category, tags }) {
  const { label_it, label_en } = categoryById(category);
  const tagWords = tags.flatMap((tag) => Object.values(TAG_LABELS[tag] ?? [tag]));
  return [...new Set(splitWords(fold([title, description, description_en, venue_name, label_it, label_en, ...tagWords].join(" "))))].join(" ");
}
