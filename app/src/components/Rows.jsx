import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { Children } from "react";
import { View } from "react-native";
import { colors, smooth } from "@/theme/tokens";
import { Section } from "./Section";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Joins rows into one white card, under an optional heading. */
export function Rows({ title, children, ...props }) {
  return (
    <Section title={title}>
      <View className="overflow-hidden rounded-card border border-outline-soft bg-card" style={smooth} {...props}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} className={index ? "border-t border-divider" : ""}>
            {row}
          </View>
        ))}
      </View>
    </Section>
  );
}

/** With `onPress` the whole row is a button, and ends in a chevron unless it has a `right`. `tint` colours the icon's disc. */
export function Row({ label, spokenLabel, description, icon: Icon, tint = colors.rail, danger, right, onPress, ...props }) {
  const className = `min-h-14 flex-row items-center gap-3 px-4 py-2.5 ${props.disabled ? "opacity-50" : ""}`;
  const content = (
    <>
      {Icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full" style={{ backgroundColor: danger ? colors.error : tint }}>
          <Icon size={20} color={danger ? colors.onError : colors.heading} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="label" tone={danger ? "red" : "title"}>
          {label}
        </Text>
        {Boolean(description) && <Text variant="small">{description}</Text>}
      </View>
      {right === undefined ? onPress && <ChevronRight size={20} color={colors.body} /> : right}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable label={spokenLabel ?? (description ? `${label}, ${description}` : label)} onPress={onPress} className={className} {...props}>
      {content}
    </Touchable>
  );
}

/** The picture of a switch, with a tick or a cross as well as a colour. What holds it has the role. */
export function SwitchMark({ on }) {
  const Mark = on ? Check : X;
  return (
    <View className={`h-7 w-12 justify-center rounded-full border-2 px-0.5 ${on ? "items-end border-band bg-band" : "border-body bg-card"}`}>
      <View className={`h-5 w-5 items-center justify-center rounded-full ${on ? "bg-card" : "bg-body"}`}>
        <Mark size={13} strokeWidth={3} color={on ? colors.band : colors.card} />
      </View>
    </View>
  );
}

export function SwitchRow({ value, onValueChange, ...props }) {
  return <Row role="switch" aria-checked={value} onPress={() => onValueChange(!value)} right={<SwitchMark on={value} />} {...props} />;
}

/** One of several, of which one is chosen. `note` goes before the tick. */
export function ChoiceRow({ selected, note, ...props }) {
  const right = (
    <View className="flex-row items-center gap-2">
      {note}
      {selected && <Check size={20} color={colors.heading} />}
    </View>
  );
  return <Row role="radio" aria-checked={selected} right={right} {...props} />;
}
