import { sql } from "drizzle-orm";
import { LIMITS } from "#core";
import { befriend, connect, NOBODY, planWith, refused, startSocial } from "./support.js";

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
