import { Children, cloneElement, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "./useReducedMotion";

/**
 * A row that scrolls sideways, and brings the child at index `chosen` to its middle. With -1 it goes back to its start.
 * Each child passes its `ref` on to a view.
 */
export function ChoiceScroller({ chosen, label, className, children }) {
  const scroller = useRef(null);
  const [width, setWidth] = useState(0);
  const chosenCell = useRef(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    // On the next frame, so that the new choice is painted first.
    const frame = requestAnimationFrame(() => {
      if (chosen <= 0 || width === 0) return scroller.current?.scrollTo({ x: 0, animated });
      const centre = (x, _y, cellWidth) => scroller.current?.scrollTo({ x: Math.max(0, x + (cellWidth - width) / 2), animated });
      chosenCell.current?.measure(centre);
    });
    return () => cancelAnimationFrame(frame);
  }, [chosen, width, animated]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View role="group" aria-label={label} className={`flex-row ${className}`}>
        {Children.map(children, (child, index) => cloneElement(child, { ref: index === chosen ? chosenCell : undefined }))}
      </View>
    </ScrollView>
  );
}
