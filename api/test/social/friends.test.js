import { jest } from "@jest/globals";
import { sql } from "drizzle-orm";
import { LIMITS } from "#core";
import { befriend, connect, NOBODY, planWith, refused, startSocial } from "./support.js";

let api;
beforeAll(async () => (api = await startSocial()));
afterAll(() => api.close());

const shown = ({ id, nickname }) => ({ id, nickname });
const NO_CONTACTS = { friends: [], incoming: [], outgoing: [] };

describe("nickname search", () => {
  let seeker;
  const found = async (q) => (await seeker.searchUsers({ q })).users.map((user) => user.nickname);
  beforeAll(async () => {
    seeker = await api.person({ nickname: "mara.io" });
    for (const nickname of ["mara", "mara_b", "maraxb", "omara"]) await api.person({ nickname });
  });

  it("finds other people by the start of their nickname, in any case", async () => {
    expect(await found(" MARA ")).toEqual(["mara", "mara_b", "maraxb"]);
    expect(Object.keys((await seeker.searchUsers({ q: "omara" })).users[0])).toEqual(["id", "nickname"]);
  });

  it.each([
    ["mara_", ["mara_b"]],
    ["%%", []],
    ["__", []],
    ["ma%", []],
    ["ma\\", []],
    ["' or true --", []],
  ])("takes %s as plain text", async (q, nicknames) => expect(await found(q)).toEqual(nicknames));

  it("leaves out someone who has opted out, even for their friends, who keep the link", async () => {
    const shy = await api.person({ nickname: "timida" });
    await befriend(seeker, shy);
    await shy.updateMe({ searchable: false });
    expect(await found("timida")).toEqual([]);
    expect((await seeker.listFriends()).friends).toEqual([shown(shy)]);
  });
});

describe("requests", () => {
  it("makes a friendship when accepted, and tells both sides", async () => {
    const [ada, bea] = await api.people(2);
    const devices = [await connect(ada), await connect(bea)];
    expect(await ada.requestFriend({ user_id: bea.id })).toEqual({ status: "pending" });
    expect(await ada.listFriends()).toEqual({ ...NO_CONTACTS, outgoing: [shown(bea)] });
    expect(await bea.listFriends()).toEqual({ ...NO_CONTACTS, incoming: [shown(ada)] });
    expect(await ada.try.answerFriend({ user_id: bea.id, status: "accepted" })).toMatchObject(refused(404, "no_request"));

    for (let tries = 0; tries < 2; tries++) await bea.answerFriend({ user_id: ada.id, status: "accepted" });
    expect(await ada.listFriends()).toEqual({ ...NO_CONTACTS, friends: [shown(bea)] });
    expect(await bea.listFriends()).toEqual({ ...NO_CONTACTS, friends: [shown(ada)] });
    for (const device of devices) {
      await device.settled();
      expect(device.heard("friends:updated")).toHaveLength(2);
    }
  });

  it("cannot be accepted by their own sender", async () => {
    const [ada, bea] = await api.people(2);
    await befriend(ada, bea);
    expect(await ada.try.answerFriend({ user_id: ada.id, status: "accepted" })).toMatchObject(refused(404, "no_request"));
    expect(await ada.try.requestFriend({ user_id: ada.id })).toMatchObject(refused(422, "own_account"));
  });

  it("make one friendship when they cross, also at the same moment", async () => {
    const pairs = await Promise.all(Array.from({ length: 8 }, () => api.people(2)));
    await Promise.all(pairs.flatMap(([ada, bea]) => [ada.requestFriend({ user_id: bea.id }), bea.requestFriend({ user_id: ada.id })]));
    for (const [ada, bea] of pairs) expect(await ada.listFriends()).toEqual({ ...NO_CONTACTS, friends: [shown(bea)] });
  });

  it("keep a decline silent, and asking again does nothing", async () => {
    const [ada, bea] = await api.people(2);
    await ada.requestFriend({ user_id: bea.id });
    const device = await connect(ada);
    await bea.answerFriend({ user_id: ada.id, status: "declined" });
    await ada.removeFriend({ user_id: bea.id });

    expect(await ada.requestFriend({ user_id: bea.id })).toEqual({ status: "pending" });
    expect(await ada.listFriends()).toEqual({ ...NO_CONTACTS, outgoing: [shown(bea)] });
    expect(await bea.listFriends()).toEqual(NO_CONTACTS);
    await device.settled();
    expect(device.heard("friends:updated")).toEqual([]);
    expect(await bea.requestFriend({ user_id: ada.id })).toEqual({ status: "accepted" });
  });

  it("answer for a hidden person's id exactly as for an id that nobody has", async () => {
    const [ada, hidden, unnamed] = [await api.person(), await api.person({ nickname: "nascosta", searchable: false }), await api.person({})];
    const replies = (user_id) =>
      Promise.all(["requestFriend", "getFriend", "answerFriend", "removeFriend"].map((name) => ada.try[name]({ user_id, status: "accepted" })));
    expect(await replies(hidden.id)).toEqual(await replies(NOBODY));
    expect(await replies(unnamed.id)).toEqual(await replies(NOBODY));
    expect(await ada.listFriends()).toEqual(NO_CONTACTS);

    await hidden.requestFriend({ user_id: ada.id });
    expect(await ada.requestFriend({ user_id: hidden.id })).toEqual({ status: "accepted" });
  });

  it("do not follow someone who hides and takes another nickname", async () => {
    const [ada, bea] = await api.people(2);
    await ada.requestFriend({ user_id: bea.id });
    await bea.updateMe({ searchable: false, nickname: "altrove" });
    expect(await ada.listFriends()).toEqual(NO_CONTACTS);
  });

  it("need a nickname, as searching and starting a Plan do", async () => {
    const [unnamed, ada] = [await api.person({}), await api.person()];
    const input = { user_id: ada.id, q: "persona", event_id: api.events.jazz.id, title: "Venerdì" };
    for (const name of ["requestFriend", "searchUsers", "createPlan"])
      expect(await unnamed.try[name](input)).toMatchObject(refused(422, "nickname_needed"));
  });
});

describe("a friend's profile", () => {
  it("has the nickname, and saves and tastes each only while allowed", async () => {
    const [ada, bea] = await api.people(2);
    await befriend(ada, bea);
    await ada.saveEvent({ event_id: api.events.jazz.id });
    await ada.setTastes({ tastes: { "category:talk": -1 } });
    const seen = () => bea.getFriend({ user_id: ada.id });

    expect(await seen()).toEqual({ ...shown(ada), saves: null, tastes: null });
    await ada.updateMe({ share_saves: true });
    expect(await seen()).toMatchObject({ saves: [{ source_id: "jazz" }], tastes: null });
    await ada.updateMe({ share_saves: false, share_tastes: true });
    expect(await seen()).toMatchObject({ saves: null, tastes: { "category:talk": -1 } });
  });

  it("stays out of the reader's own saves, tastes and order", async () => {
    const [ada, bea] = await api.people(2);
    await befriend(ada, bea);
    await ada.updateMe({ share_saves: true, share_tastes: true });
    await ada.saveEvent({ event_id: api.events.jazz.id });
    await ada.setTastes({ tastes: { "category:other": 1 } });
    expect(await bea.listSaves()).toEqual({ events: [] });
    expect(await bea.getTastes()).toEqual({ tastes: {} });
    expect((await bea.getEvent({ id: api.events.jazz.id })).rank.taste).toBe(0.5);
  });

  it("is closed to a requester and to a fellow member of a Plan", async () => {
    const [owner, ada, bea] = await api.people(3);
    await planWith(api.events.jazz, owner, ada, bea);
    await ada.updateMe({ share_saves: true, share_tastes: true });
    await bea.requestFriend({ user_id: ada.id });
    expect(await bea.try.getFriend({ user_id: ada.id })).toMatchObject(refused(404, "no_friend"));
  });
});

it.each(["owner", "guest"])("removal by the %s ends sharing and voids pending invites, but not a Plan already joined", async (remover) => {
  const [owner, guest] = await api.people(2);
  const joined = await planWith(api.events.jazz, owner, guest);
  const pending = await planWith(api.events.rock, owner);
  await owner.inviteMember({ ...pending, user_id: guest.id });

  await (remover === "owner" ? owner.removeFriend({ user_id: guest.id }) : guest.removeFriend({ user_id: owner.id }));
  expect(await guest.try.getFriend({ user_id: owner.id })).toMatchObject(refused(404, "no_friend"));
  expect(await guest.try.answerInvite({ ...pending, state: "accepted" })).toMatchObject(refused(403, "no_access"));
  expect((await guest.listPlans()).plans).toMatchObject([joined]);
});

it("limits friends and outgoing requests together, for asking and for accepting", async () => {
  const [popular, asker, other] = await api.people(3);
  await asker.requestFriend({ user_id: popular.id });
  await api.db.asOwner((tx) =>
    tx.execute(sql`
      with made as (insert into accounts (email) select 'folla' || n || '@example.org' from generate_series(1, ${LIMITS.friends}::int) as n returning id, email),
        named as (insert into profiles (id, nickname) select id, split_part(email, '@', 1) from made returning id)
      insert into friendships (requester_id, addressee_id) select ${popular.id}, id from named`),
  );
  expect(await popular.try.requestFriend({ user_id: other.id })).toMatchObject(refused(409, "too_many_friends"));
  expect(await popular.try.answerFriend({ user_id: asker.id, status: "accepted" })).toMatchObject(refused(409, "too_many_friends"));
  expect([await other.listFriends(), (await asker.listFriends()).friends]).toEqual([NO_CONTACTS, []]);
});

it("holds to the limit on friends when requests are sent together", async () => {
  const limit = jest.replaceProperty(LIMITS, "friends", 2);
  const [ada, ...others] = await api.people(7);
  await Promise.all(others.map(({ id }) => ada.try.requestFriend({ user_id: id })));
  limit.restore();
  expect((await ada.listFriends()).outgoing).toHaveLength(2);
});
