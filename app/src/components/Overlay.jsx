import { Modal, Pressable, View } from "react-native";
import { useReducedMotion } from "./useReducedMotion";

/** Dims the app and holds the focus. Back, Escape and a tap outside call `onClose`. */
export function Overlay({ label, onClose, className = "", children }) {
  const animationType = useReducedMotion() ? "none" : "fade";
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType={animationType} aria-label={label} onRequestClose={onClose}>
      <View className={`flex-1 items-center ${className}`}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
        {children}
      </View>
    </Modal>
  );
}
