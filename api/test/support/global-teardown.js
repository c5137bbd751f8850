import fs from "node:fs";
import { administer, disconnectFrom, onPostgres } from "./databases.js";

export default async function removeDatabases() {
  fs.rmSync(process.env.TEST_SCRATCH, { recursive: true, force: true });
  if (!onPostgres) return;
  const { rows } = await administer(`SELECT datname FROM pg_database WHERE starts_with(datname, '${process.env.TEST_PREFIX}_')`);
  for (const { datname } of rows) {
    await disconnectFrom(datname);
    await administer(`DROP DATABASE ${datname}`);
  }
}
