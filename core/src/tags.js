/** What a tag is called on screen, by its id. */
export const TAG_LABELS = {};
