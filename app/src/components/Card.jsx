import { View } from "react-native";
import { smooth } from "@/theme/tokens";

const TONES = { plain: "border border-outline-soft bg-card", notice: "bg-notice", rail: "bg-rail", success: "bg-success", error: "bg-error" };

export function Card({ tone = "plain", className = "", style, ...props }) {
  return <View className={`rounded-card p-4 ${TONES[tone]} ${className}`} style={[smooth, style]} {...props} />;
}
