import { HOUR_MS, LIMITS } from "#core";
import { answerRequest, endFriendship, findContacts, findFriend, requestFriend } from "../db/queries/friends.js";
import { actAs, refusal } from "../db/social-access.js";
import { routerFor } from "./router.js";

const REQUESTS = { name: "friend-request", limit: 60, windowMs: HOUR_MS };

async function checkFriendCount(tx) {
  const { friends, outgoing } = await findContacts(tx);
  if (friends.length + outgoing.length > LIMITS.friends) throw refusal("too_many_friends");
}

export function friendsRouter(context) {
  const { db, spend } = context;
  return routerFor(context, {
    listFriends: ({ member }) => actAs(db, member, findContacts),

    async requestFriend({ member, input }) {
      await spend(REQUESTS, member.id);
      return actAs(db, member, async (tx) => {
        const status = await requestFriend(tx, input.user_id);
        await checkFriendCount(tx);
        return { status };
      });
    },

    answerFriend: ({ member, input: { user_id, status } }) =>
      actAs(db, member, async (tx) => {
        const answered = await answerRequest(tx, user_id, status);
        const acceptedBefore = !answered && status === "accepted" && (await findFriend(tx, user_id));
        if (!answered && !acceptedBefore) throw refusal("no_request");
        if (answered && status === "accepted") await checkFriendCount(tx);
      }),

    async removeFriend({ member, input }) {
      await actAs(db, member, (tx) => endFriendship(tx, member.id, input.user_id));
    },
  });
}
