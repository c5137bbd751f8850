import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { create } from "zustand";
import { API_URL } from "./api/address";

export const useNetwork = create(() => ({ online: true }));

export const useOnline = () => useNetwork((network) => network.online);

export const isOnline = () => useNetwork.getState().online;

// Left alone, netinfo probes a Google host. Online means that our own server answers, even if with an error.
const PROBE = {
  reachabilityUrl: `${API_URL}/healthz`,
  // netinfo reads no body, and a browser keeps a request open for as long as its body is unread.
  reachabilityMethod: "HEAD",
  reachabilityTest: async () => true,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
};

/** Probes the server, which a visitor's demo must not do. Returns the function that stops it. */
export function watchNetwork() {
  NetInfo.configure(PROBE);
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) useNetwork.setState({ online: false });
    else if (typeof isInternetReachable === "boolean") useNetwork.setState({ online: isInternetReachable });
  });
  return () => {
    stopListening();
    // netinfo goes on probing with nobody listening.
    NetInfo.configure({ ...PROBE, reachabilityShouldRun: () => false });
    useNetwork.setState({ online: true });
  };
}

/** Calls back when the connection returns, and when the app does from the background. Returns the function that stops it. */
export function onReturn(callback) {
  const stopWatching = useNetwork.subscribe((now, before) => now.online && !before.online && callback());
  const subscription = AppState.addEventListener("change", (state) => state === "active" && callback());
  return () => {
    stopWatching();
    subscription.remove();
  };
}
