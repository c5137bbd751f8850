import fc from "fast-check";
import { ApiError } from "@/services/api";
import { createChat } from "@/services/chat";
import { createLink } from "@/services/socket";
import { createChatServer, idOf, PLAN, settled } from "./support/social";

async function openChat(before = () => {}) {
  const server = createChatServer();
  before(server);
  const link = createLink(async (token) => server.open(token));
  const onLost = jest.fn();
  const chat = createChat({ planId: PLAN, api: server, link, onLost });
  await link.start("token");
  const close = chat.open();
  await settled();
  const state = chat.state.getState;
  return { server, chat, onLost, close, state, bodies: () => state().messages.map((message) => message.body) };
}

it("opens on the latest messages, and loads earlier ones on request", async () => {
  const all = Array.from({ length: 70 }, (_, index) => `m${index}`);
  const { chat, state, bodies } = await openChat((server) => all.forEach((body) => server.store(body)));
  expect([bodies(), state().hasOlder]).toEqual([all.slice(20), true]);
  await chat.loadOlder();
  expect([bodies(), state().hasOlder, state().cursor]).toEqual([all, false, 70]);
});

it("shows two messages sent while away and a third on return, once each and in order", async () => {
  const { server, bodies } = await openChat();
  server.cut();
  server.post("uno");
  server.post("due");
  server.restore();
  server.post("tre");
  await settled();
  expect(bodies()).toEqual(["uno", "due", "tre"]);
});

it("ends with every message once and in order, however they were dropped, repeated or overtaken", async () => {
  const steps = fc.array(fc.constantFrom("post", "miss", "repeat", "erase", "cut", "restore", "wait"), { maxLength: 25 });
  const property = fc.asyncProperty(steps, async (script) => {
    const { server, state, bodies } = await openChat();
    const acts = {
      post: () => server.post(`m${server.lastSeq}`),
      miss: () => server.store(`m${server.lastSeq}`),
      repeat: () => server.emit("message:new", server.messages[server.messages.length >> 1]),
      // A number whose message went with its author's account.
      erase: () => server.lastSeq++,
      cut: server.cut,
      restore: server.restore,
      wait: settled,
    };
    for (const step of [...script, "restore", "post", "wait"]) await acts[step]();
    expect(bodies()).toEqual(server.messages.map((message) => message.body));
    expect(state().cursor).toBe(server.lastSeq);
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

it("ignores another Plan's messages, and any once it is closed", async () => {
  const { server, close, bodies } = await openChat();
  server.emit("message:new", { ...server.store("altrove"), plan_id: idOf(9) });
  close();
  server.post("tardi");
  await settled();
  expect(bodies()).toEqual([]);
});

it("clears the draft on a send, and shows it once though both its echo and its acknowledgement arrive", async () => {
  const { chat, state, bodies } = await openChat();
  chat.setDraft("ciao");
  const sending = chat.send("ciao");
  expect(state().draft).toBe("");
  await sending;
  expect([bodies(), state().unsent]).toEqual([["ciao"], []]);
});

it("keeps a send that failed offline until it is retried", async () => {
  const { server, chat, state, bodies } = await openChat();
  server.cut();
  await chat.send("ciao");
  server.restore();
  await settled();
  expect(state().unsent).toMatchObject([{ body: "ciao", error: { code: "offline" } }]);
  expect(server.messages).toEqual([]);
  await chat.retry(state().unsent[0]);
  expect([bodies(), state().unsent]).toEqual([["ciao"], []]);
});

it("stores a message once when its acknowledgement was lost", async () => {
  const { server, chat, state, bodies } = await openChat();
  server.losesAcks = true;
  await chat.send("ciao");
  expect(state().unsent).toMatchObject([{ error: { code: "timeout" } }]);
  server.losesAcks = false;
  await chat.retry(state().unsent[0]);
  expect([bodies(), server.messages.length, state().unsent]).toEqual([["ciao"], 1, []]);
});

it("reports a failed catch-up, and recovers on a retry", async () => {
  const { server, chat, state, bodies } = await openChat();
  jest.spyOn(server, "listMessages").mockRejectedValueOnce(new ApiError(500, "server_error"));
  server.store("uno");
  server.post("due");
  await settled();
  expect(state()).toMatchObject({ error: { status: 500 }, cursor: 0 });
  await chat.catchUp();
  expect([bodies(), state().error]).toEqual([["uno", "due"], null]);
});

it("reports lost access, on a send and on reconnecting", async () => {
  const { server, chat, onLost } = await openChat();
  server.admitted = false;
  await chat.send("ci sono ancora?");
  expect(onLost).toHaveBeenCalledTimes(1);
  server.cut();
  server.restore();
  await settled();
  expect(onLost).toHaveBeenCalledTimes(2);
});
