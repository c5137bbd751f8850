import { createFake } from "@mood-events/core/fake";
import { api, ApiError, configureApi, createClient } from "@/services/api";
import { createChat } from "@/services/chat";
import { createLink } from "@/services/socket";
import { setSaved, syncSaves, unsentSaveCount, useSaves } from "@/stores/saves";
import { startSession } from "@/stores/session";
import { createEmitter } from "./support/emitter";
import { eventOf, idOf, NOW } from "./support/rows";
import { settled } from "./support/social";

const PASSWORD = "sotto i portici";

let fake;
beforeEach(() => {
  fake = createFake({ events: [eventOf(1), eventOf(2)], now: () => Date.parse(NOW) });
  configureApi({ transport: (request) => fake.transport(request).catch(({ status, code }) => Promise.reject(new ApiError(status, code))) });
});

test("the client and the saves store work against the in-memory API", async () => {
  await startSession(await api.signUp({ email: "ada@example.org", password: PASSWORD }));

  const { events } = await api.listEvents({ city: "bologna", day: NOW.slice(0, 10) });
  for (const event of [...events, eventOf(3)]) await setSaved(event, true);
  await setSaved(events[0], false);
  await syncSaves();

  expect([[...useSaves.getState().ids], unsentSaveCount()]).toEqual([[idOf(2)], 0]);
  expect((await api.listSaves()).events).toMatchObject([{ id: idOf(2), saved_at: NOW }]);
});

test("a chat catches up with the in-memory API after a drop", async () => {
  const { token } = await api.signUp({ email: "ada@example.org", password: PASSWORD });
  const ada = createClient((request) => fake.transport({ ...request, token }));
  await ada.updateMe({ nickname: "ada" });
  const { id } = await ada.createPlan({ event_id: idOf(1), title: "Venerdì" });
  const socket = createEmitter({
    "plan:join": () => ({ ok: true }),
    "message:send": async (input) => ({ ok: true, message: await fake.sendMessage(input, token) }),
  });
  const link = createLink(async () => socket.open(token));
  const chat = createChat({ planId: id, api: ada, link });
  await link.start(token);
  chat.open();

  await chat.send("da qui");
  socket.cut();
  await fake.sendMessage({ plan_id: id, body: "da un altro telefono" }, token);
  socket.restore();
  await settled();
  expect(chat.state.getState().messages.map(({ body }) => body)).toEqual(["da qui", "da un altro telefono"]);
});
