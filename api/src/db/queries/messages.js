// Run these as a member.
import { and, asc, desc, eq, getTableColumns, gt, lt, sql } from "drizzle-orm";
import { italianIso } from "#core";
import { messages, plans } from "../schema/index.js";

/** The `seq` of a Plan's latest message, or undefined where the user is not an accepted member. */
export const findLastSeq = async (tx, planId) => (await tx.select({ seq: plans.last_seq }).from(plans).where(eq(plans.id, planId)))[0]?.seq;

/** Gives the `message`, and as `recipients` the accepted members at the moment that it was stored. */
export async function sendMessage(tx, { plan_id, body, client_id = null }) {
  const { rows } = await tx.execute(sql`select send_message(${plan_id}, ${body}, ${client_id}) as sent`);
  const { recipients, ...message } = rows[0].sent;
  return { recipients, message: { ...message, created_at: italianIso(Date.parse(message.created_at)) } };
}

export async function findMessages(tx, planId, { after, before, limit }) {
  const backwards = before !== undefined;
  const rows = await tx
    .select({
      ...getTableColumns(messages),
      author_nickname: sql`(select jsonb_object_agg(id, nickname) from nicknames_in(${planId})) ->> author_id::text`,
    })
    .from(messages)
    .where(and(eq(messages.plan_id, planId), gt(messages.seq, after), backwards ? lt(messages.seq, before) : undefined))
    .orderBy(backwards ? desc(messages.seq) : asc(messages.seq))
    .limit(limit + 1);
  const page = rows.slice(0, limit).map((row) => ({ ...row, created_at: italianIso(row.created_at) }));
  return { messages: backwards ? page.reverse() : page, has_more: rows.length > limit };
}

/** The mark never moves back, nor past the latest message. */
export const markRead = (tx, planId, seq) =>
  tx.execute(sql`
    insert into read_marks (plan_id, user_id, seq) select id, me(), least(${seq}, last_seq) from plans where id = ${planId}
    on conflict (user_id, plan_id) do update set seq = greatest(read_marks.seq, excluded.seq)`);
