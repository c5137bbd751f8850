import { listing } from "../api/test/support/settings.js";
import { expectAccessible, screenshot, seen, setOffline, soon, startProduct, storedKeys } from "./support/index.js";
import { befriend, eventsOf, press, tab } from "./support/social.js";

let product;
beforeAll(async () => {
  product = await startProduct({ listings: [listing("jazz", { title: "Jazz sotto i portici", category: "music" })] });
});
afterEach(() => product.closePhones());
afterAll(() => product.stop());

const search = (page, nickname) => page.getByLabel("Find by nickname").fill(nickname);

test("two people find each other, become friends and part, with no refresh", async () => {
  const [ada, bea] = [await product.member({ nickname: "ada" }), await product.member({ nickname: "bea.rossi" })];
  const [adas, beas] = [await product.open(ada, { path: "/friends" }), await product.open(bea, { path: "/friends" })];
  await seen(adas, "No friends yet").waitFor();
  await screenshot(adas, "friends-empty");
  await search(adas, "BEA");
  await press(adas, "Add bea.rossi");
  await seen(adas, "Request sent").waitFor();
  await screenshot(adas, "friends-search");

  await tab(beas, "Friends, 1 new").waitFor();
  await screenshot(beas, "friends-request");
  await expectAccessible(beas);
  await press(beas, "Accept: ada");
  await seen(adas, "Already your friend").waitFor();
  await tab(beas, "Friends").waitFor();

  await press(beas, "ada");
  await press(beas, "Remove friend");
  await press(beas, "Remove");
  await seen(beas, "No friends yet").waitFor();
  await adas.getByRole("button", { name: "Add bea.rossi" }).waitFor();
});

test("acceptance 6: someone who opts out of search is not found", async () => {
  const [shy, seeker] = [await product.member({ nickname: "timida" }), await product.member()];
  const [shys, seekers] = [await product.open(shy, { path: "/settings" }), await product.open(seeker, { path: "/friends" })];
  await search(seekers, "timid");
  await seekers.getByRole("button", { name: "Add timida" }).waitFor();

  await shys.getByRole("switch", { name: /nickname search/i }).click();
  await shys.getByRole("switch", { name: /nickname search/i, checked: false }).waitFor();
  await search(seekers, "timida");
  await seen(seekers, "Nobody with that nickname").waitFor();
  expect(await seekers.getByRole("button", { name: "Add timida" }).count()).toBe(0);
});

test("acceptance 9: a friend's saves show only once they are shared", async () => {
  const [sharer, friend] = [await product.member({ nickname: "carla" }), await product.member()];
  await befriend(sharer, friend);
  await sharer.call("PUT", `/v1/saves/${(await eventsOf(sharer)).jazz.id}`);
  await sharer.call("PUT", "/v1/tastes", { tastes: { "mood:open-air": 1, "category:talk": -1 } });
  const [sharers, friends] = [await product.open(sharer, { path: "/settings" }), await product.open(friend, { path: "/friends" })];
  await press(friends, "carla");
  await seen(friends, "carla doesn't share saved events.").waitFor();
  expect(await seen(friends, "Jazz sotto i portici").count()).toBe(0);

  await sharers.getByRole("switch", { name: /my saves/i }).click();
  await seen(friends, "Jazz sotto i portici").waitFor();
  await seen(friends, "carla doesn't share tastes.").waitFor();
  await sharers.getByRole("switch", { name: /my tastes/i }).click();
  await seen(friends, "Talks").waitFor();
  await screenshot(friends, "friend-profile");
  await expectAccessible(friends);
});

test("offline, the list still reads and an answer says why it cannot be sent", async () => {
  const [member, asker] = [await product.member(), await product.member({ nickname: "dario" })];
  await asker.call("POST", `/v1/friends/${member.id}`);
  const page = await product.open(member, { path: "/friends" });
  await seen(page, "dario").waitFor();
  await setOffline(page, true);
  await seen(page, "You're offline").waitFor();
  await press(page, "Accept: dario");
  await page.getByRole("alert").getByText("You're offline").waitFor();
  expect((await member.call("GET", "/v1/friends")).friends).toEqual([]);
});

test("a session that is ended elsewhere returns an idle phone to Welcome", async () => {
  const member = await product.member();
  let connected;
  const beforeLoad = (page) =>
    void (connected = page
      .waitForEvent("websocket")
      .then((socket) => socket.waitForEvent("framereceived", ({ payload }) => payload.startsWith("40"))));
  const page = await product.open(member, { path: "/friends", beforeLoad });
  await Promise.all([connected, seen(page, "No friends yet").waitFor()]);
  await member.call("POST", "/v1/auth/sign-out");
  await page.getByRole("button", { name: "Sign in" }).waitFor();
  await soon(async () => (await storedKeys(page)).filter((key) => /^(friends|plans):/.test(key))).toEqual([]);
});
