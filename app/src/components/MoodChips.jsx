import { MOODS } from "@mood-events/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { localised } from "@/i18n";
import { Chip } from "./Chip";
import { moodLook } from "./moodLooks";

/** Every Mood, always in the same order. */
export function MoodChips({ picked, onPick }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t("discover.allMoods")} className="flex-row flex-wrap gap-2">
      {MOODS.map((mood) => (
        <Chip key={mood.id} {...moodLook(mood.id)} label={localised(mood)} selected={mood.id === picked} onPress={() => onPick(mood.id)} />
      ))}
    </View>
  );
}
