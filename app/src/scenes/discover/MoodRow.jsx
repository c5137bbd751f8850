import { MOOD_IDS, MOODS } from "@mood-events/core";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { ChoiceScroller } from "@/components/ChoiceScroller";
import { IconButton } from "@/components/IconButton";
import { moodLook } from "@/components/moodLooks";
import { ChoiceRow, Rows } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { i18n, localised } from "@/i18n";
import { pickMood, useMood } from "@/stores/discovery";

const nameWithCount = (mood, count) => (count === undefined ? localised(mood) : i18n.t("discover.moodWithCount", { mood: localised(mood), count }));

const MoodChip = memo(function MoodChip({ mood, count, selected }) {
  useTranslation();
  return (
    <Chip
      {...moodLook(mood.id)}
      label={localised(mood)}
      spokenLabel={nameWithCount(mood, count)}
      count={count}
      selected={selected}
      onPress={() => pickMood(selected ? null : mood.id)}
    />
  );
});

function MoodSheet({ picked, counts, onClose }) {
  const { t } = useTranslation();
  const pick = (id) => {
    pickMood(id === picked ? null : id);
    onClose();
  };
  return (
    <Sheet title={t("discover.question")} onClose={onClose}>
      <Text variant="small" className="-mt-3">
        {t("discover.moodsNote")}
      </Text>
      <Rows role="radiogroup" aria-label={t("discover.allMoods")}>
        {MOODS.map((mood) => (
          <ChoiceRow
            key={mood.id}
            {...moodLook(mood.id)}
            label={localised(mood)}
            description={localised(mood, "description")}
            spokenLabel={`${nameWithCount(mood, counts?.[mood.id])}. ${localised(mood, "description")}`}
            note={counts && <Text variant="label">{counts[mood.id]}</Text>}
            selected={mood.id === picked}
            onPress={() => pick(mood.id)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}

/** The ten Moods in their fixed order, each with its number of events once the day is here. */
export function MoodRow({ counts }) {
  const { t } = useTranslation();
  const picked = useMood();
  const [sheetOpen, setSheetOpen] = useState(false);
  return (
    <View className="flex-row items-center border-b border-divider pb-2">
      <ChoiceScroller chosen={MOOD_IDS.indexOf(picked)} label={t("discover.question")} className="gap-2 pl-4 pr-2">
        {MOODS.map((mood) => (
          <MoodChip key={mood.id} mood={mood} count={counts?.[mood.id]} selected={mood.id === picked} />
        ))}
      </ChoiceScroller>
      <View className="border-l border-divider pl-1 pr-2">
        <IconButton label={t("discover.allMoods")} icon={LayoutGrid} onPress={() => setSheetOpen(true)} />
      </View>
      {sheetOpen && <MoodSheet picked={picked} counts={counts} onClose={() => setSheetOpen(false)} />}
    </View>
  );
}
