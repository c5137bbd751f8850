// Raw SQL under the role that requests run as, with no controller in the way.
import { sql } from "drizzle-orm";
import { NO_PRIVILEGE, sqlState } from "../../src/db/failures.js";
import { befriend, connect, planWith, startSocial } from "./support.js";

const EVERYONE = ["owner", "accepted", "invited", "declined", "removed", "unrelated"];
const OWNER = ["owner"];
const MEMBERS = ["owner", "accepted"];
const FRIENDS = EVERYONE.filter((kind) => kind !== "unrelated");

const SEALED = {};
const CATALOGUE = { read: EVERYONE };

/**
 * Every table, and who may read, add, change and delete the `rows` that are the owner's or the Plan's. Nobody may do what is not listed.
 * `:name` stands for an id. `spare` is a friend of everyone's, who is in no Plan.
 */
const TABLES = {
  accounts: SEALED,
  sessions: SEALED,
  magic_links: SEALED,
  rate_limits: SEALED,
  socket_io_attachments: SEALED,
  swapped_events: SEALED,
  merged_saves: SEALED,
  merged_plans: SEALED,
  cities: CATALOGUE,
  moods: CATALOGUE,
  sources: CATALOGUE,
  events: CATALOGUE,
  event_moods: CATALOGUE,
  event_summaries: CATALOGUE,
  profiles: { rows: "id = :owner", set: "searchable = false", read: OWNER, change: OWNER },
  push_tokens: { rows: "user_id = :owner", values: "values (:owner, 'other', 'ios')", read: OWNER, add: OWNER, delete: OWNER },
  // The owner shares saves and not tastes.
  saved_events: { rows: "user_id = :owner", values: "(user_id, event_id) values (:owner, :rock)", read: FRIENDS, add: OWNER, delete: OWNER },
  taste_preferences: { rows: "user_id = :owner", values: "values (:owner, 'category:food', 1)", read: OWNER, add: OWNER, delete: OWNER },
  friendships: { rows: "requester_id = :owner and addressee_id = :accepted", set: "status = 'declined'", read: MEMBERS, delete: MEMBERS },
  plans: {
    rows: "owner_id = :owner",
    values: "(owner_id, event_id, title) values (:owner, :rock, 'Sabato')",
    set: "title = 'Mio'",
    ...{ read: MEMBERS, add: OWNER, change: OWNER, delete: OWNER },
  },
  plan_members: {
    rows: "plan_id = :plan",
    values: "(plan_id, user_id) values (:plan, :spare)",
    set: "state = 'removed'",
    ...{ read: MEMBERS, add: OWNER, change: OWNER },
  },
  proposals: { rows: "plan_id = :plan", values: "(plan_id, author_id, kind, value) values (:plan, me(), 'note', 'x')", read: MEMBERS, add: MEMBERS },
  votes: { values: "values (:unvoted, me(), 1)", set: "value = -1", read: MEMBERS, add: MEMBERS, change: OWNER },
  messages: { rows: "plan_id = :plan", values: "(plan_id, author_id, body) values (:plan, me(), 'x')", read: MEMBERS, add: MEMBERS },
  read_marks: { rows: "user_id = :owner", values: "values (:other_plan, :owner, 0)", set: "seq = 0", read: OWNER, add: OWNER, change: OWNER },
};

const SOCIAL_TABLES = ["friendships", "plans", "plan_members", "proposals", "votes", "messages", "read_marks", "socket_io_attachments"];

let api, people, ids;

const run = async (tx, text) => (await tx.execute(sql.raw(text.replace(/(?<=[ (]):(\w+)/g, (_, name) => `'${ids[name]}'`)))).rows;
const asOwner = (text) => api.db.asOwner((tx) => run(tx, text));

/** Runs `work` as one of the people, and undoes it. Gives "forbidden" where a grant or a policy stops it. Any other error fails the test. */
async function attempt(kind, work) {
  const undo = new Error("undo");
  let result;
  try {
    await api.db.asMember(ids[kind], async (tx) => {
      result = await work(tx);
      throw undo;
    });
  } catch (error) {
    if (error === undo) return result;
    if (sqlState(error) === NO_PRIVILEGE) return "forbidden";
    throw error.cause ?? error;
  }
}

const rowsAs = (kind, text) => attempt(kind, (tx) => run(tx, text));

beforeAll(async () => {
  api = await startSocial();
  const kinds = [...EVERYONE, "spare"];
  people = Object.fromEntries((await api.people(kinds.length)).map((person, index) => [kinds[index], person]));
  const { owner, accepted, invited, declined, removed, spare } = people;
  const { jazz, rock } = api.events;
  const plan = await planWith(jazz, owner, accepted, removed);
  for (const guest of [invited, declined]) {
    await befriend(owner, guest);
    await owner.inviteMember({ ...plan, user_id: guest.id });
  }
  await declined.answerInvite({ ...plan, state: "declined" });
  for (const kind of EVERYONE) await befriend(people[kind], spare);

  await removed.addProposal({ ...plan, kind: "note", value: "Porto il pane" });
  const { proposals } = await owner.addProposal({ ...plan, kind: "note", value: "Porto il vino" });
  for (const voter of [owner, removed]) await voter.vote({ ...plan, proposal_id: proposals[0].id, value: 1 });
  await (await connect(removed)).say(plan, "Ci sono");
  await owner.removeMember({ ...plan, user_id: removed.id });
  await owner.markRead({ ...plan, seq: 1 });
  await owner.saveEvent({ event_id: jazz.id });
  await owner.setTastes({ tastes: { "category:talk": -1 } });
  await owner.updateMe({ share_saves: true });

  const other_plan = await planWith(rock, owner);
  ids = { plan: plan.id, other_plan: other_plan.id, rock: rock.id, unvoted: proposals[1].id };
  for (const kind of kinds) ids[kind] = people[kind].id;
  await asOwner("insert into push_tokens values (:owner, 'one', 'ios')");
  await asOwner("insert into event_moods select :rock, id, 0.5 from moods on conflict do nothing");
  await asOwner("insert into event_summaries values (:rock, 'it', 'Rock.', 'extract') on conflict do nothing");
});
afterAll(() => api.close());

it("covers every table, each with a policy that binds its owner too, and no view", async () => {
  const found = await asOwner(`
    select relname, relkind = 'r' and relrowsecurity and relforcerowsecurity and exists (select from pg_policy where polrelid = pg_class.oid) as guarded
    from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')`);
  expect(Object.fromEntries(found.map((row) => [row.relname, row.guarded]))).toEqual(
    Object.fromEntries(Object.keys(TABLES).map((name) => [name, true])),
  );
});

it.each(Object.entries(TABLES))("%s allows exactly what is listed", async (table, { rows = "true", values = "default values", set, ...allowed }) => {
  const contents = `select coalesce(jsonb_agg(to_jsonb(each) order by to_jsonb(each)), '[]') as rows from ${table} as each where ${rows}`;
  const [{ rows: before }] = await asOwner(contents);
  const [{ attname }] = await asOwner(`select attname from pg_attribute where attrelid = '${table}'::regclass and attnum = 1`);

  // No WHERE: a statement that reads no column is not held to the policies for reading.
  const alters = (statement) => async (tx) => {
    await run(tx, statement);
    await run(tx, "set local role none");
    return JSON.stringify((await run(tx, contents))[0].rows) !== JSON.stringify(before);
  };
  const acts = {
    read: async (tx) => (await run(tx, `select from ${table} where ${rows}`)).length > 0,
    add: (tx) => run(tx, `insert into ${table} ${values}`).then(() => true),
    change: alters(`update ${table} set ${set ?? `${attname} = default`}`),
    delete: alters(`delete from ${table}`),
  };

  const succeeded = {};
  for (const [act, work] of Object.entries(acts))
    for (const kind of EVERYONE) if ((await attempt(kind, work)) === true) (succeeded[act] ??= []).push(kind);
  expect(succeeded).toEqual(allowed);
});

it("grants updates of these columns and no others", async () => {
  const granted = await asOwner(`
    select relname || '.' || attname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relname in ('${SOCIAL_TABLES.join("','")}') and has_column_privilege('mood_member', attrelid, attnum, 'UPDATE')`);
  expect(granted.map((row) => row.name).sort()).toEqual([
    "friendships.status",
    "plan_members.state",
    "plans.status",
    "plans.title",
    "read_marks.seq",
    "votes.value",
  ]);
});

it.each([
  ["owner", "invite a non-friend", "insert into plan_members (plan_id, user_id) values (:plan, :unrelated)"],
  ["owner", "seat a friend who has not accepted", "insert into plan_members (plan_id, user_id, state) values (:plan, :spare, 'accepted')"],
  ["owner", "accept for an invitee", "update plan_members set state = 'accepted' where user_id = :invited"],
  ["accepted", "write as someone else", "insert into messages (plan_id, author_id, body) values (:plan, :owner, 'x')"],
  ["accepted", "choose a sequence number", "insert into messages (plan_id, author_id, body, seq) values (:plan, me(), 'x', 99)"],
  ["accepted", "propose as someone else", "insert into proposals (plan_id, author_id, kind, value) values (:plan, :owner, 'note', 'x')"],
  ["accepted", "vote as someone else", "insert into votes values (:unvoted, :owner, 1)"],
  ["accepted", "move to another Plan", "update plan_members set plan_id = :other_plan"],
  ["unrelated", "make up a friendship", "insert into friendships values (me(), :owner, 'accepted')"],
])("%s cannot %s", async (kind, _what, statement) => expect(await rowsAs(kind, statement)).toBe("forbidden"));

it("lets nobody put themselves back in, or the owner out", async () => {
  for (const kind of ["invited", "declined", "removed"]) {
    const after = await attempt(kind, async (tx) => {
      await run(tx, "update plan_members set state = 'accepted'");
      return run(tx, "select my_plans()");
    });
    expect(after).toEqual([]);
  }
  for (const kind of ["declined", "removed", "unrelated"])
    await expect(rowsAs(kind, "select answer_invite(:plan, true)")).rejects.toThrow("no_access");
  expect(await rowsAs("owner", "update plan_members set state = 'removed' where user_id = me() returning state")).toEqual([]);
});

it("gives an invitee four fields, and only members the nicknames", async () => {
  for (const kind of EVERYONE) {
    const seat = { id: ids.plan, title: "Venerdì", owner_nickname: people.owner.nickname, state: kind === "invited" ? kind : "accepted" };
    expect(await rowsAs(kind, "select * from my_seats(:plan)")).toEqual([...MEMBERS, "invited"].includes(kind) ? [seat] : []);
    expect(await rowsAs(kind, "select * from members_of(:plan)")).toHaveLength(MEMBERS.includes(kind) ? 5 : 0);
    expect(await rowsAs(kind, "select id from profiles")).toEqual([{ id: ids[kind] }]);
  }
});

it("opens tastes to friends with their own switch", async () => {
  await people.owner.updateMe({ share_saves: false, share_tastes: true });
  for (const kind of EVERYONE) {
    expect(await rowsAs(kind, "select from taste_preferences")).toHaveLength(FRIENDS.includes(kind) ? 1 : 0);
    expect(await rowsAs(kind, "select from saved_events")).toHaveLength(OWNER.includes(kind) ? 1 : 0);
  }
  await people.owner.updateMe({ share_saves: true, share_tastes: false });
});

it("looks the same to a requester before and after a decline", async () => {
  const probes = [
    "select xmin::text, * from friendships",
    "select * from my_contacts()",
    "select request_friend(:owner)",
    "update friendships set status = 'accepted' returning *",
    "delete from friendships where addressee_id = :owner returning *",
  ];
  const seen = () => Promise.all(probes.map((probe) => rowsAs("unrelated", probe)));
  await people.unrelated.requestFriend({ user_id: ids.owner });
  const before = await seen();
  await people.owner.answerFriend({ user_id: ids.unrelated, status: "declined" });
  expect(await seen()).toEqual(before);
  expect(await rowsAs("unrelated", "select from saved_events")).toEqual([]);
});

it("keeps everything social from the roles that rank events and sign people in", async () => {
  for (const role of ["mood_discovery", "mood_accounts"]) {
    const within = await asOwner(`
      select relname as name from pg_class where relname in ('${SOCIAL_TABLES.join("','")}') and has_any_column_privilege('${role}', oid, 'SELECT, INSERT, UPDATE')
      union all
      select proname from pg_proc
      where pronamespace = 'public'::regnamespace and prosecdef and prorettype <> 'trigger'::regtype and has_function_privilege('${role}', oid, 'EXECUTE')`);
    expect(within).toEqual([]);
  }
  expect(await api.db.asDiscovery(ids.accepted, (tx) => run(tx, "select from saved_events"))).toEqual([]);
  expect(await asOwner("select proname from pg_proc where pronamespace = 'public'::regnamespace and prosecdef and proconfig is null")).toEqual([]);
});
