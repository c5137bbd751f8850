import { refusal } from "#core";
import { findEmail, findProfile, lockAddress } from "../../db/queries/accounts.js";
import { findSession } from "../../db/queries/sessions.js";

/** Gives a Profile that was just read, which is missing where the account was deleted while the call was on its way. */
export function stillThere(profile) {
  if (!profile) throw refusal("signed_out");
  return profile;
}

/** The reply to every way of signing in. */
export const withProfile = async (db, { userId, ...reply }) => ({
  ...reply,
  profile: stillThere(await db.asMember(userId, (tx) => findProfile(tx, userId))),
});

/** Runs `work(tx, {email, session})` in the address's turn, unless the member's session was revoked while it waited. */
export const withOwnAccount = (db, member, work) =>
  db.asAccounts(async (tx) => {
    const email = await findEmail(tx, member.id);
    await lockAddress(tx, email);
    const session = await findSession(tx, member.tokenHash);
    if (!session) throw refusal("signed_out");
    return work(tx, { email, session });
  });
