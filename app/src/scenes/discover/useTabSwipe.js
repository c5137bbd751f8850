import { useMemo } from "react";

/**
 * A sideways swipe belongs to the Moods, the days or the tabs by where the finger lands, so that they never fight over it.
 * Spread `off` on the screen, and `on` on the rows inside it from which a swipe turns to the next tab.
 */
export function useTabSwipe(navigation) {
  return useMemo(() => {
    let enabled = false;
    const setTo = (swipeEnabled) => ({
      onStartShouldSetResponderCapture() {
        if (swipeEnabled !== enabled) navigation.setOptions({ swipeEnabled });
        enabled = swipeEnabled;
        return false;
      },
    });
    return { on: setTo(true), off: setTo(false) };
  }, [navigation]);
}
