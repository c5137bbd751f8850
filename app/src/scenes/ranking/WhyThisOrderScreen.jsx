import { candidateOf, categoryById, explainRank, moodById, RANK_WEIGHTS, SAVES_FOR_BONUS } from "@mood-events/core";
import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { MoodChips } from "@/components/MoodChips";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { EmptyState, ErrorState, LoadingState } from "@/components/States";
import { Text } from "@/components/Text";
import { useListChoices } from "@/components/useListChoices";
import { errorText, i18n, localised } from "@/i18n";
import { dayText } from "@/i18n/dates";
import { tasteName } from "@/i18n/eventText";
import { pickMood } from "@/stores/discovery";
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

function MoodChanger({ mood }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const pick = (id) => {
    pickMood(id === mood ? null : id);
    setOpen(false);
  };
  return (
    <>
      <Button small variant="secondary" label={t("ranking.changeMood")} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t("discover.question")} onClose={() => setOpen(false)}>
          <MoodChips picked={mood} onPick={pick} />
        </Sheet>
      )}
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
        {!searching && <MoodChanger mood={mood} />}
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

function Explanation({ eventId }) {
  const { event, error, reload } = useEvent(eventId);
  if (event) return <Terms event={event} />;
  if (!error) return <LoadingState />;
  return error.refused ? <EmptyState icon={CalendarX} title={errorText(error)} /> : <ErrorState onRetry={reload} />;
}

export function WhyThisOrderScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen compact title={t("event.whyThisOrder")}>
      <Explanation eventId={route.params.eventId} />
    </Screen>
  );
}
