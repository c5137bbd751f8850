import { View } from "react-native";
import { Text } from "./Text";

/** Cards under a heading, if there is a `title`. */
export function Section({ title, children }) {
  return (
    <View className="gap-2">
      {Boolean(title) && (
        <Text variant="lead" heading={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
