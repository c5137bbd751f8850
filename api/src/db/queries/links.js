import { and, eq, gt, lt, sql } from "drizzle-orm";
import { magicLinks } from "../schema/index.js";

const pending = (...conditions) => and(gt(magicLinks.expires_at, Date.now()), ...conditions);

export const addLink = (tx, link) => tx.insert(magicLinks).values(link);

export const countPendingLinks = (tx, email) => tx.$count(magicLinks, pending(eq(magicLinks.email, email)));

export async function findLink(tx, tokenHash) {
  const [link] = await tx
    .select()
    .from(magicLinks)
    .where(pending(eq(magicLinks.token_hash, tokenHash)));
  return link;
}

/** Gives the address's link that has this code. A miss counts against each of its links, whose code dies after `maxWrong` of them. */
export async function tryCode(tx, email, codeHash, maxWrong) {
  const open = pending(eq(magicLinks.email, email), lt(magicLinks.wrong_codes, maxWrong));
  const [link] = await tx
    .select()
    .from(magicLinks)
    .where(and(open, eq(magicLinks.code_hash, codeHash)));
  if (link) return link;
  await tx
    .update(magicLinks)
    .set({ wrong_codes: sql`${magicLinks.wrong_codes} + 1` })
    .where(open);
  return undefined;
}

export const deleteLink = (tx, tokenHash) => tx.delete(magicLinks).where(eq(magicLinks.token_hash, tokenHash));

export const deleteLinksOf = (tx, email) => tx.delete(magicLinks).where(eq(magicLinks.email, email));
