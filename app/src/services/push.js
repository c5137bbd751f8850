/**
 * The local PushService. It keeps its token in memory, and receives what the app itself passes to `fire`, so only while the app runs.
 * A vendor's version would have the same `register`, `unregister` and `onReceive`. A notification is `{planId, title, body}`.
 */
export function createLocalPush() {
  const listeners = new Set();
  let registered = null;
  return {
    register: (token) => void (registered = token),
    unregister: () => void (registered = null),
    /** Returns the function that stops it. */
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    fire(notification) {
      if (registered) for (const listener of listeners) listener(notification);
    },
  };
}

export const PushService = createLocalPush();
