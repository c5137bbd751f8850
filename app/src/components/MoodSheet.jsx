import { MOODS } from "@mood-events/core";
import { useTranslation } from "react-i18next";
import { i18n, localised } from "@/i18n";
import { pickMood, useMood } from "@/stores/discovery";
import { moodLook } from "./moodLooks";
import { ChoiceRow, Rows } from "./Rows";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export const nameWithCount = (mood, count) =>
  count === undefined ? localised(mood) : i18n.t("discover.moodWithCount", { mood: localised(mood), count });

/** Describes the ten Moods, with their `counts` of events if given. It shows and sets the Mood of stores/discovery. */
export function MoodSheet({ counts, onClose }) {
  const { t } = useTranslation();
  const picked = useMood();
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
