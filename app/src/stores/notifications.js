// Whether this device shows notifications. The tabs' badges do not depend on it.
import { z } from "zod";
import { create } from "zustand";
import { onReturn } from "@/services/network";
import { askPermission, clearNotifications, readPermission, showNotification } from "@/services/notifications";
import { PushService } from "@/services/push";
import { readStored, writeStored } from "@/services/storage";

const KEY = "notifications";

const useNotifications = create(() => ({ wanted: true, permission: "undetermined" }));

const isEnabled = ({ wanted, permission }) => wanted && permission === "granted";

// Where the system cannot show one, as in Chrome on Android, the badge is all there is.
const ignore = () => {};

const learn = (permission) => permission().then((state) => useNotifications.setState({ permission: state }), ignore);

/** Asks for permission, unless the user has already said yes or no. */
export async function offerNotifications() {
  const { wanted, permission } = useNotifications.getState();
  if (wanted && permission === "undetermined") await learn(askPermission);
}

async function setEnabled(wanted) {
  useNotifications.setState({ wanted });
  await Promise.all([offerNotifications(), writeStored(KEY, wanted)]);
}

/** `permission` is "granted", "denied" or "undetermined". */
export function useNotificationSetting() {
  const state = useNotifications();
  return { enabled: isEnabled(state), permission: state.permission, setEnabled };
}

/** Shows what PushService receives for a member. Returns the function that stops it. */
export function startNotifications(userId) {
  readStored(KEY, z.boolean()).then((wanted) => useNotifications.setState({ wanted: wanted ?? true }));
  learn(readPermission);
  PushService.register(`local:${userId}`);
  const stops = [
    PushService.onReceive((notification) => isEnabled(useNotifications.getState()) && showNotification(notification).catch(ignore)),
    // The user may come back from the system's settings.
    onReturn(() => learn(readPermission)),
    PushService.unregister,
    () => clearNotifications().catch(ignore),
  ];
  return () => stops.forEach((stop) => stop());
}
