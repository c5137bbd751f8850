import { followServerClock } from "../clock";
import { createClient } from "./client";
import { httpTransport } from "./http";

export { API_URL } from "./address";
export { createClient } from "./client";
export { ApiError } from "./errors";

const settings = { transport: httpTransport, getToken: () => null, onUnauthorised: () => {} };

/** The session gives `getToken` and `onUnauthorised`. A test gives a `transport({call, input, token})` of its own. */
export const configureApi = (changes) => void Object.assign(settings, changes);

export const api = createClient(async ({ call, input }) => {
  const token = settings.getToken();
  try {
    const data = await settings.transport({ call, input, token });
    if (data?.now) followServerClock(data.now);
    return data;
  } catch (error) {
    // Wrong credentials end no session, and neither does a late answer to an earlier one.
    const sessionRefused = error.status === 401 && !call.public && error.code !== "wrong_credentials";
    if (sessionRefused && token && token === settings.getToken()) settings.onUnauthorised();
    throw error;
  }
});
