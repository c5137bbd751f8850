import { LIMITS, refusal } from "#core";
import { addSave, countSaves, findSaves, removeSave } from "../db/queries/choices.js";
import { routerFor } from "./router.js";

export function savesRouter(context) {
  const { db, clock } = context;
  return routerFor(context, {
    listSaves: async ({ member }) => ({ events: await db.asMember(member.id, (tx) => findSaves(tx, member.id, member.language)) }),

    saveEvent: ({ member, input }) =>
      db.asMember(member.id, async (tx) => {
        await addSave(tx, member.id, input.event_id, clock.now());
        if ((await countSaves(tx, member.id)) > LIMITS.saves) throw refusal("too_many_saves");
      }),

    async unsaveEvent({ member, input }) {
      await db.asMember(member.id, (tx) => removeSave(tx, member.id, input.event_id));
    },
  });
}
