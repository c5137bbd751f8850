import { createStore } from "zustand/vanilla";
import { API_URL, ApiError } from "./api";
import { TIMEOUT_MS } from "./api/http";

const RETRY_MS = 3000;

// WebSocket only: long polling would need every request to reach the same server process.
async function openSocket(token) {
  const { io } = await import("socket.io-client");
  return io(API_URL, { auth: { token }, transports: ["websocket"], forceNew: true, autoConnect: false });
}

/** The one connection to the server, which outlives each socket. `open(token)` gives a Socket.IO client, or a stand-in for one. */
export function createLink(open) {
  const status = createStore(() => ({ connected: false }));
  const listeners = new Set();
  const tell = (name, payload) => listeners.forEach((each) => each.name === name && each.listener(payload));
  let current = null;

  function stop() {
    const ended = current;
    current = null;
    ended?.socket?.disconnect();
    clearTimeout(ended?.timer);
    status.setState({ connected: false });
  }

  async function start(token) {
    stop();
    const mine = (current = {});
    const retry = () => {
      if (current === mine) mine.timer = setTimeout(() => start(token), RETRY_MS);
    };
    // The library's own code may fail to download.
    const socket = await open(token).catch(retry);
    if (!socket || current !== mine) return;
    mine.socket = socket;
    socket.onAny(tell);
    socket.on("connect", () => {
      status.setState({ connected: true });
      tell("connect");
    });
    // Socket.IO connects again by itself after a fault, but not after the server has turned it away.
    socket.on("disconnect", () => {
      status.setState({ connected: false });
      if (!socket.active) retry();
    });
    socket.on("connect_error", ({ data }) => {
      if (data?.status === 401) tell("unauthorised");
      if (!socket.active) retry();
    });
    socket.connect();
  }

  return {
    status,
    start,
    stop,
    /** Hears one of the server's events, or "connect" or "unauthorised". Returns the function that stops it. */
    on(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return () => void listeners.delete(entry);
    },
    /** Gives the acknowledgement, or throws an ApiError. Nothing is kept to be sent later. */
    async ask(name, payload) {
      if (!status.getState().connected) throw new ApiError(0, "offline");
      const reply = await current.socket
        .timeout(TIMEOUT_MS)
        .emitWithAck(name, payload)
        .catch(() => Promise.reject(new ApiError(0, "timeout")));
      if (!reply.ok) throw new ApiError(reply.status, reply.code, reply.error);
      return reply;
    },
  };
}

const settings = { open: openSocket };

/** A test gives an `open` of its own. */
export const configureSocket = (changes) => void Object.assign(settings, changes);

export const link = createLink(async (token) => settings.open(token));
