import { LIMITS, proposalOfEvent, proposalValue, refusal, refuse } from "#core";
import { findCard } from "../db/queries/events.js";
import { castVote, insertProposal } from "../db/queries/plans.js";
import { byMember, PLAN_CHANGES, requirePlan } from "./plan-access.js";
import { routerFor } from "./router.js";

/** A refusal undoes the insert. */
async function propose(tx, member, planId, proposal) {
  await insertProposal(tx, planId, proposal);
  const plan = await requirePlan(tx, member, planId);
  if (proposal.event_id === plan.event_id) throw refusal("same_event");
  if (plan.proposals.length > LIMITS.proposals) throw refusal("too_many_proposals");
  return plan;
}

export function proposalsRouter(context) {
  const { db, spend } = context;
  return routerFor(context, {
    addProposal: byMember(context, (tx, { member, input }) =>
      propose(tx, member, input.id, { kind: input.kind, value: proposalValue(input) ?? refuse("bad_time") }),
    ),

    proposeEvent: byMember(context, async (tx, { member, input }) =>
      propose(tx, member, input.id, proposalOfEvent((await findCard(tx, input.event_id)) ?? refuse("no_event"))),
    ),

    // It needs no lock on the Plan, since the vote of someone who has just been removed is not counted.
    async vote({ member, input }) {
      await spend(PLAN_CHANGES, member.id);
      return db.asMember(member.id, async (tx) => {
        const cast = await castVote(tx, input.id, input.proposal_id, input.value);
        const plan = await requirePlan(tx, member, input.id);
        return cast ? plan : refuse("no_proposal");
      });
    },
  });
}
