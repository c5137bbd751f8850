import { z } from "zod";
import { LIMITS } from "../limits.js";
import { Event } from "../schemas/event.js";
import { boundedText, Id, Instant, Nothing } from "../schemas/fields.js";
import { MEMBER_STATES, PLAN_STATUSES, PROPOSAL_KINDS } from "../social.js";

export const PlanTitle = boundedText(1, LIMITS.planTitle, "bad_title");
export const ProposalText = boundedText(1, LIMITS.proposal, "bad_proposal");
export const MessageBody = boundedText(1, LIMITS.message, "bad_message");

const Vote = z.literal([1, -1]);
const Seq = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

const PlanMember = z.object({
  user_id: Id,
  nickname: z.string(),
  state: z.enum(MEMBER_STATES),
  invited_at: Instant,
  responded_at: Instant.nullable(),
});

const Proposal = z.object({
  id: Id,
  author_id: Id,
  kind: z.enum(PROPOSAL_KINDS),
  value: z.string().describe("For a time, an instant with Italy's offset. For another event, its title."),
  event: Event.nullable().describe("Another event, proposed as the place."),
  created_at: Instant,
  votes_for: z.int(),
  votes_against: z.int(),
  my_vote: Vote.nullable(),
});

/** All that someone who has not accepted yet may know. */
export const Invite = z.object({ id: Id, title: z.string(), owner_nickname: z.string(), state: z.literal("invited") });

export const Plan = Invite.extend({
  state: z.literal("accepted"),
  owner_id: Id,
  event_id: Id,
  status: z.enum(PLAN_STATUSES),
  created_at: Instant,
  updated_at: Instant,
  event: Event,
  members: z.array(PlanMember),
  proposals: z.array(Proposal),
  last_seq: z.int().describe("The `seq` of the latest message, or 0."),
  unread: z.int().describe("How many of the others' messages the user has not read."),
});

export const PlanOrInvite = z.discriminatedUnion("state", [Plan, Invite]);

export const Message = z.object({
  id: Id,
  plan_id: Id,
  seq: z.int(),
  author_id: Id,
  author_nickname: z.string(),
  body: z.string(),
  client_id: z.string().nullable(),
  created_at: Instant,
});

/** The payload of the socket's `message:send`. A send that repeats its author's `client_id` in a Plan is stored once. */
export const MessageSend = z.object({
  body: MessageBody,
  plan_id: Id.optional(),
  client_id: boundedText(1, 100, "must have 1 to 100 characters").optional(),
});

const InPlan = z.object({ id: Id });

export const planCalls = {
  listPlans: {
    route: "GET /v1/plans",
    summary: "The user's invites, then their Plans, the newest first",
    input: Nothing,
    reply: z.object({ plans: z.array(PlanOrInvite) }),
  },
  createPlan: { route: "POST /v1/plans", summary: "Starts a Plan from an event", input: z.object({ event_id: Id, title: PlanTitle }), reply: Plan },
  getPlan: { route: "GET /v1/plans/:id", summary: "A Plan, or for an invitee only the invite", input: InPlan, reply: PlanOrInvite },
  updatePlan: {
    route: "PATCH /v1/plans/:id",
    summary: "Renames, confirms, calls off or reopens a Plan, for its owner",
    input: InPlan.extend({ title: PlanTitle.optional(), status: z.enum(PLAN_STATUSES).optional() }),
    reply: Plan,
  },
  deletePlan: { route: "DELETE /v1/plans/:id", summary: "Deletes a Plan and all that it holds, for its owner", input: InPlan, reply: Nothing },
  inviteMember: {
    route: "POST /v1/plans/:id/members",
    summary: "Invites one of the owner's friends",
    input: InPlan.extend({ user_id: Id }),
    reply: Nothing,
  },
  answerInvite: {
    route: "PUT /v1/plans/:id/members/me",
    summary: "Answers an invite. Declining after accepting leaves the Plan",
    input: InPlan.extend({ state: z.enum(["accepted", "declined"]) }),
    reply: Nothing,
  },
  removeMember: {
    route: "DELETE /v1/plans/:id/members/:user_id",
    summary: "Removes a member or an invitee, for the owner. With one's own id, leaves the Plan",
    input: InPlan.extend({ user_id: Id }),
    reply: Nothing,
  },
  addProposal: {
    route: "POST /v1/plans/:id/proposals",
    summary: "Proposes a meeting time, a meeting point or a note",
    input: InPlan.extend({ kind: z.enum(PROPOSAL_KINDS), value: ProposalText }),
    reply: Plan,
  },
  proposeEvent: {
    route: "POST /v1/plans/:id/events",
    summary: "Proposes another event, as a place to vote on",
    input: InPlan.extend({ event_id: Id }),
    reply: Plan,
  },
  vote: {
    route: "PUT /v1/plans/:id/proposals/:proposal_id/vote",
    summary: "Sets the user's one vote on a proposal",
    input: InPlan.extend({ proposal_id: Id, value: Vote }),
    reply: Plan,
  },
  listMessages: {
    route: "GET /v1/plans/:id/messages",
    summary: "Messages, oldest first: the first ones after a `seq`, or with `before` the last ones before it",
    input: InPlan.extend({
      after: Seq.default(0),
      before: Seq.optional(),
      limit: z.coerce.number().int().min(1).max(LIMITS.pageMax).default(LIMITS.pageMax),
    }),
    reply: z.object({ messages: z.array(Message), has_more: z.boolean() }),
  },
  markRead: {
    route: "PUT /v1/plans/:id/read",
    summary: "Marks the messages up to a `seq` as read",
    input: InPlan.extend({ seq: Seq }),
    reply: Nothing,
  },
};
