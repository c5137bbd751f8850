// The app's web version.
import compression from "compression";
import express from "express";
import helmet from "helmet";
import { mapScriptSources } from "../map/files.js";

const HASHED_FILE = /[0-9a-f]{32}/;

export function webRouter({ webDir, publicUrl }) {
  const secure = Boolean(publicUrl?.startsWith("https:"));
  const directives = {
    "connect-src": ["'self'"],
    "script-src": ["'self'", ...mapScriptSources(webDir)],
    "font-src": ["'self'", "data:"],
    "style-src": ["'self'", "'unsafe-inline'"],
    "upgrade-insecure-requests": secure ? [] : null,
  };
  const setHeaders = (res, file) => res.setHeader("Cache-Control", HASHED_FILE.test(file) ? "public, max-age=31536000, immutable" : "no-cache");

  return (
    express
      .Router()
      .use(helmet({ contentSecurityPolicy: { directives }, strictTransportSecurity: secure }), compression())
      .use(express.static(webDir, { setHeaders }))
      // Every other page is the app, which reads the address itself.
      .get(/^[^.]*$/, (_req, res, next) => res.sendFile("index.html", { root: webDir }, (error) => error && next()))
  );
}
