import { listing } from "../api/test/support/settings.js";
import { eventually, expectAccessible, screenshot, seen, setOffline, soon, startProduct } from "./support/index.js";
import { befriend, button, eventsOf, planWith, press, tab } from "./support/social.js";

const LISTINGS = [
  listing("jazz", { title: "Jazz sotto i portici", category: "music" }),
  listing("film", { title: "Cinema in piazza", category: "cinema" }),
  listing("coro", { title: "Coro del quartiere", category: "music" }),
];

let product, events;
beforeAll(async () => {
  product = await startProduct({ listings: LISTINGS });
  events = await eventsOf(await product.member());
});
afterEach(() => product.closePhones());
afterAll(() => product.stop());

async function openChat(member, planId) {
  const page = await product.open(member, { path: `/plan/${planId}` });
  await press(page, /^Chat/);
  return page;
}

async function say(page, text) {
  await page.getByLabel("Message", { exact: true }).fill(text);
  await press(page, "Send");
}

// The list is drawn upside down, so the page holds the newest first.
const expectChat = (page, bodies) =>
  eventually(async () => expect((await page.getByTestId("message-body").allTextContents()).reverse()).toEqual(bodies));

test("acceptance 1: a new account has nothing in Saved or Plans", async () => {
  const page = await product.open(await product.member());
  await tab(page, "Saved").click();
  await seen(page, "Nothing saved yet").waitFor();
  await tab(page, "Plans").click();
  await seen(page, "No Plans yet").waitFor();
  await screenshot(page, "plans-empty");
  await expectAccessible(page);
});

test("acceptance 7 and 8: only a friend is invited, and sees only the title until accepting", async () => {
  const [ada, bea, stranger] = await Promise.all(["ada", "bea", "estraneo"].map((nickname) => product.member({ nickname })));
  await befriend(ada, bea);
  await ada.call("POST", `/v1/friends/${stranger.id}`);
  const replies = [];
  const beforeLoad = (page) => page.on("response", (reply) => reply.url().includes("/v1/plans") && replies.push(reply.text().catch(() => "")));
  const [adas, beas] = [await product.open(ada, { path: `/event/${events.jazz.id}` }), await product.open(bea, { path: "/plans", beforeLoad })];

  await press(adas, "Start Plan");
  await adas.getByLabel("Title").fill(" ");
  await press(adas, "Create Plan");
  await seen(adas, "Type 1 to 120 characters").waitFor();
  await adas.getByLabel("Title").fill("Friday out");
  await screenshot(adas, "plan-new");
  await press(adas, "Create Plan");
  await press(adas, "Add a note");
  await adas.getByRole("textbox", { name: "Add a note" }).fill("I'll bring a blanket");
  await press(adas, "Propose");
  await press(adas, /^Invite friends/);
  await button(adas, "Invite bea").waitFor();
  await screenshot(adas, "plan-invite");
  expect(await seen(adas, "estraneo").count()).toBe(0);
  const [{ id }] = (await ada.call("GET", "/v1/plans")).plans;
  await expect(ada.call("POST", `/v1/plans/${id}/members`, { user_id: stranger.id })).rejects.toMatchObject({ status: 422 });
  await press(adas, "Invite bea");
  await press(adas, "Close");
  await press(adas, "Chat");
  await say(adas, "At eight? <b>https://example.org/x</b>");

  await tab(beas, "Plans, 1 new").waitFor();
  await screenshot(beas, "plans-invite");
  await beas.goto(`/plan/${id}`);
  await seen(beas, "ada invites you").waitFor();
  await screenshot(beas, "plan-invitee");
  expect(await beas.locator("body").innerText()).not.toMatch(/Jazz|blanket|eight/);
  expect((await Promise.all(replies)).join()).not.toMatch(new RegExp(`${events.jazz.id}|blanket|eight`));

  await press(beas, "Accept: Friday out");
  await seen(beas, "Jazz sotto i portici").waitFor();
  await press(beas, "For: I'll bring a blanket, 0");
  await press(beas, "Chat, 1 new message");
  await say(beas, "Perfect");
  for (const page of [adas, beas]) await expectChat(page, ["At eight? <b>https://example.org/x</b>", "Perfect"]);
  await screenshot(beas, "plan-chat");
  await expectAccessible(beas);
  await eventually(async () => expect((await bea.call("GET", `/v1/plans/${id}`)).unread).toBe(0));
  await press(adas, "Details");
  await button(adas, "For: I'll bring a blanket, 1").waitFor();
  await screenshot(adas, "plan-detail");
  await expectAccessible(adas);
});

test("acceptance 10: a cancelled event is marked in its Plan and leaves Discover", async () => {
  const member = await product.member();
  await planWith(events.coro, member);
  const page = await product.open(member, { path: "/plans" });
  await page.getByTestId("plan-card").waitFor();
  await product.importListings(LISTINGS.map((row) => (row.id === "coro" ? { ...row, status: "cancelled" } : row)));
  await page.getByTestId("plan-card").getByText("Cancelled").waitFor();
  await screenshot(page, "plans-list");
  await expectAccessible(page);
  await page.getByTestId("plan-card").click();
  await page.getByTestId("event-card").getByText("Cancelled").waitFor();
  await page.goto("/");
  await seen(page, "Jazz sotto i portici").waitFor();
  expect(await seen(page, "Coro del quartiere").count()).toBe(0);
});

test("a meeting time reads the same in London and New York, and another event becomes a proposal", async () => {
  const [owner, guest] = [await product.member(), await product.member()];
  const id = await planWith(events.jazz, owner, guest);
  const owners = await product.open(owner, { path: `/plan/${id}`, timezoneId: "America/New_York" });
  const guests = await product.open(guest, { path: `/event/${events.film.id}`, timezoneId: "Europe/London" });
  await press(guests, "Add to existing Plan");
  await screenshot(guests, "plan-add");
  await press(guests, /^Friday out/);

  await press(owners, "Propose a meeting time");
  for (const [part, name] of Object.entries({ Day: "Tomorrow", Hour: "00", Minutes: "30" }))
    await press(owners.getByRole("group", { name: part, exact: true }), name);
  await screenshot(owners, "plan-time");
  await press(owners, "Propose");
  for (const page of [owners, guests]) {
    await page.getByTestId("proposal").getByText("Cinema in piazza").waitFor();
    await page.getByTestId("proposal").getByText("Saturday 15 May, 00:30").waitFor();
  }
  await screenshot(owners, "plan-proposals");
  expect((await owner.call("GET", `/v1/plans/${id}`)).proposals[1].value).toBe("2027-05-15T00:30:00+02:00");
});

test("the owner renames, confirms and deletes, and a participant leaves", async () => {
  const [owner, guest] = [await product.member(), await product.member()];
  const id = await planWith(events.jazz, owner, guest);
  const [owners, guests] = [await product.open(owner, { path: `/plan/${id}` }), await product.open(guest, { path: `/plan/${id}` })];
  await press(owners, "Change the title");
  await owners.getByLabel("Title", { exact: true }).fill("Jazz night");
  await press(owners, "Save title");
  await press(owners, "Mark as confirmed");
  await seen(guests, "Confirmed").waitFor();
  await seen(guests, "Jazz night").waitFor();
  expect(await button(guests, "Delete the Plan").count()).toBe(0);

  await press(guests, "Leave the Plan");
  await press(guests, "Leave");
  await seen(guests, "No Plans yet").waitFor();
  await seen(owners, "Not going").waitFor();
  await press(owners, "Delete the Plan");
  await press(owners, "Delete");
  await seen(owners, "No Plans yet").waitFor();
});

test("offline, a Plan still reads and chat says so; what was missed arrives once and in order", async () => {
  const [owner, guest] = [await product.member(), await product.member()];
  const id = await planWith(events.jazz, owner, guest);
  const [owners, guests] = [await openChat(owner, id), await openChat(guest, id)];
  await say(owners, "zero");
  await expectChat(owners, ["zero"]);
  await setOffline(owners, true);
  await seen(owners, "You're offline. The chat needs a connection.").waitFor();
  await owners.getByLabel("Message", { exact: true }).fill("four");
  expect(await button(owners, "Send").isDisabled()).toBe(true);
  await screenshot(owners, "plan-chat-offline");
  await press(owners, "Details");
  await press(owners, /^Invite friends/);
  await seen(owners, "You're offline. Invites need a connection.").waitFor();
  await press(owners, "Close");
  await press(owners, "Chat");

  for (const text of ["one", "two"]) await say(guests, text);
  await Promise.all([setOffline(owners, false), say(guests, "three")]);
  await expectChat(owners, ["zero", "one", "two", "three"]);
  await press(owners, "Send");
  await expectChat(guests, ["zero", "one", "two", "three", "four"]);
});

test("a removed member's Plan leaves both of their devices, which get no further message", async () => {
  const [owner, guest] = [await product.member(), await product.member({ nickname: "elio" })];
  const id = await planWith(events.jazz, owner, guest);
  const frames = [];
  const beforeLoad = (page) => page.on("websocket", (socket) => socket.on("framereceived", ({ payload }) => frames.push(payload)));
  const [inChat, inList] = [
    await product.open(guest, { path: `/plan/${id}`, beforeLoad }),
    await product.open(guest, { path: "/plans", beforeLoad }),
  ];
  await press(inChat, "Chat");
  // "40" is Socket.IO's word that a client is connected.
  await soon(() => frames.filter((frame) => frame.startsWith("40"))).toHaveLength(2);
  const owners = await openChat(owner, id);
  await say(owners, "before");
  await eventually(() => expect(frames.join()).toContain("before"));
  await inList.getByTestId("plan-card").waitFor();

  await press(owners, "Details");
  await press(owners, "Remove elio");
  await press(owners, "Remove");
  await seen(inChat, "This Plan is no longer available").waitFor();
  await seen(inList, "No Plans yet").waitFor();
  await screenshot(inChat, "plan-gone");
  await press(owners, "Chat");
  await say(owners, "afterwards");
  await eventually(async () => expect((await owner.call("GET", `/v1/plans/${id}/messages`)).messages).toHaveLength(2));
  // News that is sent later arrives later, so by now the message would have come.
  await owner.call("DELETE", `/v1/friends/${guest.id}`);
  await eventually(() => expect(frames.filter((frame) => frame.includes("friends:updated"))).toHaveLength(2));
  expect(frames.join()).not.toContain("afterwards");
  await eventually(async () => expect(await inList.evaluate(() => JSON.stringify(localStorage))).not.toContain(id));
});
