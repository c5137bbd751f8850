import { jest } from "@jest/globals";
import bcrypt from "bcrypt";
import { sql } from "drizzle-orm";
import { PASSWORD } from "../support/client.js";
import { query, startMailingApi, tablesHolding } from "./support.js";

const NEW_PASSWORD = "in piazza dopo cena";

let api;
beforeAll(async () => (api = await startMailingApi()));
afterAll(() => api.close());

const signIn = (email, password) => api.visitor.try.signIn({ email, password });
const enterByLink = async (email, fields, client = api.visitor) => client.redeemLink({ token: (await api.mailTo(email, fields)).token });

describe("signing up and in", () => {
  test("a new account is searchable, shares nothing, and stores neither its password nor its token", async () => {
    const session = await api.visitor.signUp({ email: " Nuova@Example.org ", password: PASSWORD, language: "en" });
    expect(session.profile).toMatchObject({ nickname: null, language: "en", searchable: true, share_saves: false, share_tastes: false });
    expect(await api.as(session).getMe()).toEqual(session.profile);
    expect((await signIn("nuova@example.org", PASSWORD)).data.profile).toEqual(session.profile);
    expect(await tablesHolding(api, [PASSWORD, session.token])).toEqual([]);
  });

  test("a password has at least 8 characters, and all of a long one counts", async () => {
    const [email, long] = ["lunga@example.org", "x".repeat(100)];
    expect(await api.visitor.try.signUp({ email, password: "1234567" })).toMatchObject({ status: 400, code: "bad_password" });
    await api.visitor.signUp({ email, password: `${long}a` });
    expect((await signIn(email, `${long}b`)).status).toBe(401);
  });

  test("an address signs up once, also when asked twice at once", async () => {
    const replies = await Promise.all([1, 2].map(() => api.visitor.try.signUp({ email: "doppia@example.org", password: PASSWORD })));
    expect(replies.map(({ code }) => code).sort()).toEqual(["email_taken", undefined]);
  });

  test("a wrong password, an unknown address and an account with no password get one reply", async () => {
    const { email } = await api.member("sbaglio");
    await enterByLink("senza@example.org");
    const wrong = await signIn(email, "non è questa");
    expect(wrong).toMatchObject({ status: 401, code: "wrong_credentials" });
    expect([await signIn("ignota@example.org", PASSWORD), await signIn("senza@example.org", "")]).toEqual([wrong, wrong]);
  });

  test("signing out ends that session alone", async () => {
    const phone = await api.member("due_telefoni");
    const tablet = api.as((await signIn(phone.email, PASSWORD)).data);
    await phone.signOut();
    expect([(await phone.try.getMe()).status, (await tablet.try.getMe()).status]).toEqual([401, 200]);
  });

  test("a nickname is taken whatever its case, but not from its holder", async () => {
    const [holder, other] = [await api.member("portico"), await api.member("torre")];
    expect([await holder.checkNickname({ nickname: "PORTICO" }), await other.checkNickname({ nickname: "PORTICO" })]).toEqual([
      { available: true },
      { available: false },
    ]);
    expect(await other.try.updateMe({ nickname: "Portico" })).toMatchObject({ status: 409, code: "nickname_taken" });
  });
});

describe("the first proof of a mailbox", () => {
  test("by someone not signed in revokes the password and every session, and offers a password", async () => {
    const earlier = await api.member("occupata");
    const session = await enterByLink(earlier.email);
    expect(session).toMatchObject({ password_offer: "revoked", profile: { id: earlier.id } });
    expect([(await earlier.try.getMe()).status, (await signIn(earlier.email, PASSWORD)).status]).toEqual([401, 401]);

    await api.as(session).setPassword({ password: NEW_PASSWORD });
    expect((await enterByLink(earlier.email)).password_offer).toBeNull();
    expect([(await api.as(session).try.getMe()).status, (await signIn(earlier.email, NEW_PASSWORD)).status]).toEqual([200, 200]);
  });

  test("by someone signed in to another account revokes them too", async () => {
    const [earlier, other] = [await api.member("contesa"), await api.member("altra")];
    expect((await enterByLink(earlier.email, {}, other)).password_offer).toBe("revoked");
    expect((await earlier.try.getMe()).status).toBe(401);
  });

  test("by someone signed in to it keeps the password and the other devices", async () => {
    const phone = await api.member("propria");
    const tablet = api.as((await signIn(phone.email, PASSWORD)).data);
    expect((await enterByLink(phone.email, {}, phone)).password_offer).toBeNull();
    expect((await enterByLink(phone.email)).password_offer).toBeNull();
    expect([(await tablet.try.getMe()).status, (await signIn(phone.email, PASSWORD)).status]).toEqual([200, 200]);
    expect((await phone.try.getMe()).status).toBe(401);
  });

  test("also stops a sign-in whose password was being checked", async () => {
    const { email } = await api.member("in_corsa");
    const compare = jest.spyOn(bcrypt, "compare").mockImplementationOnce(() => enterByLink(email).then(() => true));
    expect(await signIn(email, PASSWORD)).toMatchObject({ status: 401, code: "wrong_credentials" });
    expect(compare).toHaveBeenCalledTimes(1);
    compare.mockRestore();
  });
});

describe("a forgotten password", () => {
  async function provedMember(nickname) {
    const member = await api.member(nickname);
    return { email: member.email, old: api.as(await enterByLink(member.email, {}, member)) };
  }

  test("works until a new one is set, which ends the other sessions and links", async () => {
    const { email, old } = await provedMember("smemorata");
    const session = await enterByLink(email, { forgot_password: true });
    expect(session.password_offer).toBe("forgotten");
    expect((await signIn(email, PASSWORD)).status).toBe(200);

    const { token } = await api.mailTo(email);
    await api.as(session).setPassword({ password: NEW_PASSWORD });
    const after = [
      old.try.getMe(),
      signIn(email, PASSWORD),
      api.visitor.try.redeemLink({ token }),
      api.as(session).try.getMe(),
      signIn(email, NEW_PASSWORD),
    ];
    expect((await Promise.all(after)).map(({ status }) => status)).toEqual([401, 401, 410, 200, 200]);
  });

  test("cannot be set by any other session, nor once 15 minutes have passed", async () => {
    const { email, old } = await provedMember("derubata");
    const byPassword = api.as((await signIn(email, PASSWORD)).data);
    const offered = api.as(await enterByLink(email, { forgot_password: true }));
    const set = async (client) => (await client.try.setPassword({ password: NEW_PASSWORD })).code;
    expect([await set(old), await set(byPassword)]).toEqual(["link_needed", "link_needed"]);

    await query(api, sql`update sessions set sets_password_until = sets_password_until - interval '15 minutes'`);
    expect(await set(offered)).toBe("link_needed");
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });
});
