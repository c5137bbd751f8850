import path from "node:path";
import { sql } from "drizzle-orm";
import { readConfig } from "../../src/config.js";
import { withSnapshot } from "../../src/db/backup.js";
import { atVersion, LATEST_VERSION } from "../../src/db/versions.js";
import { scratchFolder } from "../support/databases.js";
import { newProduct } from "../support/product.js";

const ID = "'00000000-0000-4000-8000-000000000001'";
const FIRST_ROWS = [
  "insert into cities values ('bologna', 'Bologna', 'Bologna', 44.49, 11.34)",
  `insert into accounts (id, email, password_hash) values (${ID}, 'anna@example.org', 'hash')`,
  `insert into profiles (id, nickname, default_city_id) values (${ID}, 'anna', 'bologna')`,
  `insert into sessions values ('token', ${ID}, now())`,
  `insert into events (id, city_id, source_name, source_id, occurrence, title, description, category, tags, starts_at, listed_until, time_known,
     status, source_checked_at, sources, fingerprint, mood_evidence, search_terms)
   values (${ID}, 'bologna', 'Agenda', '1', '', 'Jazz', '', 'music', '{jazz}', now(), now(), true, 'active', now(), '[]', '', '{}', 'jazz')`,
  `insert into saved_events values (${ID}, ${ID})`,
  `insert into plans (id, owner_id, event_id, title) values (${ID}, ${ID}, ${ID}, 'Venerdì')`,
  `insert into plan_members values (${ID}, ${ID}, 'accepted')`,
  `insert into proposals (id, plan_id, author_id, kind, value) values (${ID}, ${ID}, ${ID}, 'note', 'In bici')`,
  `insert into votes values (${ID}, ${ID}, 1)`,
  `insert into messages (plan_id, seq, author_id, body) values (${ID}, 1, ${ID}, 'Ci sono')`,
];

/** Cities and Moods are left out, since a start rewrites them. */
const contentAt = (product, version) =>
  atVersion(readConfig(product.env), version, (db) =>
    withSnapshot(db, async (snapshot) => {
      const tables = {};
      for await (const { table, row } of snapshot.records) if (!["cities", "moods"].includes(table)) (tables[table] ??= []).push(row);
      return { version: snapshot.version, tables };
    }),
  );

test("rows from the first migration are whole after all the later ones, in place and through a backup", async () => {
  const [old, fresh] = [await newProduct({}, { empty: true }), await newProduct({}, { empty: true })];
  await atVersion(readConfig(old.env), 1, (db) =>
    db.asOwner(async (tx) => {
      for (const statement of FIRST_ROWS) await tx.execute(sql.raw(statement));
    }),
  );
  const file = path.join(scratchFolder(), "old.gz");
  expect(await old.run(["backup", file])).toMatchObject({ code: 0, stderr: "" });
  expect(await fresh.run(["restore", file])).toMatchObject({ code: 0, stderr: "" });

  const { version, tables } = await contentAt(old, 0);
  expect([version, Object.keys(tables).length]).toEqual([1, FIRST_ROWS.length - 1]);
  // The next message must be numbered after those that the Plan already has.
  tables.plans[0].last_seq = 1;
  expect(await contentAt(old, LATEST_VERSION)).toMatchObject({ version: LATEST_VERSION, tables });
  expect(await contentAt(fresh, 0)).toMatchObject({ version: LATEST_VERSION, tables });
}, 180_000);
