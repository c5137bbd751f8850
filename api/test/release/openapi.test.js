import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const SCRIPT = fileURLToPath(new URL("../../../scripts/openapi.js", import.meta.url));

test("the committed OpenAPI file is current", () => {
  expect(spawnSync(process.execPath, [SCRIPT, "--check"], { encoding: "utf8" })).toMatchObject({ status: 0, stderr: "" });
}, 60_000);
