// What is kept on the device, as JSON.
import AsyncStorage from "@react-native-async-storage/async-storage";

/** The stored value, or null. One that cannot be read or does not fit its zod schema is dropped, and costs no other. */
export async function readStored(key, schema) {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    await removeStored([key]);
    return null;
  }
}

const succeeded = (work) =>
  work.then(
    () => true,
    () => false,
  );

/** Resolves to whether it was written, which it is not on a full device. */
export const writeStored = (key, value) => succeeded(AsyncStorage.setItem(key, JSON.stringify(value)));

export const removeStored = (keys) => succeeded(AsyncStorage.multiRemove(keys));

export const storedKeys = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
