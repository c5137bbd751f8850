import { Refusal, refusal } from "#core";
import { refusalOfQuery } from "../db/failures.js";
import { sendJson } from "./reply.js";

/** What to tell the caller. The messages of Express and its body parser quote the request, so they are not passed on. */
export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return refusal("too_large");
  if (error.status === 415) return refusal("bad_encoding");
  if (error.type === "entity.parse.failed") return refusal("bad_json");
  if (error.status >= 400 && error.status < 500) return refusal("bad_request");
  return refusalOfQuery(error) ?? refusal("server_error");
}

/** The route as it was declared, such as /v1/events/:id, which holds nothing that the user sent. */
const routePattern = (req) => `${req.method} ${req.route?.path ?? "(no route)"}`;

export function refuseUnknown() {
  throw refusal("not_found");
}

export const handleErrors = (log) => (error, req, res, _next) => {
  const { status, code, message, retryAfter } = toRefusal(error);
  if (status >= 500) log.error(routePattern(req), error);
  if (res.headersSent) return res.destroy();
  if (retryAfter) res.setHeader("Retry-After", retryAfter);
  sendJson(res, status, JSON.stringify({ ok: false, code, error: message }));
};
