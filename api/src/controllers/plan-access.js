import { MINUTE_MS, refusal } from "#core";
import { findPlans } from "../db/queries/plan-views.js";
import { lockPlan } from "../db/queries/plans.js";

export const PLAN_CHANGES = { name: "plan-change", limit: 60, windowMs: MINUTE_MS };

/**
 * Makes the handler of a call that changes a Plan. `work(tx, {member, input, part})` runs with the Plan locked, for one of `parts`.
 * The policies would stop everyone else anyway; this tells them why.
 */
const changeBy =
  (parts) =>
  ({ db, spend }, work) =>
  async ({ member, input }) => {
    await spend(PLAN_CHANGES, member.id);
    return db.asMember(member.id, async (tx) => {
      const part = await lockPlan(tx, input.id);
      if (!parts.includes(part)) throw refusal(part === "invited" ? "no_access" : "owner_only");
      return work(tx, { member, input, part });
    });
  };

export const byOwner = changeBy(["owner"]);
export const byMember = changeBy(["owner", "accepted"]);
export const byMemberOrInvitee = changeBy(["owner", "accepted", "invited"]);

/** The whole Plan, which only its accepted members get. */
export async function requirePlan(tx, member, planId) {
  const [plan] = await findPlans(tx, member, planId);
  if (plan?.state !== "accepted") throw refusal("no_access");
  return plan;
}
