// The embedded database runs one transaction at a time, so only a PostgreSQL server makes these race.
import { befriend, connect, planWith, startSocial } from "./support.js";

const ROUNDS = 4;

let api;
beforeAll(async () => (api = await startSocial()));
afterAll(() => api.close());

/** Two friends, each in a Plan of the other's, and everything that they could be doing there. */
async function busyPair() {
  const { jazz, rock } = api.events;
  const [ada, bea, third] = await api.people(3);
  const plans = [await planWith(jazz, ada, bea), await planWith(jazz, bea, ada)];
  const acts = [];
  for (const [who, other] of [
    [ada, bea],
    [bea, ada],
  ]) {
    await befriend(who, third);
    const device = await connect(who);
    for (const plan of plans) {
      const proposal_id = (await who.addProposal({ ...plan, kind: "note", value: "Porto il pane" })).proposals[0].id;
      const input = { ...plan, proposal_id, value: 1, seq: 1, event_id: rock.id, title: "Sabato", user_id: third.id };
      for (const name of ["vote", "markRead", "proposeEvent", "updatePlan", "inviteMember", "getPlan"]) acts.push(() => who.try[name](input));
      // A deleted account's socket closes without an answer.
      acts.push(() => device.say(plan, "Ci sono").catch(() => ({})));
    }
    const input = { event_id: rock.id, title: "Sabato", user_id: other.id, tastes: { "category:talk": 1 }, share_saves: true };
    for (const name of ["createPlan", "saveEvent", "setTastes", "updateMe", "requestFriend", "getFriend"]) acts.push(() => who.try[name](input));
  }
  return { ada, bea, third, plans, acts };
}

it.each([
  ["both accounts are deleted", ({ ada, bea }) => [ada.deleteMe(), bea.deleteMe()]],
  ["the invitee's account is deleted", ({ third }) => [third.deleteMe()]],
  ["the Plans are deleted", ({ ada, bea, plans }) => [ada.deletePlan(plans[0]), bea.deletePlan(plans[1])]],
  ["the friendships end", ({ ada, bea, third }) => [ada, bea].map((who) => who.removeFriend({ user_id: third.id }))],
  [
    "one is removed and the other leaves",
    ({ ada, bea, plans }) => plans.map((plan, index) => ada.removeMember({ ...plan, user_id: [bea, ada][index].id })),
  ],
])("no call fails on the server while %s", async (_name, end) => {
  for (let round = 0; round < ROUNDS; round++) {
    const pair = await busyPair();
    const start = (acts) => acts.map((act) => act());
    const at = (round * pair.acts.length) / ROUNDS;
    const replies = await Promise.all([...start(pair.acts.slice(0, at)), ...end(pair), ...start(pair.acts.slice(at))]);
    expect([replies.filter(({ status }) => status >= 500), api.logged]).toEqual([[], []]);
  }
});
