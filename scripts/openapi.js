// Usage: node scripts/openapi.js [--check]
// Writes docs/openapi.json from core's CALLS. With --check it fails if that file is out of date.
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import prettier from "prettier";
import { z } from "zod";
import { CALLS } from "#core";

const FILE = fileURLToPath(new URL("../docs/openapi.json", import.meta.url));
const { version, description } = JSON.parse(fs.readFileSync(new URL("../package.json", import.meta.url), "utf8"));

const Refusal = z.object({ ok: z.literal(false), code: z.string(), error: z.string() }).meta({ id: "Refusal" });
const json = (schema) => ({ "application/json": { schema } });

function requestOf({ method, path, input }) {
  const inPath = Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, true]));
  const [params, rest] = [input.pick(inPath), input.omit(inPath)];
  if (method === "GET") return { params, query: rest };
  return { params, ...(Object.keys(rest.shape).length > 0 && { body: { required: true, content: json(rest) } }) };
}

const registry = new OpenAPIRegistry();
registry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
for (const call of Object.values(CALLS)) {
  registry.registerPath({
    method: call.method.toLowerCase(),
    path: call.path.replace(/:(\w+)/g, "{$1}"),
    operationId: call.name,
    summary: call.summary,
    security: call.public ? [] : [{ session: [] }],
    request: requestOf(call),
    responses: {
      200: { description: "Done", content: json(z.object({ ok: z.literal(true), data: call.reply })) },
      default: { description: "Refused or failed", content: json(Refusal) },
    },
  });
}

const info = { title: "Mood Events", version, description };
const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({ openapi: "3.1.0", info });
const text = await prettier.format(JSON.stringify(document), { ...(await prettier.resolveConfig(FILE)), filepath: FILE });

if (!process.argv.includes("--check")) fs.writeFileSync(FILE, text);
else if (fs.readFileSync(FILE, "utf8") !== text) {
  console.error("docs/openapi.json is out of date. Run npm run openapi.");
  process.exitCode = 1;
}
