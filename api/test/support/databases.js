// Each test gets a database of its own: a copy of one that was migrated once. With TEST_DATABASE_URL it is on that PostgreSQL server.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pg from "pg";

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export const scratchFolder = () => fs.mkdtempSync(path.join(process.env.TEST_SCRATCH ?? os.tmpdir(), "mood-"));

/** Settings for a new database. An `empty` one has not been migrated, and an `embedded` one is so even where there is a server. */
export async function newDatabase({ empty = false, embedded = !onPostgres } = {}) {
  const DATA_DIR = scratchFolder();
  const template = !empty && embedded !== onPostgres && process.env.TEST_TEMPLATE;
  if (embedded) {
    if (template) fs.cpSync(template, DATA_DIR, { recursive: true });
    return { DATA_DIR, DATABASE_URL: "" };
  }
  const name = `${process.env.TEST_PREFIX ?? "mood_test"}_${randomUUID().slice(0, 8)}`;
  await administer(`CREATE DATABASE ${name}${template ? ` TEMPLATE ${template}` : ""}`);
  return { DATA_DIR, DATABASE_URL: Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href };
}

/** Cuts our own connections to a database. An autovacuum worker is left alone, since only a superuser may end one. */
export const disconnectFrom = (database) =>
  administer(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${database}' AND usename = current_user`);
