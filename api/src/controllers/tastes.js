import { replaceTastes } from "../db/queries/choices.js";
import { routerFor } from "./router.js";

export function tastesRouter(context) {
  return routerFor(context, {
    getTastes: ({ member }) => ({ tastes: member.tastes }),

    async setTastes({ member, input: { tastes } }) {
      await context.db.asMember(member.id, (tx) => replaceTastes(tx, member.id, tastes));
      return { tastes };
    },
  });
}
