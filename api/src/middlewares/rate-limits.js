import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { MINUTE_MS, refusal } from "#core";
import { countHit } from "../db/queries/rate-limits.js";
import { hashToken } from "../db/queries/sessions.js";

// A mobile carrier or a campus puts many people behind one address.
const CALLS_PER_MINUTE = 3000;

export function tooMany(resetsAt) {
  const retryAfter = Math.max(1, Math.ceil((resetsAt - Date.now()) / 1000));
  return Object.assign(refusal("rate_limited", `Too many tries. Try again in ${retryAfter} seconds.`), { retryAfter });
}

/** The caller's address, with an IPv6 network counted as one. */
export const addressOf = (req) => ipKeyGenerator(req.ip ?? "");

/** Stops a flood from one address before it reaches the database. Each process counts its own, in memory. */
export const floodLimit = () =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: CALLS_PER_MINUTE,
    legacyHeaders: false,
    keyGenerator: addressOf,
    handler: (req, _res, next) => next(tooMany(req.rateLimit.resetTime)),
  });

/** Returns `spend({name, limit, windowMs}, key)`, which counts one try across all processes and refuses those past the limit. */
export function createRateLimiter(db, config) {
  return async ({ name, limit, windowMs }, key) => {
    if (!config.rateLimits) return;
    const { hits, resets_at } = await db.asAccounts((tx) => countHit(tx, hashToken(`${name} ${key}`), windowMs));
    if (hits > limit) throw tooMany(resets_at);
  };
}
