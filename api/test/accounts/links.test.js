import { sql } from "drizzle-orm";
import { LIMITS } from "#core";
import { otherThan, post, query, startMailingApi, tablesHolding } from "./support.js";

let api;
beforeAll(async () => (api = await startMailingApi({ TRUST_PROXY: "1" })));
afterAll(() => api.close());

const byLink = ({ token }) => api.visitor.try.redeemLink({ token });
const byCode = ({ to, code }) => api.visitor.try.redeemCode({ email: to, code });
const age = (email, minutes) =>
  query(api, sql`update magic_links set expires_at = expires_at - ${minutes} * interval '1 minute' where email = ${email}`);

test.each([
  ["link", byLink],
  ["code", byCode],
])("a %s makes an account for a new address, and spends both", async (way, redeem) => {
  const mail = await api.mailTo(`nuovo.${way}@example.org`, { language: "en" });
  expect(mail.to).toBe(`nuovo.${way}@example.org`);
  expect(await tablesHolding(api, [mail.to])).toEqual(["magic_links"]);

  const { data } = await redeem(mail);
  expect(data).toMatchObject({ password_offer: null, profile: { nickname: null, language: "en" } });
  expect(await api.as(data).getMe()).toEqual(data.profile);
  expect(await byLink(mail)).toMatchObject({ status: 410, code: "link_expired" });
  expect(await byCode(mail)).toMatchObject({ status: 401, code: "wrong_code" });
});

test("of many uses at once, one succeeds", async () => {
  const mails = [await api.mailTo("gara@example.org"), await api.mailTo("gara@example.org")];
  const replies = await Promise.all([...mails, ...mails].flatMap((mail) => [byCode(mail), byLink(mail), byLink(mail)]));
  expect(replies.filter(({ ok }) => ok)).toHaveLength(1);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
});

test("opening or reading a link does not spend it", async () => {
  const mail = await api.mailTo("scanner@example.org");
  await fetch(mail.link);
  expect(await api.visitor.readLink(mail)).toEqual({ email: mail.to, language: "it" });
  expect((await byLink(mail)).ok).toBe(true);
  expect((await api.visitor.try.readLink(mail)).code).toBe("link_expired");
});

test("a link and its code last 15 minutes", async () => {
  const mail = await api.mailTo("tardi@example.org");
  await age(mail.to, 14);
  expect((await api.visitor.try.readLink(mail)).ok).toBe(true);
  await age(mail.to, 1);
  expect([(await byLink(mail)).code, (await byCode(mail)).code]).toEqual(["link_expired", "wrong_code"]);
});

test("neither is stored or logged", async () => {
  const { token, code } = await api.mailTo("segreto@example.org");
  expect(await tablesHolding(api, [token, code, code.replace(" ", "")])).toEqual([]);
  expect(api.logged).toEqual([]);
});

test("a known and an unknown address get the same reply and the same words", async () => {
  const { email } = await api.member("conosciuta");
  const ask = async (address) => {
    const reply = await api.visitor.try.requestLink({ email: address, forgot_password: true });
    const { text, link, code } = api.mails.at(-1);
    return [reply, text.replace(link, "").replace(code, "")];
  };
  expect(await ask(email)).toEqual(await ask("sconosciuta@example.org"));
});

test.each([
  ["it", false, "Apri questo link per entrare in"],
  ["it", true, "scegliere una nuova password"],
  ["en", false, "Open this link to sign in to"],
  ["en", true, "choose a new password"],
])("the mail is in the language asked for: %s, forgotten password %s", async (language, forgot_password, words) => {
  expect((await api.mailTo(`lingua.${language}@example.org`, { language, forgot_password })).text).toContain(words);
});

test("the link's origin comes from no header", async () => {
  await post(api, "requestLink", { email: "origine@example.org" }, { "x-forwarded-host": "other.example", origin: "https://other.example" });
  const { link, token } = api.mails.at(-1);
  expect(link).toBe(`${api.url}/link#${token}`);
});

test("a code works only for its own address", async () => {
  const [mine, theirs] = [await api.mailTo("mia@example.org"), await api.mailTo("sua@example.org")];
  expect((await byCode({ to: theirs.to, code: mine.code })).code).toBe("wrong_code");
  expect(await byCode({ to: mine.to, code: "1234" })).toMatchObject({ status: 400, code: "bad_code" });
});

test.each([
  [LIMITS.wrongCodes - 1, true],
  [LIMITS.wrongCodes, false],
])("after %i wrong codes, whether the right one works is %s", async (misses, works) => {
  const mail = await api.mailTo(`tentativi${misses}@example.org`);
  await Promise.all(Array.from({ length: misses }, () => byCode({ ...mail, code: otherThan(mail.code) })));
  expect((await api.visitor.try.readLink(mail)).ok).toBe(true);
  expect((await byCode(mail)).ok).toBe(works);
});

test("asking again and again neither floods a mailbox nor kills its first link", async () => {
  const first = await api.mailTo("assediata@example.org");
  const replies = await Promise.all(Array.from({ length: LIMITS.pendingLinks + 2 }, () => api.visitor.try.requestLink({ email: first.to })));
  expect(replies.filter(({ code }) => code === "links_pending")).toHaveLength(3);
  expect(api.mails.filter(({ to }) => to === first.to)).toHaveLength(LIMITS.pendingLinks);
  expect((await byLink(first)).ok).toBe(true);
  expect((await api.visitor.try.requestLink({ email: first.to })).ok).toBe(true);
});

test("a mail that cannot be sent is reported, and leaves no link and no address in the log", async () => {
  expect(await api.visitor.try.requestLink({ email: "nobody@example.org" })).toMatchObject({ status: 502, code: "mail_failed" });
  expect(await tablesHolding(api, ["nobody@"])).toEqual([]);
  expect(api.logged.join("")).toContain("EENVELOPE");
  expect(api.logged.join("")).not.toContain("nobody@");
});
