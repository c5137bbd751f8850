import { offeredDays, weekdayOf } from "@mood-events/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { capitalised, dayText } from "@/i18n/dates";
import { useClock, useNow } from "@/services/clock";
import { pickDay, useDay } from "@/stores/discovery";
import { ChoiceScroller } from "./ChoiceScroller";
import { Text } from "./Text";
import { toggleState } from "./toggleState";
import { Touchable } from "./Touchable";

const NAMED_DAYS = ["common.today", "common.tomorrow"];
const SATURDAY = 6;
const SUNDAY = 0;

function DayButton({ day, index, selected, ref }) {
  const { t } = useTranslation();
  const name = NAMED_DAYS[index] ? t(NAMED_DAYS[index]) : capitalised(dayText(day, "weekday"));
  const weekend = [SATURDAY, SUNDAY].includes(weekdayOf(day));
  const tone = weekend ? "weekend" : "onBand";
  const [ring, fill] = weekend ? ["border-2 border-weekend", "bg-weekend"] : ["border border-band-line", "bg-on-band"];
  return (
    <Touchable
      ref={ref}
      label={`${name} ${dayText(day, "spelled")}`}
      {...toggleState(selected)}
      onPress={() => pickDay(day)}
      className="min-w-12 flex-col-reverse items-center gap-1"
    >
      <View className={`rounded-full py-0.5 ${index === 0 ? "bg-band-deep px-2" : "px-0.5"}`}>
        <Text variant="caption" weight={selected || weekend ? "bold" : "regular"} tone={tone}>
          {name}
        </Text>
      </View>
      <View className={`min-h-10 min-w-10 items-center justify-center rounded-full px-1.5 ${selected ? fill : ring}`}>
        <Text variant="label" weight={selected ? "bold" : "semibold"} tone={selected ? "heading" : tone}>
          {Number(day.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

/** The 14 days on offer, for the band. It shows and sets the day of stores/discovery. */
export const DayStrip = memo(function DayStrip() {
  const { t } = useTranslation();
  const days = offeredDays(useNow());
  const picked = useDay();
  // The phone's own date is never offered.
  if (!useClock((clock) => clock.known)) return <View className="h-16" />;
  return (
    <ChoiceScroller chosen={days.indexOf(picked)} label={t("discover.days")} className="gap-1 px-3">
      {days.map((day, index) => (
        <DayButton key={day} day={day} index={index} selected={day === picked} />
      ))}
    </ChoiceScroller>
  );
});
