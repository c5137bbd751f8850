import express from "express";
import { FIELD_ERRORS } from "#core";
import { Refusal } from "../errors.js";

export const BODY_LIMIT_BYTES = 32 * 1024;

/** Bodies are JSON whatever their Content-Type says, so that none is silently ignored. */
export const readBody = express.json({ limit: BODY_LIMIT_BYTES, type: () => true });

/** Gives what a zod schema makes of some input, or refuses it, naming the first field that is wrong. */
export function checkInput(schema, input) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  const field = path.join(".") || "The input";
  throw Object.hasOwn(FIELD_ERRORS, message)
    ? new Refusal(400, message, `${field} ${FIELD_ERRORS[message]}.`)
    : new Refusal(400, "bad_input", `${field}: ${message}.`);
}
