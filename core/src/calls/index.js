import { accountCalls } from "./accounts.js";
import { discoveryCalls } from "./discovery.js";
import { friendCalls } from "./friends.js";
import { planCalls } from "./plans.js";

export * from "./accounts.js";
export * from "./friends.js";
export * from "./plans.js";

/**
 * Every HTTP call, by name: the one list behind the server's routes, the app's client and the OpenAPI file.
 * `input` holds the path's parameters together with the query (GET) or the body. A call needs a session unless it is `public`.
 */
export const CALLS = Object.fromEntries(
  Object.entries({ ...accountCalls, ...discoveryCalls, ...friendCalls, ...planCalls }).map(([name, { route, ...call }]) => {
    const [method, path] = route.split(" ");
    return [name, { name, method, path, public: false, ...call }];
  }),
);
