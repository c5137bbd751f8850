import { jest } from "@jest/globals";
import { HOUR_MS } from "#core";
import { connect, NOBODY, planWith, refused, startSocial } from "./support.js";

let api;
beforeAll(async () => (api = await startSocial({ RATE_LIMITS: "" })));
afterAll(() => api.close());

// With the time held still, no window ends however slow the machine is.
beforeEach(() => jest.spyOn(Date, "now").mockReturnValue(Date.now() + HOUR_MS));
afterEach(() => jest.restoreAllMocks());

const times = (count, attempt) => Promise.all(Array.from({ length: count }, attempt));
const overLimit = (replies) => replies.filter((reply) => reply.code === "rate_limited");

it("limits one person's messages across their devices, and nobody else's", async () => {
  const [ada, bea] = await api.people(2);
  const plan = await planWith(api.events.jazz, ada, bea);
  const devices = [await connect(ada), await connect(ada)];
  const replies = await times(40, (_, index) => devices[index % 2].say(plan, "ciao"));
  expect(overLimit(replies)).toMatchObject(Array(10).fill({ ...refused(429, "rate_limited"), plan_id: plan.id }));
  expect((await ada.listMessages(plan)).messages).toHaveLength(30);
  expect(await (await connect(bea)).say(plan, "piano!")).toMatchObject({ ok: true });
});

it("limits one person's connections, also when they open together", async () => {
  const ada = await api.person();
  const outcomes = await times(25, () => connect(ada).catch((error) => error.data));
  expect(overLimit(outcomes)).toHaveLength(5);
});

it.each([
  ["searchUsers", { q: "persona" }],
  ["requestFriend", { user_id: NOBODY }],
  ["updatePlan", { id: NOBODY, title: "Sabato" }],
])("limits %s", async (name, input) => {
  const ada = await api.person();
  expect(overLimit(await times(62, () => ada.try[name](input)))).toHaveLength(2);
});
