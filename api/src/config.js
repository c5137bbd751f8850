import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { UserError } from "./errors.js";

const wholeNumber = (max) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
};
const address = (...schemes) =>
  z.url({ protocol: new RegExp(`^(${schemes.join("|")})$`), error: `must be an address that starts with ${schemes.join(":// or ")}://` });

const Settings = z.object({
  NODE_ENV: z.string().optional(),
  PORT: wholeNumber(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(".data"),
  WEB_DIR: z.string().default(fileURLToPath(new URL("../../app/dist", import.meta.url))),
  PUBLIC_URL: address("https", "http").optional(),
  TRUST_PROXY: wholeNumber(10).default(0),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address that starts with postgres://")
    .optional(),
  SMTP_URL: address("smtp", "smtps").optional(),
  MAIL_FROM: z.string().optional(),
  SUMMARY_URL: address("https", "http").optional(),
  SUMMARY_MODEL: z.string().optional(),
  SOURCES_FILE: z.string().optional(),
  CLOCK: z.iso.datetime({ offset: true, error: "must be an ISO instant with an offset, such as 2025-03-14T17:00:00+01:00" }).optional(),
  RATE_LIMITS: z.enum(["on", "off"], "must be on or off").default("on"),
});

function unsafeInProduction(settings, { serving, samples }) {
  const { PUBLIC_URL, CLOCK, RATE_LIMITS } = settings;
  const publicUrl = PUBLIC_URL && new URL(PUBLIC_URL);
  return [
    serving && !publicUrl && "PUBLIC_URL is required in production",
    publicUrl?.protocol === "http:" && !["localhost", "127.0.0.1", "[::1]"].includes(publicUrl.hostname) && "PUBLIC_URL must use https in production",
    CLOCK && "CLOCK is refused in production",
    RATE_LIMITS === "off" && "RATE_LIMITS=off is refused in production",
    samples && "Sample events are refused in production",
  ].filter(Boolean);
}

/** Checks the settings, and names every one that is wrong. With `samples`, the database is an embedded one in a folder of its own. */
export function readConfig(env, { serving = false, samples = false } = {}) {
  const parsed = Settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== "")));
  if (!parsed.success) throw new UserError(parsed.error.issues.map(({ path: [name], message }) => `${name} ${message}.`).join("\n"));
  const settings = parsed.data;
  const production = settings.NODE_ENV === "production";
  const unsafe = production ? unsafeInProduction(settings, { serving, samples }) : [];
  if (unsafe.length) throw new UserError(unsafe.map((fault) => `${fault}.`).join("\n"));

  const dataDir = path.resolve(settings.DATA_DIR);
  return {
    production,
    port: settings.PORT,
    host: settings.HOST,
    dataDir,
    databaseDir: samples ? path.join(dataDir, "samples") : dataDir,
    databaseUrl: samples ? undefined : settings.DATABASE_URL,
    webDir: path.resolve(settings.WEB_DIR),
    publicUrl: settings.PUBLIC_URL && new URL(settings.PUBLIC_URL).origin,
    trustProxy: settings.TRUST_PROXY,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    summaryUrl: settings.SUMMARY_URL,
    summaryModel: settings.SUMMARY_MODEL,
    sourcesFile: settings.SOURCES_FILE,
    clockStart: settings.CLOCK && Date.parse(settings.CLOCK),
    rateLimits: settings.RATE_LIMITS === "on",
  };
}
