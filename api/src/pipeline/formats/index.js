// An adapter is `(text, {now, horizon, baseUrl, note}) → {rows, listingsOf, lastDay}`. It throws a UserError for a file that it cannot read.
// Each row is `{row, id, fault}` and whatever else the adapter needs. `listingsOf(row)` gives listings (see normalise/index.js), or throws a Skip.
import { readBologna } from "./bologna.js";
import { readTable } from "./table.js";

export const FORMATS = { bologna: readBologna, table: readTable };
