import { asciiJson } from "../ascii-json.js";
import { sqlState } from "../db/index.js";
import { Refusal } from "../errors.js";
import { BODY_LIMIT_BYTES } from "./input.js";
import { sendJson } from "./reply.js";

// The network's codes, and PostgreSQL's classes for a lost connection, a lack of resources and a shutdown.
const DATABASE_AWAY = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P)/;

/** What to tell the caller. The messages of Express and its body parser quote the request, so they are not passed on. */
export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal(413, "too_large", `A body may have at most ${BODY_LIMIT_BYTES} bytes.`);
  if (error.type === "entity.parse.failed") return new Refusal(400, "bad_json", "The body is not a JSON object.");
  if (error.status >= 400 && error.status < 500) return new Refusal(error.status, "bad_request", "The request's address or encoding cannot be read.");
  if (DATABASE_AWAY.test(sqlState(error))) return new Refusal(503, "unavailable", "The database cannot be reached. Try again shortly.");
  return new Refusal(500, "server_error", "Something went wrong on the server.");
}

/** The route as it was declared, such as /v1/events/:id, which holds nothing that the user sent. */
export const routePattern = (req) => `${req.method} ${req.route?.path ?? "(no route)"}`;

export function refuseUnknown() {
  throw new Refusal(404, "not_found", "There is no such call or file.");
}

export const handleErrors = (log) => (error, req, res, _next) => {
  const { status, code, message, retryAfter } = toRefusal(error);
  if (status >= 500) log.error(routePattern(req), error);
  if (res.headersSent) return res.destroy();
  if (retryAfter) res.setHeader("Retry-After", retryAfter);
  sendJson(res, status, asciiJson({ ok: false, code, error: message }));
};
