// Plans as the API gives them. Run these as a member: the policies leave only that member's Plans to be found.
import { asc, desc, eq, getTableColumns, inArray, sql } from "drizzle-orm";
import { italianIso, tallyVotes } from "#core";
import { planMembers, plans, proposals } from "../schema/index.js";
import { findEvents, toEvent } from "./events.js";

const unread = sql`(
  select count(*)::int from messages
  where plan_id = plans.id and author_id <> me() and seq > coalesce((select seq from read_marks where plan_id = plans.id), 0))`;

const nicknames = sql`(select jsonb_object_agg(id, nickname) from nicknames_in(plans.id))`;

const votes = sql`(select coalesce(jsonb_agg(jsonb_build_object('user_id', user_id, 'value', votes.value)), '[]') from votes where proposal_id = proposals.id)`;

const rowsIn = (tx, table, columns, planIds) =>
  tx
    .select({ ...getTableColumns(table), ...columns })
    .from(table)
    .where(inArray(table.plan_id, planIds));

/** The Plans that `reader` has accepted, the newest first. With `planId`, that one alone. */
export async function findPlans(tx, reader, planId) {
  const found = await tx
    .select({ ...getTableColumns(plans), unread, nicknames })
    .from(plans)
    .where(planId ? eq(plans.id, planId) : sql`plans.id = any (array(select my_plans()))`)
    .orderBy(desc(plans.created_at));
  if (!found.length) return [];

  const ids = found.map((plan) => plan.id);
  const allMembers = await rowsIn(tx, planMembers, {}, ids).orderBy(asc(planMembers.invited_at));
  const allProposals = await rowsIn(tx, proposals, { votes }, ids).orderBy(asc(proposals.created_at));
  const eventIds = new Set([...found, ...allProposals].flatMap((row) => row.event_id ?? []));
  const events = new Map((await findEvents(tx, [...eventIds])).map((row) => [row.id, toEvent(row, reader.language)]));

  return found.map(({ nicknames, ...plan }) => {
    const members = allMembers
      // Someone who was first invited between two of these queries is left for the next read.
      .filter((row) => row.plan_id === plan.id && nicknames[row.user_id])
      .map(({ user_id, state, invited_at, responded_at }) => ({
        user_id,
        nickname: nicknames[user_id],
        state,
        invited_at: italianIso(invited_at),
        responded_at: responded_at && italianIso(responded_at),
      }));
    return {
      ...plan,
      state: "accepted",
      owner_nickname: nicknames[plan.owner_id],
      created_at: italianIso(plan.created_at),
      updated_at: italianIso(plan.updated_at),
      event: events.get(plan.event_id),
      members,
      proposals: allProposals
        .filter((row) => row.plan_id === plan.id)
        .map(({ id, author_id, kind, value, event_id, created_at, votes }) => ({
          id,
          author_id,
          kind,
          value,
          event: events.get(event_id) ?? null,
          created_at: italianIso(created_at),
          ...tallyVotes(votes, members, reader.id),
        })),
    };
  });
}

export const findInvites = async (tx) => (await tx.execute(sql`select id, title, owner_nickname, 'invited' as state from my_invites()`)).rows;
