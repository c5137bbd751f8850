import { refusal } from "#core";
import { createAccount, findAccount, lockAddress, updateAccount } from "../../db/queries/accounts.js";
import { deleteLinksOf } from "../../db/queries/links.js";
import { endOtherSessions, startSession } from "../../db/queries/sessions.js";
import { checkPassword, hashPassword } from "../../passwords.js";
import { routerFor } from "../router.js";
import { countTry } from "./limits.js";
import { withOwnAccount, withProfile } from "./sessions.js";

export function passwordsRouter(context) {
  const { db } = context;
  return routerFor(context, {
    async signUp({ input: { email, password, language }, req }) {
      await countTry(context, "signUp", req, email);
      const password_hash = await hashPassword(password);
      const session = await db.asAccounts(async (tx) => {
        const userId = await createAccount(tx, { email, password_hash, language });
        if (!userId) throw refusal("email_taken");
        return { userId, token: await startSession(tx, userId) };
      });
      return withProfile(db, session);
    },

    async signIn({ input: { email, password }, req }) {
      await countTry(context, "signIn", req, email);
      const account = await db.asAccounts((tx) => findAccount(tx, email));
      if (!(await checkPassword(password, account?.password_hash))) throw refusal("wrong_credentials");
      const token = await db.asAccounts(async (tx) => {
        // The check is slow, and the password may have been revoked meanwhile.
        await lockAddress(tx, email);
        if ((await findAccount(tx, email))?.password_hash !== account.password_hash) throw refusal("wrong_credentials");
        return startSession(tx, account.id);
      });
      return withProfile(db, { userId: account.id, token });
    },

    // Only a session that has just proved the mailbox may do this, so a stolen one cannot shut the owner out.
    async setPassword({ member, input, req }) {
      await countTry(context, "setPassword", req, member.tokenHash);
      const password_hash = await hashPassword(input.password);
      await withOwnAccount(db, member, async (tx, { email, session }) => {
        if (!(session.sets_password_until > Date.now())) throw refusal("link_needed");
        await updateAccount(tx, member.id, { password_hash });
        await endOtherSessions(tx, session);
        await deleteLinksOf(tx, email);
      });
    },
  });
}
