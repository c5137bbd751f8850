import { useEffect, useMemo, useState } from "react";
import { Animated, View } from "react-native";
import { useReducedMotion } from "@/components/useReducedMotion";

const FOLD_MS = 160;

/** Slides its children away, to give the list their room. */
export function Fold({ folded, children }) {
  const [height, setHeight] = useState(0);
  const [progress] = useState(() => new Animated.Value(0));
  const duration = useReducedMotion() ? 0 : FOLD_MS;
  useEffect(() => {
    Animated.timing(progress, { toValue: Number(folded), duration, useNativeDriver: false }).start();
  }, [progress, folded, duration]);
  const style = useMemo(() => ({ marginTop: Animated.multiply(progress, -height), opacity: Animated.subtract(1, progress) }), [progress, height]);
  return (
    <View className="overflow-hidden">
      <Animated.View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={style}>
        {children}
      </Animated.View>
    </View>
  );
}
