import { candidateOf, categoryById, explainRank, moodById, RANK_WEIGHTS, SAVES_FOR_BONUS } from "@mood-events/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { MissingEvent } from "@/components/MissingEvent";
import { MoodSheet } from "@/components/MoodSheet";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useListChoices } from "@/components/useListChoices";
import { i18n, localised } from "@/i18n";
import { dayText } from "@/i18n/dates";
import { tasteName } from "@/i18n/eventText";
import { useEvent } from "@/stores/events";
import { pointsText, Term } from "./Term";

function tasteReasons({ liked, disliked, bonus }, event) {
  const names = (keys) => keys.map(tasteName).join(", ");
  const reasons = [
    liked.length && i18n.t("ranking.liked", { names: names(liked) }),
    disliked.length && i18n.t("ranking.disliked", { names: names(disliked) }),
    bonus && i18n.t("ranking.bonus", { least: SAVES_FOR_BONUS, name: localised(categoryById(event.category)) }),
  ].filter(Boolean);
  return reasons.length ? reasons : [i18n.t("ranking.noTaste")];
}

function MoodChanger() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button small variant="secondary" label={t("ranking.changeMood")} onPress={() => setOpen(true)} />
      {open && <MoodSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function Terms({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { searching, choices } = useListChoices();
  const { mood } = choices;
  const explained = explainRank(candidateOf(event), choices);
  const { rank } = explained;
  const term = (name) => ({ name, value: rank[name], weight: RANK_WEIGHTS[name] });
  const moodReason = mood ? t("ranking.mood", { name: localised(moodById(mood)) }) : t(searching ? "ranking.searching" : "ranking.noMood");
  const backToList = () => (searching ? navigation.popTo("Search") : navigation.popTo("Tabs", { screen: "Discover" }));

  return (
    <>
      <Card tone="notice" className="gap-1">
        <Text variant="label">{event.title}</Text>
        <Text variant="section" testID="points-score">
          {t("ranking.points", { points: pointsText(rank.score), most: pointsText(1) })}
        </Text>
        <Text tone="heading">{t("ranking.sum")}</Text>
      </Card>
      <Term {...term("mood")} reasons={[moodReason]}>
        {!searching && <MoodChanger />}
      </Term>
      <Term {...term("taste")} reasons={tasteReasons(explained, event)}>
        <Button small variant="secondary" label={t("ranking.changeTastes")} onPress={() => navigation.navigate("Tastes")} />
      </Term>
      <Term
        {...term("time")}
        reasons={[t("ranking.day", { day: dayText(choices.day, "long") }), t(rank.time < 1 ? "ranking.begun" : "ranking.ahead")]}
      >
        <Button small variant="secondary" label={t("ranking.changeDay")} onPress={backToList} />
      </Term>
    </>
  );
}

export function WhyThisOrderScreen({ route }) {
  const { t } = useTranslation();
  const { event, error, reload } = useEvent(route.params.eventId);
  return (
    <Screen compact title={t("event.whyThisOrder")}>
      {event ? <Terms event={event} /> : <MissingEvent error={error} reload={reload} />}
    </Screen>
  );
}
