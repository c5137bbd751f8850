// Run these as a member. Only a Plan's accepted members can see its row.
import { sql } from "drizzle-orm";
import { italianIso } from "#core";
import { rowsOf, touches } from "./rows.js";

const toMessage = (row) => ({ ...row, created_at: italianIso(Date.parse(row.created_at)) });

/** The `seq` of a Plan's latest message, or undefined where the user is not an accepted member. */
export const findLastSeq = async (tx, planId) => (await rowsOf(tx, sql`select last_seq from plans where id = ${planId}`))[0]?.last_seq;

/** Gives the `message`, and as `recipients` the accepted members at the moment that it was stored. */
export async function sendMessage(tx, { plan_id, body, client_id = null }, now) {
  const [{ sent }] = await rowsOf(tx, sql`select send_message(${plan_id}, ${body}, ${client_id}, ${new Date(now).toISOString()}) as sent`);
  const { recipients, ...message } = sent;
  return { recipients, message: toMessage(message) };
}

/** `{messages, has_more}`, or undefined where the user is not an accepted member. */
export async function findMessages(tx, planId, { after, before, limit }) {
  const backwards = before !== undefined;
  const order = backwards ? sql`seq desc` : sql`seq`;
  const [found] = await rowsOf(
    tx,
    sql`select (
          select coalesce(json_agg(page order by ${order}), '[]') from (
            select *, (select jsonb_object_agg(user_id, nickname) from members_of(plans.id)) ->> author_id::text as author_nickname
            from messages where plan_id = plans.id and seq > ${after} and seq < ${before ?? sql`last_seq + 1`}
            order by ${order} limit ${limit + 1}) as page) as messages
        from plans where id = ${planId}`,
  );
  if (!found) return undefined;
  const page = found.messages.slice(0, limit).map(toMessage);
  return { messages: backwards ? page.reverse() : page, has_more: found.messages.length > limit };
}

/** Says whether the user is an accepted member. The mark never moves back, nor past the latest message. */
export const markRead = (tx, planId, seq) =>
  touches(
    tx,
    sql`insert into read_marks (plan_id, user_id, seq) select id, me(), least(${seq}, last_seq) from plans where id = ${planId}
        on conflict (user_id, plan_id) do update set seq = greatest(read_marks.seq, excluded.seq) returning seq`,
  );
