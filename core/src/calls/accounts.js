import { z } from "zod";
import { LIMITS } from "../limits.js";
import { CityId, Email, Id, Instant, Language, Nickname, Nothing, Password } from "../schemas/fields.js";

/** `nickname` and `default_city_id` are null until the first PATCH sets them. */
export const Profile = z.object({
  id: Id,
  nickname: z.string().nullable(),
  default_city_id: CityId.nullable(),
  language: Language,
  searchable: z.boolean(),
  share_saves: z.boolean(),
  share_tastes: z.boolean(),
  created_at: Instant,
});

const LinkToken = z.string().max(200);
const MailCode = z
  .string("bad_code")
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), "bad_code");

const Session = z.object({ token: z.string(), profile: Profile });

const ProvedSession = Session.extend({
  password_offer: z
    .enum(["forgotten", "revoked"])
    .nullable()
    .describe("Why this session may now set a password: the link was asked for that, or this first proof of the mailbox revoked the old one."),
});

export const accountCalls = {
  signUp: {
    route: "POST /v1/auth/sign-up",
    summary: "Makes an account and signs in",
    public: true,
    input: z.object({ email: Email, password: Password, language: Language.optional() }),
    reply: Session,
  },
  signIn: {
    route: "POST /v1/auth/sign-in",
    summary: "Signs in with a password",
    public: true,
    input: z.object({ email: Email, password: z.string("bad_password").max(LIMITS.passwordMax, "bad_password") }),
    reply: Session,
  },
  requestLink: {
    route: "POST /v1/auth/link",
    summary: "Mails a sign-in link and its code, whether or not the address has an account",
    public: true,
    input: z.object({ email: Email, language: Language.default("it"), forgot_password: z.boolean().default(false) }),
    reply: Nothing,
  },
  readLink: {
    route: "POST /v1/auth/link/read",
    summary: "Whom a link signs in, without spending it",
    public: true,
    input: z.object({ token: LinkToken }),
    reply: z.object({ email: z.string(), language: Language }),
  },
  redeemLink: {
    route: "POST /v1/auth/link/redeem",
    summary: "Spends a link and signs in, in place of any session that the call carries",
    public: true,
    input: z.object({ token: LinkToken }),
    reply: ProvedSession,
  },
  redeemCode: {
    route: "POST /v1/auth/code",
    summary: "Spends a link by its code and signs in, in place of any session that the call carries",
    public: true,
    input: z.object({ email: Email, code: MailCode }),
    reply: ProvedSession,
  },
  setPassword: {
    route: "PUT /v1/me/password",
    summary: "Sets the password after a password offer, and ends every other session",
    input: z.object({ password: Password }),
    reply: Nothing,
  },
  signOut: { route: "POST /v1/auth/sign-out", summary: "Ends this session", input: Nothing, reply: Nothing },
  checkNickname: {
    route: "POST /v1/nicknames/check",
    summary: "Whether a nickname is free",
    input: z.object({ nickname: Nickname }),
    reply: z.object({ available: z.boolean() }),
  },
  getMe: { route: "GET /v1/me", summary: "The user's Profile", input: Nothing, reply: Profile },
  updateMe: {
    route: "PATCH /v1/me",
    summary: "Changes the user's Profile",
    input: Profile.omit({ id: true, created_at: true }).extend({ nickname: Nickname, default_city_id: CityId }).partial(),
    reply: Profile,
  },
  deleteMe: { route: "DELETE /v1/me", summary: "Deletes the account and all that it holds", input: Nothing, reply: Nothing },
};
