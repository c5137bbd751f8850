import { Share } from "react-native";

/** Opens the system's share sheet. Resolves to "shared". */
export async function shareText(message) {
  await Share.share({ message });
  return "shared";
}
