import { hash, randomBytes } from "node:crypto";
import { and, eq, ne } from "drizzle-orm";
import { DAY_MS } from "#core";
import { sessions } from "../schema/index.js";

// Fixed at sign-in. Extending it on use would record when someone browses.
const SESSION_MS = 365 * DAY_MS;

export const newToken = () => randomBytes(32).toString("base64url");

export const hashToken = (token) => hash("sha256", token, "base64url");

/** Returns the token, of which only a hash is stored. */
export async function startSession(tx, userId, { sets_password_until } = {}) {
  const token = newToken();
  await tx.insert(sessions).values({ token_hash: hashToken(token), user_id: userId, expires_at: Date.now() + SESSION_MS, sets_password_until });
  return token;
}

export const findSession = async (tx, tokenHash) => (await tx.select().from(sessions).where(eq(sessions.token_hash, tokenHash)))[0];

export const endSession = (tx, tokenHash) => tx.delete(sessions).where(eq(sessions.token_hash, tokenHash));

export const endAllSessions = (tx, userId) => tx.delete(sessions).where(eq(sessions.user_id, userId));

export const endOtherSessions = (tx, { user_id, token_hash }) =>
  tx.delete(sessions).where(and(eq(sessions.user_id, user_id), ne(sessions.token_hash, token_hash)));
