import { Tastes } from "@mood-events/core";
import { create } from "zustand";
import { api } from "@/services/api";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { createTurns } from "@/services/turns";
import { currentUserId, onSessionEnd, onSessionStart } from "./session";

const keyOf = (userId) => `tastes:${userId}`;

/** `tastes` maps "mood:ID" and "category:ID" to 1 or -1. `loaded` is false until they have come from the server or the device. */
export const useTastes = create(() => ({ tastes: {}, loaded: false }));

let confirmed = {};
let waiting = 0;
const nextTurn = createTurns();

// One exchange at a time. The screen goes back to what the server holds only after the last, so quick taps do not flicker.
function inTurn(exchange) {
  const userId = currentUserId();
  const stillSignedIn = () => userId === currentUserId();
  waiting++;
  return nextTurn(async () => {
    const reply = stillSignedIn() && (await exchange());
    if (!stillSignedIn()) return;
    confirmed = reply.tastes;
    useTastes.setState({ loaded: true });
    await writeStored(keyOf(userId), confirmed);
  }).finally(() => --waiting === 0 && useTastes.setState({ tastes: confirmed }));
}

export const refreshTastes = () => inTurn(api.getTastes);

/** Replaces them all. It shows at once; if the server cannot be told, it is undone and the promise rejects. */
export function setTastes(tastes) {
  useTastes.setState({ tastes });
  return inTurn(() => api.setTastes({ tastes }));
}

const withTaste = ({ ...tastes }, key, weight) => {
  if (weight) tastes[key] = weight;
  else delete tastes[key];
  return tastes;
};

/** Sets one to 1 or -1, or clears it with 0, keeping those set on other devices. Fails as `setTastes` does. */
export function setTaste(key, weight) {
  useTastes.setState(({ tastes }) => ({ tastes: withTaste(tastes, key, weight) }));
  return inTurn(async () => api.setTastes({ tastes: withTaste((await api.getTastes()).tastes, key, weight) }));
}

onSessionStart(async ({ id }) => {
  const stored = await readStored(keyOf(id), Tastes);
  confirmed = stored ?? {};
  useTastes.setState({ tastes: confirmed, loaded: stored !== null });
});

onSessionEnd(({ userId }) => {
  confirmed = {};
  useTastes.setState({ tastes: confirmed, loaded: false });
  return removeStored([keyOf(userId)]);
});
