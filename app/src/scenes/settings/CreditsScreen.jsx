import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Pending } from "@/components/States";
import { api } from "@/services/api";
import { isWebAddress, openLink } from "@/services/links";
import { useServerData } from "@/stores/useServerData";
import { colors } from "@/theme/tokens";

function Credit({ name, note, url }) {
  const link = isWebAddress(url) && { role: "link", right: <ExternalLink size={18} color={colors.link} />, onPress: () => openLink(url) };
  return <Row label={name} description={note} {...link} />;
}

function EventSources() {
  const { t } = useTranslation();
  const { data, error, reload } = useServerData(api.listSources);
  if (!data) return <Pending error={error} onRetry={reload} />;
  return (
    <Rows title={t("settings.sources.events")}>
      {data.sources.map(({ name, url, licence }, index) => (
        <Credit key={index} name={name} url={url} note={licence && t("event.licence", { licence })} />
      ))}
      {data.sources.length === 0 && <Row label={t("settings.sources.none")} />}
    </Rows>
  );
}

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.credits")}>
      <EventSources />
      <Rows title={t("settings.sources.map")}>
        <Credit name="Natural Earth" note={t("settings.sources.land")} url="https://www.naturalearthdata.com" />
        <Credit name={t("settings.sources.streets")} note={t("settings.sources.streetsNote")} />
        <Credit name="Leaflet, protomaps-leaflet" note={t("settings.sources.drawing")} />
      </Rows>
    </Screen>
  );
}
