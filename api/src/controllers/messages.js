import { refusal, refuse } from "#core";
import { findMessages, markRead } from "../db/queries/messages.js";
import { routerFor } from "./router.js";

export function messagesRouter(context) {
  const { db } = context;
  return routerFor(context, {
    listMessages: async ({ member, input }) => (await db.asMember(member.id, (tx) => findMessages(tx, input.id, input))) ?? refuse("no_access"),

    async markRead({ member, input }) {
      if (!(await db.asMember(member.id, (tx) => markRead(tx, input.id, input.seq)))) throw refusal("no_access");
    },
  });
}
