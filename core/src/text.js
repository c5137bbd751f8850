import { LIMITS } from "./limits.js";

/** The first `max` characters of a text, never cut inside an emoji's surrogate pair. */
export const firstCharacters = (text, max) => (text.length > max ? [...text].slice(0, max).join("") : text);

/** As much of a description as lists carry. */
export const excerpt = (description) => firstCharacters(description, LIMITS.excerpt);
