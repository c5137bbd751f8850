import { lt } from "drizzle-orm";
import { magicLinks, rateLimits, sessions } from "../schema/index.js";

export async function deleteExpired(tx) {
  const now = Date.now();
  await tx.delete(sessions).where(lt(sessions.expires_at, now));
  await tx.delete(magicLinks).where(lt(magicLinks.expires_at, now));
  await tx.delete(rateLimits).where(lt(rateLimits.resets_at, now));
}
