import { sql } from "drizzle-orm";
import { LIMITS, Plan } from "#core";
import { listing, TODAY } from "../support/settings.js";
import { befriend, connect, eventsOf, LISTINGS, NOBODY, planWith, refused, startSocial } from "./support.js";

let api, jazz, rock;
beforeAll(async () => {
  api = await startSocial();
  ({ jazz, rock } = api.events);
});
afterAll(() => api.close());

const statesIn = ({ members }) => members.map((member) => member.state);

async function withInvitee() {
  const [owner, invitee] = await api.people(2);
  await befriend(owner, invitee);
  const plan = await planWith(jazz, owner);
  await owner.inviteMember({ ...plan, user_id: invitee.id });
  return { owner, invitee, plan };
}

it("starts with the owner as its one accepted member", async () => {
  const owner = await api.person();
  const plan = await owner.createPlan({ event_id: jazz.id, title: "  <b>Venerdì</b> " });
  expect(plan).toMatchObject({ title: "<b>Venerdì</b>", status: "open", owner_id: owner.id, event: { id: jazz.id }, proposals: [], unread: 0 });
  expect(plan.members).toMatchObject([{ user_id: owner.id, nickname: owner.nickname, state: "accepted" }]);
  expect(Plan.parse(plan)).toEqual(plan);
  expect(await owner.listPlans()).toEqual({ plans: [plan] });
});

it("refuses an unknown event, and a title that is empty or too long", async () => {
  const owner = await api.person();
  expect(await owner.try.createPlan({ event_id: NOBODY, title: "Venerdì" })).toMatchObject(refused(404, "no_event"));
  for (const title of [" ", "x".repeat(LIMITS.planTitle + 1), "a\0"])
    expect(await owner.try.createPlan({ event_id: jazz.id, title })).toMatchObject(refused(400, "bad_title"));
  expect(await owner.listPlans()).toEqual({ plans: [] });
});

it("limits how many Plans one person owns", async () => {
  const owner = await api.person();
  await api.db.asMember(owner.id, (tx) =>
    tx.execute(sql`insert into plans (owner_id, event_id, title) select me(), ${rock.id}, 'x' from generate_series(1, ${LIMITS.plansOwned}::int)`),
  );
  expect(await owner.try.createPlan({ event_id: jazz.id, title: "Venerdì" })).toMatchObject(refused(409, "too_many_plans"));
  expect((await owner.listPlans()).plans).toHaveLength(LIMITS.plansOwned);
});

describe("an invitee", () => {
  it("gets the id, the title, the owner's nickname and their own state, until they accept", async () => {
    const { owner, invitee, plan } = await withInvitee();
    const invite = { ...plan, title: "Venerdì", owner_nickname: owner.nickname, state: "invited" };
    expect(await invitee.getPlan(plan)).toEqual(invite);
    expect(await invitee.listPlans()).toEqual({ plans: [invite] });

    await invitee.answerInvite({ ...plan, state: "accepted" });
    const seen = await invitee.getPlan(plan);
    expect(seen).toMatchObject({ event: { id: jazz.id }, members: [{ state: "accepted" }, { state: "accepted" }] });
    expect(Object.keys(seen.members[0])).toEqual(["user_id", "nickname", "state", "invited_at", "responded_at"]);
  });

  it("hears of a new title, and of nothing else that goes on in the Plan", async () => {
    const { owner, invitee, plan } = await withInvitee();
    const device = await connect(invitee);
    await owner.addProposal({ ...plan, kind: "note", value: "Porto il pane" });
    await owner.updatePlan({ ...plan, status: "confirmed" });
    await (await connect(owner)).say(plan, "Ci siete?");
    await owner.updatePlan({ ...plan, title: "Sabato" });
    await device.settled();
    expect(device.heard("plan:updated")).toEqual([{ plan_id: plan.id }]);
    expect(device.bodies()).toEqual([]);
  });

  it("who declines needs a new invite", async () => {
    const { owner, invitee, plan } = await withInvitee();
    await invitee.answerInvite({ ...plan, state: "declined" });
    expect(statesIn(await owner.getPlan(plan))).toEqual(["accepted", "declined"]);
    expect(await invitee.try.answerInvite({ ...plan, state: "accepted" })).toMatchObject(refused(403, "no_access"));
    await owner.inviteMember({ ...plan, user_id: invitee.id });
    expect((await owner.getPlan(plan)).members[1]).toMatchObject({ state: "invited", responded_at: null });
  });
});

describe("refusals", () => {
  const OWNER_ACTS = ["updatePlan", "deletePlan", "inviteMember", "removeMember"];
  const MEMBER_ACTS = ["addProposal", "proposeEvent", "vote", "listMessages", "markRead"];

  it("are 403 without access and 422 for a member who is not the owner, and change nothing", async () => {
    const { owner, invitee, plan } = await withInvitee();
    const [member, removed, stranger] = await api.people(3);
    for (const guest of [member, removed]) {
      await befriend(owner, guest);
      await owner.inviteMember({ ...plan, user_id: guest.id });
      await guest.answerInvite({ ...plan, state: "accepted" });
    }
    await owner.removeMember({ ...plan, user_id: removed.id });
    const before = await owner.addProposal({ ...plan, kind: "note", value: "Porto il pane" });
    const common = { ...plan, title: "Mio", user_id: owner.id, event_id: rock.id, proposal_id: before.proposals[0].id, seq: 1, state: "accepted" };
    const attempt = (who, name) => who.try[name]({ ...common, kind: "note", value: name === "vote" ? 1 : "Ciao" });

    for (const name of OWNER_ACTS) expect(await attempt(member, name)).toMatchObject(refused(422, "owner_only"));
    for (const name of [...OWNER_ACTS, ...MEMBER_ACTS]) expect(await attempt(invitee, name)).toMatchObject(refused(403, "no_access"));
    for (const name of [...OWNER_ACTS, ...MEMBER_ACTS, "getPlan", "answerInvite"])
      for (const who of [removed, stranger]) expect(await attempt(who, name)).toMatchObject(refused(403, "no_access"));
    expect(await stranger.try.getPlan({ id: NOBODY })).toEqual(await stranger.try.getPlan(plan));
    expect(await owner.getPlan(plan)).toEqual(before);
  });

  it("are 422 for inviting anyone but a friend", async () => {
    const [owner, asked] = await api.people(2);
    await owner.requestFriend({ user_id: asked.id });
    const plan = await planWith(jazz, owner);
    for (const user_id of [asked.id, owner.id, NOBODY])
      expect(await owner.try.inviteMember({ ...plan, user_id })).toMatchObject(refused(422, "not_friend"));
  });

  it("keep the owner in the Plan", async () => {
    const owner = await api.person();
    const plan = await planWith(jazz, owner);
    expect(await owner.try.removeMember({ ...plan, user_id: owner.id })).toMatchObject(refused(422, "owner_stays"));
    expect(await owner.try.answerInvite({ ...plan, state: "declined" })).toMatchObject(refused(422, "owner_stays"));
    expect(await owner.try.removeMember({ ...plan, user_id: NOBODY })).toMatchObject(refused(404, "no_member"));
  });
});

// The embedded database runs one transaction at a time, so only a PostgreSQL server makes these race.
it("has 12 members after 30 concurrent invites, and a seat again when one declines", async () => {
  const [owner, ...friends] = await api.people(31);
  await Promise.all(friends.map((friend) => befriend(owner, friend)));
  const plan = await planWith(jazz, owner);
  const replies = await Promise.all(friends.map((friend) => owner.try.inviteMember({ ...plan, user_id: friend.id })));
  expect((await owner.getPlan(plan)).members).toHaveLength(LIMITS.planMembers);
  expect(replies.filter((reply) => !reply.ok)).toEqual(Array(19).fill(expect.objectContaining(refused(409, "plan_full"))));

  const [seated, waiting] = [true, false].map((ok) => friends[replies.findIndex((reply) => reply.ok === ok)]);
  await owner.inviteMember({ ...plan, user_id: seated.id });
  await seated.answerInvite({ ...plan, state: "declined" });
  await owner.inviteMember({ ...plan, user_id: waiting.id });
  expect(await owner.try.inviteMember({ ...plan, user_id: seated.id })).toMatchObject(refused(409, "plan_full"));

  const direct = await planWith(jazz, owner);
  const insert = (friend) => sql`insert into plan_members (plan_id, user_id) values (${direct.id}, ${friend.id})`;
  await Promise.allSettled(friends.map((friend) => api.db.asMember(owner.id, (tx) => tx.execute(insert(friend)))));
  expect((await owner.getPlan(direct)).members).toHaveLength(LIMITS.planMembers);
});

it("lets the owner rename, confirm and call off, and a member leave, and tells every member each time", async () => {
  const [owner, ada, bea] = await api.people(3);
  const plan = await planWith(jazz, owner, ada, bea);
  const devices = [await connect(owner), await connect(ada), await connect(bea)];
  await owner.updatePlan({ ...plan, title: "Sabato", status: "confirmed" });
  expect(await ada.getPlan(plan)).toMatchObject({ title: "Sabato", status: "confirmed" });
  expect(await owner.updatePlan({ ...plan, status: "cancelled" })).toMatchObject({ title: "Sabato", status: "cancelled" });
  await bea.removeMember({ ...plan, user_id: bea.id });
  expect(statesIn(await ada.getPlan(plan))).toEqual(["accepted", "accepted", "declined"]);
  expect(await bea.listPlans()).toEqual({ plans: [] });
  for (const device of devices) {
    await device.settled();
    expect(device.heard("plan:updated")).toEqual(Array(3).fill({ plan_id: plan.id }));
  }
});

describe("proposals", () => {
  it("store a time with Italy's offset, and refuse one that is no time", async () => {
    const owner = await api.person();
    const plan = await planWith(jazz, owner);
    const { proposals } = await owner.addProposal({ ...plan, kind: "time", value: "2027-07-09T22:30:00Z" });
    expect(proposals).toMatchObject([{ kind: "time", value: "2027-07-10T00:30:00+02:00", author_id: owner.id, event: null }]);
    for (const value of ["alle otto", "2027-07-09T22:30:00", "2027-02-30T10:00:00Z", "0001-01-01T00:00:00Z"])
      expect(await owner.try.addProposal({ ...plan, kind: "time", value })).toMatchObject(refused(400, "bad_time"));
  });

  it("take another event once, as a place, and leave the Plan's own event as it is", async () => {
    const [owner, ada] = await api.people(2);
    const plan = await planWith(jazz, owner, ada);
    await ada.proposeEvent({ ...plan, event_id: rock.id });
    expect(await owner.proposeEvent({ ...plan, event_id: rock.id })).toMatchObject({
      event: { id: jazz.id },
      proposals: [{ kind: "place", value: rock.title, author_id: ada.id, event: { id: rock.id } }],
    });
    expect(await ada.try.proposeEvent({ ...plan, event_id: jazz.id })).toMatchObject(refused(422, "same_event"));
  });

  it("have one changeable vote from each member who is still in the Plan", async () => {
    const [owner, ada] = await api.people(2);
    const plan = await planWith(jazz, owner, ada);
    const proposal_id = (await owner.addProposal({ ...plan, kind: "place", value: "Sotto le torri" })).proposals[0].id;
    const vote = async (who, value) => (await who.vote({ ...plan, proposal_id, value })).proposals[0];
    await vote(owner, 1);
    expect(await vote(ada, 1)).toMatchObject({ votes_for: 2, votes_against: 0, my_vote: 1 });
    expect(await vote(ada, -1)).toMatchObject({ votes_for: 1, votes_against: 1, my_vote: -1 });
    expect(await ada.try.vote({ ...plan, proposal_id, value: 5 })).toMatchObject({ status: 400 });
    expect(await ada.try.vote({ ...(await planWith(rock, ada)), proposal_id, value: 1 })).toMatchObject(refused(404, "no_proposal"));
    await owner.removeMember({ ...plan, user_id: ada.id });
    expect((await owner.getPlan(plan)).proposals[0]).toMatchObject({ votes_for: 1, votes_against: 0, my_vote: 1 });
  });

  it("are limited in length and in number", async () => {
    const owner = await api.person();
    const plan = await planWith(jazz, owner);
    const note = (value) => owner.try.addProposal({ ...plan, kind: "note", value });
    expect(await note("x".repeat(LIMITS.proposal + 1))).toMatchObject(refused(400, "bad_proposal"));
    const replies = await Promise.all(Array.from({ length: LIMITS.proposals + 1 }, () => note("🎷".repeat(LIMITS.proposal))));
    expect(replies.filter((reply) => !reply.ok)).toMatchObject([refused(409, "too_many_proposals")]);
  });
});

describe("deleting", () => {
  const count = (table, where) =>
    api.db.asOwner(async (tx) => (await tx.execute(sql`select from ${sql.identifier(table)} where ${where}`)).rows.length);

  async function busyPlan() {
    const [owner, ada] = await api.people(2);
    const plan = await planWith(jazz, owner, ada);
    const devices = { owner: await connect(owner), ada: await connect(ada) };
    const { proposals } = await ada.addProposal({ ...plan, kind: "note", value: "Porto il pane" });
    await ada.vote({ ...plan, proposal_id: proposals[0].id, value: 1 });
    await devices.ada.say(plan, "Ci sono");
    await ada.markRead({ ...plan, seq: 1 });
    return { owner, ada, plan, devices };
  }

  it.each(["deletePlan", "deleteMe"])("by the owner's %s takes all of the Plan's data, and tells its members", async (name) => {
    const { owner, ada, plan, devices } = await busyPlan();
    await owner[name](plan);
    for (const table of ["plan_members", "proposals", "messages", "read_marks"]) expect(await count(table, sql`plan_id = ${plan.id}`)).toBe(0);
    expect(await count("votes", sql`user_id = ${ada.id}`)).toBe(0);
    await devices.ada.settled();
    expect(devices.ada.heard("plan:updated")).toHaveLength(3);
    expect(await ada.try.getPlan(plan)).toMatchObject(refused(403, "no_access"));
  });

  it("a member's account takes what they wrote, tells the others, and frees no sequence number", async () => {
    const { owner, ada, plan, devices } = await busyPlan();
    await ada.deleteMe();
    await devices.ada.closed();
    expect(await owner.getPlan(plan)).toMatchObject({ members: [{ user_id: owner.id }], proposals: [], unread: 0 });
    await devices.owner.say(plan, "Sei lì?");
    expect((await owner.listMessages(plan)).messages).toMatchObject([{ seq: 2, body: "Sei lì?" }]);
    expect(devices.owner.heard("plan:updated")).toHaveLength(3);
    expect(devices.owner.heard("friends:updated")).toHaveLength(1);
  });
});

it("shows an event that the pipeline cancels, and tells the members", async () => {
  await api.import([...LISTINGS, listing("coro")]);
  const owner = await api.person();
  const plan = await planWith((await eventsOf(owner)).coro, owner);
  const device = await connect(owner);
  await api.import([...LISTINGS, listing("coro", { status: "cancelled" })]);
  await device.settled();
  expect(device.heard("plan:updated")).toEqual([{ plan_id: plan.id }]);
  expect(await owner.getPlan(plan)).toMatchObject({ status: "open", event: { status: "cancelled" } });
  expect((await owner.listEvents({ city: "bologna", day: TODAY })).events.map((event) => event.source_id)).not.toContain("coro");
});
