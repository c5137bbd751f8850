// Learns the Moods' tag weights from labelled listings, or measures them. See docs/moods.md.
import fs from "node:fs/promises";
import { program } from "commander";
import { format, resolveConfig } from "prettier";
import { UserError } from "../../api/src/errors.js";
import { tagEvent } from "../../api/src/pipeline/tag/index.js";
import { readTags } from "../../api/src/pipeline/tag/strengths.js";
import { accuracyOf } from "./accuracy.js";
import { fitMood } from "./fit.js";
import { readLabelled } from "./labelled.js";
import { PRIORS } from "./priors.js";

const WEIGHTS_FILE = `${import.meta.dirname}/../../api/src/pipeline/tag/weights.json`;

async function learn(paths, { out }) {
  // Each listing is seen a second time with only its words, so that the weights also suit a source with no categories or places.
  const labelled = [...(await readLabelled(paths, { wordsOnly: false })), ...(await readLabelled(paths, { wordsOnly: true }))];
  const examples = labelled.map(({ grades, event }) => ({ grades, strengths: readTags(event).strengths }));
  const weights = Object.fromEntries(Object.entries(PRIORS).map(([mood, prior]) => [mood, fitMood(mood, prior, examples)]));
  await fs.writeFile(out, await format(JSON.stringify(weights, null, 2), { ...(await resolveConfig(WEIGHTS_FILE)), parser: "json" }));
  console.log(`Learned from ${examples.length} examples.`);
}

async function measure(paths, { wordsOnly }) {
  const labelled = await readLabelled(paths, { wordsOnly });
  const { byMood, figure } = accuracyOf(labelled.map(({ grades, event }) => ({ grades, moods: tagEvent(event).moods })));
  if (byMood.length === 0) throw new UserError("No Mood has five listings of grade 2, so there is nothing to measure.");
  for (const row of byMood) {
    console.log(`${row.mood.padEnd(18)}${["precision", "recall", "figure"].map((name) => `${name} ${row[name].toFixed(2)}`).join("  ")}`);
  }
  console.log(`Accuracy on ${labelled.length} listings: ${figure.toFixed(3)}`);
}

const command = (name, description) => program.command(name).description(description).argument("<files...>", "JSON lists of { grades, listing }");

command("learn", "fit the tag weights").option("--out <file>", "where to write them", WEIGHTS_FILE).action(learn);
command("measure", "print each Mood's accuracy").option("--words-only", "hide the categories and the place").action(measure);

await program.parseAsync().catch((error) => {
  if (!(error instanceof UserError)) throw error;
  program.error(error.message);
});
