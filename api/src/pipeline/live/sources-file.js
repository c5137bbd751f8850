import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { CITY_IDS } from "#core";
import { UserError } from "../../errors.js";
import { FORMAT_IDS } from "../formats/index.js";
import { readText } from "../read-file.js";
import { SOURCE_FIELDS, WebAddress } from "../store/source-fields.js";

const DEFAULT_FILE = fileURLToPath(new URL("sources.json", import.meta.url));
const MAX_BYTES = 2 ** 20;

const oneOf = (values) => z.enum(values, `must be one of ${values.join(", ")}`);

const Entry = z
  .strictObject({
    ...SOURCE_FIELDS,
    city: oneOf(CITY_IDS),
    format: oneOf(FORMAT_IDS),
    // Calendar pages offer webcal://, which is https by another name.
    url: z.preprocess((url) => (typeof url === "string" ? url.replace(/^webcal:/i, "https:") : url), WebAddress).optional(),
    file: z.string("must be a path").min(1, "must be a path").optional(),
    enabled: z.boolean("must be true or false").default(true),
  })
  .refine(({ url, file }) => !url !== !file, "give either url or file");

const Entries = z.array(Entry, "it must be a list of sources").superRefine((entries, context) => {
  const seen = new Set();
  for (const [index, { city, name }] of entries.entries()) {
    if (seen.has(`${city} ${name}`)) context.addIssue({ code: "custom", path: [index, "name"], message: `is already used in ${city}` });
    seen.add(`${city} ${name}`);
  }
});

function parseJson(text, file) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UserError(`${file} is not JSON: ${error.message}.`);
  }
}

/** The entries, checked, with each `file` made absolute. Names every fault. */
export async function readSourcesFile(file = DEFAULT_FILE) {
  const { data, error } = Entries.safeParse(parseJson(await readText(file, MAX_BYTES), file));
  const say = ({ path: [index, field], message }) =>
    `${file}${index === undefined ? "" : `, entry ${index + 1}`}: ${field ? `${field} ` : ""}${message}.`;
  if (error) throw new UserError(error.issues.map(say).join("\n"));
  return data.map((entry) => (entry.file ? { ...entry, file: path.resolve(path.dirname(file), entry.file) } : entry));
}
