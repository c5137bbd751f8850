import { DAY_MS, MINUTE_MS } from "#core";
import { addressOf } from "../../middlewares/rate-limits.js";

const QUARTER_MS = 15 * MINUTE_MS;

// Tries, and the window that they are counted in. `caller` is a network address, `subject` an e-mail address or a user, and `pair` the two
// together. One caller cannot reach a subject's limit, and a mailed link is held to none, so no stranger can lock an owner out.
export const TRY_LIMITS = {
  signUp: { caller: [50, QUARTER_MS], pair: [10, QUARTER_MS] },
  signIn: { caller: [100, QUARTER_MS], pair: [10, QUARTER_MS], subject: [40, QUARTER_MS] },
  requestLink: { caller: [30, QUARTER_MS], pair: [20, DAY_MS] },
  useLink: { caller: [100, QUARTER_MS] },
  useCode: { caller: [50, QUARTER_MS], pair: [10, DAY_MS], subject: [30, DAY_MS] },
  setPassword: { subject: [10, QUARTER_MS] },
  nickname: { caller: [600, QUARTER_MS], subject: [120, QUARTER_MS] },
};

/** Counts a try against each of its limits in order, so that one which a narrow limit refuses does not use up a wider one. */
export async function countTry({ spend }, name, req, subject) {
  const caller = addressOf(req);
  const keys = { caller, pair: `${caller} ${subject}`, subject };
  for (const [by, [limit, windowMs]] of Object.entries(TRY_LIMITS[name])) await spend({ name: `${name} ${by}`, limit, windowMs }, keys[by]);
}
