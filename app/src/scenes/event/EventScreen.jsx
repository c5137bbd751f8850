import { categoryById, hasEnded, isWithdrawn, scheduleOf } from "@mood-events/core";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Heart from "lucide-react-native/icons/heart";
import ListPlus from "lucide-react-native/icons/list-plus";
import Navigation from "lucide-react-native/icons/navigation";
import Share from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badges } from "@/components/Badge";
import { Button } from "@/components/Button";
import { statusBadges } from "@/components/eventBadges";
import { EventFacts, EventSummary } from "@/components/EventParts";
import { IconButton } from "@/components/IconButton";
import { EventMap } from "@/components/map";
import { MissingEvent } from "@/components/MissingEvent";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { toggleState } from "@/components/toggleState";
import { useSaveToggle } from "@/components/useSaveToggle";
import { localised } from "@/i18n";
import { instantText } from "@/i18n/dates";
import { useNow } from "@/services/clock";
import { isWebAddress } from "@/services/links";
import { useEvent } from "@/stores/events";
import { colors } from "@/theme/tokens";
import { follow, hasPlace, openInMaps, share } from "./actions";
import { Sources } from "./Sources";
import { MoodEvidence, WhyCard } from "./WhyCard";

function SaveButton({ event }) {
  const { t } = useTranslation();
  const [saved, toggle] = useSaveToggle(event);
  return (
    <Button
      label={t(saved ? "event.saved" : "event.save")}
      {...toggleState(saved)}
      icon={Heart}
      iconFill={saved ? colors.onBand : "none"}
      onPress={toggle}
      className="grow"
    />
  );
}

function Detail({ event, navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const go = (screen) => () => navigation.navigate(screen, { eventId: event.id });
  const plannable = !isWithdrawn(event) && !hasEnded(scheduleOf(event), now);
  const badges = [{ label: localised(categoryById(event.category)), tone: "notice" }, ...statusBadges(event, { now })];

  return (
    <Screen
      title={event.title}
      right={<IconButton label={t("event.share")} icon={Share} tone="onBand" onPress={() => share(event)} />}
      header={<Badges badges={badges} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <SaveButton event={event} />
          {plannable && (
            <Button variant="secondary" icon={CalendarPlus} label={t("event.startPlan")} onPress={go("NewPlan")} className="shrink grow" />
          )}
        </View>
      }
    >
      <View className="gap-2">
        <EventFacts event={event} now={now} onCheckTime={isWebAddress(event.source_url) ? () => follow(event.source_url) : undefined} />
        {event.status === "changed" && event.changed_at && (
          <Text variant="small">{t("event.updatedOn", { when: instantText(Date.parse(event.changed_at), now) })}</Text>
        )}
        {event.sample && <Text variant="small">{t("event.sampleNotice")}</Text>}
      </View>
      <EventSummary event={event} />
      <WhyCard event={event} onExplain={go("WhyThisOrder")} />
      <MoodEvidence event={event} />
      <EventMap event={event} />
      <View className="gap-2">
        {hasPlace(event) && <Button variant="secondary" icon={Navigation} label={t("event.openInMaps")} onPress={() => openInMaps(event)} />}
        {plannable && <Button variant="secondary" icon={ListPlus} label={t("event.addToPlan")} onPress={go("AddToPlan")} />}
      </View>
      <Sources event={event} now={now} />
    </Screen>
  );
}

export function EventScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { event, error, reload } = useEvent(route.params.eventId);
  if (event) return <Detail event={event} navigation={navigation} />;
  return (
    <Screen compact title={t("event.title")}>
      <MissingEvent error={error} reload={reload} />
    </Screen>
  );
}
