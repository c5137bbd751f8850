import { LIMITS } from "#core";
import { clientFor } from "../support/client.js";
import { disconnectFrom, onPostgres } from "../support/databases.js";
import { eventually } from "../support/eventually.js";
import { newProduct } from "../support/product.js";
import { closeSockets, connect, eventsOf, LISTINGS, planWith, refused } from "./support.js";

(onPostgres ? describe : describe.skip)("two servers on one PostgreSQL database", () => {
  let product, here, there, ada, events;
  let made = 0;

  beforeAll(async () => {
    product = await newProduct();
    await product.import(LISTINGS);
    [here, there] = await Promise.all([product.serve(), product.serve()]);
    ada = await here.member("ada");
    events = await eventsOf(ada);
  });
  afterEach(closeSockets);
  afterAll(() => product.close());

  /** Ada is on one server, and her guest on the other. */
  async function apart(event = events.jazz) {
    const guest = await there.member(`ospite${made++}`);
    return { guest, plan: await planWith(event, ada, guest), adas: await connect(ada), guests: await connect(guest) };
  }

  it("carry chat both ways, a message too long for NOTIFY included", async () => {
    const { plan, adas, guests } = await apart();
    const long = "🎷".repeat(LIMITS.message);
    await adas.say(plan, long);
    await guests.say(plan, "Arrivo");
    for (const device of [adas, guests]) await eventually(() => expect(device.bodies().sort()).toEqual(["Arrivo", long]));
  });

  it("hold a removal from the very next message", async () => {
    const { guest, plan, adas, guests } = await apart();
    const witness = await connect(clientFor(there.url, ada.token));
    for (let round = 1; round <= 10; round++) {
      await ada.removeMember({ ...plan, user_id: guest.id });
      await adas.say(plan, "senza di te");
      expect(await guests.say(plan, "e io?")).toMatchObject(refused(403, "no_access"));
      await eventually(() => expect(witness.bodies()).toHaveLength(round));
      await ada.inviteMember({ ...plan, user_id: guest.id });
      await guest.answerInvite({ ...plan, state: "accepted" });
    }
    await guests.settled();
    expect(guests.bodies()).toEqual([]);
    expect(guests.heard("plan:updated")).toHaveLength(30);
  });

  it("hold a sign-out", async () => {
    const { guest, guests } = await apart();
    await clientFor(here.url, guest.token).signOut();
    await guests.closed();
    expect(await guest.try.listPlans()).toMatchObject(refused(401, "signed_out"));
  });

  it("both learn that an event is cancelled", async () => {
    const { guest, plan, adas, guests } = await apart(events.rock);
    await product.import(LISTINGS.map((row) => (row.id === "rock" ? { ...row, status: "cancelled" } : row)));
    for (const device of [adas, guests]) await eventually(() => expect(device.heard("plan:updated")).toEqual([{ plan_id: plan.id }]));
    for (const member of [ada, guest]) {
      expect((await member.getPlan(plan)).event.status).toBe("cancelled");
      expect(Object.keys(await eventsOf(member))).toEqual(["jazz"]);
    }
  });

  it("make their clients catch up after losing the database, and carry chat again", async () => {
    const { guest, plan, adas, guests } = await apart();
    const database = new URL(product.env.DATABASE_URL).pathname.slice(1);
    await disconnectFrom(database);
    await Promise.all([adas.closed(), guests.closed()]);
    // A server that is still coming back cuts its sockets again, so each try takes new ones. A message may arrive during a later try.
    const readers = [];
    await eventually(async () => {
      const [sender, reader] = [await connect(ada), await connect(guest)];
      readers.push(reader);
      await sender.say(plan, "Di nuovo qui");
      await reader.settled();
      expect(readers.flatMap((each) => each.bodies())).toContain("Di nuovo qui");
    });
  });

  it("stop cleanly with sockets open", async () => {
    await apart();
    for (const server of [here, there]) expect(await server.stop()).toMatchObject({ code: 0 });
  });
});
