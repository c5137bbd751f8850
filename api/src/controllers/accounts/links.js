import { LIMITS, MINUTE_MS, refusal } from "#core";
import { createAccount, findAccount, lockAddress, updateAccount } from "../../db/queries/accounts.js";
import { addLink, countPendingLinks, deleteLink, deleteLinksOf, findLink, tryCode } from "../../db/queries/links.js";
import { endAllSessions, endSession, findSession, hashToken, newToken, startSession } from "../../db/queries/sessions.js";
import { bearerToken } from "../../middlewares/session.js";
import { hashCode, newCode } from "../../passwords.js";
import { createMailer } from "../../third-parties/mail.js";
import { routerFor } from "../router.js";
import { countTry } from "./limits.js";
import { linkMail } from "./link-mail.js";
import { withProfile } from "./sessions.js";

const linkDeadline = () => Date.now() + LIMITS.linkMinutes * MINUTE_MS;

async function pendingLink(tx, token) {
  const link = await findLink(tx, hashToken(token));
  if (!link) throw refusal("link_expired");
  return link;
}

/** Ends the session that the call carries, since the new one takes its place, and gives the id of its user. */
async function replaceSession(tx, req) {
  const token = bearerToken(req);
  const session = token && (await findSession(tx, hashToken(token)));
  if (!(session?.expires_at > Date.now())) return undefined;
  await endSession(tx, session.token_hash);
  return session.user_id;
}

/** Signs in whoever has proved a link's mailbox. It runs in the address's turn. */
async function enter(tx, { email, language, forgot_password }, req) {
  await deleteLinksOf(tx, email);
  const signedInAs = await replaceSession(tx, req);
  await createAccount(tx, { email, language });
  const account = await findAccount(tx, email);

  // Anyone can sign up with any address, so until its first proof the password may be a stranger's.
  const revoked = !account.email_proved_at && Boolean(account.password_hash) && signedInAs !== account.id;
  if (revoked) await endAllSessions(tx, account.id);
  if (!account.email_proved_at) await updateAccount(tx, account.id, { email_proved_at: Date.now(), ...(revoked && { password_hash: null }) });

  const password_offer = revoked ? "revoked" : forgot_password ? "forgotten" : null;
  const token = await startSession(tx, account.id, password_offer ? { sets_password_until: linkDeadline() } : {});
  return { userId: account.id, token, password_offer };
}

export function linksRouter(context) {
  const { config, db, log } = context;
  const sendMail = createMailer(config, log);

  return routerFor(context, {
    // It never looks for an account, so neither the reply nor its timing can tell whether there is one.
    async requestLink({ input, req }) {
      if (!sendMail) throw refusal("no_mail");
      await countTry(context, "requestLink", req, input.email);
      const [token, code] = [newToken(), newCode()];
      const link = { ...input, token_hash: hashToken(token), code_hash: await hashCode(input.email, code), expires_at: linkDeadline() };
      await db.asAccounts(async (tx) => {
        await lockAddress(tx, input.email);
        // A new link leaves the earlier ones alive. So whoever meets this limit, even by a stranger's doing, has working links in their mailbox.
        if ((await countPendingLinks(tx, input.email)) >= LIMITS.pendingLinks) throw refusal("links_pending");
        await addLink(tx, link);
      });
      try {
        await sendMail(linkMail({ ...input, origin: config.publicUrl ?? context.url, token, code }));
      } catch (error) {
        log.error("Sending mail", error);
        await db.asAccounts((tx) => deleteLink(tx, link.token_hash));
        throw refusal("mail_failed");
      }
    },

    async readLink({ input, req }) {
      await countTry(context, "useLink", req);
      const { email, language } = await db.asAccounts((tx) => pendingLink(tx, input.token));
      return { email, language };
    },

    async redeemLink({ input, req }) {
      await countTry(context, "useLink", req);
      const session = await db.asAccounts(async (tx) => {
        await lockAddress(tx, (await pendingLink(tx, input.token)).email);
        // Read again, since an earlier turn may have spent it.
        return enter(tx, await pendingLink(tx, input.token), req);
      });
      return withProfile(db, session);
    },

    async redeemCode({ input: { email, code }, req }) {
      await countTry(context, "useCode", req, email);
      const codeHash = await hashCode(email, code);
      const session = await db.asAccounts(async (tx) => {
        await lockAddress(tx, email);
        const link = await tryCode(tx, email, codeHash, LIMITS.wrongCodes);
        return link && enter(tx, link, req);
      });
      // Refused outside the transaction, which must keep its count of the miss.
      if (!session) throw refusal("wrong_code");
      return withProfile(db, session);
    },
  });
}
