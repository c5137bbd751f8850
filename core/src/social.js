// The rules of friends and Plans that the server, the app and the in-memory fake share. docs/plans.md has the rest.
import { italianIso } from "./days.js";
import { LIMITS } from "./limits.js";
import { Instant } from "./schemas/fields.js";

export const PLAN_STATUSES = ["open", "confirmed", "cancelled"];
export const MEMBER_STATES = ["invited", "accepted", "declined", "removed"];
export const PROPOSAL_KINDS = ["time", "place", "note"];

/** Each refusal's status and message, by code. The app drops a Plan on a 403, so only lost access has that status. */
export const SOCIAL_REFUSALS = {
  no_access: [403, "You are not in this Plan."],
  no_user: [404, "There is no such person."],
  no_friend: [404, "You have no such friend."],
  no_request: [404, "This person has not asked to be your friend."],
  no_event: [404, "There is no such event."],
  no_member: [404, "This person is not in the Plan."],
  no_proposal: [404, "The Plan has no such proposal."],
  bad_time: [400, "A proposed time must be an ISO 8601 instant with an offset, between the years 2000 and 2099."],
  no_plan_joined: [400, "Join a Plan first, or give a plan_id."],
  plan_full: [409, `A Plan has at most ${LIMITS.planMembers} members, counting its owner and those invited.`],
  too_many_friends: [409, `At most ${LIMITS.friends} people can be your friends or have your request.`],
  too_many_plans: [409, `One person can own at most ${LIMITS.plansOwned} Plans.`],
  too_many_proposals: [409, `A Plan has at most ${LIMITS.proposals} proposals.`],
  too_many_messages: [409, `A Plan has at most ${LIMITS.messages} messages.`],
  nickname_needed: [422, "Choose a nickname first."],
  own_account: [422, "You cannot be your own friend."],
  not_friend: [422, "Only your friends can be invited."],
  owner_only: [422, "Only the Plan's owner can do this."],
  owner_stays: [422, "The owner cannot leave a Plan, but can delete it."],
  same_event: [422, "This is already the Plan's event."],
};

/** Whether a member counts towards the Plan's limit. */
export const holdsSeat = ({ state }) => state === "invited" || state === "accepted";

export const freeSeats = (members) => LIMITS.planMembers - members.filter(holdsSeat).length;

/** What is stored of a proposal: a time with Italy's offset, and other text as it is. Null for a time that is not one. */
export function proposalValue({ kind, value }) {
  if (kind !== "time") return value;
  return value.startsWith("20") && Instant.safeParse(value).success ? italianIso(Date.parse(value)) : null;
}

/** A proposal's `votes`, each `{user_id, value}`, as one user sees them. The vote of someone who is no longer in the Plan does not count. */
export function tallyVotes(votes, members, userId) {
  const counted = votes.filter((vote) => members.some((member) => member.user_id === vote.user_id && member.state === "accepted"));
  return {
    votes_for: counted.filter((vote) => vote.value === 1).length,
    votes_against: counted.filter((vote) => vote.value === -1).length,
    my_vote: counted.find((vote) => vote.user_id === userId)?.value ?? null,
  };
}
