import { italianDay, italianTime } from "#core";
import { readConfig } from "../config.js";
import { readSourcesFile } from "../pipeline/live/sources-file.js";
import { countsLine } from "../pipeline/store/report.js";
import { runTask } from "./tasks/run.js";

const when = (instant) => `${italianDay(instant)} ${italianTime(instant)}`;

function describe({ city, name, entry, state }) {
  const kind = entry ? `${entry.format} feed, ${entry.enabled ? "on" : "off"}` : "imported";
  return [
    `${name} (${city}; ${kind})`,
    state?.read_at ? `last read ${when(state.read_at)}: ${countsLine(state.report.counts)}` : "never read",
    state?.error && `failed ${when(state.tried_at)}: ${state.error}`,
    state?.fetch_state?.retry_at && `not asked again before ${when(state.fetch_state.retry_at)}`,
  ]
    .filter(Boolean)
    .join("\n  ");
}

/** The feeds in the sources file, then whatever else has been imported. */
export async function showSources() {
  const config = readConfig(process.env);
  const entries = await readSourcesFile(config.sourcesFile);
  const sources = new Map(entries.map((entry) => [`${entry.city} ${entry.name}`, { city: entry.city, name: entry.name, entry }]));
  for (const state of await runTask(config, { name: "sources" })) {
    const key = `${state.city_id} ${state.name}`;
    sources.set(key, { ...sources.get(key), city: state.city_id, name: state.name, state });
  }
  console.log([...sources.values()].map(describe).join("\n") || "There are no sources.");
}
