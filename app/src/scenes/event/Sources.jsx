import ExternalLink from "lucide-react-native/icons/external-link";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { instantText } from "@/i18n/dates";
import { isWebAddress } from "@/services/links";
import { colors } from "@/theme/tokens";
import { follow } from "./actions";

function Source({ name, url, licence }) {
  const { t } = useTranslation();
  const linked = isWebAddress(url);
  const credit = (
    <View className="flex-1">
      <Text variant="label" tone={linked ? "link" : "title"} className={linked ? "underline" : ""}>
        {name}
      </Text>
      {Boolean(licence) && <Text variant="small">{t("event.licence", { licence })}</Text>}
    </View>
  );
  if (!linked) return <View className="flex-row py-1">{credit}</View>;
  return (
    <Touchable role="link" label={name} onPress={() => follow(url)} className="flex-row items-center gap-2 py-1">
      {credit}
      <ExternalLink size={20} color={colors.link} />
    </Touchable>
  );
}

/** The tinted footer: the standing notice, every source with its licence, and when they were last read. */
export function Sources({ event, now }) {
  const { t } = useTranslation();
  return (
    <Card tone="rail" className="gap-1 border border-outline-soft">
      <View className="mb-2 flex-row items-center gap-2">
        <Info size={20} color={colors.heading} />
        <Text variant="label" className="flex-1">
          {t("event.notice")}
        </Text>
      </View>
      <Text variant="small" heading={2}>
        {t("event.source", { count: event.sources.length })}
      </Text>
      {event.sources.map((source, index) => (
        <Source key={index} {...source} />
      ))}
      <Text variant="small">{t("event.lastChecked", { when: instantText(Date.parse(event.source_checked_at), now) })}</Text>
    </Card>
  );
}
