/** Sixty words of prose are about half of this. It stops text with no spaces from passing as a few words. */
export const MAX_SUMMARY_CHARACTERS = 800;

/** The words of a text as a reader counts them: what stands between spaces. */
export const wordsOf = (text) => text.match(/\S+/g) ?? [];

export const countWords = (text) => wordsOf(text).length;
