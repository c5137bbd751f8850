// A JSON array or a CSV file, as records under a format's own column names.
import { UserError } from "../../errors.js";
import { READ_LIMITS } from "../normalise/limits.js";
import { Skip } from "../normalise/reasons.js";
import { readCsv } from "./csv.js";
import { listIn, looksLikeJson, parseJson, rowsOf, textOf } from "./json.js";

// What spreadsheets and database exports write in an empty cell.
const NO_VALUE = /^(?:null|none|nan|nat|n\/a|#n\/[ad]|n\.d\.|\\n|-+|–|—)$/i;

// An export that took the ids for numbers writes 77 as 77.0.
const WHOLE_NUMBER = /^(\d+)[.,]0$/;

const fold = (name) =>
  name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z\d]/g, "");

function readJson(text) {
  const data = parseJson(text);
  const list = listIn(data, ["results", "events"], "a list of events");
  if (data.total_count > list.length)
    throw new UserError(`The file is one page, with ${list.length} of ${data.total_count} listings. Use the full export.`);
  return rowsOf(list);
}

/** A cell as text, where a word for "no value" is none. */
export const cellOf = (value) => textOf(value).replace(NO_VALUE, "");

/** A JSON list, or a cell whose items are set apart by commas, semicolons or bars. */
export function itemsOf(value) {
  if (value?.length > READ_LIMITS.list) throw new Skip("broken_row", `a list of more than ${READ_LIMITS.list} characters`);
  return (Array.isArray(value) ? value : cellOf(value).split(/[,;|\n]/)).map(cellOf).filter(Boolean);
}

/**
 * `{rows: [{row, id, fields, fault}], unknown}`. `columns` gives each column's other names, and `unknown` lists the names that are none of them.
 * Case, accents, spaces and punctuation in a name make no difference.
 */
export function readRecords(text, { columns, required }) {
  const known = new Map(Object.entries(columns).flatMap(([column, others]) => [column, ...others].map((name) => [fold(name), column])));
  const met = new Map();
  const columnOf = (name) => known.get(fold(name));
  const records = looksLikeJson(text) ? readJson(text) : readCsv(text, columnOf, required);
  for (const record of records) {
    const fields = {};
    for (const [name, value] of Object.entries(record.fields)) {
      if (!met.has(name)) met.set(name, columnOf(name));
      if (met.get(name)) fields[met.get(name)] ??= value;
    }
    Object.assign(record, { fields, id: cellOf(fields.id).replace(WHOLE_NUMBER, "$1") });
  }
  const found = new Set(met.values());
  const missing = required.filter((column) => !found.has(column));
  if (records.length > 0 && missing.length > 0) throw new UserError(`No row has ${missing.join(" or ")}. Is the file in another format?`);
  return { rows: records, unknown: [...met.keys()].filter((name) => name.trim() && !met.get(name)) };
}
