// Saved events: what the server is known to hold, overlaid with a queue of the last unsent intent for each event.
import { SavedEvent, italianIso } from "@mood-events/core";
import { z } from "zod";
import { create } from "zustand";
import { errorText, i18n } from "@/i18n";
import { api } from "@/services/api";
import { serverNow } from "@/services/clock";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { createTurns } from "@/services/turns";
import { toast } from "./notices";
import { currentUserId, onSessionEnd, onSessionStart } from "./session";

const Queue = z.record(z.string(), z.object({ saved: z.boolean(), event: SavedEvent }));
const listKey = (userId) => `saves:${userId}`;
const queueKey = (userId) => `save-queue:${userId}`;

const EMPTY = { confirmed: [], queue: {}, events: [], ids: new Set(), loaded: false, fetches: 0, error: null };

/**
 * `events` and `ids` are what the user sees as saved. `loaded` is false until a list has come from the server or the device, and
 * `fetches` counts those from the server.
 */
export const useSaves = create(() => EMPTY);

export const useIsSaved = (id) => useSaves((saves) => saves.ids.has(id));

export const unsentSaveCount = () => Object.keys(useSaves.getState().queue).length;

function applied(events, intents) {
  const touched = new Set(intents.map(({ event }) => event.id));
  const added = intents.filter(({ saved }) => saved).map(({ event }) => event);
  return [...added.reverse(), ...events.filter(({ id }) => !touched.has(id))];
}

function update(changes) {
  const { confirmed, queue } = { ...useSaves.getState(), ...changes };
  const events = applied(confirmed, Object.values(queue));
  useSaves.setState({ ...changes, events, ids: new Set(events.map(({ id }) => id)) });
}

const deviceTurn = createTurns();

// The tabs of a browser share the stored queue, so each change is made to what is stored and never replaces it.
const editStoredQueue = (userId, edit) =>
  deviceTurn(async () => writeStored(queueKey(userId), edit((await readStored(queueKey(userId), Queue)) ?? {})));

async function sendIntent(userId, intent) {
  const { id, title } = intent.event;
  const refusal = await api[intent.saved ? "saveEvent" : "unsaveEvent"]({ event_id: id }).then(
    () => null,
    (error) => (error.refused ? error : Promise.reject(error)),
  );
  if (userId !== currentUserId()) return;
  if (refusal && intent.saved) toast(i18n.t("event.saveRefused", { title, reason: errorText(refusal) }), { tone: "error" });

  const before = useSaves.getState();
  const confirmed = refusal && intent.saved ? before.confirmed : applied(before.confirmed, [intent]);
  // The user may have changed their mind while this was on its way, and that newer intent stays.
  const queue = Object.fromEntries(Object.entries(before.queue).filter(([, waiting]) => waiting !== intent));
  update({ confirmed, queue });
  const withoutSent = ({ [id]: waiting, ...others }) => (waiting?.saved === !intent.saved ? { ...others, [id]: waiting } : others);
  await Promise.all([writeStored(listKey(userId), confirmed), editStoredQueue(userId, withoutSent)]);
}

async function sendQueue(userId) {
  while (userId === currentUserId() && unsentSaveCount() > 0) await sendIntent(userId, Object.values(useSaves.getState().queue)[0]);
}

async function fetchList(userId) {
  if (userId !== currentUserId()) return;
  const { events } = await api.listSaves();
  if (userId !== currentUserId()) return;
  update({ confirmed: events, loaded: true, fetches: useSaves.getState().fetches + 1, error: null });
  await writeStored(listKey(userId), events);
}

const serverTurn = createTurns();

// One exchange at a time, so that a list asked for before a save cannot arrive after it and undo it.
async function inTurn(exchange) {
  const userId = currentUserId();
  if (userId) await serverTurn(() => exchange(userId)).catch((error) => userId === currentUserId() && useSaves.setState({ error }));
}

/** Sends the queue. Like `syncSaves` it never rejects: a failure is left in `error`, and the queue is kept. */
export const sendSaves = () => inTurn(sendQueue);

/** Sends the queue, then fetches the list. */
export const syncSaves = () => inTurn((userId) => sendQueue(userId).then(() => fetchList(userId)));

/** Shows at once, is written to the device, and is sent when it can be. */
export async function setSaved(event, saved) {
  const intent = { saved, event: SavedEvent.parse({ ...event, saved_at: italianIso(serverNow()) }) };
  const queue = { ...useSaves.getState().queue, [event.id]: intent };
  update({ queue });
  const written = await editStoredQueue(currentUserId(), (stored) => ({ ...stored, [event.id]: intent }));
  await sendSaves();
  if (!written && unsentSaveCount() > 0) toast(errorText("storage_failed"), { tone: "error" });
}

onSessionStart(async ({ id }) => {
  const [confirmed, queue] = await Promise.all([readStored(listKey(id), z.array(SavedEvent)), readStored(queueKey(id), Queue)]);
  update({ confirmed: confirmed ?? [], queue: queue ?? {}, loaded: confirmed !== null, error: null });
});

onSessionEnd(({ userId, expired }) => {
  useSaves.setState(EMPTY);
  return deviceTurn(() => removeStored(expired ? [listKey(userId)] : [listKey(userId), queueKey(userId)]));
});
