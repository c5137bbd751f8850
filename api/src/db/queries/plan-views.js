// Plans as the API gives them. Run these as a member: the policies leave an invitee with nothing but their seat.
import { eq, sql } from "drizzle-orm";
import { italianIso, tallyVotes } from "#core";
import { events, plans } from "../schema/index.js";
import { eventColumns, findEvents, toEvent } from "./events.js";

const { owner_id, event_id, status, created_at, updated_at, last_seq } = plans;

const COLUMNS = {
  seat: { id: sql`seat.id`, title: sql`seat.title`, owner_nickname: sql`seat.owner_nickname`, state: sql`seat.state` },
  plan: { owner_id, event_id, status, created_at, updated_at, last_seq },
  event: eventColumns,
  unread: sql`(
    select count(*)::int from messages
    where plan_id = plans.id and author_id <> me() and seq > coalesce((select seq from read_marks where plan_id = plans.id and user_id = me()), 0))`,
  members: sql`(select json_agg(member order by invited_at) from members_of(plans.id) as member)`,
  proposals: sql`(
    select coalesce(json_agg(proposal order by created_at), '[]') from (
      select id, author_id, kind, value, event_id, created_at,
        (select coalesce(json_agg(votes), '[]') from votes where proposal_id = proposals.id) as votes
      from proposals where plan_id = plans.id) as proposal)`,
};

const inItaly = (instant) => instant && italianIso(Date.parse(instant));

function toPlan({ seat, plan, event, unread, members, proposals }, reader, proposed) {
  return {
    ...seat,
    ...plan,
    created_at: italianIso(plan.created_at),
    updated_at: italianIso(plan.updated_at),
    event: toEvent(event, reader.language),
    unread,
    members: members.map((member) => ({ ...member, invited_at: inItaly(member.invited_at), responded_at: inItaly(member.responded_at) })),
    proposals: proposals.map(({ event_id, votes, ...proposal }) => ({
      ...proposal,
      event: proposed.get(event_id) ?? null,
      created_at: inItaly(proposal.created_at),
      ...tallyVotes(votes, members, reader.id),
    })),
  };
}

/** The invites of `reader` and then their Plans, the newest first. With `planId`, that one alone. */
export async function findPlans(tx, reader, planId = null) {
  const rows = await tx
    .select(COLUMNS)
    .from(sql`my_seats(${planId}) with ordinality as seat`)
    .leftJoin(plans, sql`plans.id = seat.id`)
    .leftJoin(events, eq(events.id, plans.event_id))
    .orderBy(sql`seat.ordinality`);
  const proposedIds = rows.flatMap(({ proposals }) => proposals).flatMap((proposal) => proposal.event_id ?? []);
  const proposedRows = proposedIds.length ? await findEvents(tx, [...new Set(proposedIds)]) : [];
  const proposed = new Map(proposedRows.map((row) => [row.id, toEvent(row, reader.language)]));
  return rows.map((row) => (row.seat.state === "invited" ? row.seat : toPlan(row, reader, proposed)));
}
