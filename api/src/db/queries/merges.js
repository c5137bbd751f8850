import { sql } from "drizzle-orm";

/** Puts each save and Plan in a city on the card that now stands for the event it was made for, whether that has merged or parted. */
export async function followCards(tx, city) {
  const hidden = sql`(select id from events where city_id = ${city} and merged_into is not null)`;
  const merged = sql`(select unnest(array[id, merged_into]) from events where city_id = ${city} and merged_into is not null)`;
  const astray = sql`card_id <> card_of(event_id) and (select city_id from events where id = event_id) = ${city}`;

  await tx.execute(sql`
    insert into merged_saves (user_id, event_id, card_id)
    select user_id, event_id, event_id from saved_events as saved
    where event_id in ${merged} and not exists (select from merged_saves where user_id = saved.user_id and card_id = saved.event_id)
    on conflict do nothing`);
  await tx.execute(sql`
    insert into saved_events (user_id, event_id, saved_at)
    select user_id, card_of(event_id), (select saved_at from saved_events where user_id = made.user_id and event_id = made.card_id)
    from merged_saves as made where ${astray}
    on conflict do nothing`);
  const { rows: left } = await tx.execute(sql`
    update merged_saves set card_id = card_of(merged_saves.event_id) from (select * from merged_saves where ${astray}) as before
    where (before.user_id, before.event_id) = (merged_saves.user_id, merged_saves.event_id)
    returning before.user_id, before.card_id`);
  await tx.execute(sql`
    delete from saved_events as saved using json_to_recordset(${JSON.stringify(left)}::text::json) as gone(user_id uuid, card_id uuid)
    where (saved.user_id, saved.event_id) = (gone.user_id, gone.card_id)
      and not exists (select from merged_saves where user_id = saved.user_id and card_id = saved.event_id)`);

  await tx.execute(
    sql`insert into merged_plans (plan_id, event_id) select id, event_id from plans where event_id in ${hidden} on conflict do nothing`,
  );
  // Naming `status` fires the trigger that tells the Plan's members.
  await tx.execute(sql`
    update plans set event_id = card_of(made.event_id), status = status from merged_plans as made
    where made.plan_id = plans.id and plans.event_id <> card_of(made.event_id) and (select city_id from events where id = made.event_id) = ${city}`);
}

/** Deletes the cards, with their duplicates, that ended before `instant` and that nobody saved or planned. */
export async function deleteForgotten(tx, city, instant) {
  await tx.execute(sql`
    delete from events where id = any(array(
      select unnest(ids) from (
        select coalesce(merged_into, id) as card, array_agg(id) as ids from events where city_id = ${city}
        group by card having max(listed_until) < ${new Date(instant).toISOString()}
      ) as cards
      where not exists (select from saved_events where event_id = any(ids)) and not exists (select from plans where event_id = any(ids))))`);
}
