import { listing } from "../api/test/support/settings.js";
import { drag, eventually, expectAccessible, expectStored, screenshot, seen, setOffline, soon, startProduct, TODAY } from "./support/index.js";

const PROGRAMME = [listing("domani", { starts_at: "2027-05-15T21:00" }), listing("stasera"), listing("incerta", { starts_at: "2027-05-16T21:00" })];

let product, eventIds;
beforeAll(async () => {
  product = await startProduct({ listings: PROGRAMME });
  const member = await product.member();
  const days = await Promise.all([TODAY, "2027-05-15", "2027-05-16"].map((day) => member.call("GET", `/v1/events?city=bologna&day=${day}`)));
  eventIds = days.flatMap(({ events }) => events.map(({ id }) => id));
});
afterEach(() => product.closePhones());
afterAll(() => product.stop());

const list = (page) => page.getByTestId("saved-list");
const card = (page, title) => list(page).getByTestId("event-card").filter({ hasText: title });
const expectTitles = (page, titles) => soon(() => list(page).getByTestId("event-title").allTextContents()).toEqual(titles);
const expectOnServer = (member, count) => eventually(async () => expect((await member.call("GET", "/v1/saves")).events).toHaveLength(count));

async function openWithSaves() {
  const member = await product.member();
  for (const id of eventIds) await member.call("PUT", `/v1/saves/${id}`);
  const page = await product.open(member, { path: "/saved" });
  await expectTitles(page, ["Serata stasera", "Serata domani", "Serata incerta"]);
  await expectStored(page, "saves:");
  return { member, page };
}

test("acceptance 1: a new account has nothing saved", async () => {
  const page = await product.open(await product.member());
  await page.getByRole("tab", { name: "Saved" }).click();
  await seen(page, "Nothing saved yet").waitFor();
  await expectAccessible(page);
  await screenshot(page, "saved-empty");
});

test("a swipe unsaves without turning the tab, Undo brings it back, and the heart unsaves too", async () => {
  const { member, page } = await openWithSaves();
  const { y } = await card(page, "Serata domani").boundingBox();
  await drag(page, [300, y + 80], [80, y + 80]);
  await expectTitles(page, ["Serata stasera", "Serata incerta"]);
  await expectOnServer(member, 2);
  expect(page.url()).toBe(`${product.origin}/saved`);
  await screenshot(page, "saved-undo");

  await page.getByRole("button", { name: "Undo" }).click();
  await expectTitles(page, ["Serata stasera", "Serata domani", "Serata incerta"]);
  await expectOnServer(member, 3);
  await page.getByRole("button", { name: "Save: Serata domani" }).click();
  await expectOnServer(member, 2);
});

test("a short drag with the mouse neither unsaves nor opens, and a click afterwards opens", async () => {
  const { page } = await openWithSaves();
  const { x, y } = await card(page, "Serata domani").boundingBox();
  await page.mouse.move(x + 250, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 80, { steps: 30 });
  await page.mouse.up();
  await card(page, "Serata stasera").click();
  await eventually(() => expect(page.url()).toBe(`${product.origin}/event/${eventIds[0]}`));
  await page.goBack();
  await card(page, "Serata domani").click();
  await eventually(() => expect(page.url()).toBe(`${product.origin}/event/${eventIds[1]}`));
});

test("with the server away the list comes from the device, and an unsave waits for the connection", async () => {
  const { member, page } = await openWithSaves();
  await page.route("**/v1/**", (route) => route.abort());
  await page.reload();
  await seen(page, "This is the list kept on this device.").waitFor();
  await screenshot(page, "saved-stale");
  await setOffline(page, true);
  await page.unroute("**/v1/**");
  await page.getByRole("button", { name: "Save: Serata stasera" }).click();
  await expectTitles(page, ["Serata domani", "Serata incerta"]);
  await expectOnServer(member, 3);
  await setOffline(page, false);
  await expectOnServer(member, 2);
});

test("an event that its source cancels stays, with a badge", async () => {
  const { page } = await openWithSaves();
  await product.importListings(PROGRAMME.map((row) => (row.id === "incerta" ? { ...row, status: "cancelled" } : row)));
  await page.getByRole("tab", { name: "Settings" }).click();
  await seen(page, "Friends see my saves").waitFor();
  await page.getByRole("tab", { name: "Saved" }).click();
  await card(page, "Serata incerta").getByText("Cancelled").waitFor();
  await expectAccessible(page);
  await screenshot(page, "saved");
});
