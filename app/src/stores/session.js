import { Profile } from "@mood-events/core";
import { z } from "zod";
import { create } from "zustand";
import { api, configureApi } from "@/services/api";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { setLanguage } from "./language";

const KEY = "session";
const StoredSession = z.object({ token: z.string(), profile: Profile });

export const useSession = create(() => ({ token: null, profile: null }));

export const useProfile = () => useSession((session) => session.profile);

export const currentUserId = () => useSession.getState().profile?.id;

/** Which screens are open to this person: "visitor", "setup" (no nickname yet) or "member". */
export const accessOf = ({ profile }) => (profile ? (profile.nickname ? "member" : "setup") : "visitor");

const startListeners = new Set();
const endListeners = new Set();

/** `listener(profile)` is awaited before the user's first screen, so it should read the device and not wait for the network. */
export const onSessionStart = (listener) => void startListeners.add(listener);

/** `listener({userId, expired})` clears what a store holds. `expired` means that the server ended the session, with a 401. */
export const onSessionEnd = (listener) => void endListeners.add(listener);

async function keep(token, profile) {
  useSession.setState({ token, profile });
  await Promise.all([setLanguage(profile.language), writeStored(KEY, { token, profile })]);
}

async function begin(token, profile) {
  await Promise.all([...startListeners].map((listener) => listener(profile)));
  await keep(token, profile);
}

async function keepReply(request) {
  const { token } = useSession.getState();
  const profile = await request();
  if (token === useSession.getState().token) await keep(token, profile);
  return profile;
}

/** Opens the stored session with no call to the server, so that the app starts offline. */
export async function restoreSession() {
  const stored = await readStored(KEY, StoredSession);
  if (stored) await begin(stored.token, stored.profile);
}

/** Enters with the token of a sign-up or sign-in. */
export async function startSession(token) {
  useSession.setState({ token });
  try {
    await begin(token, await api.getMe());
  } catch (error) {
    useSession.setState({ token: null });
    throw error;
  }
}

export const refreshProfile = () => keepReply(api.getMe);

export const updateProfile = (changes) => keepReply(() => api.updateMe(changes));

/** Forgets the session on this device. */
export async function endSession({ expired = false } = {}) {
  const userId = currentUserId();
  useSession.setState({ token: null, profile: null });
  if (userId) await Promise.all([removeStored([KEY]), ...[...endListeners].map((listener) => listener({ userId, expired }))]);
}

export function signOut() {
  // The device forgets the token whether or not the server can be told.
  api.signOut().catch(() => {});
  return endSession();
}

configureApi({ getToken: () => useSession.getState().token, onUnauthorised: () => endSession({ expired: true }) });
