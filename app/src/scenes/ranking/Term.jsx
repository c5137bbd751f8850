import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { i18n } from "@/i18n";

/** A score from 0 to 1 as points out of 100. */
export const pointsText = (share) => (share * 100).toLocaleString(i18n.language, { maximumFractionDigits: 1 });

/** One term of the score: its `value` from 0 to 1 as a bar, the points that its `weight` makes of it, and the `reasons` for it. */
export function Term({ name, value, weight, reasons, children }) {
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-2">
        <Text variant="lead" heading={2}>
          {i18n.t(`ranking.terms.${name}`)}
        </Text>
        <Text variant="label" testID={`points-${name}`}>
          {i18n.t("ranking.points", { points: pointsText(value * weight), most: pointsText(weight) })}
        </Text>
      </View>
      <View aria-hidden className="h-3 overflow-hidden rounded-full bg-outline-soft">
        <View className="h-3 rounded-full bg-band" style={{ width: `${value * 100}%` }} />
      </View>
      {reasons.map((reason) => (
        <Text key={reason}>{reason}</Text>
      ))}
      {children}
    </Card>
  );
}
