import { refusal } from "#core";
import { findLastSeq, findMessages, markRead } from "../db/queries/messages.js";
import { routerFor } from "./router.js";

export function messagesRouter(context) {
  const inChat =
    (work) =>
    ({ member, input }) =>
      context.db.asMember(member.id, async (tx) => {
        if ((await findLastSeq(tx, input.id)) === undefined) throw refusal("no_access");
        return work(tx, input);
      });

  return routerFor(context, {
    listMessages: inChat((tx, { id, ...range }) => findMessages(tx, id, range)),
    markRead: inChat(async (tx, { id, seq }) => {
      await markRead(tx, id, seq);
    }),
  });
}
