import { z } from "zod";
import { SavedEvent } from "../schemas/event.js";
import { Id, Nothing, Query, Tastes } from "../schemas/fields.js";

const Person = z.object({ id: Id, nickname: z.string() });

export const Contacts = z.object({ friends: z.array(Person), incoming: z.array(Person), outgoing: z.array(Person) });

export const Friend = Person.extend({ saves: z.array(SavedEvent).nullable(), tastes: Tastes.nullable() });

const OtherUser = z.object({ user_id: Id });
const Link = z.object({ status: z.enum(["pending", "accepted"]) });

export const friendCalls = {
  searchUsers: {
    route: "POST /v1/users/search",
    summary: "People whose nickname starts with some letters, if they allow it",
    input: z.object({ q: Query }),
    reply: z.object({ users: z.array(Person) }),
  },
  getFriend: {
    route: "GET /v1/users/:user_id",
    summary: "A friend, with their saves and tastes where they allow each",
    input: OtherUser,
    reply: Friend,
  },
  listFriends: {
    route: "GET /v1/friends",
    summary: "Friends, and the requests that wait for an answer",
    input: Nothing,
    reply: Contacts,
  },
  requestFriend: { route: "POST /v1/friends/:user_id", summary: "Sends a friend request", input: OtherUser, reply: Link },
  answerFriend: {
    route: "PUT /v1/friends/:user_id",
    summary: "Answers a friend request",
    input: OtherUser.extend({ status: z.enum(["accepted", "declined"]) }),
    reply: Nothing,
  },
  removeFriend: { route: "DELETE /v1/friends/:user_id", summary: "Removes a friend", input: OtherUser, reply: Nothing },
};
