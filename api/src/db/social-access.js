import { SOCIAL_REFUSALS } from "#core";
import { Refusal } from "../errors.js";
import { sqlState } from "./index.js";

const RAISED = "P0001";

export function refusal(code) {
  const [status, message] = SOCIAL_REFUSALS[code];
  return new Refusal(status, code, message);
}

/** `db.asMember`, where a refusal that a database function raises reaches the caller as one. */
export const actAs = (db, member, work) =>
  db.asMember(member.id, work).catch((error) => {
    const { message } = error.cause ?? error;
    throw sqlState(error) === RAISED && Object.hasOwn(SOCIAL_REFUSALS, message) ? refusal(message) : error;
  });
