import { deleteAccount, findNicknameHolder, findProfile, updateProfile } from "../../db/queries/accounts.js";
import { deleteLinksOf } from "../../db/queries/links.js";
import { endSession } from "../../db/queries/sessions.js";
import { routerFor } from "../router.js";
import { countTry } from "./limits.js";
import { stillThere, withOwnAccount } from "./sessions.js";

export function meRouter(context) {
  const { db } = context;
  return routerFor(context, {
    getMe: ({ member }) => db.asMember(member.id, (tx) => findProfile(tx, member.id)).then(stillThere),

    async updateMe({ member, input, req }) {
      // A refusal tells as much as a check does.
      if (input.nickname) await countTry(context, "nickname", req, member.id);
      return db.asMember(member.id, (tx) => updateProfile(tx, member.id, input)).then(stillThere);
    },

    async checkNickname({ member, input, req }) {
      await countTry(context, "nickname", req, member.id);
      const holder = await db.asAccounts((tx) => findNicknameHolder(tx, input.nickname));
      return { available: !holder || holder === member.id };
    },

    async signOut({ member }) {
      await db.asAccounts((tx) => endSession(tx, member.tokenHash));
    },

    // All else that is the user's hangs from the account's row, and goes with it.
    async deleteMe({ member }) {
      await withOwnAccount(db, member, async (tx, { email }) => {
        await deleteLinksOf(tx, email);
        await deleteAccount(tx, member.id);
      });
    },
  });
}
