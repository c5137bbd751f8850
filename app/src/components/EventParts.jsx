// The parts of an event's detail that read no store.
import { LIMITS } from "@mood-events/core";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ExternalLink from "lucide-react-native/icons/external-link";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { scheduleTexts } from "@/i18n/eventText";
import { colors } from "@/theme/tokens";
import { Row, Rows } from "./Rows";
import { Text } from "./Text";

/** When and where. Most listings give no time, and `onCheckTime` then makes that row the way to the source's page, which does. */
export function EventFacts({ event, now, onCheckTime }) {
  const { t } = useTranslation();
  const [days, hours] = scheduleTexts(event, now);
  const [place = t("event.noPlace"), address] = new Set([event.venue_name, event.address].filter(Boolean));
  const toSource = !event.time_known &&
    onCheckTime && {
      role: "link",
      description: `${hours} · ${t("event.checkTime")}`,
      right: <ExternalLink size={18} color={colors.link} />,
      onPress: onCheckTime,
    };
  return (
    <Rows>
      <Row icon={CalendarDays} label={days} description={hours} {...toSource} />
      <Row icon={MapPin} label={place} description={address} />
    </Rows>
  );
}

function excerptOf(description) {
  const characters = [...description];
  if (characters.length < LIMITS.excerpt) return description;
  return `${characters.slice(0, LIMITS.excerpt).join("").trimEnd().replace(/…$/, "")}…`;
}

/** The summary, under a label that says who wrote it. With none, the start of the source's own description. */
export function EventSummary({ event }) {
  const { t, i18n } = useTranslation();
  const text = event.ai_summary ?? excerptOf(event.description);
  const language = event.ai_summary ? event.ai_summary_lang : null;
  if (!text) return null;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="lead" heading={2}>
          {t(`event.summary.${event.ai_summary ? event.summary_kind : "excerpt"}`)}
        </Text>
        {language && language !== i18n.language && <Text variant="small">{t(`event.onlyIn.${language}`)}</Text>}
      </View>
      <Text selectable lang={language ?? undefined}>
        {text}
      </Text>
    </View>
  );
}
