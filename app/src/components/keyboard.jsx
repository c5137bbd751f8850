import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

export { KeyboardAvoidingView, KeyboardProvider } from "react-native-keyboard-controller";

/** Scrolls the focused field, and the error under it, clear of the keyboard. */
export function KeyboardScroll(props) {
  return <KeyboardAwareScrollView bottomOffset={72} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }} {...props} />;
}
