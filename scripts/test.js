// npm test: everything that needs nothing but Node.
import path from "node:path";
import { install } from "./install.js";
import { root, run } from "./run.js";

install();
run("npm", ["run", "lint"]);
for (const workspace of ["core", "api", "app"]) run("npm", ["test"], { cwd: path.join(root, workspace) });
