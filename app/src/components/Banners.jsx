import CloudOff from "lucide-react-native/icons/cloud-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "@/services/network";
import { colors } from "@/theme/tokens";
import { Button } from "./Button";
import { Text } from "./Text";

function Banner({ icon: Icon, title, detail, right }) {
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

/** Says that the list under it could not be brought up to date. */
export function RetryBanner({ detail, busy, onRetry }) {
  const { t } = useTranslation();
  const retry = <Button small variant="quiet" label={t("common.retry")} busy={busy} onPress={onRetry} />;
  return <Banner icon={CloudOff} title={t("common.loadFailed")} detail={detail} right={retry} />;
}

/** Shows only while offline. */
export function OfflineBanner({ detail }) {
  const { t } = useTranslation();
  return useOnline() ? null : <Banner icon={WifiOff} title={t("common.offline")} detail={detail} />;
}
