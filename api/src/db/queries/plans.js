// Run these as a member. Inserts are written out, because Drizzle's name every column and a member may set only a few.
import { and, eq, inArray, sql } from "drizzle-orm";
import { planMembers, plans, proposals } from "../schema/index.js";

/** Waits for other changes to the Plan, and gives the user's part in it: "owner", "accepted" or "invited". Raises `no_access` for anyone else. */
export const lockPlan = async (tx, planId) => (await tx.execute(sql`select lock_plan(${planId}) as part`)).rows[0].part;

export async function insertPlan(tx, { event_id, title }) {
  const { rows } = await tx.execute(sql`insert into plans (owner_id, event_id, title) values (me(), ${event_id}, ${title}) returning id`);
  return rows[0].id;
}

export const countOwnedPlans = (tx, userId) => tx.$count(plans, eq(plans.owner_id, userId));

export const findPlanEventId = async (tx, planId) => (await tx.select({ id: plans.event_id }).from(plans).where(eq(plans.id, planId)))[0].id;

export const updatePlan = (tx, planId, changes) => tx.update(plans).set(changes).where(eq(plans.id, planId));

export const deletePlan = (tx, planId) => tx.delete(plans).where(eq(plans.id, planId));

/** Someone who is already invited or accepted stays as they are. */
export async function invite(tx, planId, userId) {
  await tx.execute(
    sql`update plan_members set state = 'invited' where plan_id = ${planId} and user_id = ${userId} and state in ('declined', 'removed')`,
  );
  await tx.execute(sql`insert into plan_members (plan_id, user_id) values (${planId}, ${userId}) on conflict do nothing`);
}

export const answerInvite = (tx, planId, state) => tx.execute(sql`select answer_invite(${planId}, ${state === "accepted"})`);

/** Says whether there was such a member or invitee. */
export async function removeMember(tx, planId, userId) {
  const seated = and(eq(planMembers.plan_id, planId), eq(planMembers.user_id, userId), inArray(planMembers.state, ["invited", "accepted"]));
  return (await tx.update(planMembers).set({ state: "removed" }).where(seated).returning()).length > 0;
}

/** An event that the Plan has already been offered is not added again. */
export const insertProposal = (tx, planId, { kind, value, event_id = null }) =>
  tx.execute(sql`
    insert into proposals (plan_id, author_id, kind, value, event_id) values (${planId}, me(), ${kind}, ${value}, ${event_id})
    on conflict do nothing`);

export const countProposals = (tx, planId) => tx.$count(proposals, eq(proposals.plan_id, planId));

/** Says whether the Plan has such a proposal. */
export async function castVote(tx, planId, proposalId, value) {
  const { rows } = await tx.execute(sql`
    insert into votes (proposal_id, user_id, value) select id, me(), ${value} from proposals where id = ${proposalId} and plan_id = ${planId}
    on conflict (proposal_id, user_id) do update set value = excluded.value returning value`);
  return rows.length > 0;
}
