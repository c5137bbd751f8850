// A database's version is the number of migrations that it has had.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { sql } from "drizzle-orm";
import { MIGRATIONS, openDatabase } from "./index.js";

const JOURNAL = path.join("meta", "_journal.json");
const journal = JSON.parse(fs.readFileSync(path.join(MIGRATIONS, JOURNAL), "utf8"));

export const LATEST_VERSION = journal.entries.length;

export const versionOf = async (tx) => (await tx.execute(sql`select count(*)::int as version from drizzle.__drizzle_migrations`)).rows[0].version;

/** Runs `work(db)` on the database, migrated no further than `version`. Version 0 leaves it as it is. */
export async function atVersion(config, version, work) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "mood-migrations-"));
  let db;
  try {
    fs.cpSync(MIGRATIONS, folder, { recursive: true });
    fs.writeFileSync(path.join(folder, JOURNAL), JSON.stringify({ ...journal, entries: journal.entries.slice(0, version) }));
    db = await openDatabase(config, folder);
    return await work(db);
  } finally {
    await db?.close();
    fs.rmSync(folder, { recursive: true });
  }
}
