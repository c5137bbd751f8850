// An adapter is `(text, {now, horizon, baseUrl, note}) → {rows, listingsOf, lastDay}`. It throws a UserError for a file that it cannot read.
// Each row is `{row, id, fault}` and whatever else the adapter needs. `listingsOf(row)` gives listings (see normalise/index.js), or throws a Skip.
// A format whose files may be cut short by their publisher has `lastDay()`, which is asked once every row has been read.
import { readBologna } from "./bologna.js";
import { readFirenze } from "./firenze.js";
import { readGancio } from "./gancio.js";
import { readIcs } from "./ics/index.js";
import { readTable } from "./table.js";

export const FORMATS = { bologna: readBologna, firenze: readFirenze, gancio: readGancio, ics: readIcs, table: readTable };
