import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

/** Asks for permission, and resolves to a rough `{lat, lon}`, or to null when it is refused or there is no fix. It must never leave the phone. */
export async function coarsePosition() {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return null;
  }
}
