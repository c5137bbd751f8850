import { refusal } from "#core";
import { answerInvite, invite, removeMember } from "../db/queries/plans.js";
import { byMember, byMemberOrInvitee, byOwner } from "./plan-access.js";
import { routerFor } from "./router.js";

export function membersRouter(context) {
  return routerFor(context, {
    inviteMember: byOwner(context, async (tx, { input }) => {
      if (!(await invite(tx, input.id, input.user_id))) throw refusal("not_friend");
    }),

    answerInvite: byMemberOrInvitee(context, async (tx, { input }) => {
      await answerInvite(tx, input.id, input.state);
    }),

    removeMember: byMember(context, async (tx, { member, input, part }) => {
      if (input.user_id === member.id) await answerInvite(tx, input.id, "declined");
      else if (part !== "owner") throw refusal("owner_only");
      else if (!(await removeMember(tx, input.id, input.user_id))) throw refusal("no_member");
    }),
  });
}
