const NOT_ASCII = /[\u007f-\uffff]/g;
const escape = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** JSON with one byte to a character, so that pieces of it can be kept, joined and sent with no further encoding. */
export const asciiJson = (value) => JSON.stringify(value).replace(NOT_ASCII, escape);
