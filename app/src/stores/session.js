import { Profile } from "@mood-events/core";
import { z } from "zod";
import { create } from "zustand";
import { api, configureApi } from "@/services/api";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { createTurns } from "@/services/turns";
import { setLanguage } from "./language";

const KEY = "session";
const StoredSession = z.object({ token: z.string(), profile: Profile });

const SIGNED_OUT = { token: null, profile: null, passwordOffer: null };

/** `passwordOffer` is why the user is being asked to set a password, until they do or decline. */
export const useSession = create(() => SIGNED_OUT);

export const useProfile = () => useSession((session) => session.profile);

export const currentUserId = () => useSession.getState().profile?.id;

/** Which screens are open to this person: "visitor", "password" (offered one), "setup" (no nickname yet) or "member". */
export function accessOf({ profile, passwordOffer }) {
  if (!profile) return "visitor";
  if (passwordOffer) return "password";
  return profile.nickname ? "member" : "setup";
}

const startListeners = new Set();
const endListeners = new Set();

/** `listener(profile)` is awaited before the user's first screen, so it should read the device and not wait for the network. */
export const onSessionStart = (listener) => void startListeners.add(listener);

/** `listener({userId, expired})` clears what a store holds. `expired` means that the user did not sign out, as after a 401. */
export const onSessionEnd = (listener) => void endListeners.add(listener);

async function keep(token, profile) {
  useSession.setState({ token, profile });
  await Promise.all([setLanguage(profile.language), writeStored(KEY, { token, profile })]);
}

async function begin(token, profile) {
  await Promise.all([...startListeners].map((listener) => listener(profile)));
  await keep(token, profile);
}

const inTurn = createTurns();

// One call at a time, so that an older Profile cannot arrive last and show a privacy switch the wrong way.
function keepReply(request) {
  const { token } = useSession.getState();
  const sameSession = () => token === useSession.getState().token;
  return inTurn(async () => {
    const profile = sameSession() && (await request());
    if (sameSession()) await keep(token, profile);
  });
}

/** Opens the stored session with no call to the server, so that the app starts offline. */
export async function restoreSession() {
  const stored = await readStored(KEY, StoredSession);
  if (stored) await begin(stored.token, stored.profile);
}

/** Enters with the reply to a sign-up, a sign-in, a link or a code. Whoever else was signed in keeps their unsent saves. */
export async function startSession({ token, profile, password_offer = null }) {
  const sameUser = currentUserId() === profile.id;
  if (!sameUser) await endSession({ expired: true });
  useSession.setState({ token, passwordOffer: password_offer });
  await (sameUser ? keep : begin)(token, profile);
}

export const closePasswordOffer = () => useSession.setState({ passwordOffer: null });

export const refreshProfile = () => keepReply(api.getMe);

export const updateProfile = (changes) => keepReply(() => api.updateMe(changes));

// A link opens in a browser tab of its own, which may have stored a newer session than this tab's.
async function forgetStored(token) {
  if ((await readStored(KEY, StoredSession))?.token === token) await removeStored([KEY]);
}

/** Forgets the session on this device. */
export async function endSession({ expired = false } = {}) {
  const { token, profile } = useSession.getState();
  useSession.setState(SIGNED_OUT);
  if (profile) await Promise.all([forgetStored(token), ...[...endListeners].map((listener) => listener({ userId: profile.id, expired }))]);
}

export function signOut() {
  // The device forgets the token whether or not the server can be told.
  api.signOut().catch(() => {});
  return endSession();
}

export async function deleteAccount() {
  await api.deleteMe();
  await endSession();
}

configureApi({ getToken: () => useSession.getState().token, onUnauthorised: () => endSession({ expired: true }) });
