import { API_URL } from "./address";
import { ApiError } from "./errors";

export const TIMEOUT_MS = 8000;

function requestOf({ method, path }, input) {
  const rest = Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined));
  const url = path.replace(/:(\w+)/g, (_, name) => {
    delete rest[name];
    return encodeURIComponent(input[name]);
  });
  if (Object.keys(rest).length === 0) return { url };
  return method === "GET" ? { url: `${url}?${new URLSearchParams(rest)}` } : { url, body: JSON.stringify(rest) };
}

function dataOf(status, text) {
  let reply;
  try {
    reply = JSON.parse(text);
  } catch {
    throw new ApiError(status, "bad_reply");
  }
  if (reply?.ok === true) return reply.data;
  throw new ApiError(status, reply?.code ?? "bad_reply", reply?.error);
}

/** Sends one of core's CALLS to the server, and gives the reply's `data`. */
export async function httpTransport({ call, input, token }) {
  const { url, body } = requestOf(call, input);
  const headers = { ...(body && { "Content-Type": "application/json" }), ...(token && { Authorization: `Bearer ${token}` }) };
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  const [status, text] = await fetch(API_URL + url, { method: call.method, headers, body, signal: abort.signal })
    .then(async (response) => [response.status, await response.text()])
    .catch(() => Promise.reject(new ApiError(0, abort.signal.aborted ? "timeout" : "unreachable")))
    .finally(() => clearTimeout(timer));
  return dataOf(status, text);
}
