// The system's local notifications. Nothing here asks a vendor for a push token.
import * as Notifications from "expo-notifications";

Notifications.setNotificationHandler({
  handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
});

// Android reports "denied" before it has ever asked.
const stateOf = ({ granted, canAskAgain }) => (granted ? "granted" : canAskAgain ? "undetermined" : "denied");

/** "granted", "denied" or "undetermined". */
export const readPermission = async () => stateOf(await Notifications.getPermissionsAsync());

export const askPermission = async () => stateOf(await Notifications.requestPermissionsAsync());

/** A Plan's notification replaces its last one. */
export const showNotification = ({ planId, title, body }) =>
  Notifications.scheduleNotificationAsync({ identifier: planId, content: { title, body }, trigger: null });

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();

/** Calls `listener(planId)`. Returns the function that stops it. */
export function onNotificationTap(listener) {
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => listener(notification.request.identifier));
  return () => subscription.remove();
}
