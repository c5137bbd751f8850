import path from "node:path";
import { readConfig } from "../../src/config.js";

const production = { NODE_ENV: "production", PUBLIC_URL: "https://events.example.org/" };

test("the defaults are local and limited", () => {
  expect(readConfig({ PORT: "" })).toMatchObject({ port: 3000, host: "127.0.0.1", trustProxy: 0, rateLimits: true, databaseUrl: undefined });
});

test("every wrong setting is named", () => {
  const wrong = { PORT: "80a", TRUST_PROXY: "true", CLOCK: "tomorrow", SMTP_URL: "mail.example.org", DATABASE_URL: "mysql://db", RATE_LIMITS: "no" };
  for (const name of Object.keys(wrong)) expect(() => readConfig(wrong)).toThrow(new RegExp(`^${name} must`, "m"));
});

test.each([
  [{ PUBLIC_URL: "" }, /PUBLIC_URL is required/],
  [{ PUBLIC_URL: "http://events.example.org" }, /must use https/],
  [{ CLOCK: "2025-03-14T17:00:00+01:00" }, /CLOCK is refused/],
  [{ RATE_LIMITS: "off" }, /RATE_LIMITS=off is refused/],
])("production refuses %j", (setting, message) => expect(() => readConfig({ ...production, ...setting }, { serving: true })).toThrow(message));

test("samples stay out of production, and out of the operator's database", () => {
  expect(readConfig(production, { serving: true }).publicUrl).toBe("https://events.example.org");
  expect(() => readConfig(production, { samples: true })).toThrow(/Sample events are refused/);
  const config = readConfig({ DATA_DIR: "data", DATABASE_URL: "postgres://127.0.0.1/mood" }, { samples: true });
  expect([config.databaseUrl, config.databaseDir]).toEqual([undefined, path.resolve("data/samples")]);
});
