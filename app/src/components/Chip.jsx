import { View } from "react-native";
import { colors } from "@/theme/tokens";
import { Glyph } from "./Glyph";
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
      className={`flex-row items-center gap-2 rounded-chip border py-1 pr-3 ${tint ? "pl-1.5" : "pl-3"} ${box} ${className}`}
      {...props}
    >
      {icon && (
        <View className={tint ? "h-8 w-8 items-center justify-center rounded-badge" : ""} style={{ backgroundColor: tint }}>
          <Glyph icon={icon} size={18} color={selected && !tint ? colors.onBand : colors.heading} />
        </View>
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
