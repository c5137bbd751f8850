import { sql } from "drizzle-orm";
import { Event, LIMITS, Plan } from "#core";
import { listing, TODAY } from "../support/settings.js";
import { befriend, connect, eventsOf, LISTINGS, NOBODY, planWith, refused, startSocial } from "./support.js";

let api, jazz, rock;
beforeAll(async () => {
  api = await startSocial();
  ({ jazz, rock } = api.events);
});
afterAll(() => api.close());

it("starts with the owner as its one accepted member", async () => {
  const owner = await api.person();
  const plan = await owner.createPlan({ event_id: jazz.id, title: "  <b>Venerdì</b> " });
  expect(plan).toMatchObject({ title: "<b>Venerdì</b>", status: "open", owner_id: owner.id, event: { id: jazz.id }, proposals: [], unread: 0 });
  expect(plan.members).toMatchObject([{ user_id: owner.id, nickname: owner.nickname, state: "accepted" }]);
  expect(Plan.parse(plan)).toEqual(plan);
  expect(plan.event).toEqual(Event.parse(jazz));
  expect(await owner.listPlans()).toEqual({ plans: [plan] });
});

it("refuses an unknown event, and a title that is empty or too long", async () => {
  const owner = await api.person();
  expect(await owner.try.createPlan({ event_id: NOBODY, title: "Venerdì" })).toMatchObject(refused(404, "no_event"));
  for (const title of [" ", "x".repeat(LIMITS.planTitle + 1), "a\0"])
    expect(await owner.try.createPlan({ event_id: jazz.id, title })).toMatchObject(refused(400, "bad_title"));
  expect(await owner.listPlans()).toEqual({ plans: [] });
});

it("limits how many Plans one person owns, also when several are started at once", async () => {
  const owner = await api.person();
  await api.db.asMember(owner.id, (tx) =>
    tx.execute(sql`insert into plans (owner_id, event_id, title) select me(), ${rock.id}, 'x' from generate_series(2, ${LIMITS.plansOwned}::int)`),
  );
  const replies = await Promise.all(Array.from({ length: 5 }, () => owner.try.createPlan({ event_id: jazz.id, title: "Venerdì" })));
  expect(replies.filter((reply) => !reply.ok)).toMatchObject(Array(4).fill(refused(409, "too_many_plans")));
  expect((await owner.listPlans()).plans).toHaveLength(LIMITS.plansOwned);
});

it("lists invites and then Plans, each with the newest first", async () => {
  const [ada, bea] = await api.people(2);
  await befriend(ada, bea);
  const [own, asked, laterOwn, laterAsked] = [
    await planWith(jazz, ada),
    await planWith(jazz, bea),
    await planWith(rock, ada),
    await planWith(rock, bea),
  ];
  for (const plan of [laterAsked, asked]) await bea.inviteMember({ ...plan, user_id: ada.id });
  expect((await ada.listPlans()).plans).toMatchObject([asked, laterAsked, laterOwn, own]);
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
