import CloudOff from "lucide-react-native/icons/cloud-off";
import Search from "lucide-react-native/icons/search";
import { memo, useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { CityPill, CitySheet } from "@/components/CitySheet";
import { DayStrip } from "@/components/DayStrip";
import { Banner, OfflineBanner } from "@/components/OfflineBanner";
import { Band } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useOnline } from "@/services/network";
import { pickMood, useMood } from "@/stores/discovery";
import { colors } from "@/theme/tokens";
import { ageText } from "./ageText";
import { EventList } from "./EventList";
import { Fold } from "./Fold";
import { MoodPager } from "./MoodPager";
import { MoodRow } from "./MoodRow";
import { useDayEvents } from "./useDayEvents";
import { useTabSwipe } from "./useTabSwipe";

const HINT_NEEDS_PX = 380;
const FOLD_AFTER_PX = 80;
/** On a small phone or with large text the band takes more of the height than this, and folds away too. */
const ROOMY_BAND_SHARE = 0.18;

const Where = memo(function Where({ navigation, tabSwipe, folded }) {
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
const Staleness = memo(function Staleness({ view }) {
  const { t } = useTranslation();
  const age = view.listFor ? ageText(view.fetchedAt, view.now) : undefined;
  if (!useOnline()) return <OfflineBanner detail={age} />;
  if (!view.error || !view.listFor) return null;
  const retry = <Button small variant="quiet" label={t("common.retry")} busy={view.refreshing} onPress={view.refresh} />;
  return <Banner icon={CloudOff} title={t("common.loadFailed")} detail={age} right={retry} />;
});

export function DiscoverScreen({ navigation }) {
  const { t } = useTranslation();
  const view = useDayEvents();
  const mood = useMood();
  const tabSwipe = useTabSwipe(navigation);
  const { height } = useWindowDimensions();
  const [choosingCity, setChoosingCity] = useState(false);

  // A new list starts at its top, so what was folded for another opens again.
  const [folded, setFolded] = useState(false);
  useEffect(() => setFolded(false), [view.city, view.day, mood]);

  const actions = useMemo(
    () => ({
      openEvent: (eventId) => navigation.navigate("Event", { eventId }),
      openTastes: () => navigation.navigate("Tastes"),
      chooseCity: () => setChoosingCity(true),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // A list that would fit once folded is left alone, or it would spring back and unfold.
        const longEnough = contentSize.height > layoutMeasurement.height + height / 2;
        if (contentOffset.y <= 0) setFolded(false);
        else if (contentOffset.y > FOLD_AFTER_PX && longEnough) setFolded(true);
      },
    }),
    [navigation, height],
  );
  const renderPage = useCallback((pageMood) => <EventList view={view} mood={pageMood} actions={actions} />, [view, actions]);

  return (
    <View className="flex-1 bg-page" {...tabSwipe.off}>
      <View>
        <Where navigation={navigation} tabSwipe={tabSwipe} folded={folded} />
        <Staleness view={view} />
        <Fold folded={folded}>
          <View className="min-h-11 flex-row items-center pl-4 pr-1" {...tabSwipe.on}>
            <Text variant="lead" heading={1} className="flex-1">
              {t("discover.question")}
            </Text>
            {mood && <Button small variant="quiet" label={t("discover.clear")} onPress={() => pickMood(null)} />}
          </View>
        </Fold>
        {folded && <View className="h-2" />}
        <MoodRow counts={view.listFor?.(mood).mood_counts} />
      </View>
      <View className="flex-1">
        <MoodPager renderPage={renderPage} />
      </View>
      {choosingCity && <CitySheet onClose={() => setChoosingCity(false)} />}
    </View>
  );
}
