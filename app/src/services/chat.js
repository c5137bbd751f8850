// One Plan's conversation, outside React.
import { LIMITS, Message } from "@mood-events/core";
import { createStore } from "zustand/vanilla";
import { createTurns } from "./turns";

const PAGE = 50;

const newClientId = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

/**
 * In its `state`, `messages` are in order of `seq`, and none up to `cursor` is missing since the first. `unsent` are the user's own,
 * `{client_id, body, error}`, until the server has them. `onLost` is called when the server says that the user is no longer in the Plan.
 */
export function createChat({ planId, api, link, onLost }) {
  const state = createStore(() => ({ messages: [], cursor: 0, unsent: [], draft: "", loaded: false, hasOlder: false, error: null }));
  const { getState, setState } = state;
  const nextTurn = createTurns();

  function take(arrived, completeUpTo = 0) {
    const bySeq = new Map([...getState().messages, ...arrived].map((message) => [message.seq, message]));
    let cursor = Math.max(getState().cursor, completeUpTo);
    while (bySeq.has(cursor + 1)) cursor++;
    const unsent = getState().unsent.filter(({ client_id }) => !arrived.some((message) => message.client_id === client_id));
    setState({ messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq), cursor, unsent });
  }

  const inTurn = (exchange) =>
    nextTurn(exchange).then(
      () => setState({ error: null }),
      (error) => (error.status === 403 ? onLost() : setState({ error })),
    );

  async function fetchBefore(before) {
    const { messages, has_more } = await api.listMessages({ id: planId, before, limit: PAGE });
    take(messages, messages.at(-1)?.seq);
    setState({ loaded: true, hasOlder: has_more });
  }

  // The server's answer also steps over numbers whose messages went with their author's account.
  async function fetchNewer() {
    if (!getState().loaded) return fetchBefore(LIMITS.messages + 1);
    const { messages, has_more } = await api.listMessages({ id: planId, after: getState().cursor });
    take(messages, messages.at(-1)?.seq);
    return has_more && fetchNewer();
  }

  const hasGap = () => getState().messages.at(-1)?.seq > getState().cursor;

  function receive(message) {
    take([message]);
    if (hasGap()) inTurn(() => hasGap() && fetchNewer());
  }

  const catchUp = () =>
    inTurn(async () => {
      if (link.status.getState().connected) await link.ask("plan:join", planId);
      await fetchNewer();
    });

  const mark = (client_id, error) =>
    setState(({ unsent }) => ({ unsent: unsent.map((each) => (each.client_id === client_id ? { ...each, error } : each)) }));

  /** A retry keeps its `client_id`, so a message whose acknowledgement was lost is still stored once. */
  async function retry({ client_id, body }) {
    mark(client_id, null);
    try {
      receive(Message.parse((await link.ask("message:send", { plan_id: planId, body, client_id })).message));
    } catch (error) {
      if (error.status === 403) onLost();
      else mark(client_id, error);
    }
  }

  return {
    state,
    catchUp,
    retry,
    loadOlder: () => inTurn(() => getState().hasOlder && fetchBefore(getState().messages[0]?.seq ?? getState().cursor + 1)),
    setDraft: (draft) => setState({ draft }),

    send(body) {
      const message = { client_id: newClientId(), body, error: null };
      setState(({ unsent }) => ({ unsent: [...unsent, message], draft: "" }));
      return retry(message);
    },

    /** Follows the conversation, through any drop of the connection. Returns the function that stops it. */
    open() {
      const stops = [
        link.on("connect", catchUp),
        link.on("message:new", (payload) => {
          const { data: message } = Message.safeParse(payload);
          if (message?.plan_id === planId) receive(message);
        }),
      ];
      catchUp();
      return () => stops.forEach((stop) => stop());
    },
  };
}
