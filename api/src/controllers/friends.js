import { HOUR_MS, LIMITS, refusal } from "#core";
import { takeTurn } from "../db/queries/choices.js";
import { answerRequest, countFriendsAndOutgoing, endFriendship, findContacts, findFriend, requestFriend } from "../db/queries/friends.js";
import { routerFor } from "./router.js";

const REQUESTS = { name: "friend-request", limit: 60, windowMs: HOUR_MS };

async function checkFriendCount(tx, member) {
  await takeTurn(tx, member.id);
  if ((await countFriendsAndOutgoing(tx)) > LIMITS.friends) throw refusal("too_many_friends");
}

export function friendsRouter(context) {
  const { db, spend } = context;
  return routerFor(context, {
    listFriends: ({ member }) => db.asMember(member.id, findContacts),

    async requestFriend({ member, input }) {
      await spend(REQUESTS, member.id);
      return db.asMember(member.id, async (tx) => {
        const status = await requestFriend(tx, input.user_id);
        await checkFriendCount(tx, member);
        return { status };
      });
    },

    answerFriend: ({ member, input: { user_id, status } }) =>
      db.asMember(member.id, async (tx) => {
        const answered = await answerRequest(tx, user_id, status);
        const acceptedBefore = !answered && status === "accepted" && (await findFriend(tx, user_id));
        if (!answered && !acceptedBefore) throw refusal("no_request");
        if (answered && status === "accepted") await checkFriendCount(tx, member);
      }),

    async removeFriend({ member, input }) {
      await db.asMember(member.id, (tx) => endFriendship(tx, member.id, input.user_id));
    },
  });
}
