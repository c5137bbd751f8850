// Imports run one way: navigation → scenes → components and stores → services → core. One scene does not import another.
import fs from "node:fs";
import path from "node:path";

const root = path.resolve(import.meta.dirname, "../..");

/** Each folder may import those on later rows, and none on earlier ones. */
const downwards = (base, rows) =>
  rows.flatMap((row, index) =>
    row.flatMap((target) =>
      rows
        .slice(0, index)
        .flat()
        .map((from) => ({ target: `${base}/${target}`, from: `${base}/${from}`, message: `${target} must not import ${from}.` })),
    ),
  );

const scenesDir = "app/src/scenes";
const scenes = fs.existsSync(path.join(root, scenesDir)) ? fs.readdirSync(path.join(root, scenesDir)) : [];

const zones = [
  ...downwards("app/src", [["navigation"], ["scenes"], ["components"], ["stores"], ["services"], ["i18n", "theme"]]),
  ...scenes.map((scene) => ({
    target: `${scenesDir}/${scene}`,
    from: scenesDir,
    except: [`./${scene}`],
    message: "One scene must not import another.",
  })),
  ...downwards("api/src", [["commands"], ["controllers"], ["realtime", "middlewares"], ["discovery", "pipeline"], ["db", "third-parties"]]),
  { target: "app/src", from: "api" },
  { target: "api/src", from: "app" },
  { target: "core/src", from: ["api", "app"] },
];

export const layerRules = [
  { files: ["{app,api,core}/src/**/*.{js,jsx}"], rules: { "import/no-restricted-paths": ["error", { basePath: root, zones }] } },
  {
    files: ["core/src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ regex: "^(?!\\.|(zod|dayjs|minisearch)(/|$))", message: "core does no I/O, and imports nothing that does." }],
        },
      ],
      "no-restricted-globals": ["error", "fetch", "process", "console", "globalThis", "global", "WebSocket", "navigator", "localStorage"],
      "no-restricted-properties": ["error", { object: "Date", property: "now" }, { object: "Math", property: "random" }],
    },
  },
];
