import { UserError } from "../../errors.js";

/** What one read may hold. Lengths are in characters. Longer text is cut; past any other limit the file or the row is refused. */
export const READ_LIMITS = {
  fileBytes: 100 * 1024 * 1024,
  lines: 3_000_000,
  rows: 250_000,
  events: 500_000,
  jsonNesting: 32,
  jsonContainers: 2_000_000,
  jsonKeys: 1000,
  jsonValues: 10_000_000,
  unevenRows: 25_000,
  csvColumns: 200,
  datesPerListing: 1000,
  recurrenceDays: 90,
  rules: 5000,
  zones: 50,
  id: 300,
  url: 2000,
  title: 300,
  description: 10_000,
  place: 300,
  list: 200_000,
  labels: 30,
  label: 60,
};

export function checkRowCount(count) {
  if (count > READ_LIMITS.rows) throw new UserError(`The file has more than ${READ_LIMITS.rows} rows.`);
}

export function checkRuleCount(count) {
  if (count > READ_LIMITS.rules) throw new UserError(`The calendar has more than ${READ_LIMITS.rules} rules of recurrence to expand.`);
}

export function checkLineCount(text) {
  const breaks = /\r\n?|\n/g;
  for (let count = 1; breaks.test(text); count++) {
    if (count > READ_LIMITS.lines) throw new UserError(`The file has more than ${READ_LIMITS.lines} lines.`);
  }
}
