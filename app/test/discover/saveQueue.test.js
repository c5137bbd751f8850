import AsyncStorage from "@react-native-async-storage/async-storage";
import { useNotices } from "@/stores/notices";
import { sendSaves, setSaved, syncSaves, unsentSaveCount, useSaves } from "@/stores/saves";
import { restoreSession, signOut, useSession } from "@/stores/session";
import { eventOf, failing, idOf, newPhone, server, signIn } from "./server";

beforeEach(newPhone);

const savedIds = () => [...useSaves.getState().ids];
const comeOnline = () => Object.assign(server, { calls: [], handlers: { saveEvent: () => ({}), unsaveEvent: () => ({}) } });

test("only the last intent for each event is sent", async () => {
  for (const saved of [true, false, true]) await setSaved(eventOf(1), saved);
  for (const saved of [true, false]) await setSaved(eventOf(2), saved);
  comeOnline();
  await sendSaves();
  expect(server.calls).toEqual([
    { name: "saveEvent", event_id: idOf(1) },
    { name: "unsaveEvent", event_id: idOf(2) },
  ]);
  expect([savedIds(), unsentSaveCount()]).toEqual([[idOf(1)], 0]);
});

test("a change of mind while a save is on its way is sent after it", async () => {
  comeOnline();
  let undone;
  server.handlers.saveEvent = () => {
    undone = setSaved(eventOf(1), false);
    return {};
  };
  await setSaved(eventOf(1), true);
  await undone;
  expect([server.calls.map(({ name }) => name), savedIds()]).toEqual([["saveEvent", "unsaveEvent"], []]);
});

test("a list that was asked for before a save does not undo it", async () => {
  comeOnline();
  let saved;
  server.handlers.listSaves = () => {
    saved = setSaved(eventOf(1), true);
    return { events: [] };
  };
  await syncSaves();
  await saved;
  expect(savedIds()).toEqual([idOf(1)]);
});

test.each([
  [500, "server_error"],
  [429, "rate_limited"],
  [403, "bad_reply"],
])("a %i %s keeps the save queued, through a restart with a damaged list", async (status, code) => {
  server.handlers.saveEvent = failing(status, code);
  await setSaved(eventOf(1), true);
  await AsyncStorage.setItem(`saves:${idOf(1)}`, "[{");
  useSaves.setState(useSaves.getInitialState());
  await restoreSession();
  expect([savedIds(), unsentSaveCount()]).toEqual([[idOf(1)], 1]);
});

test("a refused save is undone and shown, and holds up no other", async () => {
  await setSaved(eventOf(1), true);
  await setSaved(eventOf(2), true);
  server.handlers.saveEvent = ({ event_id }) => (event_id === idOf(1) ? failing(404, "no_event")() : {});
  await sendSaves();
  expect([savedIds(), unsentSaveCount()]).toEqual([[idOf(2)], 0]);
  expect(useNotices.getState().toast.message).toBe("“Serata 1” was not saved. This event is no longer available");
});

test("a 401 keeps the queue for that user alone, and signing out clears it", async () => {
  server.handlers.saveEvent = failing(401, "signed_out");
  await setSaved(eventOf(1), true);
  expect(useSession.getState().token).toBeNull();
  await signIn(2);
  expect(savedIds()).toEqual([]);
  await signOut();
  await signIn(1);
  expect(savedIds()).toEqual([idOf(1)]);
  await signOut();
  await signIn(1);
  expect(savedIds()).toEqual([]);
});

test("a save that another tab queued is kept when this one saves and sends", async () => {
  await setSaved(eventOf(1), true);
  // This tab was opened first, and so does not know of that save.
  useSaves.setState(useSaves.getInitialState());
  comeOnline();
  await setSaved(eventOf(2), true);
  expect(Object.keys(JSON.parse(await AsyncStorage.getItem(`save-queue:${idOf(1)}`)))).toEqual([idOf(1)]);
});
