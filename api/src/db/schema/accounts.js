import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { cities, language } from "./catalogue.js";
import { instant, partOf, randomId, stamp } from "./columns.js";

/** Credentials, kept apart from the Profile so that no signed-in request's role can read them. */
export const accounts = pgTable("accounts", {
  id: randomId(),
  email: text().notNull().unique(),
  password_hash: text(),
  email_proved_at: instant(),
}).enableRLS();

export const sessions = pgTable(
  "sessions",
  { token_hash: text().primaryKey(), user_id: partOf(accounts), expires_at: instant().notNull(), sets_password_until: instant() },
  (table) => [index("sessions_by_user").on(table.user_id)],
).enableRLS();

export const magicLinks = pgTable(
  "magic_links",
  {
    token_hash: text().primaryKey(),
    code_hash: text().notNull(),
    email: text().notNull(),
    language: language().notNull(),
    forgot_password: boolean().notNull().default(false),
    wrong_codes: integer().notNull().default(0),
    expires_at: instant().notNull(),
  },
  (table) => [index("magic_links_by_email").on(table.email)],
).enableRLS();

export const profiles = pgTable(
  "profiles",
  {
    id: partOf(accounts).primaryKey(),
    nickname: text().unique(),
    default_city_id: text().references(() => cities.id),
    language: language().notNull().default("it"),
    searchable: boolean().notNull().default(true),
    share_saves: boolean().notNull().default(false),
    share_tastes: boolean().notNull().default(false),
    created_at: stamp(),
  },
  (table) => [check("nickname_form", sql`${table.nickname} ~ '^[a-z0-9_.]{3,20}$'`)],
).enableRLS();

export const pushTokens = pgTable("push_tokens", { user_id: partOf(profiles), token: text().notNull(), platform: text().notNull() }, (table) => [
  primaryKey({ columns: [table.user_id, table.token] }),
]).enableRLS();

/** Counters that every server process shares. A key is a hash, and a row goes soon after its window ends. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  hits: integer().notNull(),
  resets_at: instant().notNull(),
}).enableRLS();
