import { ActivityIndicator } from "react-native";
import { colors } from "@/theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { box: "bg-band", tone: "onBand" },
  secondary: { box: "border-2 border-outline bg-card", tone: "heading" },
  quiet: { box: "", tone: "link" },
  danger: { box: "bg-error", tone: "onError" },
  onBand: { box: "bg-band-deep", tone: "onBand" },
};

/** `spokenLabel` says more than `label` to a screen reader, such as whom a row's "Accept" accepts. */
export function Button({ label, spokenLabel, variant = "primary", icon: Icon, iconFill = "none", small, busy, disabled, className = "", ...props }) {
  const { box, tone } = VARIANTS[variant];
  const size = small ? "rounded-card px-3 py-1" : "min-h-12 rounded-button px-4 py-2";
  return (
    <Touchable
      label={label && (spokenLabel ?? label)}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 ${size} ${box} ${disabled ? "opacity-50" : ""} ${className}`}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : Icon && <Icon size={small ? 18 : 20} color={colors[tone]} fill={iconFill} />}
      <Text variant={small ? "small" : "label"} weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
