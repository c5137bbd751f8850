// A call must cost what the caller's own friends and Plans do, however many people there are. The count of rows read shows it, policies included.
import { sql } from "drizzle-orm";
import { findSaves } from "../../src/db/queries/choices.js";
import { answerRequest, endFriendship, findContacts, findFriend, findPeople, requestFriend } from "../../src/db/queries/friends.js";
import { findMessages, markRead, sendMessage } from "../../src/db/queries/messages.js";
import { findPlans } from "../../src/db/queries/plan-views.js";
import { castVote, insertPlan, insertProposal, invite, removeMember } from "../../src/db/queries/plans.js";
import { rowsOf } from "../../src/db/queries/rows.js";
import { befriend, planWith, startSocial } from "./support.js";

const CROWD = 2000;

let api, ada, bea, friend, asker, plan, proposalId;
beforeAll(async () => {
  api = await startSocial();
  const { jazz } = api.events;
  [ada, bea, friend, asker] = await api.people(4);
  plan = await planWith(jazz, ada, bea);
  await befriend(ada, friend);
  await asker.requestFriend({ user_id: ada.id });
  await bea.updateMe({ share_saves: true, share_tastes: true });
  await bea.saveEvent({ event_id: jazz.id });
  proposalId = (await bea.addProposal({ ...plan, kind: "note", value: "Porto il pane" })).proposals[0].id;

  // Each of the crowd has one row in every table, under one id.
  const crowd = `(select md5(n::text)::uuid as id, md5((n % ${CROWD} + 1)::text)::uuid as next, 'folla' || n as name from generate_series(1, ${CROWD}) as n) as crowd`;
  await api.db.asOwner(async (tx) => {
    for (const insert of [
      "accounts (id, email) select id, name",
      "profiles (id, nickname) select id, name",
      "friendships select id, next, 'accepted'",
      `saved_events select id, '${jazz.id}'`,
      "taste_preferences select id, 'category:talk', 1",
      `plans (id, owner_id, event_id, title) select id, id, '${jazz.id}', name`,
      "plan_members select id, id, 'accepted'",
      "proposals (id, plan_id, author_id, kind, value) select id, id, id, 'note', name",
      "votes select id, id, 1",
      "messages (plan_id, seq, author_id, body) select id, 1, id, name",
      "read_marks select id, id, 1",
    ])
      await tx.execute(sql.raw(`insert into ${insert} from ${crowd}`));
    await tx.execute(
      sql`analyze accounts, profiles, friendships, saved_events, taste_preferences, plans, plan_members, proposals, votes, messages, read_marks`,
    );
  });
});
afterAll(() => api.close());

const rowsRead = async (tx) =>
  (await rowsOf(tx, sql`select sum(pg_stat_get_xact_tuples_returned(oid))::int as read from pg_class where relnamespace = 'public'::regnamespace`))[0]
    .read;

it.each(
  Object.entries({
    "finding people": (tx) => findPeople(tx, "fo"),
    "listing friends": findContacts,
    "a friend's profile": (tx) => findFriend(tx, bea.id),
    "a friend's saves": (tx) => findSaves(tx, bea.id, "it"),
    "a request": (tx) => requestFriend(tx, friend.id),
    "an answer": (tx) => answerRequest(tx, asker.id, "accepted"),
    "a new Plan": (tx) => insertPlan(tx, { event_id: api.events.rock.id, title: "Sabato" }),
    "an invite": (tx) => invite(tx, plan.id, friend.id),
    "a proposal": (tx) => insertProposal(tx, plan.id, { kind: "note", value: "Alle otto" }),
    "a vote": (tx) => castVote(tx, plan.id, proposalId, 1),
    "a message": (tx) => sendMessage(tx, { plan_id: plan.id, body: "Ci sono", client_id: "one" }, 0),
    "reading messages": (tx) => findMessages(tx, plan.id, { after: 0, limit: 50 }),
    "marking them read": (tx) => markRead(tx, plan.id, 1),
    "listing Plans": (tx) => findPlans(tx, ada),
    "one Plan": (tx) => findPlans(tx, ada, plan.id),
    "a removal": (tx) => removeMember(tx, plan.id, friend.id),
    "ending a friendship": (tx) => endFriendship(tx, ada.id, friend.id),
  }),
)("%s reads few rows", async (_name, work) => {
  // After five runs, PostgreSQL may turn to a plan that ignores the parameters.
  for (let run = 0; run < 7; run++) {
    const read = await api.db.asMember(ada.id, async (tx) => {
      const before = await rowsRead(tx);
      await work(tx);
      return (await rowsRead(tx)) - before;
    });
    expect(read).toBeGreaterThan(0);
    expect(read).toBeLessThan(CROWD / 4);
  }
});
