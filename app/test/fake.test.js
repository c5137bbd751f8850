import { createFake } from "@mood-events/core/fake";
import { api, ApiError, configureApi } from "@/services/api";
import { setSaved, syncSaves, unsentSaveCount, useSaves } from "@/stores/saves";
import { startSession } from "@/stores/session";
import { eventOf, idOf, NOW } from "./discover/server";

test("the client and the saves store work against the in-memory API", async () => {
  const fake = createFake({ events: [eventOf(1), eventOf(2)], now: () => Date.parse(NOW) });
  configureApi({ transport: (request) => fake.transport(request).catch(({ status, code }) => Promise.reject(new ApiError(status, code))) });
  await startSession(await api.signUp({ email: "ada@example.org", password: "sotto i portici" }));

  const { events } = await api.listEvents({ city: "bologna", day: NOW.slice(0, 10) });
  for (const event of [...events, eventOf(3)]) await setSaved(event, true);
  await setSaved(events[0], false);
  await syncSaves();

  expect([[...useSaves.getState().ids], unsentSaveCount()]).toEqual([[idOf(2)], 0]);
  expect((await api.listSaves()).events).toMatchObject([{ id: idOf(2), saved_at: NOW }]);
});
