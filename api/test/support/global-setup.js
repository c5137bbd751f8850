import { readConfig } from "../../src/config.js";
import { openStorage } from "../../src/storage.js";
import { newDatabase, onPostgres, scratchFolder } from "./databases.js";

export default async function makeTemplate() {
  process.env.TEST_SCRATCH = scratchFolder();
  process.env.TEST_PREFIX = `mood_test_${process.pid}`;
  const settings = await newDatabase({ empty: true });
  await (await openStorage(readConfig(settings))).close();
  process.env.TEST_TEMPLATE = onPostgres ? new URL(settings.DATABASE_URL).pathname.slice(1) : settings.DATA_DIR;
}
