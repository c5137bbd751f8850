import { colors } from "@/theme/tokens";
import { Glyph } from "./Glyph";
import { PlainView } from "./plain";
import { Text } from "./Text";
import { toggleState } from "./toggleState";
import { Touchable } from "./Touchable";

/** A choice that is on or off. `tint` is the colour behind its icon. */
export function Chip({ label, spokenLabel, icon, tint, count, selected = false, className = "", ...props }) {
  const box = selected ? "border-band bg-band" : "border-outline bg-card";
  return (
    <Touchable
      label={spokenLabel ?? label}
      {...toggleState(selected)}
      className={`flex-row items-center rounded-chip border py-1 ${tint ? "gap-1.5 pl-1.5 pr-2.5" : "gap-2 px-3"} ${box} ${className}`}
      {...props}
    >
      {icon && (
        <PlainView className={tint ? "h-7 w-7 items-center justify-center rounded-badge" : ""} style={{ backgroundColor: tint }}>
          <Glyph icon={icon} size={18} color={selected && !tint ? colors.onBand : colors.heading} />
        </PlainView>
      )}
      <Text variant="label" tone={selected ? "onBand" : "title"} className="shrink">
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" tone={selected ? "onBand" : "body"}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}
