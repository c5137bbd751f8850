import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const useMotion = create((set) => {
  const follow = (reduced) => set({ reduced });
  AccessibilityInfo.isReduceMotionEnabled().then(follow);
  AccessibilityInfo.addEventListener("reduceMotionChanged", follow);
  return { reduced: false };
});

/** Whether the user has asked the system for less motion. */
export const useReducedMotion = () => useMotion((motion) => motion.reduced);
