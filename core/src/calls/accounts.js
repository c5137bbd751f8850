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

const Session = z.object({ token: z.string() });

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
