import { findLastSeq, findMessages, markRead } from "../db/queries/messages.js";
import { actAs, refusal } from "../db/social-access.js";
import { routerFor } from "./router.js";

export function messagesRouter(context) {
  const inChat =
    (work) =>
    ({ member, input }) =>
      actAs(context.db, member, async (tx) => {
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
