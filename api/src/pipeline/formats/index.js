// An adapter is `(text, {now, horizon, baseUrl, note}) → {rows, listingsOf, lastDay}`. It throws a UserError for a file that it cannot read.
// Each row is `{row, id, fault}` and whatever else the adapter needs. `listingsOf(row)` gives listings (see normalise/index.js), or throws a Skip.
// A format whose files may be cut short by their publisher has `lastDay()`, which is asked once every row has been read.

/** Each loads its adapter, so that a read loads only the libraries that it needs, and naming the formats loads none. */
export const FORMATS = {
  bologna: async () => (await import("./bologna.js")).readBologna,
  firenze: async () => (await import("./firenze.js")).readFirenze,
  gancio: async () => (await import("./gancio.js")).readGancio,
  ics: async () => (await import("./ics/index.js")).readIcs,
  table: async () => (await import("./table.js")).readTable,
};

export const FORMAT_IDS = Object.keys(FORMATS);
