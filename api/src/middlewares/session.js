import { refusal } from "#core";
import { announcedCache } from "../db/cache.js";
import { findChoices } from "../db/queries/choices.js";
import { findSession, hashToken } from "../db/queries/sessions.js";

const USERS_IN_MEMORY = 50_000;

/**
 * Returns the function that turns a token into `{id, tokenHash, language, tastes, savesByCategory}`, for HTTP and sockets alike.
 * It first catches up with the database, so neither this answer nor any cache that the request reads afterwards is stale.
 */
export async function createAuthenticator(db) {
  const sessions = await announcedCache(db, {
    channel: "session_ended",
    max: USERS_IN_MEMORY,
    load: (tokenHash) => db.asAccounts((tx) => findSession(tx, tokenHash)),
  });
  const choicesByUser = await announcedCache(db, {
    channel: "choices_changed",
    max: USERS_IN_MEMORY,
    load: (userId) => db.asDiscovery(userId, (tx) => findChoices(tx, userId)),
  });

  return async (token) => {
    if (token && typeof token === "string") {
      await db.caughtUp();
      const session = await sessions.get(hashToken(token));
      const choices = session?.expires_at > Date.now() && (await choicesByUser.get(session.user_id));
      if (choices) return { id: session.user_id, tokenHash: session.token_hash, ...choices };
    }
    throw refusal("signed_out");
  };
}

export const bearerToken = (req) => /^Bearer +(\S+)$/i.exec(req.headers.authorization)?.[1];
