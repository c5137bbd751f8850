import { button, card, caughtUp, heart, listedTitles, moodChip } from "./support/discover.js";
import { eventually, expectStored, seen, setOffline, soon, startProduct } from "./support/index.js";
import { WEEK } from "./support/listings.js";

let product;
beforeAll(async () => (product = await startProduct({ listings: WEEK })));
afterEach(() => product.closePhones());
afterAll(() => product.stop());

const LISTS = "**/v1/events?*";
const SERVER = /\/(v1\/|healthz)/;
const fail = (route) => route.fulfill({ status: 500, json: { ok: false, code: "server_error", error: "Down." } });

async function withAWeekStored(member) {
  const page = await product.open(member ?? (await product.member()));
  await caughtUp(page);
  return page;
}

test("acceptance 4: a save made offline shows at once, and reaches a second device on reconnect", async () => {
  const member = await product.member();
  const page = await withAWeekStored(member);
  await setOffline(page, true);
  await seen(page, "You're offline").waitFor();
  await heart(page, "Film della sera").click();
  await soon(() => heart(page, "Film della sera").getAttribute("aria-pressed")).toBe("true");
  expect((await member.call("GET", "/v1/saves")).events).toEqual([]);

  await Promise.all([page.waitForResponse(/\/v1\/saves\/./), setOffline(page, false)]);
  const second = await product.open(member, { path: "/saved" });
  await card(second, "Film della sera").waitFor();
});

test("offline, Moods and the next days switch, details open, and a day that is not held says so", async () => {
  const page = await withAWeekStored();
  await setOffline(page, true);
  await soon(() => page.getByRole("status").allTextContents()).toContain("You're offlineUpdated just now");
  await button(page, "Tomorrow 15 May").click();
  await moodChip(page, "Lights down").click();
  await soon(() => listedTitles(page)).toEqual(["Opera del sabato"]);
  await card(page, "Opera del sabato").click();
  await seen(page, "Spettacolo teatrale in due atti").waitFor();
  await page.goBack();
  await button(page, "Thu 27 May").click();
  await seen(page, "This day isn't on this device yet.").waitFor();
  expect(await listedTitles(page)).toEqual([]);
});

test("after a restart with no server the days and the queue are there, and a damaged day costs neither", async () => {
  const member = await product.member();
  const page = await withAWeekStored(member);
  await page.route(SERVER, (route) => route.abort());
  await heart(page, "Film della sera").click();
  await expectStored(page, "save-queue:");
  await page.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage).find((key) => key.includes("2027-05-15")),
      '{"events":[{"id":',
    ),
  );
  await page.reload();

  await seen(page, "You're offline").waitFor();
  await button(page, "Today 14 May").waitFor();
  await soon(() => heart(page, "Film della sera").getAttribute("aria-pressed")).toBe("true");
  await button(page, "Tomorrow 15 May").click();
  await seen(page, "Couldn't load, retry").waitFor();

  await page.unroute(SERVER);
  await card(page, "Opera del sabato").waitFor();
  await eventually(async () => expect((await member.call("GET", "/v1/saves")).events.map(({ title }) => title)).toEqual(["Film della sera"]));
});

test("a server error offers a retry and keeps the day and the Mood", async () => {
  const page = await product.open(await product.member(), { beforeLoad: (blank) => blank.route(LISTS, fail) });
  await button(page, "Tomorrow 15 May").click();
  await moodChip(page, "Lights down").click();
  await seen(page, "Couldn't load, retry").waitFor();
  await page.unroute(LISTS);
  await button(page, "Retry").click();
  await soon(() => listedTitles(page)).toEqual(["Opera del sabato"]);
});

test("when no reply comes, the stored day stays, with its age and a retry", async () => {
  const page = await withAWeekStored();
  await page.route(LISTS, () => {});
  await page.reload();
  await card(page, "Film della sera").waitFor();
  await button(page, "Retry").waitFor();
  expect(await page.getByRole("status").allTextContents()).toContainEqual(expect.stringMatching(/^Couldn't load, retryUpdated/));
});

test("a late reply never replaces a newer choice", async () => {
  const page = await withAWeekStored();
  const held = new Promise((resolve) => page.route(/day=2027-05-25/, resolve));
  await button(page, "Tue 25 May").click();
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await button(page, "Tomorrow 15 May").click();
  await (await held).continue();
  await expectStored(page, "bologna:2027-05-25");
  await soon(() => listedTitles(page)).toEqual(["DJ set notturno", "Opera del sabato", "Mostra di fotografia"]);
});

test("picking a Mood and opening an event leave no trace on the device, in the history or on the wire", async () => {
  const page = await withAWeekStored();
  const stored = () => page.evaluate(() => JSON.stringify([Object.entries(localStorage).sort(), Object.entries(sessionStorage), document.cookie]));
  const history = () => page.evaluate(() => JSON.stringify([location.href, window.history.length, window.history.state, document.title]));
  const before = [await stored(), await history()];
  const calls = [];
  // Plans and friends are fetched whenever the socket connects.
  page.on("request", (request) => /\/v1\/(?!(plans|friends)$)/.test(request.url()) && calls.push(request.url()));

  await moodChip(page, "Hands-on").click();
  await moodChip(page, "Lights down").click();
  await soon(() => listedTitles(page)).toContain("Commedia degli specchi");
  expect([await stored(), await history()]).toEqual(before);
  await card(page, "Commedia degli specchi").click();
  await seen(page, "Matches your Mood").waitFor();
  expect(await history()).not.toMatch(/lights|Commedia/i);
  expect(await stored()).toBe(before[0]);
  expect(calls).toEqual([]);
});
