// CSV as spreadsheets save it: any common separator, any line end, and perhaps a title above the header.
import { parse } from "csv-parse/sync";
import { UserError } from "../../errors.js";
import { checkLineCount, checkRowCount, READ_LIMITS } from "../normalise/limits.js";

const SEPARATORS = [",", ";", "\t", "|"];
const LINES_ABOVE_HEADER = 30;
const LONGEST_HEADER = 10_000;
const DATE_CELL = /^\d{1,4}[-/]\d\d?[-/]\d{2,4}(?:[T ][\d:.+Z]{4,20})?(?:\n|$)/;
const OPTIONS = { skip_empty_lines: true, relax_column_count: true, relax_quotes: true, ltrim: true, record_delimiter: "\n" };

function findHeader(text, columnOf, required) {
  const lines = text.split("\n", LINES_ABOVE_HEADER + 1);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of SEPARATORS) {
      const columns = line.slice(0, LONGEST_HEADER).split(delimiter).map(columnOf);
      if (required.every((name) => columns.includes(name))) return { above: lines.slice(0, index), delimiter };
    }
  }
  throw new UserError(`The file is neither JSON nor CSV with a header row that names ${required.join(" and ")}.`);
}

const breaksIn = (cells) => cells.reduce((count, cell) => count + (cell.includes("\n") ? cell.split("\n").length - 1 : 0), 0);

function recordsOf(text, { above, delimiter }) {
  const start = above.reduce((length, line) => length + line.length + 1, 0);
  const records = [];
  let [lastLine, width, uneven] = [above.length, null, 0];
  const keep = (cells, { lines }) => {
    lastLine = above.length + lines;
    // The parser builds an error for each such row, which takes twenty times as long as reading it.
    if (cells.length !== (width ??= cells.length) && ++uneven > READ_LIMITS.unevenRows)
      throw new UserError(`More than ${READ_LIMITS.unevenRows} rows do not have the header's ${width} cells. Line ${lastLine} has ${cells.length}.`);
    if (cells.some((cell) => cell.trim())) records.push({ line: lastLine - breaksIn(cells), cells });
    checkRowCount(records.length - 1);
    return null;
  };
  try {
    parse(text.slice(start), { ...OPTIONS, delimiter, ignore_last_delimiters: READ_LIMITS.csvColumns, on_record: keep });
  } catch (error) {
    if (error instanceof UserError) throw error;
    const cause = error.code === "CSV_QUOTE_NOT_CLOSED" ? "a quotation mark is never closed, so the file may be cut short" : error.code;
    throw new UserError(`The CSV cannot be read after line ${lastLine}: ${cause}.`);
  }
  return records;
}

function faultOf(cells, columnCount, delimiter) {
  if (cells.slice(columnCount).some((cell) => cell.trim()))
    return `${cells.length} cells under ${columnCount} columns; quote text that holds the separator`;
  // An open quotation mark runs on to the next one, and takes the rows between them into one cell.
  const holdsRow = (cell) => cell.includes("\n") && cell.split(delimiter).some((part, index) => index > 0 && DATE_CELL.test(part));
  return cells.some(holdsRow) && "a quotation mark is not closed on its own row";
}

/** `[{row, fields, fault}]`, where `row` is the line on which the record starts and `fields` is keyed by the header's own names. */
export function readCsv(written, columnOf, required) {
  const text = written.replace(/\r\n?/g, "\n");
  checkLineCount(text);
  const layout = findHeader(text, columnOf, required);
  const [header, ...records] = recordsOf(text, layout);
  const names = header.cells;
  const columns = names.map(columnOf).filter(Boolean);
  const twice = columns.find((column, index) => columns.indexOf(column) !== index);
  if (twice) throw new UserError(`The header on line ${header.line} names the column ${twice} twice.`);

  const short = records.filter(({ cells }) => cells.length < names.length);
  if (records.length > 1 && short.length === 1 && short[0] === records.at(-1) && short[0].cells.length > 1 && !text.endsWith("\n")) {
    throw new UserError(`The file stops in the middle of the row on line ${short[0].line}, so it may be cut short.`);
  }
  return records
    .filter(({ cells }) => !names.every((name, index) => name === cells[index]))
    .map(({ line, cells }) => ({
      row: line,
      fields: Object.fromEntries(names.map((name, index) => [name, cells[index]])),
      fault: faultOf(cells, names.length, layout.delimiter),
    }));
}
