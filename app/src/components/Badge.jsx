import { colors } from "@/theme/tokens";
import { PlainView } from "./plain";
import { Text } from "./Text";

/** Fill and text. */
const TONES = {
  neutral: ["rail", "heading"],
  notice: ["notice", "heading"],
  success: ["success", "onSuccess"],
  warning: ["warning", "onWarning"],
  red: ["red", "onBand"],
};

export function Badge({ label, tone = "neutral", tint, icon: Icon }) {
  const [fill, text] = TONES[tone];
  return (
    <PlainView
      className="max-w-full flex-row items-center gap-1 self-start rounded-badge px-2 py-1"
      style={{ backgroundColor: tint ?? colors[fill] }}
    >
      {Icon && <Icon size={14} color={colors[text]} />}
      <Text variant="caption" weight="semibold" tone={text} className="shrink">
        {label}
      </Text>
    </PlainView>
  );
}

/** A row of them that wraps. Each of `badges` is a Badge's props. */
export function Badges({ badges, className = "" }) {
  return (
    <PlainView className={`flex-row flex-wrap gap-1 ${className}`}>
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </PlainView>
  );
}
