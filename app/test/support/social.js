// One Plan on a small stand-in server, for the chat's and the stores' tests.
import { ApiError } from "@/services/api";
import { createEmitter } from "./emitter";
import { eventOf, idOf, NOW, profileOf } from "./rows";

export { idOf, NOW };
export const [ADA, BEA, PLAN] = [idOf(1), idOf(2), idOf(3)];

export const profile = profileOf(1);
const event = eventOf(4, { title: "Jazz" });
export const invite = { id: idOf(5), title: "Sabato", owner_nickname: "bea", state: "invited" };
export const plan = {
  ...{ id: PLAN, title: "Venerdì", owner_id: BEA, owner_nickname: "bea", state: "accepted", status: "open", created_at: NOW, updated_at: NOW },
  ...{ event_id: event.id, event, members: [], proposals: [], last_seq: 0, unread: 0 },
};

/** Lets every reply that is on its way arrive. */
export const settled = () => new Promise((resolve) => setTimeout(resolve));

/** `store` adds a message without telling anyone, and `post` also emits it. The client is Ada, for as long as `admitted` holds. */
export function createChatServer() {
  const server = { messages: [], lastSeq: 0, admitted: true, losesAcks: false };
  const noAccess = { ok: false, status: 403, code: "no_access" };

  server.store = (body, author_id = BEA, client_id = null) => {
    const seq = ++server.lastSeq;
    const message = {
      id: idOf(1000 + seq),
      plan_id: PLAN,
      seq,
      author_id,
      author_nickname: author_id === ADA ? "ada" : "bea",
      body,
      client_id,
      created_at: NOW,
    };
    server.messages.push(message);
    return message;
  };
  server.post = (...message) => server.emit("message:new", server.store(...message));

  server.listMessages = async ({ after = 0, before, limit = 3 }) => {
    if (!server.admitted) throw new ApiError(403, "no_access");
    const found = server.messages.filter(({ seq }) => seq > after && seq < (before ?? Infinity));
    return { messages: before ? found.slice(-limit) : found.slice(0, limit), has_more: found.length > limit };
  };

  const emitter = createEmitter({
    "plan:join": () => (server.admitted ? { ok: true } : noAccess),
    "message:send"({ body, client_id }) {
      if (!server.admitted) return noAccess;
      const message = server.messages.find((each) => each.client_id === client_id) ?? server.store(body, ADA, client_id);
      if (server.losesAcks) throw new Error("operation has timed out");
      server.emit("message:new", message);
      return { ok: true, message };
    },
  });
  return Object.assign(server, emitter);
}
