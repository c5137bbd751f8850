import { once } from "node:events";
import { io } from "socket.io-client";
import { startSession } from "../../src/db/queries/sessions.js";
import { createAccount } from "../../src/db/queries/accounts.js";
import { startApi } from "../support/api.js";
import { clientFor } from "../support/client.js";
import { listing, TODAY } from "../support/settings.js";

export const NOBODY = "00000000-0000-4000-8000-000000000000";
export const LISTINGS = [listing("jazz"), listing("rock")];

export const refused = (status, code) => ({ ok: false, status, code });

export async function befriend(one, other) {
  await one.requestFriend({ user_id: other.id });
  await other.answerFriend({ user_id: one.id, status: "accepted" });
}

/** A new Plan of `owner`'s, whose `guests` are made friends, are invited and accept. Gives `{id}`, as each call on a Plan takes it. */
export async function planWith(event, owner, ...guests) {
  const { id } = await owner.createPlan({ event_id: event.id, title: "Venerdì" });
  for (const guest of guests) {
    await befriend(owner, guest);
    await owner.inviteMember({ id, user_id: guest.id });
    await guest.answerInvite({ id, state: "accepted" });
  }
  return { id };
}

export async function eventsOf(member) {
  const { events } = await member.listEvents({ city: "bologna", day: TODAY });
  return Object.fromEntries(events.map((event) => [event.source_id, event]));
}

const open = new Set();

export function closeSockets() {
  for (const socket of open) socket.close();
  open.clear();
}

/** A device's socket. `heard(name)` gives the payloads of an event so far, `bodies()` those of the messages, and `ask` an acknowledgement. */
export async function connect({ url, token }) {
  const socket = io(url, { auth: { token }, transports: ["websocket"], forceNew: true, reconnection: false });
  open.add(socket);
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((connected, failed) => socket.on("connect", connected).on("connect_error", failed));
  const heard = (name) => events.filter((event) => event.name === name).map((event) => event.payload);
  // A closed socket would hold the event back for a reconnection, and never answer.
  const ask = (name, payload) => (socket.connected ? socket.emitWithAck(name, payload) : Promise.reject(new Error("The socket is closed.")));
  return {
    socket,
    heard,
    ask,
    bodies: () => heard("message:new").map((message) => message.body),
    say: (plan, body, more) => ask("message:send", { plan_id: plan.id, body, ...more }),
    closed: () => (socket.connected ? once(socket, "disconnect") : undefined),
    /** Once this returns, everything that the server had to tell this socket has arrived. */
    settled: () => ask("plan:join", NOBODY),
  };
}

/** The API with two events. `person()` and `people(n)` make members without hashing a password, which takes longer than most tests here. */
export async function startSocial(settings) {
  const api = await startApi(settings);
  await api.import(LISTINGS);
  let made = 0;

  async function person(profile = { nickname: `persona${made}` }) {
    const email = `persona${made++}@example.org`;
    const token = await api.db.asAccounts(async (tx) => startSession(tx, await createAccount(tx, { email, language: "it" })));
    const client = clientFor(api.url, token);
    const { id, nickname } = await client.updateMe(profile);
    return Object.assign(client, { id, nickname });
  }

  return {
    ...api,
    person,
    people: (count) => Promise.all(Array.from({ length: count }, () => person())),
    secondDevice: async (member) => clientFor(api.url, await api.db.asAccounts((tx) => startSession(tx, member.id))),
    events: await eventsOf(await person()),
    close() {
      closeSockets();
      return api.close();
    },
  };
}
