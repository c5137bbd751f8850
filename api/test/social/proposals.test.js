import { jest } from "@jest/globals";
import { sql } from "drizzle-orm";
import { LIMITS } from "#core";
import { listing } from "../support/settings.js";
import { eventsOf, LISTINGS, planWith, refused, startSocial } from "./support.js";

let api, jazz, rock;
beforeAll(async () => {
  api = await startSocial();
  ({ jazz, rock } = api.events);
});
afterAll(() => api.close());

describe("proposals", () => {
  it("store a time with Italy's offset, and refuse one that is no time", async () => {
    const owner = await api.person();
    const plan = await planWith(jazz, owner);
    const { proposals } = await owner.addProposal({ ...plan, kind: "time", value: "2027-07-09T22:30:00Z" });
    expect(proposals).toMatchObject([{ kind: "time", value: "2027-07-10T00:30:00+02:00", author_id: owner.id, event: null }]);
    for (const value of ["alle otto", "2027-07-09T22:30:00", "2027-02-30T10:00:00Z", "0001-01-01T00:00:00Z"])
      expect(await owner.try.addProposal({ ...plan, kind: "time", value })).toMatchObject(refused(400, "bad_time"));
  });

  it("take another event once, as a place, and leave the Plan's own event as it is", async () => {
    const [owner, ada] = await api.people(2);
    const plan = await planWith(jazz, owner, ada);
    await ada.proposeEvent({ ...plan, event_id: rock.id });
    expect(await owner.proposeEvent({ ...plan, event_id: rock.id })).toMatchObject({
      event: { id: jazz.id },
      proposals: [{ kind: "place", value: rock.title, author_id: ada.id, event: { id: rock.id } }],
    });
    expect(await ada.try.proposeEvent({ ...plan, event_id: jazz.id })).toMatchObject(refused(422, "same_event"));
  });

  it("have one changeable vote from each member who is still in the Plan", async () => {
    const [owner, ada] = await api.people(2);
    const plan = await planWith(jazz, owner, ada);
    const proposal_id = (await owner.addProposal({ ...plan, kind: "place", value: "Sotto le torri" })).proposals[0].id;
    const vote = async (who, value) => (await who.vote({ ...plan, proposal_id, value })).proposals[0];
    await vote(owner, 1);
    expect(await vote(ada, 1)).toMatchObject({ votes_for: 2, votes_against: 0, my_vote: 1 });
    expect(await vote(ada, -1)).toMatchObject({ votes_for: 1, votes_against: 1, my_vote: -1 });
    expect(await ada.try.vote({ ...plan, proposal_id, value: 5 })).toMatchObject({ status: 400 });
    expect(await ada.try.vote({ ...(await planWith(rock, ada)), proposal_id, value: 1 })).toMatchObject(refused(404, "no_proposal"));
    await owner.removeMember({ ...plan, user_id: ada.id });
    expect((await owner.getPlan(plan)).proposals[0]).toMatchObject({ votes_for: 1, votes_against: 0, my_vote: 1 });
  });

  it("are limited in length and in number", async () => {
    const owner = await api.person();
    const plan = await planWith(jazz, owner);
    const note = (value) => owner.try.addProposal({ ...plan, kind: "note", value });
    expect(await note("x".repeat(LIMITS.proposal + 1))).toMatchObject(refused(400, "bad_proposal"));
    const limit = jest.replaceProperty(LIMITS, "proposals", 8);
    const replies = await Promise.all(Array.from({ length: LIMITS.proposals + 1 }, () => note("🎷".repeat(LIMITS.proposal))));
    limit.restore();
    expect(replies.filter((reply) => !reply.ok)).toMatchObject([refused(409, "too_many_proposals")]);
  });

  it("take the card of an event that was merged into another", async () => {
    await api.import([...LISTINGS, listing("coro")]);
    const owner = await api.person();
    const { coro } = await eventsOf(owner);
    await api.db.asOwner((tx) => tx.execute(sql`update events set merged_into = ${rock.id} where id = ${coro.id}`));
    const { proposals } = await owner.proposeEvent({ ...(await planWith(jazz, owner)), event_id: coro.id });
    expect(proposals).toMatchObject([{ event: { id: rock.id } }]);
    expect(await owner.try.proposeEvent({ ...(await planWith(rock, owner)), event_id: coro.id })).toMatchObject(refused(422, "same_event"));
  });
});
