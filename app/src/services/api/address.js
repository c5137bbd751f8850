import { Platform } from "react-native";

/** The server's origin. The web version is served by it. */
export const API_URL =
  Platform.OS === "web" ? window.location.origin : (process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:3000").replace(/\/+$/, "");
