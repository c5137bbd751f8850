import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

const WAIT_MS = 15_000;

/** Asks for permission, so call it only on a tap. Gives a coarse `{lat, lon}`, or null if refused or not found. It stays on the phone. */
export async function coarsePosition() {
  let timer;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const tooLate = new Promise((resolve) => (timer = setTimeout(resolve, WAIT_MS)));
    const position = await Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.Low }), tooLate]);
    return position ? { lat: position.coords.latitude, lon: position.coords.longitude } : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
