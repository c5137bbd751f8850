import { CALLS } from "@mood-events/core";
import { ApiError } from "./errors";

/**
 * One async function for each of core's CALLS, which takes the call's input and gives its checked reply.
 * `transport({call, input})` gives the reply's data, or throws an ApiError.
 */
export function createClient(transport) {
  const send = async (call, input = {}) => {
    const reply = call.reply.safeParse(await transport({ call, input }));
    if (!reply.success) throw new ApiError(200, "bad_reply", `${call.name}: ${reply.error.message}`);
    return reply.data;
  };
  return Object.fromEntries(Object.values(CALLS).map((call) => [call.name, (input) => send(call, input)]));
}
