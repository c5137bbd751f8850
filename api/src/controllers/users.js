import { MINUTE_MS, refuse } from "#core";
import { findSaves } from "../db/queries/choices.js";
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

    getFriend: ({ member, input: { user_id: id } }) =>
      db.asMember(member.id, async (tx) => {
        const { nickname, share_saves, tastes } = (await findFriend(tx, id)) ?? refuse("no_friend");
        return { id, nickname, saves: share_saves ? await findSaves(tx, id, member.language) : null, tastes };
      }),
  });
}
