// The real server and the fake, behind one shape and with the same events.
import { CALLS, Event, Refusal } from "#core";
import { createFake } from "#core/fake";
import { startMailingApi } from "../accounts/support.js";
import { closeSockets, connect } from "../social/support.js";
import { clientFor, PASSWORD } from "../support/client.js";
import { CLOCK, listing, TODAY } from "../support/settings.js";

const ROWS = [
  listing("jazz", { title: "Concerto jazz", category: "music", description: "Un trio jazz dal vivo. ".repeat(20) }),
  listing("yoga", { title: "Yoga e meditazione al parco", starts_at: `${TODAY}T19:00` }),
  listing("dj", { title: "Dj set techno", starts_at: `${TODAY}T22:00` }),
];

const asText = (error) => (error instanceof Refusal ? `${error.status} ${error.code}` : Promise.reject(error));

export async function startBackends() {
  const api = await startMailingApi();
  await api.import(ROWS);
  const reader = await api.member("reader");
  const { events: ranked } = await reader.listEvents({ city: "bologna", day: TODAY });
  const events = await Promise.all(ranked.map(({ id }) => reader.getEvent({ id }).then(Event.parse)));
  const fake = createFake({ events, now: () => Date.parse(CLOCK) });

  const server = {
    mails: api.mails,
    async say(input, token) {
      const { ok, message, status, code } = await (await connect({ url: api.url, token })).ask("message:send", input);
      return ok ? message : `${status} ${code}`;
    },
    async send(name, input, token) {
      const { ok, data, status, code } = await clientFor(api.url, token).try[name](input);
      return ok ? CALLS[name].reply.parse(data) : `${status} ${code}`;
    },
  };
  const inMemory = {
    mails: fake.mails,
    say: (input, token) => fake.sendMessage(input, token).catch(asText),
    send: (name, input, token) => fake.transport({ call: CALLS[name], input, token }).catch(asText),
  };
  const eventId = (sourceId) => events.find(({ source_id }) => source_id === sourceId).id;
  return {
    server,
    fake: inMemory,
    callNames: fake.callNames,
    eventId,
    close: () => {
      closeSockets();
      return api.close();
    },
  };
}

/** Each call gives its data, or a refusal as "404 no_event". */
export const clientOf = (backend, token) => Object.fromEntries(Object.keys(CALLS).map((name) => [name, (input) => backend.send(name, input, token)]));

/** A new member's client, which also has their `id`, and `say` to send a message. */
export async function join(backend, nickname, profile) {
  const { token } = await clientOf(backend).signUp({ email: `${nickname}@example.org`, password: PASSWORD });
  const client = clientOf(backend, token);
  return { ...client, id: (await client.updateMe({ nickname, ...profile })).id, say: (input) => backend.say(input, token) };
}
