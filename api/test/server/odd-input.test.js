// Every field of every call, given values that a careless client might send.
import { CALLS, MOOD_IDS } from "#core";
import { NOBODY, planWith, startSocial } from "../social/support.js";
import { PASSWORD } from "../support/client.js";
import { TODAY } from "../support/settings.js";

const TEXTS = ["", "ab\0cd", "ab\ud83c", "%_\\'", "İß🎷", "9".repeat(400), "1e309", "0000-01-01", "9999-12-31", "__proto__", NOBODY];
const VALUES = [...TEXTS, null, true, -1, 0.5, 2 ** 31, 1e308, [], [1], { toString: 1, valueOf: 1 }];

let api, ada, usual;
beforeAll(async () => {
  api = await startSocial();
  const [owner, guest] = await api.people(2);
  const plan = await planWith(api.events.jazz, owner, guest);
  const { proposals } = await owner.addProposal({ ...plan, kind: "note", value: "Porto il pane" });
  ada = owner;
  usual = {
    ...{ ...plan, user_id: guest.id, proposal_id: proposals[0].id, event_id: api.events.rock.id, title: "Sabato", kind: "note", value: 1, seq: 0 },
    ...{ email: "ada@example.org", password: PASSWORD, code: "12345678", token: "link", nickname: "ada", state: "accepted" },
    ...{ city: "bologna", day: TODAY, mood: MOOD_IDS[0], q: "jazz", tastes: {} },
  };
});
afterAll(() => api.close());

const usualFor = (name) =>
  ({ addProposal: { value: "Alle otto" }, answerFriend: { status: "accepted" }, getEvent: { id: api.events.jazz.id } })[name];

it.each(Object.values(CALLS).filter(({ input }) => Object.keys(input.shape).length))("$name never fails on the server", async (call) => {
  const input = { ...usual, ...usualFor(call.name) };
  expect(call.input.safeParse(input).error).toBeUndefined();
  const failed = [];
  for (const field of Object.keys(call.input.shape)) {
    const inAddress = call.method === "GET" || call.path.includes(`:${field}`);
    for (const value of inAddress ? TEXTS.map((text) => text.toWellFormed()) : VALUES) {
      const { status, ok, data } = await ada.try[call.name]({ ...input, [field]: value });
      if (status >= 500 || (ok && value !== "" && !call.reply.safeParse(data).success)) failed.push({ field, value, status });
    }
  }
  expect(failed).toEqual([]);
});
