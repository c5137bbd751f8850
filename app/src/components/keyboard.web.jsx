// A browser keeps the focused field in view by itself.
import { ScrollView } from "react-native";

export { Fragment as KeyboardProvider } from "react";
export { KeyboardAvoidingView } from "react-native";

export function KeyboardScroll(props) {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }} {...props} />;
}
