import { Option, program } from "commander";
import { CITY_IDS } from "#core";
import { UserError } from "../errors.js";
import { FORMAT_IDS } from "../pipeline/formats/index.js";

/** A command's code is loaded only when it runs. */
const run =
  (file, name) =>
  async (...args) =>
    (await import(`./${file}.js`))[name](...args);

const city = () => new Option("--city <id>", "the city").choices(CITY_IDS).makeOptionMandatory();

program.name("mood-events").description("Events in Italian cities, by the atmosphere you want.").showHelpAfterError("Add --help to see the options.");

program
  .command("serve")
  .description("serve the API and the web version")
  .option("--live", "read the enabled public feeds, at once and then on a schedule")
  .addOption(new Option("--samples", "serve sample events, from an embedded database of their own").conflicts("live"))
  .action(run("serve", "serve"));

program
  .command("import <file>")
  .description("import a file as one complete read of a source")
  .addOption(city())
  .requiredOption("--source <name>", "the source's name, which event details show")
  .addOption(new Option("--format <format>", "the file's format").choices(FORMAT_IDS).makeOptionMandatory())
  .option("--licence <text>", "the licence of the listings")
  .option("--site <url>", "the source's web address, which Gancio's event links are built on")
  .option("--dry-run", "store nothing, and print each event as a line of JSON")
  .action(run("import", "importFile"));

program.command("sources").description("show each source's last read, counts and error").action(run("sources", "showSources"));

program
  .command("map <file-or-url>")
  .description("build a city's map tiles from street GeoJSON, for the app's next build")
  .addOption(city())
  .option("--credit <text>", "the attribution that the map shows")
  .action(run("map", "buildMap"));

program.command("backup <file>").description("write the whole database to a new file").action(run("backup", "backup"));

program.command("restore <file>").description("load a backup into an empty database").action(run("backup", "restore"));

export async function runCommand(args) {
  try {
    await program.parseAsync(args, { from: "user" });
  } catch (error) {
    console.error(error instanceof UserError ? error.message : error);
    process.exitCode = 1;
  }
}
