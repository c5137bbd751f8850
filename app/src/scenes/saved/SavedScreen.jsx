import { useFocusEffect } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import { RetryBanner } from "@/components/Banners";
import { Button } from "@/components/Button";
import { RefreshControl } from "@/components/RefreshControl";
import { TabScreen, useTabBarClearance } from "@/components/Screen";
import { CardSkeletons, EmptyState, ErrorState } from "@/components/States";
import { Text } from "@/components/Text";
import { useNow } from "@/services/clock";
import { useOnline } from "@/services/network";
import { syncSaves, useSaves } from "@/stores/saves";
import { layout } from "@/theme/tokens";
import { SavedCard } from "./SavedCard";
import { savedSections } from "./sections";

export function SavedScreen({ navigation }) {
  const { t } = useTranslation();
  const { events, loaded, error } = useSaves();
  const [now, online, paddingBottom] = [useNow(), useOnline(), useTabBarClearance()];
  const sections = useMemo(() => savedSections(events, now), [events, now]);
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(useCallback(() => void syncSaves(), []));

  async function refresh() {
    setRefreshing(true);
    await syncSaves();
    setRefreshing(false);
  }

  function noCards() {
    if (!loaded) return error ? <ErrorState onRetry={refresh} busy={refreshing} /> : <CardSkeletons />;
    return (
      <EmptyState icon={Heart} title={t("saved.empty")} message={t("saved.emptyHint")}>
        <Button label={t("saved.discover")} onPress={() => navigation.navigate("Discover")} />
      </EmptyState>
    );
  }

  const stale = error && online && (loaded || events.length > 0);
  return (
    <TabScreen title={t("common.tabs.Saved")} scroll={false}>
      {stale && <RetryBanner detail={t("saved.stale")} busy={refreshing} onRetry={refresh} />}
      <SectionList
        testID="saved-list"
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom }}
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
        ListEmptyComponent={<View className="pt-8">{noCards()}</View>}
        renderSectionHeader={({ section }) => (
          <Text variant="lead" heading={2} className="pt-4">
            {t(`saved.${section.key}`)}
          </Text>
        )}
        renderItem={({ item }) => (
          <View className="pt-3">
            <SavedCard event={item} now={now} />
          </View>
        )}
      />
    </TabScreen>
  );
}
