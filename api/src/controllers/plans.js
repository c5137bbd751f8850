import { LIMITS, refusal, refuse } from "#core";
import { takeTurn } from "../db/queries/choices.js";
import { findPlans } from "../db/queries/plan-views.js";
import { deletePlan, insertPlan, updatePlan } from "../db/queries/plans.js";
import { byOwner, PLAN_CHANGES, requirePlan } from "./plan-access.js";
import { routerFor } from "./router.js";

export function plansRouter(context) {
  const { db, spend } = context;
  const plansOf = (member, planId) => db.asMember(member.id, (tx) => findPlans(tx, member, planId));
  return routerFor(context, {
    listPlans: async ({ member }) => ({ plans: await plansOf(member) }),

    getPlan: async ({ member, input }) => (await plansOf(member, input.id))[0] ?? refuse("no_access"),

    async createPlan({ member, input }) {
      await spend(PLAN_CHANGES, member.id);
      return db.asMember(member.id, async (tx) => {
        await takeTurn(tx, member.id);
        const { id, owned_before } = await insertPlan(tx, input);
        if (owned_before >= LIMITS.plansOwned) throw refusal("too_many_plans");
        return requirePlan(tx, member, id);
      });
    },

    updatePlan: byOwner(context, async (tx, { member, input: { id, ...changes } }) => {
      if (Object.keys(changes).length) await updatePlan(tx, id, changes);
      return requirePlan(tx, member, id);
    }),

    deletePlan: byOwner(context, async (tx, { input }) => {
      await deletePlan(tx, input.id);
    }),
  });
}
