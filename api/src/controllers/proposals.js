import { LIMITS, proposalOfEvent, proposalValue, refusal } from "#core";
import { castVote, countProposals, findPlanEventId, insertProposal } from "../db/queries/plans.js";
import { byMember, findPlan, requireEvent } from "./plan-access.js";
import { routerFor } from "./router.js";

async function propose(tx, member, planId, proposal) {
  await insertProposal(tx, planId, proposal);
  if ((await countProposals(tx, planId)) > LIMITS.proposals) throw refusal("too_many_proposals");
  return findPlan(tx, member, planId);
}

export function proposalsRouter(context) {
  return routerFor(context, {
    addProposal: byMember(context, (tx, { member, input }) => {
      const value = proposalValue(input);
      if (value === null) throw refusal("bad_time");
      return propose(tx, member, input.id, { kind: input.kind, value });
    }),

    proposeEvent: byMember(context, async (tx, { member, input }) => {
      const event = await requireEvent(tx, input.event_id);
      if (event.id === (await findPlanEventId(tx, input.id))) throw refusal("same_event");
      return propose(tx, member, input.id, proposalOfEvent(event));
    }),

    vote: byMember(context, async (tx, { member, input }) => {
      if (!(await castVote(tx, input.id, input.proposal_id, input.value))) throw refusal("no_proposal");
      return findPlan(tx, member, input.id);
    }),
  });
}
