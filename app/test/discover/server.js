// A member on a phone whose server is a table of handlers, by call name.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { ApiError, configureApi } from "@/services/api";
import { followServerClock } from "@/services/clock";
import { endSession, startSession } from "@/stores/session";
import { eventOf, idOf, NOW, profileOf } from "../support/rows";

export { eventOf, idOf, NOW };

export const failing = (status, code) => () => Promise.reject(new ApiError(status, code));

export const server = { handlers: {}, calls: [] };

export async function signIn(user = 1) {
  await startSession({ token: `token-${user}`, profile: profileOf(user) });
  server.calls = [];
}

export async function newPhone() {
  await endSession();
  await AsyncStorage.clear();
  server.handlers = {};
  configureApi({
    async transport({ call, input }) {
      server.calls.push({ name: call.name, ...input });
      return (server.handlers[call.name] ?? failing(0, "unreachable"))(input);
    },
  });
  followServerClock(NOW);
  await signIn();
}
