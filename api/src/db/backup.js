// Reads and loads every row of the database. Tables come from PostgreSQL's catalog, so a new one cannot be forgotten.
import { sql } from "drizzle-orm";
import { UserError } from "../errors.js";
import { versionOf } from "./versions.js";

const BATCH_ROWS = 500;

// Every start writes these from the code, so their rows are nobody's data.
const REFERENCE_TABLES = ["cities", "moods"];

/** Every table's name, each after those that it refers to. */
async function listTables(tx) {
  const { rows } = await tx.execute(sql`
    select relname::text as name,
      array(select confrelid::regclass::text from pg_constraint where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
    from pg_class t where relnamespace = 'public'::regnamespace and relkind = 'r' order by relname`);
  const parentsOf = new Map(rows.map(({ name, parents }) => [name, parents]));
  const ordered = new Set();
  function place(name) {
    parentsOf.get(name).forEach(place);
    ordered.add(name);
  }
  for (const { name } of rows) place(name);
  return [...ordered];
}

async function* allRows(tx) {
  for (const table of await listTables(tx)) {
    await tx.execute(sql`declare backup no scroll cursor for select to_json(t.*) as row from ${sql.identifier(table)} t`);
    for (let more = true; more;) {
      const { rows } = await tx.execute(sql.raw(`fetch ${BATCH_ROWS} from backup`));
      for (const { row } of rows) yield { table, row };
      more = rows.length === BATCH_ROWS;
    }
    await tx.execute(sql`close backup`);
  }
}

/** Runs `work({version, records})` on one instant of the database. `records` yields `{table, row}` in an order that can be loaded. */
export const withSnapshot = (db, work) =>
  db.asOwner(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    return work({ version: await versionOf(tx), records: allRows(tx) });
  });

export async function requireRoomFor(tx, version) {
  const advice = "Set DATA_DIR or DATABASE_URL to a new one.";
  for (const table of await listTables(tx)) {
    if (REFERENCE_TABLES.includes(table)) continue;
    const { rows } = await tx.execute(sql`select 1 from ${sql.identifier(table)} limit 1`);
    if (rows.length) throw new UserError(`The database is not empty: it has rows in ${table}. ${advice}`);
  }
  if ((await versionOf(tx)) > version) throw new UserError(`The database has been migrated past the backup's version. ${advice}`);
}

async function advanceSequences(tx) {
  const { rows } = await tx.execute(sql`
    select table_name::text, column_name::text from information_schema.columns
    where table_schema = 'public' and (column_default like 'nextval(%' or is_identity = 'YES')`);
  for (const { table_name: table, column_name: column } of rows) {
    await tx.execute(sql`select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.identifier(column)})) from ${sql.identifier(table)}`);
  }
}

/** Loads a snapshot into an empty database of its version. Triggers are off, since their work is already in the rows. */
export async function loadSnapshot(tx, { version, records }) {
  const tables = await listTables(tx);
  const setTriggers = async (state) => {
    for (const table of tables) await tx.execute(sql`alter table ${sql.identifier(table)} ${sql.raw(state)} trigger user`);
  };
  // This locks out other writers until the commit, so the database stays as empty as it is found.
  await setTriggers("disable");
  await requireRoomFor(tx, version);
  for (const table of REFERENCE_TABLES) await tx.execute(sql`delete from ${sql.identifier(table)}`);

  let batch = [];
  async function insertBatch() {
    const table = sql.identifier(batch[0].table);
    const rows = JSON.stringify(batch.map(({ row }) => row));
    await tx.execute(sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rows}::text::json)`);
    batch = [];
  }
  for await (const record of records) {
    if (!tables.includes(record.table)) throw new UserError(`The backup has rows for ${record.table}, a table that its version lacks.`);
    if (batch.length === BATCH_ROWS || (batch.length && batch[0].table !== record.table)) await insertBatch();
    batch.push(record);
  }
  if (batch.length) await insertBatch();
  await advanceSequences(tx);
  await setTriggers("enable");
}
