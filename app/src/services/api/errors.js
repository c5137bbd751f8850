/** A failed call. `status` is 0 when no reply came, and `code` is then "unreachable" or "timeout". */
export class ApiError extends Error {
  constructor(status, code, message = code) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
  }

  /** The server understood the call and said no, so that sending it again would change nothing. */
  get refused() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status) && this.code !== "bad_reply";
  }
}
