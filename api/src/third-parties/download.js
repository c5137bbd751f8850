import { UserError } from "../errors.js";
import { bodyWithin } from "./body.js";

/** `status` is the HTTP status, where there was one, and `retryAfterMs` the wait that the server asked for, where it did. */
class DownloadError extends UserError {
  constructor(message, { status, retryAfterMs } = {}) {
    super(message);
    Object.assign(this, { status, retryAfterMs });
  }
}

/** Retry-After is a number of seconds or a date. */
function waitAskedBy(headers) {
  const value = headers.get("retry-after") ?? "";
  const wait = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.now();
  return wait > 0 ? wait : undefined;
}

/**
 * Gives `{bytes, validators}`, or throws a DownloadError. `timeoutMs` covers the whole body. With the `validators` of an earlier download
 * the request is conditional, and `bytes` is null when nothing has changed. Messages never hold the address, which may have a key in it.
 */
export async function download(url, { maxBytes, timeoutMs = 60_000, validators = {}, signal }) {
  const conditions = Object.entries({ "if-none-match": validators.etag, "if-modified-since": validators.lastModified }).filter(([, value]) => value);
  const request = new AbortController();
  const abort = (reason) => request.abort(reason);
  const stop = () => abort(signal.reason);
  const timer = setTimeout(abort, timeoutMs, new DownloadError(`The download did not finish within ${timeoutMs / 1000} seconds.`));
  signal?.addEventListener("abort", stop);
  let response;
  try {
    signal?.throwIfAborted();
    response = await fetch(url, { headers: [["user-agent", "mood-events"], ...conditions], signal: request.signal });
    const { status, headers } = response;
    if (status === 304 && conditions.length > 0) return { bytes: null, validators };
    if (status !== 200) throw new DownloadError(`The server answered with HTTP ${status}.`, { status, retryAfterMs: waitAskedBy(headers) });
    const bytes = await bodyWithin(response, maxBytes);
    if (!bytes) throw new DownloadError(`The download is larger than the limit of ${Number((maxBytes / 2 ** 20).toPrecision(3))} MB.`);
    return { bytes, validators: { etag: headers.get("etag"), lastModified: headers.get("last-modified") } };
  } catch (error) {
    if (error instanceof DownloadError || signal?.aborted) throw error;
    const cause = error.cause?.code ?? error.cause?.message ?? "the address cannot be used";
    throw new DownloadError(response ? `The download broke off (${cause}).` : `The server could not be reached (${cause}).`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", stop);
    abort();
  }
}
