import { sql } from "drizzle-orm";
import { LIMITS, Message } from "#core";
import { eventually } from "../support/eventually.js";
import { CLOCK } from "../support/settings.js";
import { befriend, connect, NOBODY, planWith, refused, startSocial } from "./support.js";

let api;
beforeAll(async () => (api = await startSocial()));
afterAll(() => api.close());

async function pair() {
  const [ada, bea] = await api.people(2);
  return { ada, bea, plan: await planWith(api.events.jazz, ada, bea), adas: await connect(ada), beas: await connect(bea) };
}

const bodiesIn = async (member, input) => (await member.listMessages(input)).messages.map((message) => message.body);

it("sends to the Plan last joined, and reaches the sender and every member as plain text", async () => {
  const { ada, plan, adas, beas } = await pair();
  const outsider = await connect(await api.person());
  expect(await adas.ask("plan:join", plan.id)).toEqual({ ok: true, last_seq: 0 });
  const { ok, message } = await adas.ask("message:send", { body: " <i>alle otto?</i> " });
  expect(ok).toBe(true);
  expect(message).toMatchObject({ plan_id: plan.id, seq: 1, body: "<i>alle otto?</i>", author_id: ada.id, author_nickname: ada.nickname });
  expect(message.created_at).toBe(CLOCK);
  expect(Message.parse(message)).toEqual(message);
  for (const device of [adas, beas]) await eventually(() => expect(device.heard("message:new")).toEqual([message]));
  expect((await ada.listMessages(plan)).messages).toEqual([message]);
  await outsider.settled();
  expect(outsider.bodies()).toEqual([]);
});

it("refuses a handshake without a session", async () => {
  for (const token of [undefined, "nonsense", { an: "object" }])
    await expect(connect({ url: api.url, token })).rejects.toMatchObject({ data: { status: 401, code: "signed_out" } });
});

it("refuses an invitee and a stranger on join and on send, with plan:error too", async () => {
  const { ada, plan } = await pair();
  const [invitee, stranger] = await api.people(2);
  await befriend(ada, invitee);
  await ada.inviteMember({ ...plan, user_id: invitee.id });
  for (const device of [await connect(invitee), await connect(stranger)]) {
    const replies = [await device.ask("plan:join", plan.id), await device.say(plan, "Posso?")];
    expect(replies).toMatchObject(Array(2).fill({ ...refused(403, "no_access"), plan_id: plan.id }));
    await eventually(() => expect(device.heard("plan:error")).toEqual(replies));
  }
  expect(await bodiesIn(ada, plan)).toEqual([]);
});

it("does not fall back on an earlier Plan after a refused join", async () => {
  const { plan, adas } = await pair();
  await adas.ask("plan:join", plan.id);
  await adas.ask("plan:join", NOBODY);
  expect(await adas.ask("message:send", { body: "Per l'altro gruppo" })).toMatchObject(refused(400, "no_plan_joined"));
});

it("stores a retried send once, also from two devices at once", async () => {
  const { ada, plan, adas, beas } = await pair();
  const other = await connect(await api.secondDevice(ada));
  const replies = await Promise.all([adas, other, adas].map((device) => device.say(plan, "Ci sono", { client_id: "one" })));
  expect(replies.map((reply) => reply.message.seq)).toEqual([1, 1, 1]);
  await beas.say(plan, "Anche io", { client_id: "one" });
  expect(await bodiesIn(ada, plan)).toEqual(["Ci sono", "Anche io"]);
  await eventually(() => expect(beas.bodies().sort()).toEqual(["Anche io", "Ci sono"]));
});

it("numbers concurrent messages without a gap, and keeps each sender's order", async () => {
  const { ada, plan, adas, beas } = await pair();
  const lines = (name) => Array.from({ length: 15 }, (_, index) => `${name} ${index}`);
  await Promise.all([...lines("ada").map((body) => adas.say(plan, body)), ...lines("bea").map((body) => beas.say(plan, body))]);
  const { messages } = await ada.listMessages(plan);
  expect(messages.map((message) => message.seq)).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
  for (const name of ["ada", "bea"]) expect(messages.map((message) => message.body).filter((body) => body.startsWith(name))).toEqual(lines(name));
});

it("gives a member who was away two messages of one millisecond, and a third as they return", async () => {
  const { ada, bea, plan, adas, beas } = await pair();
  const { message: lastSeen } = await adas.say(plan, "zero");
  beas.socket.close();
  await api.db.asMember(ada.id, (tx) =>
    tx.execute(sql`insert into messages (plan_id, author_id, body) values (${plan.id}, me(), 'uno'), (${plan.id}, me(), 'due')`),
  );
  await Promise.all([adas.say(plan, "tre"), connect(bea)]);
  expect(await bodiesIn(bea, { ...plan, after: lastSeen.seq })).toEqual(["uno", "due", "tre"]);
});

it("pages forwards and backwards", async () => {
  const { ada, plan, adas } = await pair();
  for (const body of "abcde") await adas.say(plan, body);
  const page = async (range) => {
    const { messages, has_more } = await ada.listMessages({ ...plan, limit: 2, ...range });
    return [messages.map((message) => message.body).join(""), has_more];
  };
  expect(await Promise.all([{}, { after: 3 }, { before: 6 }, { before: 3 }].map(page))).toEqual([
    ["ab", true],
    ["de", false],
    ["de", true],
    ["ab", false],
  ]);
  for (const after of ["-1", "x", "99999999999"]) expect(await ada.try.listMessages({ ...plan, after })).toMatchObject({ status: 400 });
});

it("counts the others' messages as unread until they are marked, for each member alone", async () => {
  const { ada, bea, plan, adas } = await pair();
  const unread = async (member) => (await member.getPlan(plan)).unread;
  for (const body of "abc") await adas.say(plan, body);
  expect([await unread(ada), await unread(bea)]).toEqual([0, 3]);
  for (const seq of [2, 1]) await bea.markRead({ ...plan, seq });
  expect(await unread(bea)).toBe(1);
  await bea.markRead({ ...plan, seq: 1000 });
  await adas.say(plan, "d");
  expect(await unread(bea)).toBe(1);
});

it("cuts off both open devices of a removed member, and keeps what they wrote under their name", async () => {
  const { ada, bea, plan, adas, beas } = await pair();
  const devices = [beas, await connect(await api.secondDevice(bea))];
  for (const device of devices) await device.ask("plan:join", plan.id);
  await beas.say(plan, "prima");
  await ada.removeMember({ ...plan, user_id: bea.id });

  await adas.say(plan, "dopo");
  await eventually(() => expect(adas.bodies().sort()).toEqual(["dopo", "prima"]));
  for (const device of devices) {
    expect(await device.ask("message:send", { body: "ancora qui" })).toMatchObject(refused(403, "no_access"));
    expect(device.bodies()).toEqual(["prima"]);
    expect(device.heard("plan:updated")).toEqual([{ plan_id: plan.id }]);
  }
  expect((await ada.listMessages(plan)).messages).toMatchObject([{ author_nickname: bea.nickname }, { body: "dopo" }]);
});

it("closes the sockets of a session that ends, and no others", async () => {
  const { bea, plan, beas } = await pair();
  const other = await connect(await api.secondDevice(bea));
  await bea.signOut();
  await beas.closed();
  expect(await other.say(plan, "Io resto")).toMatchObject({ ok: true });
});

describe("bad input", () => {
  it("takes 1 to 2,000 characters, where an emoji is one", async () => {
    const { plan, adas } = await pair();
    expect(await adas.say(plan, "🎷".repeat(LIMITS.message))).toMatchObject({ ok: true });
    for (const body of ["", " \n", "x".repeat(LIMITS.message + 1), "a\0b", "\ud83c", 7, undefined])
      expect(await adas.say(plan, body)).toMatchObject(refused(400, "bad_message"));
  });

  it("survives any payload, with or without an acknowledgement, and logs none of it", async () => {
    const { plan, adas } = await pair();
    const payloads = [
      null,
      7,
      "segreto",
      [],
      { plan_id: { segreto: 1 } },
      { body: "segreto", plan_id: plan.id, client_id: {} },
      Buffer.from("segreto"),
    ];
    for (const name of ["plan:join", "message:send"]) {
      adas.socket.emit(name);
      for (const payload of payloads) {
        adas.socket.emit(name, payload);
        expect(await adas.ask(name, payload)).toMatchObject({ ok: false, status: 400 });
      }
    }
    for (const name of ["error", "message:new", "__proto__"]) adas.socket.emit(name, "segreto");
    adas.socket.emit("message:send", { plan_id: plan.id, body: "senza ricevuta" });
    await eventually(() => expect(adas.bodies()).toEqual(["senza ricevuta"]));
    expect(api.logged).toEqual([]);
  });

  it("closes a connection that sends more than a message could hold", async () => {
    const { ada, plan, adas } = await pair();
    adas.socket.emit("message:send", { plan_id: plan.id, body: "x".repeat(40_000) });
    await adas.closed();
    expect(await bodiesIn(ada, plan)).toEqual([]);
  });

  it("refuses a message once the chat is full", async () => {
    const { ada, plan, adas } = await pair();
    await api.db.asOwner((tx) => tx.execute(sql`update plans set last_seq = ${LIMITS.messages} where id = ${plan.id}`));
    expect(await adas.say(plan, "ancora")).toMatchObject(refused(409, "too_many_messages"));
    expect(await bodiesIn(ada, plan)).toEqual([]);
  });
});
