// The rules of friends and Plans that the server, the app and the in-memory fake share. docs/plans.md has the rest.
import { italianIso } from "./days.js";
import { LIMITS } from "./limits.js";
import { Instant } from "./schemas/fields.js";
import { firstCharacters } from "./text.js";

export const PLAN_STATUSES = ["open", "confirmed", "cancelled"];
export const MEMBER_STATES = ["invited", "accepted", "declined", "removed"];
export const PROPOSAL_KINDS = ["time", "place", "note"];

/** Whether a member counts towards the Plan's limit. */
export const holdsSeat = ({ state }) => state === "invited" || state === "accepted";

export const freeSeats = (members) => LIMITS.planMembers - members.filter(holdsSeat).length;

/** What is stored of a proposal: a time with Italy's offset, and other text as it is. Null for a time that is not one. */
export function proposalValue({ kind, value }) {
  if (kind !== "time") return value;
  return value.startsWith("20") && Instant.safeParse(value).success ? italianIso(Date.parse(value)) : null;
}

/** Another event is proposed as the place, under its title. */
export const proposalOfEvent = ({ id, title }) => ({ kind: "place", value: firstCharacters(title, LIMITS.proposal), event_id: id });

/** A proposal's `votes`, each `{user_id, value}`, as one user sees them. The vote of someone who is no longer in the Plan does not count. */
export function tallyVotes(votes, members, userId) {
  const counted = votes.filter((vote) => members.some((member) => member.user_id === vote.user_id && member.state === "accepted"));
  return {
    votes_for: counted.filter((vote) => vote.value === 1).length,
    votes_against: counted.filter((vote) => vote.value === -1).length,
    my_vote: counted.find((vote) => vote.user_id === userId)?.value ?? null,
  };
}
