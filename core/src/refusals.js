import { CITY_IDS } from "./cities.js";
import { addDays, DAYS_OFFERED, daysBetween, italianDay } from "./days.js";
import { LIMITS } from "./limits.js";
import { MOOD_IDS } from "./moods.js";

/** The codes that the schemas give as their messages, and what each says of its field. */
const FIELD_ERRORS = {
  bad_id: "is not a valid id",
  bad_city: `must be one of ${CITY_IDS.join(", ")}`,
  bad_mood: `must be one of ${MOOD_IDS.join(", ")}`,
  bad_day: "must be a real date, written YYYY-MM-DD",
  bad_email: "is not an e-mail address",
  bad_password: `must have ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters`,
  bad_code: `must have ${LIMITS.codeDigits} digits`,
  bad_nickname: `must have ${LIMITS.nicknameMin} to ${LIMITS.nicknameMax} characters from a-z, 0-9, _ and .`,
  bad_query: `must have ${LIMITS.queryMin} to ${LIMITS.queryMax} characters`,
  bad_title: `must have 1 to ${LIMITS.planTitle} characters`,
  bad_proposal: `must have 1 to ${LIMITS.proposal} characters`,
  bad_message: `must have 1 to ${LIMITS.message} characters`,
};

/** Every way in which a call can fail: its status and message, by code. The app drops a Plan on a 403, so only lost access to one has that status. */
export const REFUSALS = {
  ...Object.fromEntries(Object.entries(FIELD_ERRORS).map(([code, fault]) => [code, [400, `A field ${fault}.`]])),
  bad_input: [400, "A field is missing or wrong."],
  bad_json: [400, "The body is not a JSON object."],
  bad_request: [400, "The request's address or body cannot be read."],
  not_found: [404, "There is no such call or file."],
  too_large: [413, `A body may have at most ${LIMITS.bodyBytes} bytes.`],
  bad_encoding: [415, "The body's encoding or character set is not supported."],
  rate_limited: [429, "Too many tries."],
  server_error: [500, "Something went wrong on the server."],
  unavailable: [503, "The database cannot be reached. Try again shortly."],

  signed_out: [401, "Sign in first."],
  wrong_credentials: [401, "The address or the password is wrong."],
  wrong_code: [401, "This code is wrong, used or expired."],
  link_needed: [403, "Ask for a password link, and use it first."],
  email_taken: [409, "This address already has an account."],
  nickname_taken: [409, "Someone else has this nickname."],
  link_expired: [410, "This link was used or has expired. Ask for a new one."],
  links_pending: [429, `${LIMITS.pendingLinks} links to this address still work. Use one of them.`],
  no_mail: [501, "This server sends no mail, since it has no SMTP_URL."],
  mail_failed: [502, "The mail could not be sent. Check the address, or try again shortly."],

  day_out_of_range: [400, `day must be today or one of the next ${DAYS_OFFERED - 1}.`],
  bad_cursor: [400, "cursor must be the next_cursor of an earlier page."],
  no_event: [404, "There is no such event."],
  too_many_saves: [409, `At most ${LIMITS.saves} events can be saved.`],

  no_user: [404, "There is no such person."],
  no_friend: [404, "You have no such friend."],
  no_request: [404, "This person has not asked to be your friend."],
  too_many_friends: [409, `At most ${LIMITS.friends} people can be your friends or have your request.`],
  nickname_needed: [422, "Choose a nickname first."],
  own_account: [422, "You cannot be your own friend."],

  bad_time: [400, "A proposed time must be an ISO 8601 instant with an offset, between the years 2000 and 2099."],
  no_plan_joined: [400, "Join a Plan first, or give a plan_id."],
  no_access: [403, "You are not in this Plan."],
  no_member: [404, "This person is not in the Plan."],
  no_proposal: [404, "The Plan has no such proposal."],
  plan_full: [409, `A Plan has at most ${LIMITS.planMembers} members, counting its owner and those invited.`],
  too_many_plans: [409, `One person can own at most ${LIMITS.plansOwned} Plans.`],
  too_many_proposals: [409, `A Plan has at most ${LIMITS.proposals} proposals.`],
  too_many_messages: [409, `A Plan has at most ${LIMITS.messages} messages.`],
  not_friend: [422, "Only your friends can be invited."],
  owner_only: [422, "Only the Plan's owner can do this."],
  owner_stays: [422, "The owner cannot leave a Plan, but can delete it."],
  same_event: [422, "This is already the Plan's event."],
};

/** A call that the API turns down. `code` is stable, and is what the app translates. */
export class Refusal extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Give a `message` where the call can say more than the table does. */
export const refusal = (code, message = REFUSALS[code][1]) => new Refusal(REFUSALS[code][0], code, message);

/** Throws a refusal from within an expression: `found ?? refuse("no_event")`. */
export function refuse(code) {
  throw refusal(code);
}

/** Gives what a zod schema makes of some input, or refuses it, naming the first field that is wrong. */
export function checkInput(schema, input) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  const field = path.join(".") || "The input";
  throw Object.hasOwn(FIELD_ERRORS, message) ? refusal(message, `${field} ${FIELD_ERRORS[message]}.`) : refusal("bad_input", `${field}: ${message}.`);
}

export function requireOffered(day, now) {
  const today = italianDay(now);
  const ahead = daysBetween(today, day);
  if (ahead < 0 || ahead >= DAYS_OFFERED) throw refusal("day_out_of_range", `day must be from ${today} to ${addDays(today, DAYS_OFFERED - 1)}.`);
}
