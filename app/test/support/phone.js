// The native modules, replaced by the stand-ins that their makers publish.
jest.mock("@react-native-async-storage/async-storage", () => require("@react-native-async-storage/async-storage/jest/async-storage-mock"));
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), createURL: (path) => `moodevents:/${path}` }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: () => {},
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: async () => {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
}));
// No test reaches a real socket. One that wants chat gives `configureSocket` an emitter of its own.
jest.mock("socket.io-client", () => ({ io: jest.fn(() => require("./emitter").createEmitter({}, { reachable: false }).open()) }));
