// Plans as the API gives them. Run these as a member: the policies leave an invitee with nothing but their seat.
import { sql } from "drizzle-orm";
import { italianIso, tallyVotes } from "#core";
import { eventJson, toEvent } from "./events.js";
import { rowsOf } from "./rows.js";

const CONTENTS = sql.raw(`
  select owner_id, event_id, status, created_at, updated_at, last_seq, ${eventJson("plans.event_id")} as event,
    (select count(*) from messages
     where plan_id = plans.id and author_id <> me() and seq > coalesce((select seq from read_marks where plan_id = plans.id and user_id = me()), 0)) as unread,
    (select json_agg(member order by invited_at) from members_of(plans.id) as member) as members,
    (select coalesce(json_agg(proposal order by created_at), '[]') from (
      select id, author_id, kind, value, created_at, case when event_id is not null then ${eventJson("proposals.event_id")} end as event,
        (select coalesce(json_agg(votes), '[]') from votes where proposal_id = proposals.id) as votes
      from proposals where plan_id = plans.id) as proposal) as proposals
  from plans where plans.id = seat.id`);

const inItaly = (instant) => instant && italianIso(Date.parse(instant));

const toPlan = ({ members, ...plan }, reader) => ({
  ...plan,
  created_at: inItaly(plan.created_at),
  updated_at: inItaly(plan.updated_at),
  event: toEvent(plan.event, reader.language),
  members: members.map((member) => ({ ...member, invited_at: inItaly(member.invited_at), responded_at: inItaly(member.responded_at) })),
  proposals: plan.proposals.map(({ votes, ...proposal }) => ({
    ...proposal,
    event: proposal.event && toEvent(proposal.event, reader.language),
    created_at: inItaly(proposal.created_at),
    ...tallyVotes(votes, members, reader.id),
  })),
});

/** The invites of `reader` and then their Plans, the newest first. With `planId`, that one alone. */
export async function findPlans(tx, reader, planId = null) {
  const rows = await rowsOf(
    tx,
    sql`select id, title, owner_nickname, state, (select to_json(contents) from (${CONTENTS}) as contents) as contents
        from my_seats(${planId}) with ordinality as seat order by ordinality`,
  );
  return rows.map(({ contents, ...seat }) => (contents ? { ...seat, ...toPlan(contents, reader) } : seat));
}
