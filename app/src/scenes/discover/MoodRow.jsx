import { MOOD_IDS, MOODS } from "@mood-events/core";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { ChoiceScroller } from "@/components/ChoiceScroller";
import { IconButton } from "@/components/IconButton";
import { moodLook } from "@/components/moodLooks";
import { MoodSheet, nameWithCount } from "@/components/MoodSheet";
import { localised } from "@/i18n";
import { pickMood, useMood } from "@/stores/discovery";

const MoodChip = memo(function MoodChip({ mood, count, selected, ref }) {
  useTranslation();
  return (
    <Chip
      ref={ref}
      {...moodLook(mood.id)}
      label={localised(mood)}
      spokenLabel={nameWithCount(mood, count)}
      count={count}
      selected={selected}
      onPress={() => pickMood(selected ? null : mood.id)}
    />
  );
});

const AllMoods = memo(function AllMoods({ counts }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View className="border-l border-divider pr-1">
      <IconButton label={t("discover.allMoods")} icon={LayoutGrid} onPress={() => setOpen(true)} />
      {open && <MoodSheet counts={counts} onClose={() => setOpen(false)} />}
    </View>
  );
});

/** The ten Moods in their fixed order, each with its number of events once the day is here. */
export function MoodRow({ counts }) {
  const { t } = useTranslation();
  const picked = useMood();
  return (
    <View className="flex-row items-center border-b border-divider pb-2">
      <ChoiceScroller chosen={MOOD_IDS.indexOf(picked)} label={t("discover.question")} className="gap-1.5 pl-4 pr-2">
        {MOODS.map((mood) => (
          <MoodChip key={mood.id} mood={mood} count={counts?.[mood.id]} selected={mood.id === picked} />
        ))}
      </ChoiceScroller>
      <AllMoods counts={counts} />
    </View>
  );
}
