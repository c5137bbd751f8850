// Anyone's own list of events, as a JSON array or a CSV file.
import { Skip } from "../normalise/reasons.js";
import { occurrenceNamer } from "../normalise/times.js";
import { dateReader, parseMoment } from "./dates.js";
import { textOf } from "./json.js";
import { cellOf, itemsOf, readRecords } from "./records.js";

const COLUMNS = {
  id: [],
  title: ["titolo"],
  description: ["descrizione"],
  description_en: [],
  category: ["categoria"],
  tags: ["tag"],
  venue_name: ["venue", "luogo"],
  address: ["indirizzo"],
  lat: ["latitude", "latitudine"],
  lon: ["lng", "longitude", "longitudine"],
  starts_at: ["inizio", "data inizio"],
  ends_at: ["end", "end date", "fine", "data fine"],
  source_url: ["url", "link"],
  status: ["stato"],
};

const TIME_ALONE = /^\d\d?[:.]\d\d(?::\d\d)?$/;

/** Rows that share an id and start at different moments are the dates of one series. Gives each such id its `occurrenceNamer`. */
function seriesIn(rows) {
  const written = new Map();
  for (const { id, fields } of rows.filter((row) => row.id)) written.set(id, (written.get(id) ?? new Set()).add(cellOf(fields.starts_at)));
  const starts = [...written].filter(([, texts]) => texts.size > 1).map(([id, texts]) => [id, [...texts].map(parseMoment).filter(Boolean)]);
  return new Map(starts.map(([id, moments]) => [id, occurrenceNamer(moments)]));
}

export function readTable(text, { note }) {
  const { rows, unknown } = readRecords(text, { columns: COLUMNS, required: ["title", "starts_at"] });
  unknown.forEach(() => note("unknown_column"));
  const readDate = dateReader(rows.flatMap(({ fields }) => [cellOf(fields.starts_at), cellOf(fields.ends_at)]));
  const series = seriesIn(rows);

  function listingsOf({ fields, id }) {
    const start = readDate(cellOf(fields.starts_at), "starts_at");
    if (!start) throw new Skip("no_date");
    const ending = cellOf(fields.ends_at);
    const end = readDate(TIME_ALONE.test(ending) ? `${start.day} ${ending}` : ending, "ends_at");
    return [
      {
        id,
        title: textOf(fields.title),
        description: cellOf(fields.description),
        description_en: cellOf(fields.description_en),
        categories: itemsOf(fields.category),
        tags: itemsOf(fields.tags),
        venue_name: cellOf(fields.venue_name),
        address: cellOf(fields.address),
        lat: cellOf(fields.lat),
        lon: cellOf(fields.lon),
        url: cellOf(fields.source_url),
        status: cellOf(fields.status),
        dates: [{ occurrence: series.get(id)?.(start), start, end }],
      },
    ];
  }

  return { rows, listingsOf };
}
