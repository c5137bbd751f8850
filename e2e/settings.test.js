import { startModelServer } from "../api/test/support/model-server.js";
import { listing } from "../api/test/support/settings.js";
import { MOODS } from "../core/src/index.js";
import { eventually, expectAccessible, expectStored, screenshot, seen, setOffline, soon, startProduct, TODAY } from "./support/index.js";

const DESCRIPTION =
  "Un quartetto d'archi suona nel chiostro alla luce delle candele. Il programma va dal barocco al Novecento, e tra un brano e l'altro i musicisti " +
  "raccontano come sono nati i loro strumenti. Dopo il concerto il giardino resta aperto, e chi vuole può salire sul campanile per guardare i tetti " +
  "della città. In caso di pioggia si suona nel refettorio.";

let product, model;
beforeAll(async () => {
  model = await startModelServer();
  product = await startProduct({ env: { SUMMARY_URL: model.url }, listings: [listing("archi", { description: DESCRIPTION })] });
});
afterEach(() => product.closePhones());
afterAll(() => product.stop().then(model.close));

const button = (page, name) => page.getByRole("button", { name }).first();
const tab = (page, name) => page.getByRole("tab", { name }).click();
const storedFor = async (page, { id }) => (await page.evaluate(() => Object.entries(localStorage))).filter((entry) => entry.join().includes(id));

async function openSettings(fields) {
  const member = await product.member(fields);
  return { member, page: await product.open(member, { path: "/settings" }) };
}

test("acceptance 12: switching to English changes the labels, the Moods and the model's summary", async () => {
  const member = await product.member({ language: "it" });
  await eventually(async () => expect((await member.call("GET", `/v1/events?city=bologna&day=${TODAY}`)).events[0].summary_kind).toBe("model"));
  const page = await product.open(member);
  await button(page, "Salva: Serata archi").click();
  await seen(page, "Serata archi").click();
  await seen(page, "In breve: Un quartetto d'archi").waitFor();
  await button(page, "Indietro").click();

  await tab(page, "Opzioni");
  await button(page, "English").click();
  await seen(page, "Friends see my saves").waitFor();
  await tab(page, "Discover");
  await seen(page, "What atmosphere do you want?").waitFor();
  const untranslated = (text) => MOODS.filter(({ label_en, label_it }) => !text.includes(label_en) || text.includes(label_it));
  await soon(async () => untranslated(await page.locator("body").textContent())).toEqual([]);

  await button(page, /^Serata archi/).click();
  await seen(page, "In short: Un quartetto d'archi").waitFor();
  await seen(page, "AI summary").waitFor();
  await page.reload();
  await seen(page, "Why it may suit you").waitFor();
  await soon(() => page.locator("html").getAttribute("lang")).toBe("en");
});

test("the city and the three privacy switches reach the Profile, and one that cannot be sent stays as it was", async () => {
  const { member, page } = await openSettings();
  await button(page, "Default city").click();
  await page.getByRole("radio", { name: "Turin" }).click();
  await button(page, "Default city, Turin").waitFor();
  await expectAccessible(page);
  await screenshot(page, "settings");
  for (const name of ["Appear in nickname search", "Friends see my saves", "Friends see my tastes"]) await page.getByRole("switch", { name }).click();
  const wanted = { default_city_id: "torino", searchable: false, share_saves: true, share_tastes: true };
  await soon(() => member.call("GET", "/v1/me")).toMatchObject(wanted);

  await setOffline(page, true);
  await page.getByRole("switch", { name: "Friends see my saves", checked: true }).click();
  await seen(page, "The change was not saved").waitFor();
  expect(await page.getByRole("switch", { name: "Friends see my saves" }).isChecked()).toBe(true);
});

test("notifications say when they arrive, stay off once switched off, and say when the device blocks them", async () => {
  const member = await product.member();
  const open = (permission) =>
    product.open(member, {
      path: "/settings",
      beforeLoad: (page) => page.addInitScript((value) => Object.defineProperty(Notification, "permission", { value }), permission),
    });
  const name = "Invites and messages, They arrive only while the app is running";

  const allowed = await open("granted");
  await allowed.getByRole("switch", { name, checked: true }).click();
  await allowed.getByRole("switch", { name, checked: false }).waitFor();
  await expectStored(allowed, "notifications");
  await allowed.reload();
  await button(allowed, "Sign out").waitFor();
  expect(await allowed.getByRole("switch", { name }).isChecked()).toBe(false);

  const blocked = await open("denied");
  await seen(blocked, "Blocked in this device's settings").waitFor();
  expect(await blocked.getByRole("switch", { name }).isDisabled()).toBe(true);
  await button(blocked, "Delete account").evaluate((row) => row.scrollIntoView());
  await screenshot(blocked, "settings-end");
});

test("the credits name the events' source and the map's", async () => {
  const { page } = await openSettings();
  await button(page, "Data credits").click();
  await seen(page, "Agenda di prova").waitFor();
  expect(await page.getByRole("link", { name: "Natural Earth" }).count()).toBe(1);
  await screenshot(page, "credits");
});

test("signing out ends the session on the server", async () => {
  const { member, page } = await openSettings();
  await button(page, "Sign out").click();
  await button(page, "Try the demo").waitFor();
  await eventually(() => expect(member.call("GET", "/v1/me")).rejects.toMatchObject({ status: 401 }));
});

test("signing out warns of an unsent save, then leaves nothing of the user on the device", async () => {
  const member = await product.member();
  const page = await product.open(member);
  await seen(page, "Serata archi").waitFor();
  await setOffline(page, true);
  await button(page, "Save: Serata archi").click();
  await tab(page, "Settings");
  await button(page, "Sign out").click();
  await seen(page, "One change to your saves has not been sent yet").waitFor();
  await button(page, "Cancel").click();
  expect(await storedFor(page, member)).not.toEqual([]);

  await button(page, "Sign out").click();
  await button(page, "Sign out anyway").click();
  await button(page, "Try the demo").waitFor();
  await soon(() => storedFor(page, member)).toEqual([]);
});

test("deleting the account asks first", async () => {
  const { member, page } = await openSettings();
  await button(page, "Delete account").click();
  await seen(page, "Delete your account?").waitFor();
  await screenshot(page, "delete");
  await button(page, "Cancel").click();
  expect((await member.call("GET", "/v1/me")).id).toBe(member.id);

  await button(page, "Delete account").click();
  await button(page, "Delete for good").click();
  await seen(page, "Your account was deleted").waitFor();
  await button(page, "Try the demo").waitFor();
  await expect(product.call(null, "POST", "/v1/auth/sign-in", { email: member.email, password: member.password })).rejects.toMatchObject({
    status: 401,
  });
  await soon(() => storedFor(page, member)).toEqual([]);
});
