import { UserError } from "../../errors.js";
import { checkRowCount, READ_LIMITS } from "../normalise/limits.js";

export const looksLikeJson = (text) => /^\s*(?:\{|\[\s*(?:[[\]{"\d]|null|$))/.test(text);

export const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

/** A field as trimmed text. Anything that is not text, a number or a boolean is no value. */
export const textOf = (value) => (["string", "number", "boolean"].includes(typeof value) ? String(value).trim() : "");

/** The list itself, or the one under the first of `keys` that holds a list. */
export function listIn(data, keys, expected) {
  const list = [data, ...keys.map((key) => data?.[key])].find(Array.isArray);
  if (!list) throw new UserError(`The file is JSON, but not ${expected}.`);
  return list;
}

/** A list's items as `{row, fields, fault}`, counted from 1. */
export function rowsOf(list) {
  checkRowCount(list.length);
  return list.map((value, index) => ({ row: index + 1, fields: isObject(value) ? value : {}, fault: !isObject(value) && "not a JSON object" }));
}

// JSON.parse would build every one of a hostile file's millions of brackets before anything could refuse it.
function checkShape(text) {
  const marks = /["[\]{}\\]/g;
  let [depth, containers, inString] = [0, 0, false];
  while (marks.test(text)) {
    const mark = text[marks.lastIndex - 1];
    if (mark === "\\") marks.lastIndex++;
    else if (mark === '"') inString = !inString;
    else if (inString) continue;
    else if (mark === "]" || mark === "}") depth--;
    else if (++depth > READ_LIMITS.jsonNesting) throw new UserError(`The JSON is nested more than ${READ_LIMITS.jsonNesting} levels deep.`);
    else if (++containers > READ_LIMITS.jsonContainers)
      throw new UserError(`The JSON has more than ${READ_LIMITS.jsonContainers} lists and objects.`);
  }
}

export function parseJson(text) {
  checkShape(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UserError(`The file is not valid JSON, or is cut short: ${error.message.replace(/\p{Cc}+/gu, " ")}.`);
  }
}
