// The picker's days and hours are Italy's, wherever the phone is.
import { HOUR_MS, italianDay, italianInstant, italianIso, italianTime, MINUTE_MS, offeredDays } from "@mood-events/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChoiceScroller } from "@/components/ChoiceScroller";
import { Text } from "@/components/Text";
import { useAction } from "@/components/useAction";
import { capitalised, dayText, nearDayText } from "@/i18n/dates";
import { useNow } from "@/services/clock";

const STEP_MINUTES = 5;
const twoDigits = (length, step) => Array.from({ length }, (_, index) => String(index * step).padStart(2, "0"));
const HOURS = twoDigits(24, 1);
const MINUTES = twoDigits(60 / STEP_MINUTES, STEP_MINUTES);

export const meetingText = (instant) => `${capitalised(dayText(italianDay(instant), "long"))}, ${italianTime(instant)}`;

const roundedDown = (instant, step) => instant - (instant % step);

/** The event's start while that is ahead, and otherwise the next hour. With no time given, six in the evening of its first day. */
function suggestion(event, now) {
  const listed = Date.parse(event.starts_at);
  const start = event.time_known ? listed : italianInstant(italianDay(listed), "18:00");
  const instant = start > now ? roundedDown(start, STEP_MINUTES * MINUTE_MS) : roundedDown(now, HOUR_MS) + HOUR_MS;
  const [hour, minute] = italianTime(instant).split(":");
  return { day: italianDay(instant), hour, minute };
}

export function TimeForm({ label, event, onSubmit }) {
  const { t } = useTranslation();
  const now = useNow();
  const [first] = useState(() => suggestion(event, now));
  const [picked, setPicked] = useState(first);
  const [run, busy] = useAction();
  const instant = italianInstant(picked.day, `${picked.hour}:${picked.minute}`);

  const choice = (part, options, textOf = String) => (
    <View className="gap-1">
      <Text variant="small">{t(`plans.${part}`)}</Text>
      <ChoiceScroller chosen={options.indexOf(picked[part])} label={t(`plans.${part}`)} className="gap-1">
        {options.map((option) => (
          <Chip key={option} label={textOf(option)} selected={option === picked[part]} onPress={() => setPicked({ ...picked, [part]: option })} />
        ))}
      </ChoiceScroller>
    </View>
  );

  return (
    <>
      <Text variant="label">{label}</Text>
      {choice("day", [...new Set([...offeredDays(now), first.day])].sort(), (day) => nearDayText(day, now))}
      {choice("hour", HOURS)}
      {choice("minute", MINUTES)}
      <Text variant="label" aria-live="polite" className="py-1">
        {t("plans.italianTime", { time: meetingText(instant) })}
      </Text>
      <Button label={t("plans.propose")} busy={busy} onPress={() => run(() => onSubmit(italianIso(instant)))} />
    </>
  );
}
