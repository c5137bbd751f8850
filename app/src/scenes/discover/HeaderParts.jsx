// What stands above the Mood row. None of it is drawn again for a change of Mood.
import Search from "lucide-react-native/icons/search";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { OfflineBanner, RetryBanner } from "@/components/Banners";
import { Button } from "@/components/Button";
import { CityPill } from "@/components/CitySheet";
import { DayStrip } from "@/components/DayStrip";
import { Band } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useOnline } from "@/services/network";
import { pickMood } from "@/stores/discovery";
import { colors } from "@/theme/tokens";
import { ageText } from "./ageText";
import { Fold } from "./Fold";

const HINT_NEEDS_PX = 380;
/** On a small phone or with large text the band takes more of the height than this, and folds away too. */
const ROOMY_BAND_SHARE = 0.18;

export const Where = memo(function Where({ navigation, tabSwipe, folded }) {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const [bandHeight, setBandHeight] = useState(0);
  const narrow = width / fontScale < HINT_NEEDS_PX;
  return (
    <Band>
      <Fold folded={folded && bandHeight > height * ROOMY_BAND_SHARE}>
        <View className="gap-2.5 pb-2 pt-2.5" onLayout={({ nativeEvent }) => setBandHeight(nativeEvent.layout.height)}>
          <View className="flex-row gap-2 px-4" {...tabSwipe.on}>
            <CityPill />
            <Touchable
              label={t("discover.searchHint")}
              onPress={() => navigation.navigate("Search")}
              className="flex-1 flex-row items-center gap-2 rounded-full bg-band-deep px-3"
            >
              <Search size={18} color={colors.onBand} />
              <Text variant="small" tone="onBand" numberOfLines={1} className="shrink">
                {t(narrow ? "discover.search" : "discover.searchHint")}
              </Text>
            </Touchable>
          </View>
          <DayStrip />
        </View>
      </Fold>
    </Band>
  );
});

/** Says so when the list on screen is an older copy. */
export const Staleness = memo(function Staleness({ view }) {
  const age = view.listFor ? ageText(view.fetchedAt, view.now) : undefined;
  if (!useOnline()) return <OfflineBanner detail={age} />;
  if (!view.error || !view.listFor) return null;
  return <RetryBanner detail={age} busy={view.refreshing} onRetry={view.refresh} />;
});

export const Question = memo(function Question({ folded, clearable, tabSwipe }) {
  const { t } = useTranslation();
  return (
    <Fold folded={folded}>
      <View className="min-h-11 flex-row items-center pl-4 pr-1" {...tabSwipe.on}>
        <Text variant="lead" heading={1} className="flex-1">
          {t("discover.question")}
        </Text>
        {clearable && <Button small variant="quiet" label={t("discover.clear")} onPress={() => pickMood(null)} />}
      </View>
    </Fold>
  );
});
