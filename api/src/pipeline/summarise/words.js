/** The words of a text as a reader counts them: what stands between spaces. */
export const wordsOf = (text) => text.match(/\S+/g) ?? [];

export const countWords = (text) => wordsOf(text).length;
