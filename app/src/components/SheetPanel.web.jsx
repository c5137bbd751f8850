// A browser scrolls the sheet and closes it with Escape, so the web version does without the library that drags it.
import { ScrollView, View } from "react-native";
import { layout } from "@/theme/tokens";

export function SheetPanel({ children }) {
  return (
    <View className="max-h-[90%] w-full overflow-hidden rounded-t-button bg-page pt-3" style={{ maxWidth: layout.column }}>
      <ScrollView>{children}</ScrollView>
    </View>
  );
}
