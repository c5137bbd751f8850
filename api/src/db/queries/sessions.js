import { hash, randomBytes } from "node:crypto";
import { eq } from "drizzle-orm";
import { DAY_MS } from "#core";
import { sessions } from "../schema/index.js";

// Fixed at sign-in. Extending it on use would record when someone browses.
const SESSION_MS = 365 * DAY_MS;

export const newToken = () => randomBytes(32).toString("base64url");

export const hashToken = (token) => hash("sha256", token, "base64url");

/** Returns the token, of which only a hash is stored. */
export async function startSession(tx, userId) {
  const token = newToken();
  await tx.insert(sessions).values({ token_hash: hashToken(token), user_id: userId, expires_at: Date.now() + SESSION_MS });
  return token;
}

export const findSession = async (tx, tokenHash) => (await tx.select().from(sessions).where(eq(sessions.token_hash, tokenHash)))[0];

export const endSession = (tx, tokenHash) => tx.delete(sessions).where(eq(sessions.token_hash, tokenHash));
