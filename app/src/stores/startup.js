import { restoreClock } from "@/services/clock";
import { onReturn } from "@/services/network";
import { refreshCities } from "./cities";
import { restoreLanguage } from "./language";
import { sendSaves, syncSaves, unsentSaveCount } from "./saves";
import { refreshProfile, restoreSession } from "./session";
import { refreshTastes } from "./tastes";

const RESEND_EVERY_MS = 15_000;

/** Reads the device, and waits for no network. */
export async function restoreApp() {
  await Promise.all([restoreClock(), restoreLanguage()]);
  await restoreSession();
}

/** Keeps a member's clock, profile, saves and tastes in step with the server. Returns the function that stops it. */
export function keepInStep() {
  // What fails stays as the device has it, until the next return.
  const sync = () => Promise.allSettled([refreshCities(), refreshProfile(), syncSaves(), refreshTastes()]);
  sync();
  const stopWatching = onReturn(sync);
  const timer = setInterval(() => unsentSaveCount() > 0 && sendSaves(), RESEND_EVERY_MS);
  return () => {
    stopWatching();
    clearInterval(timer);
  };
}
