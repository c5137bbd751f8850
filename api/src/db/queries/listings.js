// What an import reads and writes. Rows travel as one JSON parameter a batch, which is several times as fast as a parameter a value.
import { setImmediate as nextTurn } from "node:timers/promises";
import { getTableColumns, sql } from "drizzle-orm";
import { events } from "../schema/index.js";

// A query on the embedded database blocks the event loop, so each is kept short.
const WRITE_BATCH = 250;
const READ_BATCH = 2000;

async function inBatches(rows, size, work) {
  for (let start = 0; start < rows.length; start += size) {
    await work(rows.slice(start, start + size));
    await nextTurn();
  }
}

const json = (value) => sql`${JSON.stringify(value)}::text::json`;
const uuids = (ids) => sql`${`{${ids.join(",")}}`}::text::uuid[]`;
const COLUMNS = getTableColumns(events);
const isInstant = (name) => COLUMNS[name].getSQLType().startsWith("timestamp");
const listOf = (names, write = (name) => name) => sql.raw(names.map(write).join(", "));

/** A subquery that gives these columns of `rows`, whose instants are milliseconds. */
function given(rows, names) {
  const values = listOf(names, (name) => (isInstant(name) ? `to_timestamp(${name} / 1000) as ${name}` : name));
  const types = listOf(names, (name) => `${name} ${isInstant(name) ? "float8" : COLUMNS[name].getSQLType()}`);
  const picked = rows.map((row) => Object.fromEntries(names.map((name) => [name, row[name]])));
  return sql`(select ${values} from json_to_recordset(${json(picked)}) as given(${types})) as given`;
}

/** Imports into one city take turns until their transactions end, since each may merge the others' events. */
export const lockCity = (tx, city) => tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`import ${city}`}))`);

/** What an import may change in a row without rewriting it. */
export const STATE_COLUMNS = ["occurrence", "status", "changed_at", "missed_reads", "merged_into", "sources"];

const COMPARED_COLUMNS = [
  ...["id", "source_name", "source_id", "source_url", "source_checked_at", "fingerprint", "sample", ...STATE_COLUMNS],
  ...["title", "venue_name", "address", "lat", "lon", "starts_at", "ends_at", "listed_until", "time_known"],
];

/** Every row of a city, with the columns that comparing and merging need. */
export async function findListings(tx, city) {
  const { rows } = await tx.execute(sql`select coalesce(json_agg(id), '[]') as ids from events where city_id = ${city}`);
  const columns = listOf(COMPARED_COLUMNS, (name) => (isInstant(name) ? `round(date_part('epoch', ${name}) * 1000) as ${name}` : name));
  const listings = [];
  await inBatches(rows[0].ids, READ_BATCH, async (ids) => {
    const found = await tx.execute(sql`select json_agg(found) as page from (select ${columns} from events where id = any(${uuids(ids)})) as found`);
    listings.push(...found.rows[0].page);
  });
  return listings;
}

async function insertParts(tx, rows) {
  const moods = rows.flatMap(({ id, moods }) => Object.entries(moods).map(([mood_id, score]) => ({ event_id: id, mood_id, score })));
  const summaries = rows.flatMap(({ id, summaries }) => summaries.map((summary) => ({ event_id: id, ...summary })));
  await tx.execute(sql`insert into event_moods select * from json_populate_recordset(null::event_moods, ${json(moods)})`);
  if (summaries.length)
    await tx.execute(sql`insert into event_summaries select * from json_populate_recordset(null::event_summaries, ${json(summaries)})`);
}

/** Each row has every column, and its `moods` and `summaries`. */
export const insertListings = (tx, rows) =>
  inBatches(rows, WRITE_BATCH, async (batch) => {
    const names = Object.keys(COLUMNS);
    await tx.execute(sql`insert into events (${listOf(names)}) select * from ${given(batch, names)}`);
    await insertParts(tx, batch);
  });

function update(tx, rows, names) {
  const assignments = listOf(names, (name) => `${name} = given.${name}`);
  const ids = uuids(rows.map(({ id }) => id));
  return tx.execute(
    sql`update events set ${assignments} from ${given(rows, ["id", ...names])} where events.id = given.id and events.id = any(${ids})`,
  );
}

export const rewriteListings = (tx, rows) =>
  inBatches(rows, WRITE_BATCH, async (batch) => {
    const ids = uuids(batch.map(({ id }) => id));
    await update(
      tx,
      batch,
      Object.keys(COLUMNS).filter((name) => name !== "id"),
    );
    await tx.execute(sql`delete from event_moods where event_id = any(${ids})`);
    await tx.execute(sql`delete from event_summaries where event_id = any(${ids})`);
    await insertParts(tx, batch);
  });

export const updateStates = (tx, rows) => inBatches(rows, WRITE_BATCH, (batch) => update(tx, batch, STATE_COLUMNS));

export const markChecked = (tx, ids, now) =>
  inBatches(ids, READ_BATCH, (batch) =>
    tx.execute(sql`update events set source_checked_at = ${new Date(now).toISOString()} where id = any(${uuids(batch)})`),
  );
