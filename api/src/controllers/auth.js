import { createAccount, findAccount } from "../db/queries/accounts.js";
import { endSession, startSession } from "../db/queries/sessions.js";
import { Refusal } from "../errors.js";
import { checkPassword, hashPassword } from "../passwords.js";
import { routerFor } from "./router.js";

export function authRouter(context) {
  const { db } = context;
  return routerFor(context, {
    async signUp({ input: { email, password, language } }) {
      const password_hash = await hashPassword(password);
      return db.asAccounts(async (tx) => {
        const userId = await createAccount(tx, { email, password_hash, language });
        if (!userId) throw new Refusal(409, "email_taken", "This address already has an account.");
        return { token: await startSession(tx, userId) };
      });
    },

    async signIn({ input: { email, password } }) {
      const account = await db.asAccounts((tx) => findAccount(tx, email));
      if (!(await checkPassword(password, account?.password_hash)))
        throw new Refusal(401, "wrong_credentials", "The address or the password is wrong.");
      return { token: await db.asAccounts((tx) => startSession(tx, account.id)) };
    },

    async signOut({ member }) {
      await db.asAccounts((tx) => endSession(tx, member.tokenHash));
    },
  });
}
