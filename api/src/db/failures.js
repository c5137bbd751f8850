import { refusal, REFUSALS } from "#core";

export const NO_PRIVILEGE = "42501";
const RAISED = "P0001";
const DEADLOCK = "40P01";

// The network's codes, and PostgreSQL's classes for a lost connection, a lack of resources and a shutdown.
const DATABASE_AWAY = /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
// The driver's own errors have no code.
const DRIVER_GAVE_UP = /^(Connection terminated|timeout (exceeded|expired)|Client has encountered a connection error)/;

// The first pattern that fits a broken constraint's name gives the code. A Profile is missing when its account was deleted during the call.
const CONSTRAINTS = [
  [/^profiles_nickname_unique$/, "nickname_taken"],
  [/_events_id_fk$/, "no_event"],
  [/_plans_id_fk$/, "no_access"],
  [/_proposals_id_fk$/, "no_proposal"],
  [/^friendships_addressee_id_profiles_id_fk$/, "no_user"],
  [/^plan_members_user_id_profiles_id_fk$/, "not_friend"],
  [/_profiles_id_fk$/, "signed_out"],
];

/** The SQLSTATE of a failed query, such as 23505 for a unique violation. */
export const sqlState = (error) => (error.cause ?? error).code;

/** What a failed query means to the caller, or undefined where the fault is the server's. Database functions raise a refusal by its code. */
export function refusalOfQuery(error) {
  const { code, message, constraint, routine } = error.cause ?? error;
  if (code === RAISED && Object.hasOwn(REFUSALS, message)) return refusal(message);
  if (DATABASE_AWAY.test(code) || DRIVER_GAVE_UP.test(message)) return refusal("unavailable");
  // A policy turned a new row down, so access ended after the call had checked it.
  if (code === NO_PRIVILEGE && routine === "ExecWithCheckOptions") return refusal("no_access");
  const broken = CONSTRAINTS.find(([name]) => name.test(constraint));
  return broken && refusal(broken[1]);
}

/** Deleting an account locks rows in every table, in an order that no call can foresee. The transaction that loses a deadlock was undone, and runs again. */
export const pastDeadlocks = (transact, tries = 20) =>
  transact().catch((error) => (sqlState(error) === DEADLOCK && tries > 1 ? pastDeadlocks(transact, tries - 1) : Promise.reject(error)));
