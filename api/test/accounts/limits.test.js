import { sql } from "drizzle-orm";
import { countTry, TRY_LIMITS } from "../../src/controllers/accounts/limits.js";
import { PASSWORD } from "../support/client.js";
import { otherThan, post, query, startMailingApi } from "./support.js";

let api;
beforeAll(async () => (api = await startMailingApi({ RATE_LIMITS: "on", TRUST_PROXY: "1" })));
beforeEach(() => query(api, sql`delete from rate_limits`));
afterAll(() => api.close());

// The addresses are only words in a header, from the range that is kept for documentation.
const [OWNER, STRANGER] = ["192.0.2.1", "192.0.2.2"];
const from = (ip, name, input, token) => post(api, name, input, { "x-forwarded-for": ip, ...(token && { authorization: `Bearer ${token}` }) });
const limitOf = (name, by) => TRY_LIMITS[name][by][0];

/** Counts tries as the calls do, without their slow hashes. `tryOf(n)` gives the caller and the subject. */
async function useUp(name, count, tryOf) {
  for (let n = 0; n < count; n++) {
    const [ip, subject] = tryOf(n);
    await countTry(api, name, { ip }, subject).catch((error) => expect(error.code).toBe("rate_limited"));
  }
}

describe.each([
  ["signUp", "signUp", { password: PASSWORD }],
  ["signIn", "signIn", { password: PASSWORD }],
  ["requestLink", "requestLink", {}],
  ["redeemCode", "useCode", { code: "12345678" }],
])("%s", (call, name, fields) => {
  const email = `${call.toLowerCase()}@example.org`;

  test("is limited for one caller and one address, and for no other", async () => {
    await useUp(name, limitOf(name, "pair") - 1, () => [STRANGER, email]);
    expect((await from(STRANGER, call, { email, ...fields })).status).not.toBe(429);
    const refused = await from(STRANGER, call, { email: email.toUpperCase(), ...fields });
    expect(refused).toMatchObject({ status: 429, code: "rate_limited", retryAfter: expect.stringMatching(/^\d+$/) });
    expect((await from(OWNER, call, { email, ...fields })).status).not.toBe(429);
  });

  test("is limited for one caller across addresses, until the window ends", async () => {
    const input = { email: `altro.${email}`, ...fields };
    await useUp(name, limitOf(name, "caller"), (n) => [STRANGER, `${n}@example.org`]);
    expect((await from(STRANGER, call, input)).status).toBe(429);
    await query(api, sql`update rate_limits set resets_at = now()`);
    expect((await from(STRANGER, call, input)).status).not.toBe(429);
  });
});

test.each(["readLink", "redeemLink"])("%s is limited for one caller", async (call) => {
  await useUp("useLink", limitOf("useLink", "caller"), () => [STRANGER]);
  expect([(await from(STRANGER, call, { token: "x" })).status, (await from(OWNER, call, { token: "x" })).status]).toEqual([429, 410]);
});

test("one stranger cannot stop the owner's password", async () => {
  const { email } = await api.member("presa_di_mira");
  await useUp("signIn", 2 * limitOf("signIn", "subject"), () => [STRANGER, email]);
  expect((await from(OWNER, "signIn", { email, password: PASSWORD })).ok).toBe(true);
});

test("guesses from many places stop passwords and codes, even of a new link, and the link still works", async () => {
  const { email } = await api.member("accerchiata");
  const first = await api.mailTo(email);
  await useUp("signIn", limitOf("signIn", "subject"), (n) => [`198.51.100.${n}`, email]);
  await useUp("useCode", limitOf("useCode", "subject") - 1, (n) => [`198.51.100.${n}`, email]);
  expect((await from(STRANGER, "redeemCode", { email, code: otherThan(first.code) })).code).toBe("wrong_code");

  const { code, token } = await api.mailTo(email);
  expect((await from(OWNER, "signIn", { email, password: PASSWORD })).status).toBe(429);
  expect((await from(OWNER, "redeemCode", { email, code })).status).toBe(429);
  expect((await from(OWNER, "redeemLink", { token })).ok).toBe(true);
});

test("nickname checks are limited for one user, also by way of the Profile", async () => {
  const [curious, other] = [await api.member("curiosa"), await api.member("discreta")];
  await useUp("nickname", limitOf("nickname", "subject"), () => [STRANGER, curious.id]);
  const nickname = "discreta";
  const replies = [curious.try.checkNickname({ nickname }), curious.try.updateMe({ nickname }), curious.try.updateMe({ searchable: false })];
  expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([429, 429, 200]);
  expect((await from(STRANGER, "checkNickname", { nickname }, other.token)).ok).toBe(true);
});
