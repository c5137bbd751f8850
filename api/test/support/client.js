// Calls the API by the names in core's CALLS.
import { CALLS } from "#core";

export const PASSWORD = "sotto i portici alle otto";

/** `client.try.NAME(input)` gives the whole reply with its `status`. `client.NAME(input)` gives its data, checked against the schema, or throws. */
export function clientFor(url, token) {
  const client = { url, token, try: {} };
  for (const call of Object.values(CALLS)) {
    client.try[call.name] = async (input = {}) => {
      const rest = { ...input };
      const path = call.path.replace(/:(\w+)/g, (_, name) => {
        delete rest[name];
        return encodeURIComponent(input[name]);
      });
      const [query, body] = call.method === "GET" ? [`?${new URLSearchParams(JSON.parse(JSON.stringify(rest)))}`] : ["", JSON.stringify(rest)];
      const headers = { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) };
      const reply = await fetch(url + path + query, { method: call.method, headers, body });
      return { status: reply.status, ...JSON.parse(await reply.text()) };
    };
    client[call.name] = async (input) => {
      const reply = await client.try[call.name](input);
      if (!reply.ok) throw new Error(`${call.name} gave ${reply.status} ${reply.code}: ${reply.error}`);
      call.reply.parse(reply.data);
      return reply.data;
    };
  }
  return client;
}

/** Signs up NICKNAME@example.org, sets its Profile, and gives its client, with `id`, `nickname` and `email`. */
export async function newMember(url, nickname, profile = {}) {
  const email = `${nickname}@example.org`;
  const member = clientFor(url, (await clientFor(url).signUp({ email, password: PASSWORD })).token);
  const { id } = await member.updateMe({ nickname, default_city_id: "bologna", ...profile });
  return Object.assign(member, { id, nickname, email });
}
