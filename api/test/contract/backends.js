// The real server and the fake, behind one shape and with the same events.
import { CALLS, Event, Refusal } from "#core";
import { createFake } from "#core/fake";
import { startMailingApi } from "../accounts/support.js";
import { clientFor } from "../support/client.js";
import { CLOCK, listing, TODAY } from "../support/settings.js";

const ROWS = [
  listing("jazz", { title: "Concerto jazz", category: "music", description: "Un trio jazz dal vivo. ".repeat(20) }),
  listing("yoga", { title: "Yoga e meditazione al parco", starts_at: `${TODAY}T19:00` }),
  listing("dj", { title: "Dj set techno", starts_at: `${TODAY}T22:00` }),
];

export async function startBackends() {
  const api = await startMailingApi();
  await api.import(ROWS);
  const reader = await api.member("reader");
  const { events: ranked } = await reader.listEvents({ city: "bologna", day: TODAY });
  const events = await Promise.all(ranked.map(({ id }) => reader.getEvent({ id }).then(Event.parse)));
  const fake = createFake({ events, now: () => Date.parse(CLOCK) });

  const server = {
    mails: api.mails,
    async send(name, input, token) {
      const { ok, data, status, code } = await clientFor(api.url, token).try[name](input);
      return ok ? CALLS[name].reply.parse(data) : `${status} ${code}`;
    },
  };
  const inMemory = {
    mails: fake.mails,
    send: (name, input, token) =>
      fake
        .transport({ call: CALLS[name], input, token })
        .catch((error) => (error instanceof Refusal ? `${error.status} ${error.code}` : Promise.reject(error))),
  };
  const eventId = (sourceId) => events.find(({ source_id }) => source_id === sourceId).id;
  return { server, fake: inMemory, callNames: fake.callNames, eventId, close: api.close };
}

/** Each call gives its data, or a refusal as "404 no_event". */
export const clientOf = (backend, token) => Object.fromEntries(Object.keys(CALLS).map((name) => [name, (input) => backend.send(name, input, token)]));
