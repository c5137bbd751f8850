import { LIMITS, refusal } from "#core";
import { findInvites, findPlans } from "../db/queries/plan-views.js";
import { countOwnedPlans, deletePlan, insertPlan, updatePlan } from "../db/queries/plans.js";
import { byOwner, findPlan, PLAN_CHANGES, requireEvent } from "./plan-access.js";
import { routerFor } from "./router.js";

export function plansRouter(context) {
  const { db, spend } = context;
  return routerFor(context, {
    listPlans: ({ member }) => db.asMember(member.id, async (tx) => ({ plans: [...(await findInvites(tx)), ...(await findPlans(tx, member))] })),

    async createPlan({ member, input }) {
      await spend(PLAN_CHANGES, member.id);
      return db.asMember(member.id, async (tx) => {
        await requireEvent(tx, input.event_id);
        if ((await countOwnedPlans(tx, member.id)) >= LIMITS.plansOwned) throw refusal("too_many_plans");
        return findPlan(tx, member, await insertPlan(tx, input));
      });
    },

    getPlan: ({ member, input }) =>
      db.asMember(member.id, async (tx) => {
        // Invites come first: one that is accepted between the two queries is then found by the second.
        const plan = (await findInvites(tx)).find(({ id }) => id === input.id) ?? (await findPlan(tx, member, input.id));
        if (!plan) throw refusal("no_access");
        return plan;
      }),

    updatePlan: byOwner(context, async (tx, { member, input: { id, ...changes } }) => {
      if (Object.keys(changes).length) await updatePlan(tx, id, changes);
      return findPlan(tx, member, id);
    }),

    deletePlan: byOwner(context, async (tx, { input }) => {
      await deletePlan(tx, input.id);
    }),
  });
}
