import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "@/services/network";
import { colors } from "@/theme/tokens";
import { Text } from "./Text";

export function Banner({ icon: Icon, title, detail, right }) {
  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-2 bg-warning px-4">
      <Icon size={18} color={colors.onWarning} />
      <View className="flex-1 flex-row flex-wrap gap-x-2 py-2">
        <Text variant="small" weight="semibold" tone="onWarning" className="shrink">
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="onWarning" className="shrink">
            {detail}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
}

/** Shows only while offline. */
export function OfflineBanner({ detail }) {
  const { t } = useTranslation();
  return useOnline() ? null : <Banner icon={WifiOff} title={t("common.offline")} detail={detail} />;
}
