import { sql } from "drizzle-orm";
import { PASSWORD } from "../support/client.js";
import { listing, TODAY } from "../support/settings.js";
import { query, startMailingApi, tablesHolding } from "./support.js";

let api;
beforeAll(async () => (api = await startMailingApi({ RATE_LIMITS: "on" })));
afterAll(() => api.close());

/** A Plan in which both people have proposed, voted, written and read. Each text starts with its author's nickname. */
async function busyPlan(owner, guest, event_id) {
  const { id } = await owner.createPlan({ event_id, title: `${owner.nickname} invita` });
  await owner.inviteMember({ id, user_id: guest.id });
  await guest.answerInvite({ id, state: "accepted" });
  for (const member of [owner, guest]) {
    await member.addProposal({ id, kind: "note", value: `${member.nickname} propone` });
    await api.db.asMember(member.id, (tx) => tx.execute(sql`select send_message(${id}, ${`${member.nickname} scrive`}, null, now())`));
  }
  for (const member of [owner, guest]) {
    for (const proposal of (await member.getPlan({ id })).proposals) await member.vote({ id, proposal_id: proposal.id, value: 1 });
    await member.markRead({ id, seq: 2 });
  }
  return id;
}

test("deleting an account leaves nothing of it in any table, and takes nothing of anyone else's", async () => {
  await api.import([listing("concerto")]);
  const [leaver, friend, asked] = [await api.member("partente"), await api.member("amica"), await api.member("cercata")];
  const [{ id: event_id }] = (await leaver.listEvents({ city: "bologna", day: TODAY })).events;
  for (const member of [leaver, friend]) {
    await member.saveEvent({ event_id });
    await member.setTastes({ tastes: { "mood:open-air": 1 } });
  }
  await friend.requestFriend({ user_id: leaver.id });
  await leaver.answerFriend({ user_id: friend.id, status: "accepted" });
  await leaver.requestFriend({ user_id: asked.id });
  const [ownPlan, friendsPlan] = [await busyPlan(leaver, friend, event_id), await busyPlan(friend, leaver, event_id)];
  await query(api, sql`insert into push_tokens values (${leaver.id}, 'device', 'ios')`);
  const tablet = api.as(await api.visitor.signIn({ email: leaver.email, password: PASSWORD }));
  const mail = await api.mailTo(leaver.email);

  const traces = [leaver.id, leaver.email, leaver.nickname, ownPlan];
  expect(await tablesHolding(api, traces)).toEqual(
    expect.arrayContaining([
      ...["accounts", "profiles", "sessions", "magic_links", "push_tokens", "saved_events", "taste_preferences"],
      ...["friendships", "plans", "plan_members", "proposals", "votes", "messages", "read_marks"],
    ]),
  );

  await leaver.deleteMe();

  expect(await tablesHolding(api, traces)).toEqual([]);
  const refused = [leaver.try.getMe(), tablet.try.listSaves(), api.visitor.try.redeemLink(mail), friend.try.getPlan({ id: ownPlan })];
  expect((await Promise.all(refused)).map(({ status }) => status)).toEqual([401, 401, 410, 403]);
  expect(await friend.getPlan({ id: friendsPlan })).toMatchObject({
    members: [{ nickname: "amica" }],
    proposals: [{ value: "amica propone", votes_for: 1 }],
  });
  expect((await friend.listMessages({ id: friendsPlan })).messages).toMatchObject([{ body: "amica scrive" }]);
  expect((await friend.listSaves()).events).toHaveLength(1);

  const returned = await api.member("partente");
  expect((await returned.listSaves()).events).toEqual([]);
});
