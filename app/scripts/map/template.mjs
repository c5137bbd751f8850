import { createHash } from "node:crypto";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { SCENE_SLOT } from "@mood-events/core/map";

const require = createRequire(import.meta.url);

// HTML turns CRLF into LF before a script is hashed, and a source map's address would be a request.
const read = (file) =>
  fs
    .readFileSync(file, "utf8")
    .replaceAll("\r\n", "\n")
    .replace(/^\/\/# sourceMappingURL=.*$/m, "");
const own = (name) => read(new URL(`page/${name}`, import.meta.url));

/** The map's one HTML page, with a slot for the scene, and the hash by which a Content-Security-Policy can allow its one script. */
export function pageTemplate() {
  // protomaps-leaflet does not export its browser build, which lies one folder above its CommonJS entry.
  const protomaps = path.join(path.dirname(require.resolve("protomaps-leaflet")), "../protomaps-leaflet.js");
  const script = [read(require.resolve("leaflet/dist/leaflet.js")), read(protomaps), own("draw.js")].join(";\n");
  const scriptHash = `sha256-${createHash("sha256").update(script).digest("base64")}`;

  const html = `<!doctype html>
<html lang="it">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src '${scriptHash}'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${read(require.resolve("leaflet/dist/leaflet.css"))}${own("page.css")}</style>
</head>
<body>
<div id="map"></div>
<script id="scene" type="application/json">${SCENE_SLOT}</script>
<script>${script}</script>
</body>
</html>`;
  return { html, scriptHash };
}
