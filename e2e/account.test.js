import { startMailServer } from "../api/test/support/mail-server.js";
import { listing } from "../api/test/support/settings.js";
import { eventually, expectAccessible, PASSWORD, screenshot, seen, soon, startProduct, storedKeys } from "./support/index.js";

let product, mailServer;
beforeAll(async () => {
  mailServer = await startMailServer();
  product = await startProduct({ env: { SMTP_URL: mailServer.url }, listings: [listing("uno")] });
});
afterEach(() => product.closePhones());
afterAll(() => product.stop().then(mailServer.close));

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const onDiscover = (page) => seen(page, "What atmosphere do you want?").waitFor();

async function submit(page, values, action) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await button(page, action).click();
}

/** The mail that `action` makes the server send. */
async function mailAfter(action) {
  const before = mailServer.mails.length;
  await action();
  await soon(() => mailServer.mails).toHaveLength(before + 1);
  return mailServer.mails.at(-1);
}

const mailTo = (email) => mailAfter(() => product.call(null, "POST", "/v1/auth/link", { email, language: "en" }));
const askForLink = (page) => mailAfter(() => button(page, "Send the link").click());

async function checkLook(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test("Welcome changes language with the server away, and stores nothing", async () => {
  const page = await product.open(null, { beforeLoad: (fresh) => fresh.route("**/v1/**", (route) => route.abort()) });
  await button(page, "Try the demo").waitFor();
  await checkLook(page, "welcome");
  await button(page, "Italiano").click();
  await button(page, "Prova la demo").waitFor();
  expect(await storedKeys(page)).toEqual([]);
});

test("signing up leads through the nickname to events, and says beside each field what is wrong", async () => {
  const taken = await product.member({ nickname: "presa" });
  const page = await product.open(null);
  await button(page, "Sign up").click();
  await submit(page, { "E-mail": "giro", Password: "corta" }, "Sign up");
  await seen(page, "Enter a valid e-mail address").waitFor();
  await seen(page, "Use 8 to 200 characters").waitFor();
  await checkLook(page, "sign-up-errors");
  await submit(page, { "E-mail": taken.email, Password: PASSWORD }, "Sign up");
  await seen(page, "This address already has an account").waitFor();
  await submit(page, { "E-mail": "giro@example.org" }, "Sign up");

  await field(page, "Nickname").fill("Presa");
  await seen(page, "This nickname is taken").waitFor();
  await field(page, "Nickname").fill("Giro.Sera");
  await seen(page, "This nickname is available").waitFor();
  await button(page, "Continue").click();
  await seen(page, "Choose a city from the list").waitFor();
  await checkLook(page, "nickname");
  await button(page, "Bologna").click();
  await page.getByRole("switch", { checked: true }).click();
  await button(page, "Continue").click();

  await seen(page, "Serata uno").waitFor();
  const { profile } = await product.call(null, "POST", "/v1/auth/sign-in", { email: "giro@example.org", password: PASSWORD });
  expect(profile).toMatchObject({ nickname: "giro.sera", default_city_id: "bologna", language: "en", searchable: false });
});

test("a wrong password or an absent server keeps what was typed, and a 401 later returns to Welcome", async () => {
  const member = await product.member();
  const page = await product.open(null, { path: "/sign-in" });
  await submit(page, { "E-mail": member.email, Password: "non è questa" }, "Sign in");
  await seen(page, "The e-mail or the password is wrong").waitFor();
  await page.route("**/v1/auth/sign-in", (route) => route.abort(), { times: 1 });
  await submit(page, { Password: member.password }, "Sign in");
  await seen(page, "Couldn't load, retry").waitFor();
  await checkLook(page, "sign-in-failed");
  await button(page, "Sign in").click();
  await seen(page, "Serata uno").waitFor();

  await member.call("DELETE", "/v1/me");
  await page.reload();
  await button(page, "Try the demo").waitFor();
  await eventually(async () => expect(await storedKeys(page)).not.toContain("session"));
});

test("a link signs in after a tap and only once, and its token reaches no address", async () => {
  const asking = await product.open(null, { path: "/sign-up" });
  await submit(asking, { "E-mail": "link@example.org" }, "Use an e-mail link instead");
  const { link, token } = await askForLink(asking);
  await seen(asking, "We sent a link to link@example.org").waitFor();
  await checkLook(asking, "code");

  const addresses = [];
  const watch = (fresh) => fresh.on("request", (request) => addresses.push(request.url().split("#")[0], request.headers().referer));
  const [page, scanner] = [await product.open(null, { path: link, beforeLoad: watch }), await product.open(null, { path: link })];
  await seen(scanner, "link@example.org").waitFor();
  await button(page, "Open in the phone app").waitFor();
  await checkLook(page, "link");
  expect([page.url(), ...addresses].join()).not.toContain(token);
  await button(page, "Sign in").click();
  await field(page, "Nickname").waitFor();

  await button(scanner, "Sign in").click();
  await seen(scanner, "This link was already used or has expired").waitFor();
  await checkLook(scanner, "link-spent");
  await button(scanner, "Get a new link").click();
  const second = await askForLink(scanner);
  await seen(scanner, "Check your mail").waitFor();
  await scanner.goto(second.link);
  await seen(scanner, "You are about to sign in as").waitFor();
  await soon(() => scanner.url()).toBe(`${product.origin}/link`);
  await button(scanner, "Sign in").click();
  await field(scanner, "Nickname").waitFor();
});

test("a forgotten password is replaced by way of the code, and the old device is signed out", async () => {
  const member = await product.member();
  const page = await product.open(null, { path: "/sign-in" });
  await submit(page, { "E-mail": member.email }, "Forgot password");
  const { code } = await askForLink(page);
  await submit(page, { Code: "0000 0000" }, "Sign in");
  await seen(page, "This code is wrong, used or expired").waitFor();
  await submit(page, { Code: code }, "Sign in");

  await seen(page, "the earlier password no longer works").waitFor();
  await checkLook(page, "new-password");
  await submit(page, { "New password": "in piazza dopo cena" }, "Save the password");
  await onDiscover(page);
  await expect(member.call("GET", "/v1/me")).rejects.toMatchObject({ status: 401 });
  expect((await product.call(null, "POST", "/v1/auth/sign-in", { email: member.email, password: "in piazza dopo cena" })).profile.id).toBe(member.id);
});

test("a link opened while signed in keeps the password, and one for another account changes the user", async () => {
  const [member, other] = [await product.member(), await product.member({ nickname: "seconda" })];
  const page = await product.open(member, { path: (await mailTo(member.email)).link });
  await button(page, "Sign in").click();
  await onDiscover(page);
  expect((await product.call(null, "POST", "/v1/auth/sign-in", { email: member.email, password: member.password })).profile.id).toBe(member.id);

  await page.goto((await mailTo(other.email)).link);
  await button(page, "Sign in").click();
  await button(page, "Not now").click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await seen(page, "Account: seconda").waitFor();
});
