import { openDatabase } from "./db/index.js";
import { storeReferenceData } from "./db/queries/reference.js";
import { TAG_WEIGHTS } from "./pipeline/tag/index.js";

/** The database, migrated, and holding this version's cities and Moods. */
export async function openStorage(config) {
  const db = await openDatabase(config);
  await db.asOwner((tx) => storeReferenceData(tx, TAG_WEIGHTS));
  return db;
}
