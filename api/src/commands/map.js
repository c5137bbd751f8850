import { buildCityPack } from "../map/build.js";

/** `mood-events map FILE_OR_URL --city ID [--credit TEXT]` */
export async function buildMap(from, { city, credit }) {
  const { file, bytes, streets, named, tiles, skipped } = await buildCityPack({ from, cityId: city, credit });
  console.error(`Wrote ${file}: ${streets} streets in ${tiles} tiles, ${Math.ceil(bytes / 1024)} KB.`);
  if (skipped.unusable > 0) console.error(`Skipped ${skipped.unusable} features that are not lines, or not built streets.`);
  if (skipped.outside > 0) console.error(`Skipped ${skipped.outside} streets outside the city.`);
  if (named === 0) console.error('No street has a "name" property, so the map will show no names.');
  if (!credit?.trim()) console.error("The map will show no credit for these streets. Most licences require one: give it with --credit.");
  console.error("The next web or phone bundle will contain it.");
}
