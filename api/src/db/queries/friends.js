// Run these as a member: the policies and the definer functions decide what each one sees.
import { and, eq, or, sql } from "drizzle-orm";
import { friendships } from "../schema/index.js";
import { tastesOf } from "./choices.js";
import { rowsOf } from "./rows.js";

export const findPeople = (tx, prefix) => rowsOf(tx, sql`select id, nickname from find_people(${prefix})`);

/** `{friends, incoming, outgoing}`, each in order of nickname. */
export async function findContacts(tx) {
  const contacts = { friends: [], incoming: [], outgoing: [] };
  for (const { list, ...person } of await rowsOf(tx, sql`select * from my_contacts() order by nickname collate "C"`)) contacts[list].push(person);
  return contacts;
}

export const countFriendsAndOutgoing = async (tx) =>
  (await rowsOf(tx, sql`select count(*)::int from my_contacts() where list <> 'incoming'`))[0].count;

/** A friend's `{nickname, share_saves, tastes}`, or undefined for anyone else. Tastes that are not shared are null. */
export const findFriend = async (tx, id) =>
  (await rowsOf(tx, sql`select nickname, share_saves, case when share_tastes then ${tastesOf(id)} end as tastes from my_friend(${id})`))[0];

export const requestFriend = async (tx, otherId) => (await rowsOf(tx, sql`select request_friend(${otherId}) as status`))[0].status;

/** Says whether there was a request to answer. */
export async function answerRequest(tx, requesterId, status) {
  const answered = await tx.update(friendships).set({ status }).where(eq(friendships.requester_id, requesterId)).returning();
  return answered.length > 0;
}

const asked = (requesterId, addresseeId) => and(eq(friendships.requester_id, requesterId), eq(friendships.addressee_id, addresseeId));

export const endFriendship = (tx, userId, friendId) => tx.delete(friendships).where(or(asked(userId, friendId), asked(friendId, userId)));
