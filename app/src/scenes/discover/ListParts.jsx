import Moon from "lucide-react-native/icons/moon";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { SwitchMark } from "@/components/Rows";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { setHideLongRuns, useDiscovery } from "@/stores/discovery";
import { colors, smooth } from "@/theme/tokens";
import { ageText } from "./ageText";

export const ListHead = memo(function ListHead({ count, hasLongRuns, onOpenTastes }) {
  const { t } = useTranslation();
  const hidden = useDiscovery((discovery) => discovery.hideLongRuns);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-2">
      <View className="max-w-full">
        <Text variant="label" role="status" aria-live="polite" testID="event-count">
          {t("discover.count", { count })}
        </Text>
        {/* Its target reaches up over the count. */}
        <Touchable role="link" label={t("discover.tastes")} onPress={onOpenTastes} className="-mt-6 pt-6">
          <Text variant="small" tone="link" className="underline">
            {t("discover.tastes")}
          </Text>
        </Touchable>
      </View>
      {(hasLongRuns || hidden) && (
        <Touchable
          role="switch"
          aria-checked={hidden}
          label={t("discover.hideLongRuns")}
          onPress={() => setHideLongRuns(!hidden)}
          className="flex-1 basis-28 flex-row items-center justify-end gap-2"
        >
          <Text variant="small" className="shrink text-right">
            {t("discover.hideLongRuns")}
          </Text>
          <SwitchMark on={hidden} />
        </Touchable>
      )}
    </View>
  );
});

export function AfterMidnight({ children }) {
  const { t } = useTranslation();
  return (
    <View testID="after-midnight" className="-mx-2 mb-2.5 rounded-button bg-band-deep px-2" style={smooth}>
      <View className="flex-row items-center gap-2 px-2 py-3">
        <Moon size={18} color={colors.weekend} />
        <Text variant="label" tone="onBand" heading={2} className="shrink">
          {t("discover.afterMidnight")}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Refreshing for those who cannot pull: a mouse, a keyboard, a screen reader. */
export const ListFoot = memo(function ListFoot({ view }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text variant="small">{ageText(view.fetchedAt, view.now)}</Text>
      <Button small variant="quiet" icon={RefreshCw} label={t("discover.refresh")} busy={view.refreshing} onPress={view.refresh} />
    </View>
  );
});
