import { checkInput, Id, LIMITS, MessageSend, refusal } from "#core";
import { findLastSeq, sendMessage } from "../db/queries/messages.js";
import { toRefusal } from "../middlewares/errors.js";
import { userRoom } from "./rooms.js";

/** Answers one socket's `plan:join` and `message:send`. `spend` counts each against its user's rate. */
export function serveChat(socket, { db, clock, log, authenticate }, spend) {
  let joined;
  let turn = Promise.resolve();

  // A socket's events are handled one at a time, so that its messages are stored in the order in which it sent them.
  function inTurn(work) {
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  }

  function on(name, planIdOf, handle) {
    socket.on(name, async (...args) => {
      const acknowledge = typeof args.at(-1) === "function" ? args.pop() : () => {};
      const [payload] = args;
      try {
        await spend(socket.data.userId);
        acknowledge({ ok: true, ...(await inTurn(async () => handle(await authenticate(socket.handshake.auth.token), payload))) });
      } catch (error) {
        const { status, code, message } = toRefusal(error);
        if (status >= 500) log.error(name, error);
        const refused = { ok: false, status, code, error: message, plan_id: Id.safeParse(planIdOf(payload)).data ?? null };
        acknowledge(refused);
        socket.emit("plan:error", refused);
      }
    });
  }

  async function join(member, payload) {
    // After a refused join, a send that names no Plan must not land in the one before.
    joined = undefined;
    const planId = checkInput(Id, payload);
    const last_seq = await db.asMember(member.id, (tx) => findLastSeq(tx, planId));
    if (last_seq === undefined) throw refusal("no_access");
    joined = planId;
    return { last_seq };
  }

  async function send(member, payload) {
    const input = { plan_id: joined, ...checkInput(MessageSend, payload) };
    if (!input.plan_id) throw refusal("no_plan_joined");
    const { message, recipients } = await db.asMember(member.id, async (tx) => {
      const sent = await sendMessage(tx, input, clock.now());
      if (sent.message.seq > LIMITS.messages) throw refusal("too_many_messages");
      return sent;
    });
    // To Socket.IO, no rooms means everyone.
    if (recipients.length) socket.nsp.to(recipients.map(userRoom)).emit("message:new", message);
    return { message };
  }

  on("plan:join", (payload) => payload, join);
  on("message:send", (payload) => payload?.plan_id ?? joined, send);
}
