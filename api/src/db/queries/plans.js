// Run these as a member. Inserts are written out, because Drizzle's name every column and a member may set only a few.
import { and, eq, inArray, sql } from "drizzle-orm";
import { planMembers, plans } from "../schema/index.js";
import { rowsOf, touches } from "./rows.js";

/** Waits for other changes to the Plan, and gives the user's part in it: "owner", "accepted" or "invited". Raises `no_access` for anyone else. */
export const lockPlan = async (tx, planId) => (await rowsOf(tx, sql`select lock_plan(${planId}) as part`))[0].part;

/** Gives the new Plan's `id`, and as `owned_before` how many the user already had. */
export async function insertPlan(tx, { event_id, title }) {
  const [plan] = await rowsOf(
    tx,
    sql`insert into plans (owner_id, event_id, title) values (me(), ${event_id}, ${title})
        returning id, (select count(*)::int from plans where owner_id = me()) as owned_before`,
  );
  return plan;
}

export const updatePlan = (tx, planId, changes) => tx.update(plans).set(changes).where(eq(plans.id, planId));

export const deletePlan = (tx, planId) => tx.delete(plans).where(eq(plans.id, planId));

/** Says whether the person is a friend. Someone who is already invited or accepted stays as they are. */
export const invite = (tx, planId, userId) =>
  touches(
    tx,
    sql`with friend as (select id from my_friends() as id where id = ${userId}),
          seated as (
            insert into plan_members (plan_id, user_id) select ${planId}, id from friend
            on conflict (plan_id, user_id) do update set state = 'invited' where plan_members.state in ('declined', 'removed'))
        select id from friend`,
  );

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

/** Says whether the user can see such a proposal in the Plan. */
export const castVote = (tx, planId, proposalId, value) =>
  touches(
    tx,
    sql`insert into votes (proposal_id, user_id, value) select id, me(), ${value} from proposals where id = ${proposalId} and plan_id = ${planId}
        on conflict (proposal_id, user_id) do update set value = excluded.value returning value`,
  );
