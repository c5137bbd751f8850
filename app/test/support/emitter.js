// The in-process stand-in for Socket.IO: the same event names, and no network.
import { EventEmitter } from "node:events";

/**
 * `open(token)` gives a client, as `createLink` takes it. `handlers[name](payload, token)` gives the acknowledgement of a client's event.
 * While `reachable` is false clients wait, as real ones do, until `restore()`.
 */
export function createEmitter(handlers = {}, { reachable = true } = {}) {
  const sockets = new Set();
  const admit = () => reachable && [...sockets].filter((socket) => !socket.connected).forEach((socket) => socket.become(true));

  function open(token) {
    const events = new EventEmitter();
    const socket = {
      token,
      connected: false,
      active: false,
      hear: () => {},
      become(connected) {
        socket.connected = connected;
        events.emit(connected ? "connect" : "disconnect");
      },
      on: (name, listener) => events.on(name, listener),
      onAny: (listener) => (socket.hear = listener),
      connect() {
        socket.active = true;
        sockets.add(socket);
        admit();
      },
      disconnect() {
        socket.active = false;
        sockets.delete(socket);
        if (socket.connected) socket.become(false);
      },
      timeout: () => socket,
      emitWithAck: async (name, payload) => handlers[name](payload, token),
    };
    return socket;
  }

  const connected = () => [...sockets].filter((socket) => socket.connected);

  return {
    open,
    /** To every connected client, or to those whose token `isFor` accepts. */
    emit: (name, payload, isFor = () => true) => connected().forEach((socket) => isFor(socket.token) && socket.hear(name, payload)),
    cut() {
      reachable = false;
      connected().forEach((socket) => socket.become(false));
    },
    restore() {
      reachable = true;
      admit();
    },
  };
}
