import { jest } from "@jest/globals";
import { CALLS, LIMITS, MOOD_IDS } from "#core";
import { otherThan } from "../accounts/support.js";
import { befriend, NOBODY, planWith } from "../social/support.js";
import { PASSWORD } from "../support/client.js";
import { CLOCK, TODAY } from "../support/settings.js";
import { clientOf, join, startBackends } from "./backends.js";

const HERE = { city: "bologna", day: TODAY };

let backends, jazz, yoga;
beforeAll(async () => {
  backends = await startBackends();
  [jazz, yoga] = ["jazz", "yoga"].map(backends.eventId);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => backends.close());

const titles = ({ events }) => events.map(({ title }) => title);

test("the fake has every call, and no other", () => {
  expect(backends.callNames.toSorted()).toEqual(Object.keys(CALLS).sort());
});

test("both rank, count and search alike", async () => {
  const [real, faked] = await Promise.all(
    [backends.server, backends.fake].map(async (backend) => {
      const me = await join(backend, "alike");
      await me.setTastes({ tastes: { "category:music": 1 } });
      const byMood = MOOD_IDS.map((mood) => me.listEvents({ ...HERE, mood }));
      const searches = ["jazz", "meditazone", "yoga techno"].map((q) => me.searchEvents({ ...HERE, q }));
      return Promise.all([me.listCities(), me.listDays(HERE), me.listEvents(HERE), me.getEvent({ id: jazz }), ...byMood, ...searches]);
    }),
  );
  expect(real[2].events).toHaveLength(3);
  expect(faked).toEqual(real);
});

describe.each(["server", "fake"])("the %s", (name) => {
  const as = (session) => clientOf(backends[name], session?.token);
  const member = (nickname, profile) => join(backends[name], nickname, profile);

  test("refuses every private call without a session", async () => {
    for (const call of Object.values(CALLS).filter((each) => !each.public)) expect(await as()[call.name]()).toBe("401 signed_out");
  });

  test("keeps accounts", async () => {
    const login = { email: "ada@example.org", password: PASSWORD };
    expect(await as().signUp({ ...login, password: "short" })).toBe("400 bad_password");
    const ada = as(await as().signUp(login));
    expect(await ada.getMe()).toMatchObject({ nickname: null, language: "it", searchable: true, share_saves: false, share_tastes: false });
    expect(await as().signUp(login)).toBe("409 email_taken");
    expect(await as().signIn({ ...login, password: "not that one" })).toBe("401 wrong_credentials");
    expect(await ada.searchUsers({ q: "ta" })).toBe("422 nickname_needed");
    await member("taken");
    expect(await ada.checkNickname({ nickname: "Taken" })).toEqual({ available: false });
    expect(await ada.updateMe({ nickname: "taken" })).toBe("409 nickname_taken");
    expect(await ada.updateMe({ language: "fr" })).toBe("400 bad_input");
    expect(await ada.setPassword(login)).toBe("403 link_needed");
    await ada.signOut();
    expect(await ada.getMe()).toBe("401 signed_out");
    expect(await as(await as().signIn(login)).deleteMe()).toEqual({});
    expect(await as().signIn(login)).toBe("401 wrong_credentials");
  });

  test("signs in once by a link or its code", async () => {
    const email = "linked@example.org";
    const earlier = await member("linked");
    await as().requestLink({ email });
    const { token } = backends[name].mails.at(-1);
    expect(await as().readLink({ token })).toEqual({ email, language: "it" });
    const session = await as().redeemLink({ token });
    expect(session).toMatchObject({ password_offer: "revoked", profile: { id: earlier.id } });
    expect([await earlier.getMe(), await as().redeemLink({ token })]).toEqual(["401 signed_out", "410 link_expired"]);
    expect(await as(session).setPassword({ password: PASSWORD })).toEqual({});
    for (const reply of [{}, {}, {}, "429 links_pending"]) expect(await as().requestLink({ email, forgot_password: true })).toEqual(reply);
    const { code } = backends[name].mails.at(-1);
    expect(await as().redeemCode({ email, code })).toMatchObject({ password_offer: "forgotten" });
    expect(await as().redeemCode({ email, code })).toBe("401 wrong_code");
  });

  test("lists a day in pages, and searches it", async () => {
    const me = await member("browser");
    const first = await me.listEvents({ ...HERE, limit: 2 });
    const second = await me.listEvents({ ...HERE, cursor: first.next_cursor });
    expect([titles(first), titles(second), second.next_cursor]).toEqual([["Yoga e meditazione al parco", "Concerto jazz"], ["Dj set techno"], null]);
    expect(titles(await me.searchEvents({ ...HERE, q: "jazz" }))).toEqual(["Concerto jazz"]);
    expect((await me.listSources()).sources).toMatchObject([{ name: "Agenda di prova" }]);
    expect(await me.listEvents({ ...HERE, cursor: "x" })).toBe("400 bad_cursor");
    expect(await me.listEvents({ ...HERE, day: "2027-05-28" })).toBe("400 day_out_of_range");
    expect(await me.listEvents({ ...HERE, mood: "sad" })).toBe("400 bad_mood");
    expect(await me.getEvent({ id: NOBODY })).toBe("404 no_event");
  });

  test("keeps saves and tastes", async () => {
    const me = await member("saver");
    for (const event_id of [jazz, jazz, yoga]) await me.saveEvent({ event_id });
    await me.unsaveEvent({ event_id: yoga });
    expect((await me.listSaves()).events).toMatchObject([{ id: jazz, saved_at: CLOCK }]);
    expect(await me.saveEvent({ event_id: NOBODY })).toBe("404 no_event");
    for (const tastes of [{ [`mood:${MOOD_IDS[0]}`]: 1 }, { "category:music": -1 }]) await me.setTastes({ tastes });
    expect(await me.getTastes()).toEqual({ tastes: { "category:music": -1 } });
  });

  test("makes friends, and shows only what they share", async () => {
    const [bea, carlo] = [await member("bea"), await member("carlo", { share_tastes: true })];
    const hidden = await member("carla", { searchable: false });
    const person = { id: carlo.id, nickname: "carlo" };
    expect(await bea.searchUsers({ q: "CAR" })).toEqual({ users: [person] });
    expect(await bea.requestFriend({ user_id: hidden.id })).toBe("404 no_user");
    expect(await bea.requestFriend({ user_id: bea.id })).toBe("422 own_account");
    expect(await carlo.answerFriend({ user_id: bea.id, status: "accepted" })).toBe("404 no_request");
    expect(await bea.requestFriend({ user_id: carlo.id })).toEqual({ status: "pending" });
    await carlo.answerFriend({ user_id: bea.id, status: "declined" });
    expect(await bea.listFriends()).toEqual({ friends: [], incoming: [], outgoing: [person] });
    expect(await carlo.requestFriend({ user_id: bea.id })).toEqual({ status: "accepted" });
    expect(await bea.getFriend({ user_id: carlo.id })).toEqual({ ...person, saves: null, tastes: {} });
    await carlo.removeFriend({ user_id: bea.id });
    expect(await bea.getFriend({ user_id: carlo.id })).toBe("404 no_friend");
  });

  test("takes a Plan from its invite to its end", async () => {
    const [owner, guest] = [await member("owner"), await member("guest")];
    const { id } = await owner.createPlan({ event_id: jazz, title: " Venerdì " });
    const seat = { id, user_id: guest.id };
    expect(await owner.inviteMember(seat)).toBe("422 not_friend");
    await owner.requestFriend({ user_id: guest.id });
    await guest.answerFriend({ user_id: owner.id, status: "accepted" });
    await owner.inviteMember(seat);
    expect(await guest.listPlans()).toEqual({ plans: [{ id, title: "Venerdì", owner_nickname: "owner", state: "invited" }] });
    expect(await guest.listMessages({ id })).toBe("403 no_access");
    await guest.answerInvite({ id, state: "accepted" });
    expect([await guest.listMessages({ id }), await guest.markRead({ id, seq: 5 })]).toEqual([{ messages: [], has_more: false }, {}]);
    expect(await guest.deletePlan({ id })).toBe("422 owner_only");
    expect(await owner.answerInvite({ id, state: "declined" })).toBe("422 owner_stays");
    expect(await guest.addProposal({ id, kind: "time", value: "soon" })).toBe("400 bad_time");
    expect(await guest.proposeEvent({ id, event_id: jazz })).toBe("422 same_event");
    await guest.addProposal({ id, kind: "time", value: "2027-05-14T18:30:00Z" });
    await guest.proposeEvent({ id, event_id: yoga });
    const { proposals } = await owner.proposeEvent({ id, event_id: yoga });
    expect(proposals).toMatchObject([{ value: "2027-05-14T20:30:00+02:00" }, { kind: "place", event: { id: yoga } }]);
    expect((await guest.vote({ id, proposal_id: proposals[0].id, value: 1 })).proposals[0]).toMatchObject({ votes_for: 1, my_vote: 1 });
    await owner.removeMember(seat);
    expect(await guest.getPlan({ id })).toBe("403 no_access");
    expect(await owner.updatePlan({ id, status: "confirmed" })).toMatchObject({
      status: "confirmed",
      members: [{ state: "accepted" }, { nickname: "guest", state: "removed" }],
      proposals: [{ votes_for: 0 }, {}],
    });
    await owner.deletePlan({ id });
    expect(await owner.listPlans()).toEqual({ plans: [] });
  });

  test("keeps a Plan's chat", async () => {
    const [host, talker, outsider] = [await member("host"), await member("talker"), await member("outsider")];
    const { id } = await planWith({ id: jazz }, host, talker);
    const first = await talker.say({ plan_id: id, body: " uno ", client_id: "a" });
    expect(first).toMatchObject({ plan_id: id, seq: 1, body: "uno", author_id: talker.id, author_nickname: "talker", created_at: CLOCK });
    expect(await talker.say({ plan_id: id, body: "uno", client_id: "a" })).toEqual(first);
    await host.say({ plan_id: id, body: "due", client_id: "a" });
    await talker.say({ plan_id: id, body: "tre" });
    expect(await outsider.say({ plan_id: id, body: "posso?" })).toBe("403 no_access");
    expect([await host.say({ plan_id: id, body: " " }), await host.say({ body: "dove?" })]).toEqual(["400 bad_message", "400 no_plan_joined"]);

    expect(await host.listMessages({ id, limit: 1 })).toEqual({ messages: [first], has_more: true });
    expect(await host.listMessages({ id, after: 2 })).toMatchObject({ messages: [{ body: "tre", client_id: null }], has_more: false });
    expect(await host.listMessages({ id, before: 4, limit: 2 })).toMatchObject({ messages: [{ seq: 2 }, { seq: 3 }], has_more: true });
    expect(await host.getPlan({ id })).toMatchObject({ last_seq: 3, unread: 2 });
    await host.markRead({ id, seq: 2 });
    expect(await host.getPlan({ id })).toMatchObject({ unread: 1 });
    await talker.deleteMe();
    expect((await host.listMessages({ id })).messages).toMatchObject([{ seq: 2 }]);
  });

  test("holds to each limit on a count", async () => {
    for (const limit of ["saves", "friends", "plansOwned", "proposals", "messages"]) jest.replaceProperty(LIMITS, limit, 1);
    const [me, first, second] = [await member("limited"), await member("first"), await member("second")];
    const { id } = await planWith({ id: jazz }, me, first);
    const acts = () => [
      me.saveEvent({ event_id: yoga }),
      me.addProposal({ id, kind: "note", value: "Alle otto" }),
      me.say({ plan_id: id, body: "Ci sono" }),
    ];
    expect(await Promise.all(acts())).toMatchObject([{}, { id }, { seq: 1 }]);
    expect(await Promise.all(acts())).toEqual([{}, "409 too_many_proposals", "409 too_many_messages"]);
    expect(await me.saveEvent({ event_id: jazz })).toBe("409 too_many_saves");
    expect(await me.createPlan({ event_id: jazz, title: "Sabato" })).toBe("409 too_many_plans");
    expect(await me.requestFriend({ user_id: second.id })).toBe("409 too_many_friends");
    await second.requestFriend({ user_id: me.id });
    expect(await me.answerFriend({ user_id: second.id, status: "accepted" })).toBe("409 too_many_friends");
  });

  // The database has these two numbers in its functions.
  test("finds so many people, and seats so many", async () => {
    const me = await member("popular");
    const crowd = await Promise.all(Array.from({ length: LIMITS.peopleFound + 1 }, (_, index) => member(`crowd${index}`)));
    expect((await me.searchUsers({ q: "crowd" })).users).toHaveLength(LIMITS.peopleFound);
    const { id } = await planWith({ id: jazz }, me);
    const replies = [];
    for (const friend of crowd.slice(0, LIMITS.planMembers)) {
      await befriend(me, friend);
      replies.push(await me.inviteMember({ id, user_id: friend.id }));
    }
    expect(replies).toEqual([...Array(LIMITS.planMembers - 1).fill({}), "409 plan_full"]);
  });

  test("ends a code after too many wrong ones", async () => {
    const email = "guessed@example.org";
    await as().requestLink({ email });
    const { code } = backends[name].mails.at(-1);
    for (let miss = 0; miss < LIMITS.wrongCodes; miss++) await as().redeemCode({ email, code: otherThan(code) });
    expect(await as().redeemCode({ email, code })).toBe("401 wrong_code");
  });
});
