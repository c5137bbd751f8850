import Bell from "lucide-react-native/icons/bell";
import Database from "lucide-react-native/icons/database";
import Heart from "lucide-react-native/icons/heart";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import UserSearch from "lucide-react-native/icons/user-search";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LanguagePicker } from "@/components/LanguagePicker";
import { Row, Rows, SwitchRow } from "@/components/Rows";
import { TabScreen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useNotificationSetting } from "@/stores/notifications";
import { useProfile } from "@/stores/session";
import { AccountRows } from "./AccountRows";
import { DefaultCityRow } from "./DefaultCityRow";
import { useProfileChange } from "./useProfileChange";

function PrivacySwitch({ field, ...props }) {
  const { t } = useTranslation();
  const value = Boolean(useProfile()?.[field]);
  const [change, busy] = useProfileChange(field);
  return <SwitchRow label={t(`settings.${field}`)} value={value} disabled={busy} onValueChange={change} {...props} />;
}

function NotificationRows() {
  const { t } = useTranslation();
  const { enabled, permission, setEnabled } = useNotificationSetting();
  const denied = permission === "denied";
  return (
    <View className="gap-2">
      <Rows title={t("settings.notifications")}>
        <SwitchRow
          icon={Bell}
          label={t("settings.notify")}
          description={t("settings.notifyNote")}
          value={enabled}
          disabled={denied}
          onValueChange={setEnabled}
        />
      </Rows>
      {denied && <Text variant="small">{t("settings.notifyDenied")}</Text>}
    </View>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [changeLanguage] = useProfileChange("language");
  return (
    <TabScreen title={t("common.tabs.Settings")}>
      <Section title={t("settings.language")}>
        <LanguagePicker onPick={changeLanguage} />
      </Section>
      <Rows title={t("settings.discovery")}>
        <DefaultCityRow />
        <Row
          icon={SlidersHorizontal}
          label={t("settings.tastes")}
          description={t("settings.tastesNote")}
          onPress={() => navigation.navigate("Tastes")}
        />
        <Row icon={Database} label={t("settings.credits")} onPress={() => navigation.navigate("Credits")} />
      </Rows>
      <Rows title={t("settings.privacy")}>
        <PrivacySwitch field="searchable" icon={UserSearch} description={t("settings.searchableNote")} />
        <PrivacySwitch field="share_saves" icon={Heart} />
        <PrivacySwitch field="share_tastes" icon={ThumbsUp} />
      </Rows>
      <NotificationRows />
      <AccountRows />
    </TabScreen>
  );
}
