import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** A light tap. A device with no motor stays still. */
export const tapFeedback = () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
