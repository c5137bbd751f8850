import { listedMoods, moodById, TAG_LABELS } from "@mood-events/core";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { moodLook } from "@/components/moodLooks";
import { Row, Rows } from "@/components/Rows";
import { Text } from "@/components/Text";
import { useListChoices } from "@/components/useListChoices";
import { i18n, localised } from "@/i18n";
import { capitalised } from "@/i18n/dates";
import { reasonText } from "@/i18n/eventText";
import { useMood } from "@/stores/discovery";

export function WhyCard({ event, onExplain }) {
  const { t } = useTranslation();
  const reason = reasonText(event, useListChoices().choices);
  if (!reason) return null;
  return (
    <Card tone="notice" className="pb-1">
      <Text variant="small" weight="semibold" tone="title" heading={2}>
        {t("event.whyTitle")}
      </Text>
      <Text variant="lead">{reason}</Text>
      <View className="-ml-3 flex-row">
        <Button small variant="quiet" icon={ListOrdered} label={t("event.whyThisOrder")} onPress={onExplain} className="shrink" />
      </View>
    </Card>
  );
}

const evidenceText = (tags = []) =>
  capitalised(
    tags
      .filter((tag) => TAG_LABELS[tag])
      .map((tag) => TAG_LABELS[tag][i18n.language])
      .join(" · "),
  );

/** Each Mood that the event is listed under, the picked one first, with what in the listing points to it. */
export function MoodEvidence({ event }) {
  const { t } = useTranslation();
  const picked = useMood();
  const ids = listedMoods(event.moods).sort((a, b) => (b === picked) - (a === picked));
  if (ids.length === 0) return null;
  return (
    <Rows title={t("event.atmosphere")}>
      {ids.map((id) => (
        <Row key={id} {...moodLook(id)} label={localised(moodById(id))} description={evidenceText(event.mood_evidence[id])} />
      ))}
    </Rows>
  );
}
