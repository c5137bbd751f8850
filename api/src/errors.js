/** A fault in what the operator gave us. The command line prints its message alone, with no stack. */
export class UserError extends Error {}

/** A call that the API turns down. `code` is stable, and is what the app translates. */
export class Refusal extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}
