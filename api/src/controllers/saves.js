import { LIMITS } from "#core";
import { sqlState } from "../db/index.js";
import { addSave, countSaves, findSaves, removeSave } from "../db/queries/choices.js";
import { Refusal } from "../errors.js";
import { routerFor } from "./router.js";

const FOREIGN_KEY_VIOLATION = "23503";

export function savesRouter(context) {
  const { db, clock } = context;
  return routerFor(context, {
    listSaves: async ({ member }) => ({ events: await db.asMember(member.id, (tx) => findSaves(tx, member.id, member.language)) }),

    saveEvent: ({ member, input }) =>
      db
        .asMember(member.id, async (tx) => {
          await addSave(tx, member.id, input.event_id, clock.now());
          if ((await countSaves(tx, member.id)) > LIMITS.saves)
            throw new Refusal(409, "too_many_saves", `At most ${LIMITS.saves} events can be saved.`);
        })
        .catch((error) => {
          throw sqlState(error) === FOREIGN_KEY_VIOLATION ? new Refusal(404, "no_event", "There is no such event.") : error;
        }),

    async unsaveEvent({ member, input }) {
      await db.asMember(member.id, (tx) => removeSave(tx, member.id, input.event_id));
    },
  });
}
