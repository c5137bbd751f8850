import fc from "fast-check";
import { CATEGORIES, MOODS } from "#core";
import { closeSockets, connect, planWith, startSocial } from "../social/support.js";
import { HERE, listingsOf, TITLES } from "./catalogue.js";
import { FEELINGS } from "./feelings.js";

// Saves count only once there are several in one category.
const LISTINGS = listingsOf([...TITLES, "Concerto rock", "Concerto blues", "Concerto folk"].map((title) => ({ title })));

let api, events;
beforeAll(async () => {
  api = await startSocial();
  await api.import(LISTINGS);
  ({ events } = await (await api.person()).listEvents(HERE));
});
afterAll(() => api.close());

const anEvent = fc.nat(LISTINGS.length - 1);
const aMood = fc.constantFrom(...MOODS.map(({ id }) => id));
const aFeeling = fc.constantFrom(...FEELINGS.map(({ word }) => word));
const aQuery = fc.oneof(aFeeling, fc.constantFrom("jazz", "festa", "mostra concerto", "teatro"));
const tasteKeys = [...MOODS.map(({ id }) => `mood:${id}`), ...CATEGORIES.map(({ id }) => `category:${id}`)];
const some = (arbitrary) => fc.array(arbitrary, { maxLength: 4 });

const choices = fc.record({
  tastes: fc.dictionary(fc.constantFrom(...tasteKeys), fc.constantFrom(1, -1), { maxKeys: 5 }),
  saves: fc.subarray([...LISTINGS.keys()]),
  mood: aMood,
});
const history = fc.record({
  nickname: aFeeling,
  views: some(anEvent),
  searches: some(aQuery),
  moods: some(aMood),
  friends: fc.array(fc.record({ saved: anEvent, planned: anEvent, said: aFeeling }), { maxLength: 2 }),
});

let people = 0;
async function personWith({ tastes, saves }, { nickname, views, searches, moods, friends }) {
  const person = await api.person({ nickname: `${nickname}${people++}` });
  await person.setTastes({ tastes });
  for (const index of saves) await person.saveEvent({ event_id: events[index].id });
  for (const index of views) await person.getEvent({ id: events[index].id });
  for (const q of searches) await person.searchEvents({ ...HERE, q });
  for (const mood of moods) await person.listEvents({ ...HERE, mood });
  for (const { saved, planned, said } of friends) {
    const friend = await api.person();
    await friend.saveEvent({ event_id: events[saved].id });
    const plan = await planWith(events[planned], person, friend);
    expect(await (await connect(person)).say(plan, `Sono ${said}`)).toMatchObject({ ok: true });
  }
  return person;
}

/** Whole replies: the order, the scores, and the tags that each reason is worded from. */
const shownTo = async (person, { mood }) => ({
  day: await person.listEvents(HERE),
  inMood: await person.listEvents({ ...HERE, mood }),
  found: await person.searchEvents({ ...HERE, q: "jazz festa mostra teatro concerto" }),
  opened: await person.getEvent({ id: events[0].id, mood }),
});

test("the same choices give the same order, scores and reasons, whatever else two people have done", async () => {
  const property = fc.asyncProperty(choices, history, history, async (chosen, one, other) => {
    const shown = await shownTo(await personWith(chosen, one), chosen);
    expect(shown.day.events).toHaveLength(events.length);
    expect(await shownTo(await personWith(chosen, other), chosen)).toEqual(shown);
  });
  await fc.assert(property.afterEach(closeSockets), { seed: 20270514, numRuns: 10, endOnFailure: true });
}, 120_000);

test("saves do change the scores, so the comparison can tell two people apart", async () => {
  const [one, other] = await api.people(2);
  for (const { id } of events) await one.saveEvent({ event_id: id });
  const ranks = async (person) => (await person.listEvents(HERE)).events.map(({ rank }) => rank);
  expect(await ranks(one)).not.toEqual(await ranks(other));
});
