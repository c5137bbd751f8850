import { View } from "react-native";
import { Text } from "./Text";

/** Cards under a heading. */
export function Section({ title, children }) {
  return (
    <View className="gap-2">
      <Text variant="lead" heading={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
