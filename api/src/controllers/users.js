import { MINUTE_MS, refusal } from "#core";
import { findSaves, findTastes } from "../db/queries/choices.js";
import { findFriend, findPeople } from "../db/queries/friends.js";
import { routerFor } from "./router.js";

const SEARCHES = { name: "nickname-search", limit: 60, windowMs: MINUTE_MS };

export function usersRouter(context) {
  const { db, spend } = context;
  return routerFor(context, {
    async searchUsers({ member, input }) {
      await spend(SEARCHES, member.id);
      return { users: await db.asMember(member.id, (tx) => findPeople(tx, input.q.toLowerCase())) };
    },

    getFriend: ({ member, input }) =>
      db.asMember(member.id, async (tx) => {
        const friend = await findFriend(tx, input.user_id);
        if (!friend) throw refusal("no_friend");
        return {
          id: friend.id,
          nickname: friend.nickname,
          saves: friend.shares_saves ? await findSaves(tx, friend.id, member.language) : null,
          tastes: friend.shares_tastes ? await findTastes(tx, friend.id) : null,
        };
      }),
  });
}
