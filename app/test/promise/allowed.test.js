// Adding to a list here is a decision about the promise in docs/never-infers.md.
import { execFileSync, spawnSync } from "node:child_process";
import path from "node:path";
import { dependencies } from "../../package.json";

const APP = path.resolve(__dirname, "../..");

const DEPENDENCIES = `@expo-google-fonts/source-sans-3 @expo/metro-runtime @flyerhq/react-native-chat-ui @gorhom/bottom-sheet @hookform/resolvers
  @mood-events/core @react-native-async-storage/async-storage @react-native-community/netinfo
  @react-navigation/material-top-tabs @react-navigation/native @react-navigation/stack dayjs expo expo-asset
  expo-build-properties expo-font expo-haptics expo-linking expo-location expo-notifications expo-status-bar i18next
  lucide-react-native nativewind react react-dom react-hook-form react-i18next react-native react-native-gesture-handler
  react-native-keyboard-controller react-native-pager-view react-native-reanimated react-native-safe-area-context
  react-native-screens react-native-svg react-native-web react-native-webview react-native-worklets socket.io-client zod
  zustand`.split(/\s+/);

test("the app depends on the allowed packages alone", () => {
  expect(Object.keys(dependencies).filter((name) => !DEPENDENCIES.includes(name))).toEqual([]);
});

test("once Expo's plugins have run, the app asks for the allowed permissions alone", () => {
  const options = { cwd: APP, encoding: "utf8", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } };
  const config = execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"], options);
  const { android, ios } = JSON.parse(config)._internal.modResults;
  const permissions = android.manifest.manifest["uses-permission"].map(({ $ }) => [
    $["android:name"].replace("android.permission.", ""),
    $["tools:node"],
  ]);
  const named = (wanted) => permissions.filter(([, action]) => (action === "remove") !== wanted).map(([name]) => name);

  expect(named(true).sort()).toEqual(["ACCESS_COARSE_LOCATION", "INTERNET", "VIBRATE"]);
  expect(named(false)).toEqual(expect.arrayContaining(["CAMERA", "RECORD_AUDIO", "ACTIVITY_RECOGNITION", "ACCESS_FINE_LOCATION"]));
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual(["NSLocationWhenInUseUsageDescription"]);
  expect(Object.keys(ios.entitlements)).toEqual(["aps-environment"]);
}, 60_000);

test("lint refuses each way to a camera, a microphone or a motion sensor", () => {
  const lines = [
    'import "expo-sensors";',
    'export * from "expo-camera";',
    'import("expo-audio");',
    'require("expo-av");',
    'export { useAnimatedSensor as useTilt } from "react-native-reanimated";',
    "navigator.mediaDevices.getUserMedia({ audio: true });",
    'window.addEventListener("devicemotion", () => {});',
    "new window.Accelerometer();",
  ];
  const command = ["node_modules/eslint/bin/eslint.js", "--format", "json", "--stdin", "--stdin-filename", "app/src/services/example.js"];
  const { stdout } = spawnSync(process.execPath, command, { cwd: path.dirname(APP), input: lines.join("\n"), encoding: "utf8" });
  const refused = JSON.parse(stdout)[0].messages.filter(({ ruleId }) => ruleId === "no-restricted-syntax");
  expect(lines.filter((_, index) => !refused.some(({ line }) => line === index + 1))).toEqual([]);
}, 60_000);
