import { sqlState } from "../db/index.js";
import { deleteAccount, findNicknameHolder, findProfile, updateProfile } from "../db/queries/accounts.js";
import { Refusal } from "../errors.js";
import { routerFor } from "./router.js";

const UNIQUE_VIOLATION = "23505";

export function meRouter(context) {
  const { db } = context;
  return routerFor(context, {
    getMe: ({ member }) => db.asMember(member.id, (tx) => findProfile(tx, member.id)),

    updateMe: ({ member, input }) =>
      db
        .asMember(member.id, (tx) => updateProfile(tx, member.id, input))
        .catch((error) => {
          throw sqlState(error) === UNIQUE_VIOLATION ? new Refusal(409, "nickname_taken", "Someone else has this nickname.") : error;
        }),

    async deleteMe({ member }) {
      await db.asAccounts((tx) => deleteAccount(tx, member.id));
    },

    async checkNickname({ member, input }) {
      const holder = await db.asAccounts((tx) => findNicknameHolder(tx, input.nickname));
      return { available: !holder || holder === member.id };
    },
  });
}
