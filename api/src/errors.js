/** A fault in what the operator gave us. The command line prints its message alone, with no stack. */
export class UserError extends Error {}
