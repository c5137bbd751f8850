import { colors } from "@/theme/tokens";
import { Glyph } from "./Glyph";
import { Touchable } from "./Touchable";

/** `tone` names one of the theme's colours. */
export function IconButton({ icon, tone = "heading", filled, size = 22, className = "", ...props }) {
  return (
    <Touchable className={`items-center justify-center rounded-chip ${props.disabled ? "opacity-50" : ""} ${className}`} {...props}>
      <Glyph icon={icon} size={size} color={colors[tone]} fill={filled ? colors[tone] : "none"} />
    </Touchable>
  );
}
