import { readConfig } from "../config.js";
import { loadSnapshot, requireRoomFor, withSnapshot } from "../db/backup.js";
import { atVersion, LATEST_VERSION } from "../db/versions.js";
import { UserError } from "../errors.js";
import { openStorage } from "../storage.js";
import { checkBackup, readBackup, writeBackup } from "./backup-file.js";

/** It does not migrate, so a backup made before an upgrade's first start holds the old version. */
export async function backup(file) {
  const count = await atVersion(readConfig(process.env), 0, (db) =>
    withSnapshot(db, (snapshot) => {
      if (snapshot.version === 0) throw new UserError("The database has no tables to back up. Check DATA_DIR and DATABASE_URL.");
      return writeBackup(file, snapshot);
    }),
  );
  console.log(`Wrote ${count} rows to ${file}.`);
}

/** The file and the database are both checked before any migration runs, so a refusal changes nothing. */
export async function restore(file) {
  const config = readConfig(process.env);
  const { version, count } = await checkBackup(file);
  if (version > LATEST_VERSION) throw new UserError(`${file} was made by a newer mood-events. Upgrade this one first.`);
  await atVersion(config, 0, (db) => db.asOwner((tx) => requireRoomFor(tx, version)));
  await atVersion(config, version, (db) => db.asOwner((tx) => loadSnapshot(tx, { version, records: readBackup(file) })));
  await (await openStorage(config)).close();
  console.log(`Restored ${count} rows from ${file}.`);
}
