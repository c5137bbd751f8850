import { UserError } from "../../errors.js";
import { READ_LIMITS } from "../normalise/limits.js";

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
  return list.map((value, index) => ({ row: index + 1, fields: isObject(value) ? value : {}, fault: !isObject(value) && "not a JSON object" }));
}

// JSON.parse would build every one of a hostile file's millions of values before anything could refuse it.
function checkShape(text) {
  const { jsonNesting, jsonContainers, jsonValues, jsonKeys, rows } = READ_LIMITS;
  const open = [];
  let [containers, values, inString] = [0, 0, false];
  for (let at = 0; at < text.length; at++) {
    const mark = text[at];
    if (mark === "\\") at++;
    else if (mark === '"') inString = !inString;
    else if (inString) continue;
    else if (mark === "]" || mark === "}") open.pop();
    else if (mark === "[" || mark === "{") {
      if (open.push({ items: 1, most: mark === "[" ? rows : jsonKeys }) > jsonNesting)
        throw new UserError(`The JSON is nested more than ${jsonNesting} levels deep.`);
      if (++containers > jsonContainers) throw new UserError(`The JSON has more than ${jsonContainers} lists and objects.`);
    } else if (mark === "," && open.length > 0) {
      const inner = open.at(-1);
      if (++inner.items > inner.most) throw new UserError(`The JSON has a list or an object of more than ${inner.most} items.`);
      if (++values > jsonValues) throw new UserError(`The JSON has more than ${jsonValues} values.`);
    }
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
