// Run these as a member: the policies and the definer functions decide what each one sees.
import { and, eq, or, sql } from "drizzle-orm";
import { friendships } from "../schema/index.js";

const rowsOf = async (tx, query) => (await tx.execute(query)).rows;

export const findPeople = (tx, prefix) => rowsOf(tx, sql`select id, nickname from find_people(${prefix})`);

/** `{friends, incoming, outgoing}`, each in order of nickname. */
export async function findContacts(tx) {
  const contacts = { friends: [], incoming: [], outgoing: [] };
  for (const { list, ...person } of await rowsOf(tx, sql`select * from my_contacts() order by nickname collate "C"`)) contacts[list].push(person);
  return contacts;
}

/** A friend's `{id, nickname, shares_saves, shares_tastes}`, or undefined for anyone else. */
export async function findFriend(tx, friendId) {
  const [friend] = await rowsOf(
    tx,
    sql`select id, nickname, id in (select friends_sharing('saves')) as shares_saves, id in (select friends_sharing('tastes')) as shares_tastes
        from my_contacts() where id = ${friendId} and list = 'friends'`,
  );
  return friend;
}

export const requestFriend = async (tx, otherId) => (await rowsOf(tx, sql`select request_friend(${otherId}) as status`))[0].status;

/** Says whether there was a request to answer. */
export async function answerRequest(tx, requesterId, status) {
  const answered = await tx.update(friendships).set({ status }).where(eq(friendships.requester_id, requesterId)).returning();
  return answered.length > 0;
}

const asked = (requesterId, addresseeId) => and(eq(friendships.requester_id, requesterId), eq(friendships.addressee_id, addresseeId));

export const endFriendship = (tx, userId, friendId) => tx.delete(friendships).where(or(asked(userId, friendId), asked(friendId, userId)));
