import { create } from "zustand";
import { ApiError } from "@/services/api";
import { isOnline } from "@/services/network";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { createTurns } from "@/services/turns";
import { currentUserId, onSessionEnd, onSessionStart } from "./session";

/**
 * A copy of something that the server holds for the user, kept on the device so that it reads offline. In `useMirror`, `data` is null until
 * it has come from one or the other, and `error` is that of the last `refresh`.
 */
export function createMirror({ name, schema, fetchAll }) {
  const useMirror = create(() => ({ data: null, error: null }));
  const keyOf = (userId) => `${name}:${userId}`;
  const inTurn = createTurns();

  /** Keeps what `exchange(data)` gives. One runs at a time, so an older reply never replaces a newer one, or reaches another user. */
  function update(exchange) {
    const userId = currentUserId();
    const stillSignedIn = () => userId && userId === currentUserId();
    return inTurn(async () => {
      const data = stillSignedIn() && (await exchange(useMirror.getState().data));
      if (!stillSignedIn() || data === useMirror.getState().data) return;
      useMirror.setState({ data });
      await writeStored(keyOf(userId), data);
    });
  }

  /** Never rejects. */
  const refresh = () =>
    update(() => fetchAll()).then(
      () => useMirror.setState({ error: null }),
      (error) => useMirror.setState({ error }),
    );

  /** An `update` that the user asked for. It is not queued for later: offline, it rejects at once. */
  const change = (exchange) => (isOnline() ? update(exchange) : Promise.reject(new ApiError(0, "offline")));

  onSessionStart(async ({ id }) => useMirror.setState({ data: await readStored(keyOf(id), schema), error: null }));
  onSessionEnd(({ userId }) => {
    useMirror.setState({ data: null, error: null });
    return removeStored([keyOf(userId)]);
  });

  return { useMirror, update, refresh, change };
}
