// The browser's own notifications, since expo-notifications cannot show a local one on the web.
const STATES = { granted: "granted", default: "undetermined" };

const shown = new Map();
const tapListeners = new Set();

// Safari on iOS has none outside an installed web app.
export const readPermission = async () => STATES[window.Notification?.permission] ?? "denied";

export const askPermission = async () => STATES[await window.Notification?.requestPermission()] ?? "denied";

export async function showNotification({ planId, title, body }) {
  const notification = new window.Notification(title, { body, tag: planId });
  notification.onclick = () => {
    window.focus();
    for (const listener of tapListeners) listener(planId);
  };
  shown.set(planId, notification);
}

export async function clearNotifications() {
  for (const notification of shown.values()) notification.close();
  shown.clear();
}

export function onNotificationTap(listener) {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
