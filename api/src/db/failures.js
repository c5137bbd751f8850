import { refusal, REFUSALS } from "#core";

export const NO_PRIVILEGE = "42501";
const RAISED = "P0001";

// The network's codes, and PostgreSQL's classes for a lost connection, a lack of resources and a shutdown.
const DATABASE_AWAY = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P)/;

// The first pattern that fits a broken constraint's name gives the code. A Profile is missing when its account was deleted during the call.
const CONSTRAINTS = [
  [/^profiles_nickname_unique$/, "nickname_taken"],
  [/_events_id_fk$/, "no_event"],
  [/^friendships_addressee_id_profiles_id_fk$/, "no_user"],
  [/^plan_members_user_id_profiles_id_fk$/, "not_friend"],
  [/_profiles_id_fk$/, "signed_out"],
];

/** The SQLSTATE of a failed query, such as 23505 for a unique violation. */
export const sqlState = (error) => (error.cause ?? error).code;

/** What a failed query means to the caller, or undefined where the fault is the server's. Database functions raise a refusal by its code. */
export function refusalOfQuery(error) {
  const { code, message, constraint } = error.cause ?? error;
  if (code === RAISED && Object.hasOwn(REFUSALS, message)) return refusal(message);
  if (DATABASE_AWAY.test(code)) return refusal("unavailable");
  const broken = CONSTRAINTS.find(([name]) => name.test(constraint));
  return broken && refusal(broken[1]);
}
