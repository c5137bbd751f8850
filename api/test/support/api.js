// The server in the test's own process, with its database and clock in reach.
import { readConfig } from "../../src/config.js";
import { createLog } from "../../src/log.js";
import { startServer } from "../../src/server.js";
import { openStorage } from "../../src/storage.js";
import { clientFor, newMember } from "./client.js";
import { newDatabase } from "./databases.js";
import { TEST_SETTINGS } from "./settings.js";

export async function startApi(settings = {}) {
  const config = readConfig({ ...TEST_SETTINGS, ...(await newDatabase()), ...settings }, { serving: true });
  const db = await openStorage(config);
  let now = config.clockStart ?? Date.now();
  const clock = { now: () => now };
  const logged = [];
  const log = createLog((line) => logged.push(line));
  const server = await startServer({ config, db, clock, log });
  const { url } = server.context;

  return {
    ...server.context,
    logged,
    visitor: clientFor(url),
    member: (nickname, profile) => newMember(url, nickname, profile),
    setClock: (instant) => (now = Date.parse(instant)),
    /** Stores `table` rows as one complete read of a source. */
    async import(rows, { city = "bologna", source = "Agenda di prova" } = {}) {
      const [{ readSource }, { storeRead }] = [await import("../../src/pipeline/read.js"), await import("../../src/pipeline/store/index.js")];
      return storeRead(db, { city, source, now, read: await readSource({ text: JSON.stringify(rows), format: "table", city, now }) });
    },
    async close() {
      await server.close();
      await db.close();
    },
  };
}
