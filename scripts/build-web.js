import path from "node:path";
import { EXPO_CLI, EXPO_SETTINGS, root, run } from "./run.js";
import { whenStale } from "./stamp.js";

const BUILD = {
  stamp: "app/dist/.built",
  inputs: ["app", "core/src", "api/src/pipeline/venues", "pnpm-lock.yaml"],
  except: ["app/dist", "app/node_modules", "app/.expo", "app/test", "app/assets/map/generated", "app/public/map-script-hash.txt"],
};

export function buildWeb() {
  whenStale(BUILD, () => {
    console.error("Building the web version, which takes about a minute…");
    run(process.execPath, [EXPO_CLI, "export", "--platform", "web"], {
      cwd: path.join(root, "app"),
      env: { ...EXPO_SETTINGS, NODE_ENV: "production" },
    });
  });
}
