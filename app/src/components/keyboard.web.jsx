// A browser keeps the focused field in view by itself.
import { ScrollView } from "react-native";
import { swipeable } from "@/theme/tokens";

export { Fragment as KeyboardProvider } from "react";
export { KeyboardAvoidingView } from "react-native";

export function KeyboardScroll(props) {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[swipeable, { flexGrow: 1 }]} {...props} />;
}
