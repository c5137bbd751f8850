import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { root } from "./run.js";

function filesIn(entry, except) {
  const full = path.join(root, entry);
  if (except.includes(entry) || !fs.existsSync(full)) return [];
  return fs.statSync(full).isFile() ? [entry] : fs.readdirSync(full).flatMap((name) => filesIn(`${entry}/${name}`, except));
}

/** Runs `make` unless the `stamp` file shows that it last ran on these very `inputs`: files and folders, less those in `except`. */
export function whenStale({ stamp, inputs, except = [] }, make) {
  const digest = createHash("sha256");
  for (const file of inputs.flatMap((input) => filesIn(input, except)).sort()) digest.update(file).update(fs.readFileSync(path.join(root, file)));
  const [file, current] = [path.join(root, stamp), digest.digest("hex")];
  if (fs.existsSync(file) && fs.readFileSync(file, "utf8") === current) return;
  make();
  fs.writeFileSync(file, current);
}
