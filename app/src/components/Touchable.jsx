import { smooth } from "@/theme/tokens";
import { PlainPressable } from "./plain";

/** The base of all that can be tapped: it has a role and a label, a 44 px target and a pressed state. */
export function Touchable({ label, role = "button", disabled = false, className = "", ...props }) {
  if (!label) throw new TypeError("A control needs a label.");
  return (
    <PlainPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      style={smooth}
      {...props}
    />
  );
}
