// The Comune di Bologna's Agenda Cultura, as its JSON or CSV export. It has days but no times, and addresses but no venue names.
import { Skip } from "../normalise/reasons.js";
import { dateReader } from "./dates.js";
import { isObject, textOf } from "./json.js";
import { cellOf, itemsOf, readRecords } from "./records.js";

const NAMES = "id title description url coordinate address categories_1 categories_2 categories_3 online start end date_multiple bolognaestate";
const COLUMNS = { ...Object.fromEntries(NAMES.split(" ").map((name) => [name, []])), lat: ["coordinate.lat"], lon: ["coordinate.lon"] };

const isYes = (value) => /^(?:s[iì]|yes|true|vero|1)$/i.test(cellOf(value));

// The CSV export writes "44.49, 11.34", which an Italian spreadsheet may save as "44,49, 11,34".
const PAIR = /^(-?\d+[.,]\d+|-?\d+)[,; ] ?(-?\d+[.,]\d+|-?\d+)$/;

function coordinatesOf({ coordinate, lat, lon }) {
  if (isObject(coordinate)) return { lat: cellOf(coordinate.lat), lon: cellOf(coordinate.lon) };
  const written = cellOf(coordinate).slice(0, 100);
  if (!written) return { lat: cellOf(lat), lon: cellOf(lon) };
  const [, first = written, second = ""] = PAIR.exec(written) ?? [];
  return { lat: first, lon: second };
}

export function readBologna(text) {
  const { rows } = readRecords(text, { columns: COLUMNS, required: ["title", "start"] });
  const readDate = dateReader(rows.flatMap(({ fields }) => [cellOf(fields.start), cellOf(fields.end)]));
  // A spreadsheet adds "00:00:00" to a date, which is no time of day.
  const readDay = (value, column) => (cellOf(value) ? { day: readDate(cellOf(value), column).day } : null);

  function datesOf(fields) {
    const days = new Set(itemsOf(fields.date_multiple).map((item) => readDay(item, "date_multiple").day));
    if (days.size > 0) return [...days].sort().map((day) => ({ occurrence: day, start: { day }, end: null }));
    const start = readDay(fields.start, "start");
    if (!start) throw new Skip("no_date");
    return [{ start, end: readDay(fields.end, "end") }];
  }

  const listingsOf = ({ fields, id }) => [
    {
      id,
      title: textOf(fields.title),
      description: cellOf(fields.description),
      categories: [fields.categories_1, fields.categories_2, fields.categories_3].map(cellOf),
      hints: { summer_programme: isYes(fields.bolognaestate) },
      address: cellOf(fields.address),
      ...coordinatesOf(fields),
      online: isYes(fields.online),
      url: cellOf(fields.url),
      dates: datesOf(fields),
    },
  ];

  return { rows, listingsOf };
}
